"""Allow an account's email address to be erased"""

from alembic import op

revision = "0004"
down_revision = "0003"

# All but record_label, which for an invite is an email address.
IMMUTABLE_ACTIVITY_COLUMNS = (
    "id, org_id, activity_type, record_type, record_id, changes, by_user_id, at, client_time"
)


def replace_activity_trigger(event: str) -> None:
    op.execute(f"""
        DROP TRIGGER refuse_update ON activity;
        CREATE TRIGGER refuse_update BEFORE {event} ON activity
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_update();
    """)


def upgrade() -> None:
    op.alter_column("users", "email", nullable=True)
    replace_activity_trigger(f"UPDATE OF {IMMUTABLE_ACTIVITY_COLUMNS}")


def downgrade() -> None:
    replace_activity_trigger("UPDATE")
    op.execute("UPDATE users SET email = id || '@deleted.invalid' WHERE email IS NULL")
    op.alter_column("users", "email", nullable=False)
