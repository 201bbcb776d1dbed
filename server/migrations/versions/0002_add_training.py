"""Add training sessions, attendance and feedback"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def create_record_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    organisation_key = sa.ForeignKey("organisations.id", ondelete="CASCADE")
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, organisation_key, nullable=False, index=True),
        *items,
    )
    op.execute(f"SELECT track_changes('{table_name}')")


def create_participant_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    session_key = sa.ForeignKey("training_sessions.id", ondelete="CASCADE")
    create_record_table(
        table_name,
        sa.Column("session_id", sa.Uuid, session_key, nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        *items,
        sa.UniqueConstraint("session_id", "user_id"),
    )


def upgrade() -> None:
    create_record_table(
        "training_sessions",
        sa.Column("topic", sa.Text, nullable=False),
        sa.Column("trainer_name", sa.Text, nullable=False),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer, nullable=False),
        sa.Column("invited_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("pre_test_pct", sa.Integer),
        sa.Column("post_test_pct", sa.Integer),
        sa.Column("effectiveness_note", sa.Text, nullable=False),
    )
    create_participant_table("attendance", sa.Column("present", sa.Boolean))
    create_participant_table(
        "feedback",
        sa.Column("rating", sa.Integer, nullable=False),
        sa.Column("comment", sa.Text, nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.execute("""
        DROP TABLE feedback, attendance, training_sessions;
        DELETE FROM change_log WHERE record_type IN ('feedback', 'attendance', 'training_sessions');
        -- Devices hold the dropped records, and the deleted revisions can be used again.
        UPDATE organisations SET sync_epoch = gen_random_uuid();
    """)
