"""Operator commands: `python -m floorspot.cli --help`."""

import argparse
import asyncio
import json
from collections.abc import Awaitable, Callable
from copy import deepcopy
from pathlib import Path
from typing import TypeVar

import uvicorn
from psycopg.errors import InsufficientPrivilege
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError
from sqlmodel.ext.asyncio.session import AsyncSession
from uvicorn.config import LOGGING_CONFIG

from floorspot.database import (
    CONNECTION_ERRORS,
    create_database_engine,
    is_schema_current,
    migrate_database,
)
from floorspot.errors import DomainError
from floorspot.main import create_api
from floorspot.organisations.creation import OrganisationCreate
from floorspot.organisations.operator_commands import (
    AdminCreate,
    create_unique_organisation,
    grant_admin_role,
)
from floorspot.schemas import Schema
from floorspot.settings import DatabaseSettings, ProductionSettings, load_settings

SchemaT = TypeVar("SchemaT", bound=Schema)

DEFAULT_OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def run_server(arguments: argparse.Namespace) -> None:
    # Fails once here instead of in every worker that uvicorn starts.
    _require_current_schema(load_settings(ProductionSettings))
    log_config = deepcopy(LOGGING_CONFIG)
    log_config["root"] = {"handlers": ["default"], "level": "WARNING"}
    uvicorn.run(
        "floorspot.production:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        access_log=arguments.access_log,
        log_config=log_config,
        server_header=False,
        timeout_graceful_shutdown=15,
        # On a busy host, imports can outlast the default of 5 s and get a new worker killed.
        timeout_worker_healthcheck=30,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Events are short, and a compressor for each connection costs memory and CPU time.
        ws_per_message_deflate=False,
    )


def run_migrations(_arguments: argparse.Namespace) -> None:
    migrate_database(load_settings(DatabaseSettings).database_url)
    print("The database schema is up to date.")


def add_organisation(arguments: argparse.Namespace) -> None:
    values = _validate_options(OrganisationCreate, arguments)
    asyncio.run(_run_in_transaction(lambda session: create_unique_organisation(session, values)))
    print(f"Created {values.name}. {values.admin_email} can now sign in as its admin.")


def add_admin(arguments: argparse.Namespace) -> None:
    values = _validate_options(AdminCreate, arguments)
    asyncio.run(_run_in_transaction(lambda session: grant_admin_role(session, values)))
    print(f"{values.email} can now sign in as an admin of {values.organisation}.")


def _validate_options(schema: type[SchemaT], arguments: argparse.Namespace) -> SchemaT:
    try:
        return schema.model_validate(arguments)
    except ValidationError as error:
        problems = [
            f"--{str(item['loc'][0]).replace('_', '-')}: {item['msg']}" for item in error.errors()
        ]
        raise SystemExit("\n".join(problems)) from None


async def _run_in_transaction(write: Callable[[AsyncSession], Awaitable[None]]) -> None:
    settings = load_settings(DatabaseSettings)
    _require_current_schema(settings)
    engine = create_database_engine(settings)
    try:
        async with AsyncSession(engine) as session:
            await write(session)
            await session.commit()
    finally:
        await engine.dispose()


def _require_current_schema(settings: DatabaseSettings) -> None:
    if not is_schema_current(settings.database_url):
        raise SystemExit(
            "The schema at DATABASE_URL does not match this version. "
            "Run: python -m floorspot.cli migrate"
        )


def export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    arguments.output.write_text(f"{document}\n", encoding="utf-8")


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m floorspot.cli")
    commands = parser.add_subparsers(required=True)

    serve = commands.add_parser("serve", help="run the production server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=2)
    serve.add_argument("--access-log", action="store_true", help="log every request line")
    serve.set_defaults(command=run_server)

    migrate = commands.add_parser("migrate", help="apply pending database migrations")
    migrate.set_defaults(command=run_migrations)

    create = commands.add_parser("create-organisation", help="add an organisation and its admin")
    create.add_argument("--name", required=True)
    create.add_argument("--timezone", required=True, help="an IANA name such as Europe/Berlin")
    create.add_argument("--admin-email", required=True)
    create.set_defaults(command=add_organisation)

    admin = commands.add_parser("add-admin", help="make an address an admin of an organisation")
    admin.add_argument("--organisation", required=True, help="its name or id")
    admin.add_argument("--email", required=True)
    admin.set_defaults(command=add_admin)

    export = commands.add_parser("export-openapi", help="write the OpenAPI file")
    export.add_argument("--output", type=Path, default=DEFAULT_OPENAPI_PATH)
    export.set_defaults(command=export_openapi)
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        arguments.command(arguments)
    except DomainError as error:
        raise SystemExit(error.message) from None
    except CONNECTION_ERRORS as error:
        reason = str(error).partition("\n")[0]
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {reason}") from None
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(
            f"The role in DATABASE_URL must own the database and its tables: {reason}"
        ) from None


if __name__ == "__main__":
    main()
