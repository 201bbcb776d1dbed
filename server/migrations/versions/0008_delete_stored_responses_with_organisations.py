"""Delete stored responses with their organisation"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    organisation_key = sa.ForeignKey("organisations.id", ondelete="CASCADE")
    op.add_column("stored_responses", sa.Column("org_id", sa.Uuid, organisation_key, index=True))


def downgrade() -> None:
    op.drop_column("stored_responses", "org_id")
