from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.notifications.schemas import Notification
from floorspot.realtime.events import NotificationEvent
from floorspot.realtime.publishing import publish_event

PUSH_GATEWAY_KEY = "push_gateway"
"""The key under which `AsyncSession.info` holds the application's gateway."""


class PushGateway(Protocol):
    async def send(self, session: AsyncSession, user_id: UUID, notification: Notification) -> None:
        """Deliver `notification` if and when `session` commits."""


class WebSocketPushGateway:
    """Delivers to the recipient's open WebSockets, whichever organisation they have selected."""

    async def send(self, session: AsyncSession, user_id: UUID, notification: Notification) -> None:
        await publish_event(session, NotificationEvent(notification=notification), user_id=user_id)
