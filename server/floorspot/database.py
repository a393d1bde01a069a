from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import Any

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, Column, Enum, Executable, NullPool, create_engine, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.settings import DatabaseSettings

CONNECTION_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# The keepalives detect within half a minute a database host that vanished without a TCP reset.
CONNECT_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def format_libpq_url(url: URL) -> str:
    """SQLAlchemy leaves spaces in credentials and writes "+" in the query; libpq requires %20."""
    text = url.set(drivername="postgresql").render_as_string(hide_password=False)
    address, separator, query = text.partition("?")
    return address.replace(" ", "%20") + separator + query.replace("+", "%20")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Keeps request data out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args=CONNECT_OPTIONS,
    )


async def fetch_dicts(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[dict[str, Any]]:
    """Return rows as dictionaries, which Pydantic validates many times faster than `Row`s."""
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


def is_schema_current(database_url: str) -> bool:
    head = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    engine = create_engine(
        parse_database_url(database_url), poolclass=NullPool, connect_args=CONNECT_OPTIONS
    )
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head


def create_enum_column(enum_type: type[StrEnum]) -> Column[str]:
    """Return a text column that stores the values of `enum_type`, as the API spells them."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)
