"""Add audits, their meetings, findings and checklist results"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def create_child_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, nullable=False, index=True),
        *items,
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], ondelete="CASCADE"),
    )
    op.execute(f"SELECT track_changes('{table_name}')")


def create_part_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    audit_key = sa.ForeignKey("audits.id", ondelete="CASCADE")
    audit_id = sa.Column("audit_id", sa.Uuid, audit_key, nullable=False)
    create_child_table(table_name, audit_id, *items)


def create_assessment_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    create_part_table(
        table_name,
        sa.Column("requirement_id", sa.Uuid, nullable=False),
        sa.Column("requirement_code", sa.Text, nullable=False),
        sa.Column("requirement_text", sa.Text, nullable=False),
        *items,
    )


def upgrade() -> None:
    create_child_table(
        "audits",
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("standard_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("lead_auditor_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("last_finding_number", sa.Integer, nullable=False),
        sa.Column("closed_scope", JSONB),
        sa.Column("closed_by", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("closed_at", INSTANT),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
    )
    create_part_table(
        "audit_meetings",
        sa.Column("type", ENUM, nullable=False),
        sa.Column("scheduled_at", INSTANT),
        sa.Column("attendee_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("agenda", sa.Text, nullable=False),
        sa.Column("minutes", sa.Text, nullable=False),
        sa.Column("done", sa.Boolean, nullable=False),
        sa.UniqueConstraint("audit_id", "type"),
    )
    task_key = sa.ForeignKey("tasks.id", ondelete="SET NULL")
    create_assessment_table(
        "findings",
        sa.Column("number", sa.Integer, nullable=False),
        sa.Column("severity", ENUM, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("corrective_task_id", sa.Uuid, task_key, index=True),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.UniqueConstraint("audit_id", "number"),
    )
    create_assessment_table(
        "checklist_results",
        sa.Column("result", ENUM),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("chapter_id", sa.Uuid),
        sa.Column("order", sa.Integer),
        sa.UniqueConstraint("audit_id", "requirement_id"),
    )
    finding_key = sa.ForeignKey("findings.id", ondelete="SET NULL")
    op.add_column("tasks", sa.Column("finding_id", sa.Uuid, finding_key, index=True))
    op.add_column("tasks", sa.Column("root_cause", sa.Text))


def downgrade() -> None:
    op.execute("""
        ALTER TABLE tasks DROP COLUMN finding_id, DROP COLUMN root_cause;
        DROP TABLE checklist_results, findings, audit_meetings, audits;
        DELETE FROM change_log
        WHERE record_type IN ('checklist_results', 'findings', 'audit_meetings', 'audits');
        -- Devices hold the dropped records, and the deleted revisions can be used again.
        UPDATE organisations SET sync_epoch = gen_random_uuid();
    """)
