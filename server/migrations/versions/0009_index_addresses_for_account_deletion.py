"""Let account deletion find an address without scanning the activity log or stored responses"""

from alembic import op

revision = "0009"
down_revision = "0008"

# Responses from before 0008 have no org_id, by which account deletion now selects them. Those of
# invites and members name it in their body. One whose organisation is gone cannot be replayed.
BACKFILL = """
CREATE TEMPORARY TABLE response_organisations ON COMMIT DROP AS
SELECT user_id, idempotency_key, (convert_from(body, 'UTF8')::json ->> 'orgId')::uuid AS org_id
FROM stored_responses
WHERE org_id IS NULL AND body <> '' AND request_line ~ '/(invites|members)';

UPDATE stored_responses SET org_id = source.org_id
FROM response_organisations AS source JOIN organisations ON organisations.id = source.org_id
WHERE stored_responses.user_id = source.user_id
    AND stored_responses.idempotency_key = source.idempotency_key;

DELETE FROM stored_responses
WHERE org_id IS NULL AND (user_id, idempotency_key) IN (
    SELECT user_id, idempotency_key FROM response_organisations WHERE org_id IS NOT NULL
);
"""


def upgrade() -> None:
    op.create_index(
        "ix_activity_record_label",
        "activity",
        ["record_label"],
        postgresql_where="record_type = 'invites'",
    )
    op.execute(BACKFILL)


def downgrade() -> None:
    op.drop_index("ix_activity_record_label")
