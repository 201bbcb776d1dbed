"""Add progress snapshots, digest settings and the names in the activity log"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"

ACTIVITY_TRIGGERS = """
CREATE TRIGGER refuse_label_update BEFORE UPDATE OF parent_label, label_by_id ON activity
FOR EACH STATEMENT EXECUTE FUNCTION refuse_update();

-- Rows may go only with their organisation.
CREATE FUNCTION refuse_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM deleted_rows JOIN organisations USING (org_id)) THEN
        RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER refuse_delete AFTER DELETE ON activity REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION refuse_delete();
"""


def upgrade() -> None:
    organisation_key = sa.ForeignKey("organisations.id", ondelete="CASCADE")
    op.create_table(
        "progress_snapshots",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, organisation_key, nullable=False, index=True),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("compliant_count", sa.Integer, nullable=False),
        sa.Column("applicable_count", sa.Integer, nullable=False),
        sa.UniqueConstraint("org_id", "date"),
    )
    op.execute("SELECT track_changes('progress_snapshots')")

    op.add_column(
        "users", sa.Column("digest_enabled", sa.Boolean, nullable=False, server_default=sa.true())
    )
    op.add_column("users", sa.Column("digest_checked_at", sa.DateTime(timezone=True)))

    op.add_column("activity", sa.Column("parent_label", sa.Text))
    op.add_column("activity", sa.Column("label_by_id", JSONB, nullable=False, server_default="{}"))
    op.execute(ACTIVITY_TRIGGERS)


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION refuse_delete CASCADE;
        DROP TRIGGER refuse_label_update ON activity;
        ALTER TABLE activity DROP COLUMN parent_label, DROP COLUMN label_by_id;
        ALTER TABLE users DROP COLUMN digest_enabled, DROP COLUMN digest_checked_at;
        DROP TABLE progress_snapshots;
        DELETE FROM change_log WHERE record_type = 'progress_snapshots';
        -- Devices hold the dropped records, and the deleted revisions can be used again.
        UPDATE organisations SET sync_epoch = gen_random_uuid();
    """)
