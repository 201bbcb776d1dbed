from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from tickmark.activity.service import create_record, update_record
from tickmark.clock import get_now
from tickmark.errors import ApiError, ErrorCode
from tickmark.members.models import Member, MemberStatus
from tickmark.members.schemas import MemberUpdate
from tickmark.organisations.access import Access
from tickmark.organisations.models import Organisation
from tickmark.organisations.permissions import Role
from tickmark.sync.records import build_not_found_error, get_record, select_records


def select_memberships(user_id: UUID) -> Select[tuple[Organisation, Member]]:
    """Select the organisations in which the user is an active member, by name."""
    return (
        select(Organisation, Member)
        .join(Member, Member.org_id == Organisation.id)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
        .order_by(func.lower(Organisation.name), Organisation.created_at)
    )


def list_members(access: Access) -> Sequence[Member]:
    return access.session.scalars(select_records(access, Member).order_by(Member.joined_at)).all()


def get_active_member(access: Access, user_id: UUID) -> Member:
    member = get_record(access, Member, user_id)
    if member.status != MemberStatus.ACTIVE:
        raise build_not_found_error(Member, user_id)
    return member


def add_member(access: Access) -> None:
    """Store the membership that `access` describes, reactivating a removed one."""
    # Waits for a concurrent rename or deletion of the account, which would miss this membership.
    access.session.refresh(access.user, with_for_update={"read": True})
    access.user.require_not_deleted()
    member = access.session.get(Member, {"id": access.user.id, "org_id": access.org_id})
    if member is None:
        create_record(access, Member(id=access.user.id, role=access.role))
    else:
        new_values = {"role": access.role, "status": MemberStatus.ACTIVE, "joined_at": get_now()}
        update_record(access, member, new_values)


def change_role(access: Access, member: Member, body: MemberUpdate) -> None:
    if body.role != Role.OWNER:
        _release_ownership(access, member)
    update_record(access, member, body.get_new_values(), body.base_values)


def remove_member(access: Access, member: Member) -> None:
    _release_ownership(access, member)
    update_record(access, member, {"status": MemberStatus.REMOVED})


def find_other_owner_id(session: Session, member: Member) -> UUID | None:
    return session.scalar(
        select(Member.user_id)
        .where(
            Member.org_id == member.org_id,
            Member.user_id != member.user_id,
            Member.role == Role.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
        .order_by(Member.joined_at)
        .limit(1)
    )


def _release_ownership(access: Access, member: Member) -> None:
    """Require another owner besides `member`, and keep owner_id naming a current one."""
    if member.role != Role.OWNER:
        return
    other_owner_id = find_other_owner_id(access.session, member)
    if other_owner_id is None:
        message = f"user_id={member.user_id} is the only owner of org_id={access.org_id}"
        raise ApiError(ErrorCode.LAST_OWNER, message)
    if access.organisation.owner_id == member.user_id:
        update_record(access, access.organisation, {"owner_id": other_owner_id})
