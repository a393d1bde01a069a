"""Each pytest process has one temporary database and one app; each test starts with no rows."""

from contextlib import ExitStack, closing

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine

from dev.clock import AdjustableClock
from dev.databases import create_temporary_database, get_database_name
from dev.jobs import run_all_jobs
from dev.mail import MemoryMailer
from dev.server_process import start_server, wait_until
from floorspot.database import parse_database_url
from floorspot.main import create_app
from floorspot.metadata import metadata
from floorspot.notifications.push import WebSocketPushGateway
from floorspot.organisations.models import Role
from floorspot.settings import Settings
from tests.support.events import EventRecorder
from tests.support.factory import Factory
from tests.support.times import parse_local_time


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("floorspot_test") as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    """A synchronous engine, for set-up, assertions and raw SQL."""
    engine = create_engine(parse_database_url(database_url), pool_size=1, pool_pre_ping=True)
    with engine.begin() as connection:
        name = get_database_name(database_url)
        connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
    engine.dispose()
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url, database_pool_size=5, secret_key="t" * 32, run_jobs=False
    )


@pytest.fixture(scope="session")
def app(settings, engine):
    return create_app(settings, MemoryMailer(), WebSocketPushGateway(), AdjustableClock())


@pytest.fixture(scope="session")
def session_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def clock(app):
    """Frozen on Monday 2027-01-11 at 08:00 in Berlin."""
    clock = app.state.context.clock
    clock.freeze(parse_local_time("08:00"))
    return clock


@pytest.fixture
def mailer(app):
    mailer = app.state.context.mailer
    mailer.outbox.clear()
    mailer.is_available = True
    return mailer


@pytest.fixture
def factory(engine, clock, settings):
    with engine.begin() as connection:
        tables = reversed(metadata.sorted_tables)
        connection.exec_driver_sql(";".join(f"DELETE FROM {table.name}" for table in tables))
    return Factory(engine, clock, settings.secret_key)


@pytest.fixture
def client(session_client, factory, mailer):
    """Requests from several threads run concurrently on the app's one event loop."""
    return session_client


@pytest.fixture
def run_in_transaction(app, client):
    """Return a function that awaits `function(session, *args, **kwargs)` and commits."""

    async def run(function, args, kwargs):
        async with app.state.context.session_factory() as session:
            result = await function(session, *args, **kwargs)
            await session.commit()
            return result

    return lambda function, *args, **kwargs: client.portal.call(run, function, args, kwargs)


@pytest.fixture
def run_jobs(app, client):
    return lambda: client.portal.call(run_all_jobs, app.state.context)


@pytest.fixture
def event_recorder(database_url):
    with closing(EventRecorder(database_url)) as recorder:
        yield recorder


@pytest.fixture
def start_servers(factory, clock, settings):
    """Return a function that starts production servers on the test database.

    They run their jobs and follow the system clock, and so does `clock` in such a test.
    """
    clock.resume()
    secret_key = settings.secret_key.get_secret_value()
    with ExitStack() as stack:

        def start(server_count=1, **options):
            options = {"DATABASE_POOL_SIZE": "5", **options}
            servers = [
                stack.enter_context(start_server(settings.database_url, secret_key, **options))
                for _ in range(server_count)
            ]
            wait_until(lambda: all(server.is_ready() for server in servers))
            return servers

        yield start


@pytest.fixture
def server_processes(start_servers):
    return start_servers(2)


@pytest.fixture
def organisation(factory):
    return factory.create_organisation()


@pytest.fixture
def building(factory, organisation):
    return factory.create_building(organisation)


@pytest.fixture
def floor(factory, building):
    return factory.create_floor(building)


@pytest.fixture
def desk(factory, floor):
    return factory.create_desk(floor)


@pytest.fixture
def employee(factory, organisation):
    return factory.create_member(organisation)


@pytest.fixture
def housekeeper(factory, organisation):
    return factory.create_member(organisation, role=Role.HOUSEKEEPER)


@pytest.fixture
def admin(factory, organisation):
    return factory.create_member(organisation, role=Role.ADMIN)


@pytest.fixture
def employee_headers(factory, employee):
    return factory.create_headers(employee)


@pytest.fixture
def housekeeper_headers(factory, housekeeper):
    return factory.create_headers(housekeeper)


@pytest.fixture
def admin_headers(factory, admin):
    return factory.create_headers(admin)
