"""Create the initial schema"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)

# Triggers, unlike ORM events, also see cascades and bulk statements. The writer holds its
# organisation's lock, so max(revision) cannot change concurrently.
FUNCTIONS = """
CREATE FUNCTION log_changes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_org_id uuid;
    latest_revision bigint;
BEGIN
    FOR changed_org_id IN SELECT DISTINCT org_id FROM changed_rows LOOP
        -- A deleted organisation has no change log.
        CONTINUE WHEN NOT EXISTS (SELECT FROM organisations WHERE id = changed_org_id);
        SELECT revision INTO latest_revision
        FROM change_log WHERE org_id = changed_org_id ORDER BY revision DESC LIMIT 1;
        INSERT INTO change_log (record_id, record_type, org_id, revision)
        SELECT id, TG_TABLE_NAME, org_id, coalesce(latest_revision, 0) + row_number() OVER ()
        FROM changed_rows WHERE org_id = changed_org_id
        ON CONFLICT (record_id, record_type, org_id) DO UPDATE SET revision = excluded.revision;
        PERFORM pg_notify('changes', changed_org_id::text);
    END LOOP;
    RETURN NULL;
END $$;

CREATE FUNCTION track_changes(tracked_table regclass) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    operation text;
BEGIN
    FOREACH operation IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
        EXECUTE format(
            'CREATE TRIGGER log_%1$s AFTER %1$s ON %2$s REFERENCING %3$s TABLE AS changed_rows
             FOR EACH STATEMENT EXECUTE FUNCTION log_changes()',
            operation, tracked_table, CASE operation WHEN 'delete' THEN 'OLD' ELSE 'NEW' END
        );
    END LOOP;
END $$;

-- The argument names the column that holds the user id.
CREATE FUNCTION notify_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access', to_jsonb(OLD) ->> TG_ARGV[0]);
    RETURN NULL;
END $$;

CREATE FUNCTION refuse_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END $$;
"""

TRIGGERS = """
CREATE TRIGGER notify_access_change AFTER DELETE ON auth_sessions
FOR EACH ROW EXECUTE FUNCTION notify_access_change('user_id');

CREATE TRIGGER notify_access_change AFTER UPDATE OF status OR DELETE ON members
FOR EACH ROW EXECUTE FUNCTION notify_access_change('id');

CREATE TRIGGER refuse_update BEFORE UPDATE ON activity
FOR EACH STATEMENT EXECUTE FUNCTION refuse_update();
"""


def build_column(name: str, *definition: Any, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, *definition, **{"nullable": False, **options})


def build_parent_column(name: str, table_name: str, **options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return build_column(name, sa.Uuid, foreign_key, **options)


def build_user_column(name: str, **options: Any) -> sa.Column[Any]:
    return build_column(name, sa.Uuid, sa.ForeignKey("users.id"), **options)


def create_record_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        build_column("id", sa.Uuid, primary_key=True),
        build_parent_column("org_id", "organisations", index=True),
        *items,
    )
    op.execute(f"SELECT track_changes('{table_name}')")


def create_account_tables() -> None:
    op.create_table(
        "users",
        build_column("id", sa.Uuid, primary_key=True),
        build_column("email", sa.Text, unique=True),
        build_column("display_name", sa.Text),
        build_column("password_hash", sa.Text, nullable=True),
        build_column("email_verified", sa.Boolean),
        build_column("created_at", INSTANT),
    )
    op.create_table(
        "auth_sessions",
        build_column("id", sa.Uuid, primary_key=True),
        build_parent_column("user_id", "users", index=True),
        build_column("expires_at", INSTANT),
    )
    op.create_table(
        "email_codes",
        build_column("email", sa.Text, primary_key=True),
        build_column("code_hash", sa.Text),
        build_column("attempt_count", sa.Integer),
        build_column("expires_at", INSTANT),
    )
    op.create_table(
        "rate_limit_hits",
        build_column("id", sa.Uuid, primary_key=True),
        build_column("key", sa.Text, index=True),
        build_column("expires_at", INSTANT),
    )
    op.create_table(
        "outbox_messages",
        build_column("id", sa.Uuid, primary_key=True),
        build_column("recipient", sa.Text),
        build_column("subject", sa.Text),
        build_column("body", sa.Text),
        build_column("attempt_count", sa.Integer),
        build_column("next_attempt_at", INSTANT, index=True),
        build_column("expires_at", INSTANT),
    )
    op.create_table(
        "stored_responses",
        build_parent_column("user_id", "users", primary_key=True),
        build_column("idempotency_key", sa.Text, primary_key=True),
        build_column("request_line", sa.Text),
        build_column("status_code", sa.Integer),
        build_column("body", sa.LargeBinary),
    )


def create_organisation_tables() -> None:
    op.create_table(
        "organisations",
        build_column("id", sa.Uuid, primary_key=True),
        build_column("org_id", sa.Uuid, sa.Computed("id")),
        build_column("name", sa.Text),
        build_column("sector", ENUM),
        build_column("time_zone", sa.Text),
        build_user_column("owner_id"),
        build_column("sync_epoch", sa.Uuid),
        build_column("created_at", INSTANT),
    )
    op.create_table(
        "change_log",
        build_column("record_id", sa.Uuid, primary_key=True),
        build_column("record_type", sa.Text, primary_key=True),
        build_parent_column("org_id", "organisations", primary_key=True),
        build_column("revision", sa.BigInteger),
        sa.UniqueConstraint("org_id", "revision"),
    )
    op.create_table(
        "activity",
        build_column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        build_parent_column("org_id", "organisations"),
        build_column("activity_type", ENUM),
        build_column("record_type", sa.Text),
        build_column("record_id", sa.Uuid),
        build_column("record_label", sa.Text),
        build_column("changes", JSONB),
        build_user_column("by_user_id"),
        build_column("at", INSTANT),
        build_column("client_time", INSTANT, nullable=True),
        sa.Index(None, "org_id", "id"),
    )
    op.create_table(
        "members",
        build_user_column("id", primary_key=True),
        build_parent_column("org_id", "organisations", primary_key=True, index=True),
        build_column("role", ENUM),
        build_column("status", ENUM),
        build_column("joined_at", INSTANT),
    )
    op.execute("SELECT track_changes('organisations'), track_changes('members')")
    create_record_table(
        "invites",
        build_column("invited_email", sa.Text),
        build_column("role", ENUM),
        build_user_column("invited_by"),
        build_column("invited_at", INSTANT),
        build_column("expires_at", INSTANT),
        sa.UniqueConstraint("invited_email", "org_id"),
    )


def create_standard_tables() -> None:
    create_record_table(
        "standards",
        build_column("template", ENUM),
        build_column("code", sa.Text),
        build_column("title", sa.Text),
        build_column("version", sa.Text),
        build_user_column("created_by"),
        build_column("created_at", INSTANT),
        build_column("updated_at", INSTANT),
    )
    create_record_table(
        "chapters",
        build_parent_column("standard_id", "standards"),
        build_column("code", sa.Text),
        build_column("title", sa.Text),
        build_column("order", sa.Integer),
        sa.Index(None, "standard_id", "order"),
    )
    create_record_table(
        "requirements",
        build_parent_column("standard_id", "standards"),
        build_parent_column("chapter_id", "chapters", index=True),
        build_column("code", sa.Text),
        build_column("text", sa.Text),
        build_column("applicable", sa.Boolean),
        build_column("not_applicable_reason", sa.Text, nullable=True),
        build_column("order", sa.Integer),
        sa.Index(None, "standard_id", "order"),
    )


def create_task_tables() -> None:
    create_record_table(
        "tasks",
        build_column("requirement_ids", sa.ARRAY(sa.Uuid)),
        build_column("title", sa.Text),
        build_column("description", sa.Text),
        build_user_column("assignee_id", index=True),
        build_column("due_date", sa.Date),
        build_column("priority", ENUM),
        build_column("status", ENUM),
        build_column("submission_event_id", sa.Uuid, nullable=True),
        build_user_column("submitted_by", nullable=True),
        build_user_column("created_by"),
        build_column("created_at", INSTANT),
        build_column("updated_at", INSTANT),
    )
    create_record_table(
        "task_events",
        build_parent_column("task_id", "tasks", index=True),
        build_column("sequence", sa.BigInteger, sa.Identity()),
        build_column("event_type", ENUM),
        build_column("from_status", ENUM, nullable=True),
        build_column("to_status", ENUM, nullable=True),
        build_column("comment", sa.Text, nullable=True),
        build_column("file_name", sa.Text, nullable=True),
        build_column("changes", JSONB),
        build_user_column("by_user_id"),
        build_column("at", INSTANT),
        build_column("client_time", INSTANT, nullable=True),
    )
    create_record_table(
        "evidence",
        build_parent_column("task_id", "tasks", index=True),
        build_column("file_name", sa.Text),
        build_column("mime_type", sa.Text),
        build_column("size_bytes", sa.Integer),
        build_column("sha256", sa.Text),
        build_column("storage_key", sa.Uuid),
        build_user_column("uploaded_by"),
        build_column("uploaded_at", INSTANT),
    )


def upgrade() -> None:
    op.execute(FUNCTIONS)
    create_account_tables()
    create_organisation_tables()
    create_standard_tables()
    create_task_tables()
    op.execute(TRIGGERS)


def downgrade() -> None:
    op.execute("""
        DROP TABLE evidence, task_events, tasks, requirements, chapters, standards, invites,
            members, activity, change_log, organisations, stored_responses, outbox_messages,
            rate_limit_hits, email_codes, auth_sessions, users;
        DROP FUNCTION log_changes, track_changes, notify_access_change, refuse_update;
    """)
