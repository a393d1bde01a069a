from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.notifications.models import NotificationKind, NotificationRow
from floorspot.notifications.push import PUSH_GATEWAY_KEY, PushGateway
from floorspot.notifications.schemas import Notification, NotificationValues


async def create_notification(
    session: AsyncSession,
    *,
    org_id: UUID,
    user_id: UUID,
    kind: NotificationKind,
    values: NotificationValues,
    resource_id: UUID,
    now: datetime,
    booking_id: UUID | None = None,
    fault_id: UUID | None = None,
) -> None:
    """Store a notification and hand it to the push gateway, both in the caller's transaction."""
    row = NotificationRow(
        org_id=org_id,
        user_id=user_id,
        kind=kind,
        values=values.model_dump(mode="json", exclude_none=True),
        resource_id=resource_id,
        booking_id=booking_id,
        fault_id=fault_id,
        created_at=now,
    )
    session.add(row)
    push_gateway: PushGateway = session.info[PUSH_GATEWAY_KEY]
    await push_gateway.send(session, user_id, Notification.model_validate(row))
