from typing import Annotated
from uuid import UUID

from fastapi import Path

from tickmark.accounts.authentication import require_verified_email
from tickmark.activity.service import delete_record
from tickmark.errors import describe_errors
from tickmark.members import invites, service
from tickmark.members.models import Invite
from tickmark.members.schemas import (
    InviteCreate,
    InviteRecord,
    MemberRecord,
    MemberUpdate,
    ReceivedInvite,
)
from tickmark.organisations.access import CurrentCaller, OrganisationAccess, RecordAccess
from tickmark.organisations.permissions import Action
from tickmark.organisations.schemas import OrganisationSummary
from tickmark.organisations.service import summarise_organisation
from tickmark.routing import PathId, create_router
from tickmark.sync.records import get_record

router = create_router("members")

PathUserId = Annotated[UUID, Path(alias="userId")]


@router.get("/orgs/{id}/members")
def list_members(access: OrganisationAccess) -> list[MemberRecord]:
    """Removed members are included."""
    return [MemberRecord.model_validate(member) for member in service.list_members(access)]


@router.patch("/orgs/{id}/members/{userId}")
def change_role(
    access: OrganisationAccess, user_id: PathUserId, body: MemberUpdate
) -> MemberRecord:
    access.require_permission(Action.MANAGE_MEMBERS)
    member = service.get_active_member(access, user_id)
    service.change_role(access, member, body)
    return MemberRecord.model_validate(member)


@router.delete("/orgs/{id}/members/{userId}", status_code=204)
def remove_member(access: OrganisationAccess, user_id: PathUserId) -> None:
    """With the caller's own id this is leaving, which every role may do."""
    if user_id != access.user.id:
        access.require_permission(Action.MANAGE_MEMBERS)
    service.remove_member(access, service.get_active_member(access, user_id))


@router.post("/orgs/{id}/invites", status_code=201, responses=describe_errors(429))
def create_invite(access: OrganisationAccess, body: InviteCreate) -> InviteRecord:
    access.require_permission(Action.MANAGE_MEMBERS)
    require_verified_email(access.user)
    return InviteRecord.model_validate(invites.create_invite(access, body))


@router.post("/invites/{id}/resend", responses=describe_errors(429))
def resend_invite(access: RecordAccess, invite_id: PathId) -> InviteRecord:
    """Send the invite again and restart its 14 days."""
    access.require_permission(Action.MANAGE_MEMBERS)
    require_verified_email(access.user)
    invite = get_record(access, Invite, invite_id)
    invites.resend_invite(access, invite)
    return InviteRecord.model_validate(invite)


@router.delete("/invites/{id}", status_code=204)
def revoke_invite(access: RecordAccess, invite_id: PathId) -> None:
    access.require_permission(Action.MANAGE_MEMBERS)
    delete_record(access, get_record(access, Invite, invite_id))


@router.get("/invites")
def list_received_invites(caller: CurrentCaller) -> list[ReceivedInvite]:
    require_verified_email(caller.user)
    return invites.list_received_invites(caller)


@router.post("/invites/{id}/accept")
def accept_invite(caller: CurrentCaller, invite_id: PathId) -> OrganisationSummary:
    require_verified_email(caller.user)
    return summarise_organisation(invites.accept_invite(caller, invite_id))


@router.post("/invites/{id}/decline", status_code=204)
def decline_invite(caller: CurrentCaller, invite_id: PathId) -> None:
    require_verified_email(caller.user)
    invites.decline_invite(caller, invite_id)
