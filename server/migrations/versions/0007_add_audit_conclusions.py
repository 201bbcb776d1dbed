"""Add the auditor's conclusion to audits"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("audits", sa.Column("conclusion", sa.Text, nullable=False, server_default=""))
    op.alter_column("audits", "conclusion", server_default=None)


def downgrade() -> None:
    op.drop_column("audits", "conclusion")
