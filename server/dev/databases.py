"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql

from floorspot.database import (
    CONNECT_TIMEOUT_SECONDS,
    format_libpq_url,
    migrate_database,
    parse_database_url,
)

DEFAULT_DATABASE_URL = "postgresql:///floorspot_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return parse_database_url(database_url).database or "floorspot_dev"


def replace_database_name(database_url: str, name: str) -> str:
    return format_libpq_url(parse_database_url(database_url).set(database=name))


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`, or exit."""
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).partition("\n")[0]
        raise SystemExit(
            "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:5432/floorspot_dev ({reason})"
        ) from None


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(prefix: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(get_database_url(), f"{prefix}_{uuid4().hex[:12]}")
    create_database_if_absent(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)
