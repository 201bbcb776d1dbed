from sqlalchemy import select, tuple_

from tickmark.accounts.models import User
from tickmark.activity.models import Activity
from tickmark.activity.schemas import ActivityPage
from tickmark.organisations.access import Access

PAGE_SIZE = 50
MAX_ID = 2**63 - 1


def get_activity_page(access: Access, before_id: int | None) -> ActivityPage:
    """List entries newest first. An organisation's writes are serial, so ids commit in order."""
    # A range over (org_id, id). With `org_id =`, PostgreSQL may scan the primary key backwards
    # through the newer entries of every other organisation.
    end = (access.org_id, MAX_ID if before_id is None else before_id)
    query = (
        select(Activity.__table__, User.display_name.label("by_user_name"))
        .join(User, User.id == Activity.by_user_id)
        .where(Activity.org_id >= access.org_id, tuple_(Activity.org_id, Activity.id) < end)
        .order_by(Activity.org_id.desc(), Activity.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    rows = access.session.execute(query).all()
    entries = rows[:PAGE_SIZE]
    next_cursor = str(entries[-1].id) if len(rows) > PAGE_SIZE else None
    return ActivityPage(entries=entries, next_cursor=next_cursor)
