"""Record the sign-in per membership"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("has_signed_in", sa.Boolean()))
    op.execute(
        "UPDATE memberships SET has_signed_in = users.has_signed_in"
        " FROM users WHERE users.id = memberships.user_id"
    )
    op.alter_column("memberships", "has_signed_in", nullable=False)
    op.drop_column("users", "has_signed_in")


def downgrade() -> None:
    op.add_column("users", sa.Column("has_signed_in", sa.Boolean()))
    op.execute(
        "UPDATE users SET has_signed_in = id IN"
        " (SELECT user_id FROM memberships WHERE has_signed_in)"
    )
    op.alter_column("users", "has_signed_in", nullable=False)
    op.drop_column("memberships", "has_signed_in")
