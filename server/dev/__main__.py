"""The dev entry: `python -m dev`, with DATABASE_URL and API_PORT from the environment."""

import argparse
import asyncio
import os
from contextlib import suppress

import uvicorn

from dev.app import create_dev_app
from dev.databases import (
    create_database_if_absent,
    drop_database,
    get_database_url,
    replace_database_name,
)
from dev.demo import seed_demo_data
from dev.demo_bookings import maintain_demo_bookings, top_up_demo_bookings
from dev.logins import TEST_LOGINS
from floorspot.database import migrate_database

DEFAULT_PORT = 8000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    options = parser.add_mutually_exclusive_group()
    options.add_argument(
        "--reset", action="store_true", help="delete the dev database and seed it again"
    )
    options.add_argument(
        "--empty",
        action="store_true",
        help="recreate and use the database floorspot_empty_<API_PORT>, without demo data",
    )
    return parser.parse_args()


def print_test_logins() -> None:
    print("Test logins (each sign-in code is printed here):")
    for role, email in TEST_LOGINS.items():
        print(f"  {role:<14} {email}", flush=True)


async def serve(database_url: str, port: int, has_demo_data: bool) -> None:
    app = create_dev_app(database_url)
    if has_demo_data:
        await seed_demo_data(app.state.context)
        await top_up_demo_bookings(app.state.context, day_count=1)
        print_test_logins()
    # Listens on every interface, so that a phone in the same network can connect.
    config = uvicorn.Config(
        app,
        host="0.0.0.0",
        port=port,
        proxy_headers=False,
        access_log=False,
        timeout_graceful_shutdown=2,
    )
    demo_task = (
        asyncio.create_task(maintain_demo_bookings(app.state.context)) if has_demo_data else None
    )
    await uvicorn.Server(config).serve()
    if demo_task:
        demo_task.cancel()


def main() -> None:
    arguments = parse_arguments()
    port = int(os.environ.get("API_PORT") or DEFAULT_PORT)
    database_url = get_database_url()
    if arguments.empty:
        database_url = replace_database_name(database_url, f"floorspot_empty_{port}")
    if arguments.empty or arguments.reset:
        drop_database(database_url)
    create_database_if_absent(database_url)
    migrate_database(database_url)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve(database_url, port, has_demo_data=not arguments.empty))


if __name__ == "__main__":
    main()
