"""The dependencies that authorise a request.

A write authenticates, locks its organisation, checks the membership and then looks up its
Idempotency-Key. Writes within one organisation are therefore serial: rule checks cannot race,
and revisions commit in order.
"""

from collections.abc import AsyncIterator, Callable
from contextlib import nullcontext
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy import SelectBase, bindparam, select
from sqlalchemy.orm import Session

from tickmark.accounts.authentication import IS_SIGNED_IN, AuthSessionId, authenticate_user
from tickmark.accounts.models import AuthSession, User
from tickmark.clock import get_now
from tickmark.database import (
    AppDatabase,
    Database,
    Isolation,
    RequestSession,
    ResultT,
    acquire_advisory_lock,
)
from tickmark.errors import ApiError, ErrorCode
from tickmark.members.models import Member, MemberStatus
from tickmark.organisations.models import Organisation
from tickmark.organisations.permissions import Action, Role, is_allowed
from tickmark.organisations.write_queue import enter_write_queue
from tickmark.routing import PathId
from tickmark.schemas import Instant
from tickmark.sync.idempotency import RepeatedRequestError, find_stored_response
from tickmark.sync.models import ChangeLogEntry

# Built once, because nearly every request runs them.
_MEMBERSHIP_QUERY = (
    select(Organisation, Member.role)
    .join(Member, Member.org_id == Organisation.id)
    .where(
        Organisation.id == bindparam("org_id"),
        Member.user_id == bindparam("user_id"),
        Member.status == MemberStatus.ACTIVE,
    )
)
_READER_QUERY = (
    select(User, Organisation, Member.role)
    .join_from(User, AuthSession, IS_SIGNED_IN)
    .join(Member, Member.user_id == User.id)
    .join(Organisation, Organisation.id == Member.org_id)
    .where(Organisation.id == bindparam("org_id"), Member.status == MemberStatus.ACTIVE)
)
_LOCK_QUERY = (
    select(Organisation.id)
    .where(Organisation.id == bindparam("org_id"))
    .with_for_update(key_share=True)
)
_RECORD_ORG_ID_QUERY = select(ChangeLogEntry.org_id).where(
    ChangeLogEntry.record_id == bindparam("record_id"),
    ChangeLogEntry.record_type != Member.__tablename__,
)


@dataclass(frozen=True)
class Caller:
    session: Session
    user: User
    client_time: datetime | None

    def build_access(self, organisation: Organisation, role: Role) -> "Access":
        return Access(self.session, self.user, self.client_time, organisation, role)


@dataclass(frozen=True)
class Access(Caller):
    """A caller with an active membership of `organisation`."""

    organisation: Organisation
    role: Role

    @property
    def org_id(self) -> UUID:
        return self.organisation.id

    def has_permission(self, action: Action) -> bool:
        return is_allowed(self.role, action)

    def require_permission(self, action: Action) -> None:
        if not self.has_permission(action):
            raise ApiError(ErrorCode.ROLE_FORBIDDEN, f"role={self.role} lacks action={action}")


def lock_organisation(session: Session, org_id: UUID) -> None:
    session.execute(_LOCK_QUERY, {"org_id": org_id})


def lock_organisations(session: Session, org_ids: SelectBase) -> None:
    """Lock in id order, so that two such transactions cannot deadlock."""
    session.execute(
        select(Organisation.id)
        .where(Organisation.id.in_(org_ids))
        .order_by(Organisation.id)
        .with_for_update(key_share=True)
    )


def _build_not_a_member_error(org_id: UUID, user_id: UUID) -> ApiError:
    message = f"user_id={user_id} has no active membership of org_id={org_id}"
    return ApiError(ErrorCode.NOT_A_MEMBER, message, org_id=org_id)


def require_membership(session: Session, org_id: UUID, user_id: UUID) -> tuple[Organisation, Role]:
    row = session.execute(_MEMBERSHIP_QUERY, {"org_id": org_id, "user_id": user_id}).first()
    if row is None:
        raise _build_not_a_member_error(org_id, user_id)
    return row.Organisation, row.role


def authorise_read(session: Session, auth_session_id: UUID | None, org_id: UUID) -> Access:
    """A read takes no lock, so one statement can check both the session and the membership."""
    parameters = {"auth_session_id": auth_session_id, "now": get_now(), "org_id": org_id}
    row = session.execute(_READER_QUERY, parameters).first() if auth_session_id else None
    if row is None:
        raise _build_not_a_member_error(org_id, authenticate_user(session, auth_session_id).id)
    return Access(session, row.User, None, row.Organisation, row.role)


async def run_read(
    database: Database,
    auth_session_id: UUID | None,
    org_id: UUID,
    operation: Callable[[Access], ResultT],
) -> ResultT:
    """Authorise and read in one thread-pool call, where OrganisationAccess takes four."""
    return await database.run_transaction(
        lambda session: operation(authorise_read(session, auth_session_id, org_id)),
        Isolation.SNAPSHOT,
    )


def get_record_org_id(session: Session, record_id: UUID) -> UUID:
    # The change log also knows deleted records, so a repeated DELETE reaches its stored response.
    org_id = session.scalar(_RECORD_ORG_ID_QUERY, {"record_id": record_id})
    if org_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no record has id={record_id}")
    return org_id


@dataclass(frozen=True)
class _RequestContext:
    request: Request
    session: Session
    auth_session_id: UUID | None
    idempotency_key: str | None
    client_time: datetime | None

    def authenticate_caller(self) -> Caller:
        user = authenticate_user(self.session, self.auth_session_id)
        return Caller(self.session, user, self.client_time)


async def _get_request_context(
    request: Request,
    auth_session_id: AuthSessionId,
    session: RequestSession,
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")
    ] = None,
    client_time: Annotated[Instant | None, Header(alias="Client-Time")] = None,
) -> _RequestContext:
    return _RequestContext(request, session, auth_session_id, idempotency_key, client_time)


_Context = Annotated[_RequestContext, Depends(_get_request_context)]


def _authorise_request(context: _RequestContext, caller: Caller, org_id: UUID) -> Access:
    session, user_id = caller.session, caller.user.id
    if context.request.method != "GET":
        lock_organisation(session, org_id)
    stored = find_stored_response(
        context.request, session, user_id, context.idempotency_key, org_id
    )
    # An empty response reveals nothing, and its request may itself have ended the membership.
    if stored and not stored.body:
        raise RepeatedRequestError(stored)
    organisation, role = require_membership(session, org_id, user_id)
    if stored:
        raise RepeatedRequestError(stored)
    return caller.build_access(organisation, role)


def _get_caller(context: _Context) -> Caller:
    caller = context.authenticate_caller()
    session, user_id, key = caller.session, caller.user.id, context.idempotency_key
    if key:
        acquire_advisory_lock(session, f"idempotency:{user_id}:{key}")
    if stored := find_stored_response(context.request, session, user_id, key):
        raise RepeatedRequestError(stored)
    return caller


def _is_write_with_token(request: Request, auth_session_id: UUID | None) -> bool:
    return request.method != "GET" and auth_session_id is not None


async def _queue_organisation_write(
    request: Request, auth_session_id: AuthSessionId, org_id: PathId
) -> AsyncIterator[UUID]:
    is_queued = _is_write_with_token(request, auth_session_id)
    async with enter_write_queue(org_id) if is_queued else nullcontext():
        yield org_id


async def _queue_record_write(
    request: Request, database: AppDatabase, auth_session_id: AuthSessionId, record_id: PathId
) -> AsyncIterator[UUID | None]:
    """Yield the record's organisation id, or None if the request is not queued."""
    org_id = None
    if _is_write_with_token(request, auth_session_id):
        org_id = await database.run_transaction(
            lambda session: session.scalar(_RECORD_ORG_ID_QUERY, {"record_id": record_id}),
            Isolation.AUTOCOMMIT,
        )
    async with enter_write_queue(org_id) if org_id else nullcontext():
        yield org_id


# In both, `org_id` precedes `context`, so that a write is queued before it takes a connection.
def _get_organisation_access(
    org_id: Annotated[UUID, Depends(_queue_organisation_write, scope="function")], context: _Context
) -> Access:
    if context.request.method == "GET":
        return authorise_read(context.session, context.auth_session_id, org_id)
    return _authorise_request(context, context.authenticate_caller(), org_id)


def _get_record_access(
    org_id: Annotated[UUID | None, Depends(_queue_record_write, scope="function")],
    context: _Context,
    record_id: PathId,
) -> Access:
    caller = context.authenticate_caller()
    return _authorise_request(
        context, caller, org_id or get_record_org_id(caller.session, record_id)
    )


# Takes the target's id, and returns the access to the record's organisation and to the target.
_AuthoriseCopy = Callable[[UUID], tuple[Access, Access]]


def _get_copy_authoriser(context: _Context, record_id: PathId) -> _AuthoriseCopy:
    caller = context.authenticate_caller()
    source_org_id = get_record_org_id(caller.session, record_id)

    def authorise_copy(target_org_id: UUID) -> tuple[Access, Access]:
        # In id order, so that two copies in opposite directions cannot deadlock.
        for org_id in sorted({source_org_id, target_org_id}):
            lock_organisation(caller.session, org_id)
        membership = require_membership(caller.session, source_org_id, caller.user.id)
        return caller.build_access(*membership), _authorise_request(context, caller, target_org_id)

    return authorise_copy


# For a route that needs no membership.
CurrentCaller = Annotated[Caller, Depends(_get_caller)]
# For a route whose {id} is an organisation's.
OrganisationAccess = Annotated[Access, Depends(_get_organisation_access)]
# For a route whose {id} is that of any other synchronised record.
RecordAccess = Annotated[Access, Depends(_get_record_access)]
# For a route that copies the record {id} to the organisation that its body names.
CopyAuthoriser = Annotated[_AuthoriseCopy, Depends(_get_copy_authoriser)]
