from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker
from sqlmodel.ext.asyncio.session import AsyncSession

import floorspot.metadata  # noqa: F401 (foreign keys resolve only when every table is registered)
from floorspot.clock import Clock
from floorspot.database import create_database_engine
from floorspot.mail import Mailer
from floorspot.notifications.push import PUSH_GATEWAY_KEY, PushGateway
from floorspot.realtime.hub import EventHub
from floorspot.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What one server process shares between its requests, jobs and WebSockets."""

    settings: Settings
    mailer: Mailer
    clock: Clock
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    read_session_factory: async_sessionmaker[AsyncSession]
    """Sends no BEGIN or COMMIT. Under READ COMMITTED, each query has its own snapshot anyway."""
    event_hub: EventHub


def create_context(
    settings: Settings, mailer: Mailer, push_gateway: PushGateway, clock: Clock
) -> AppContext:
    engine = create_database_engine(settings)
    session_factory = async_sessionmaker(
        engine, class_=AsyncSession, expire_on_commit=False, info={PUSH_GATEWAY_KEY: push_gateway}
    )
    read_session_factory = async_sessionmaker(
        engine.execution_options(isolation_level="AUTOCOMMIT"), class_=AsyncSession
    )
    event_hub = EventHub(settings.database_url)
    return AppContext(
        settings, mailer, clock, engine, session_factory, read_session_factory, event_hub
    )
