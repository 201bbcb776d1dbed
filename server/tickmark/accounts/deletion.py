"""Account deletion. The user's row stays, with the display name that history refers to."""

from sqlalchemy import ColumnElement, Text, and_, delete, func, or_, select, update
from sqlalchemy.orm import Session

from tickmark.accounts.codes import lock_email
from tickmark.accounts.models import EmailCode, User
from tickmark.accounts.service import replace_credentials
from tickmark.activity.models import Activity
from tickmark.database import match_any
from tickmark.errors import ApiError, ErrorCode
from tickmark.mail.models import OutboxMessage
from tickmark.members.models import Invite, Member
from tickmark.members.service import find_other_owner_id, remove_member, select_memberships
from tickmark.organisations.access import Caller, lock_organisations
from tickmark.organisations.permissions import Role
from tickmark.sync.models import StoredResponse
from tickmark.sync.records import log_records_again

REDACTED_INVITE_LABEL = "Deleted account"


def delete_account(caller: Caller) -> None:
    session, user = caller.session, caller.user
    _lock_affected_organisations(session, user)
    lock_email(session, user.get_email())
    session.refresh(user, with_for_update=True)
    # The user may have joined another organisation before their row was locked.
    _lock_affected_organisations(session, user)

    _leave_organisations(caller)
    _delete_mail(session, user.get_email())
    # Before _delete_invites, which redacts the activity entries that this selects by.
    _redact_stored_responses(session, user)
    # With email_verified=false, the address and its invites may belong to someone else.
    if user.email_verified:
        _delete_invites(session, user.get_email())
    replace_credentials(session, user, None)
    user.email, user.email_verified = None, False
    log_records_again(session, Member, Member.user_id == user.id)


def _lock_affected_organisations(session: Session, user: User) -> None:
    lock_organisations(
        session,
        select(Member.org_id)
        .where(Member.user_id == user.id)
        .union(select(Invite.org_id).where(Invite.invited_email == user.get_email())),
    )


def _leave_organisations(caller: Caller) -> None:
    memberships = caller.session.execute(select_memberships(caller.user.id)).all()
    organisation_names = [
        organisation.name
        for organisation, member in memberships
        if member.role == Role.OWNER and not find_other_owner_id(caller.session, member)
    ]
    if organisation_names:
        message = f"user_id={caller.user.id} is the only owner of {organisation_names}"
        raise ApiError(ErrorCode.LAST_OWNER, message, organisation_names=organisation_names)
    for organisation, member in memberships:
        remove_member(caller.build_access(organisation, member.role), member)


def _delete_mail(session: Session, email: str) -> None:
    session.execute(delete(EmailCode).where(EmailCode.email == email))
    # An invite from an account without a display name begins with the sender's address.
    is_from_address = OutboxMessage.body.startswith(f"{email} ", autoescape=True)
    session.execute(
        delete(OutboxMessage).where(or_(OutboxMessage.recipient == email, is_from_address))
    )


def _build_invite_activity_filter(email: str) -> ColumnElement[bool]:
    return and_(Activity.record_type == Invite.__tablename__, Activity.record_label == email)


def _delete_invites(session: Session, email: str) -> None:
    session.execute(delete(Invite).where(Invite.invited_email == email))
    session.execute(
        update(Activity)
        .where(_build_invite_activity_filter(email))
        .values(record_label=REDACTED_INVITE_LABEL)
    )


def _redact_stored_responses(session: Session, user: User) -> None:
    """Other users' responses are kept without the address, so that a repeat stays harmless."""
    session.execute(delete(StoredResponse).where(StoredResponse.user_id == user.id))
    org_ids = session.scalars(
        select(Member.org_id)
        .where(Member.user_id == user.id)
        .union(select(Activity.org_id).where(_build_invite_activity_filter(user.get_email())))
    )
    json_email = f'"{user.get_email()}"'
    json_body = func.convert_from(StoredResponse.body, "UTF8", type_=Text)
    session.execute(
        update(StoredResponse)
        .where(
            StoredResponse.org_id == match_any(org_ids),
            StoredResponse.request_line.regexp_match("/(invites|members)"),
            json_body.contains(json_email, autoescape=True),
        )
        .values(body=func.convert_to(func.replace(json_body, json_email, '""'), "UTF8")),
        execution_options={"synchronize_session": False},
    )
