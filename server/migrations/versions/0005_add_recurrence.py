"""Add the recurrence of tasks"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("tasks", sa.Column("recurrence", sa.String(32)))
    op.add_column("tasks", sa.Column("anchor_date", sa.Date))
    op.add_column("tasks", sa.Column("previous_task_id", sa.Uuid, unique=True))


def downgrade() -> None:
    op.execute("""
        ALTER TABLE tasks
        DROP COLUMN recurrence, DROP COLUMN anchor_date, DROP COLUMN previous_task_id;
    """)
