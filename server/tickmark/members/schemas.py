from datetime import datetime
from uuid import UUID

from tickmark.members.models import MemberStatus
from tickmark.organisations.permissions import Role
from tickmark.schemas import CreateModel, Email, PatchModel, ResponseModel


class MemberUpdate(PatchModel):
    role: Role


class MemberRecord(ResponseModel):
    id: UUID
    org_id: UUID
    user_id: UUID
    display_name: str
    email: str | None
    role: Role
    status: MemberStatus
    joined_at: datetime


class InviteCreate(CreateModel):
    email: Email
    role: Role


class InviteRecord(ResponseModel):
    id: UUID
    org_id: UUID
    invited_email: str
    role: Role
    invited_by: UUID
    invited_at: datetime
    expires_at: datetime


class ReceivedInvite(InviteRecord):
    organisation_name: str
    invited_by_name: str
