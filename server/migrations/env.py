from typing import Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator, create_engine

from floorspot.database import parse_database_url
from floorspot.metadata import metadata
from floorspot.settings import DatabaseSettings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write SQLModel's column types as the SQLAlchemy types that they wrap."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
