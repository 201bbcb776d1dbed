from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, false, select, true

from tickmark.accounts.models import User
from tickmark.activity.models import ActivityType
from tickmark.activity.service import create_record, delete_record, update_record
from tickmark.clock import get_now
from tickmark.errors import ApiError, ErrorCode
from tickmark.mail.service import queue_mail
from tickmark.members.models import Invite, Member, MemberStatus
from tickmark.members.schemas import InviteCreate, InviteRecord, ReceivedInvite
from tickmark.members.service import add_member
from tickmark.organisations.access import Access, Caller, get_record_org_id, lock_organisation
from tickmark.organisations.models import Organisation
from tickmark.organisations.permissions import Action
from tickmark.rate_limits.service import RateLimit, record_hit
from tickmark.sync.records import build_not_found_error, require_unused_ids, select_records

INVITE_LIFETIME = timedelta(days=14)
SENT_INVITE_LIMIT = RateLimit("sent_invites", 500, timedelta(days=1))


def build_invite_filter(access: Access, _model: type[Invite]) -> ColumnElement[bool]:
    return true() if access.has_permission(Action.READ_INVITES) else false()


def list_received_invites(caller: Caller) -> list[ReceivedInvite]:
    rows = caller.session.execute(
        select(Invite, Organisation.name, User.display_name)
        .join(Organisation, Organisation.id == Invite.org_id)
        .join(User, User.id == Invite.invited_by)
        .where(Invite.invited_email == caller.user.email, Invite.expires_at > get_now())
        .order_by(Invite.invited_at)
    )
    return [
        ReceivedInvite(
            **InviteRecord.model_validate(invite).model_dump(),
            organisation_name=organisation_name,
            invited_by_name=invited_by_name,
        )
        for invite, organisation_name, invited_by_name in rows
    ]


def create_invite(access: Access, body: InviteCreate) -> Invite:
    """An expired invite for the same address is replaced."""
    require_unused_ids(access.session, body.id)
    _require_non_member(access, body.email)
    previous = access.session.scalar(
        select_records(access, Invite).where(Invite.invited_email == body.email)
    )
    if previous:
        if previous.expires_at > get_now():
            raise ApiError(ErrorCode.ALREADY_INVITED, f"email={body.email} has a pending invite")
        delete_record(access, previous)
    invite = Invite(id=body.id, invited_email=body.email, role=body.role, **_build_validity(access))
    create_record(access, invite)
    _send_invite(access, invite)
    return invite


def resend_invite(access: Access, invite: Invite) -> None:
    update_record(access, invite, _build_validity(access))
    _send_invite(access, invite)


def accept_invite(caller: Caller, invite_id: UUID) -> Access:
    access, invite = _lock_received_invite(caller, invite_id)
    if invite.expires_at <= get_now():
        message = f"invite_id={invite.id} expired at {invite.expires_at.isoformat()}"
        raise ApiError(ErrorCode.INVITE_EXPIRED, message)
    _require_non_member(access, invite.invited_email)
    delete_record(access, invite, ActivityType.ACCEPTED)
    add_member(access)
    return access


def decline_invite(caller: Caller, invite_id: UUID) -> None:
    access, invite = _lock_received_invite(caller, invite_id)
    delete_record(access, invite, ActivityType.DECLINED)


def _lock_received_invite(caller: Caller, invite_id: UUID) -> tuple[Access, Invite]:
    """Return the caller's invite, with the access that it would grant."""
    session = caller.session
    lock_organisation(session, get_record_org_id(session, invite_id))
    invite = session.get(Invite, invite_id)
    if invite is None:
        raise build_not_found_error(Invite, invite_id)
    if invite.invited_email != caller.user.email:
        message = f"invite_id={invite_id} is not addressed to email={caller.user.email}"
        raise ApiError(ErrorCode.INVITE_EMAIL_MISMATCH, message)
    return caller.build_access(session.get_one(Organisation, invite.org_id), invite.role), invite


def _require_non_member(access: Access, email: str) -> None:
    query = select_records(access, Member).where(
        Member.status == MemberStatus.ACTIVE, Member.email == email
    )
    if access.session.scalar(query):
        raise ApiError(ErrorCode.ALREADY_MEMBER, f"email={email} belongs to an active member")


def _build_validity(access: Access) -> dict[str, Any]:
    now = get_now()
    return {"invited_by": access.user.id, "invited_at": now, "expires_at": now + INVITE_LIFETIME}


def _send_invite(access: Access, invite: Invite) -> None:
    record_hit(access.session, SENT_INVITE_LIMIT, str(access.user.id))
    sender_name = access.user.display_name or access.user.email
    organisation_name = access.organisation.name
    queue_mail(
        access.session,
        recipient=invite.invited_email,
        subject=f"Join {organisation_name} on Tickmark",
        body=(
            f"{sender_name} has invited you to join {organisation_name} on Tickmark.\n"
            f"Your role: {invite.role.capitalize()}\n\n"
            f"Open the Tickmark app and sign in or sign up as {invite.invited_email}.\n"
            "The invite is at the top of your organisations"
            f" for the next {INVITE_LIFETIME.days} days.\n"
        ),
        expires_at=invite.expires_at,
    )
