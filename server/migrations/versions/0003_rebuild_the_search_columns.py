"""Rebuild the search columns"""

import sqlalchemy as sa
from alembic import op

from floorspot.text_search import build_search_text, fold_text

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    connection = op.get_bind()
    members = connection.execute(
        sa.text("SELECT id, coalesce(nullif(display_name, ''), email), team FROM memberships")
    )
    _update_rows(
        "UPDATE memberships SET sort_name = :name, search_text = :text WHERE id = :id",
        [
            {"id": row_id, "name": fold_text(name), "text": build_search_text(f"{name} {team}")}
            for row_id, name, team in members
        ],
    )
    resources = connection.execute(sa.text("SELECT id, name FROM resources"))
    _update_rows(
        "UPDATE resources SET search_name = :name WHERE id = :id",
        [{"id": row_id, "name": fold_text(name)} for row_id, name in resources],
    )


def downgrade() -> None:
    """The values stay. At revision 0002, a query with an apostrophe does not match them."""


def _update_rows(statement: str, rows: list[dict[str, object]]) -> None:
    if rows:
        op.get_bind().execute(sa.text(statement), rows)
