"""The WebSocket events and notifications that a change to a booking causes."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings.models import BookingRow
from floorspot.notifications.models import NotificationKind
from floorspot.notifications.schemas import NotificationValues
from floorspot.notifications.service import create_notification
from floorspot.realtime.events import BookingEvent, EventColleague, MyBookingsEvent
from floorspot.realtime.publishing import Envelope, address_event, publish_events
from floorspot.resources.models import ResourceType


async def publish_busy_interval(session: AsyncSession, booking: BookingRow, holder: Member) -> None:
    """Publish a new or extended booking. It names `holder` only at a desk, and only if shared."""
    colleague = None
    if holder.share_location and booking.resource_type == ResourceType.DESK:
        name = holder.display_name or holder.email
        colleague = EventColleague(membership_id=holder.id, display_name=name)
    event = _address_interval(booking, is_busy=True, colleague=colleague)
    await publish_events(session, event, _address_holder(booking))


async def publish_freed_intervals(session: AsyncSession, bookings: Sequence[BookingRow]) -> None:
    if bookings:
        events = [_address_interval(booking, is_busy=False) for booking in bookings]
        await publish_events(session, *events, *map(_address_holder, bookings))


async def publish_holder_change(session: AsyncSession, booking: BookingRow) -> None:
    await publish_events(session, _address_holder(booking))


async def notify_holder(
    session: AsyncSession,
    booking: BookingRow,
    kind: NotificationKind,
    resource_name: str,
    now: datetime,
) -> None:
    await create_notification(
        session,
        org_id=booking.org_id,
        user_id=booking.user_id,
        kind=kind,
        values=NotificationValues(resource_name=resource_name, start=booking.start),
        resource_id=booking.resource_id,
        booking_id=booking.id,
        now=now,
    )


def _address_interval(
    booking: BookingRow, *, is_busy: bool, colleague: EventColleague | None = None
) -> Envelope:
    event = BookingEvent(
        floor_id=booking.floor_id,
        resource_id=booking.resource_id,
        start=booking.start,
        end=booking.end,
        is_busy=is_busy,
        colleague=colleague,
    )
    return address_event(event, org_id=booking.org_id)


def _address_holder(booking: BookingRow) -> Envelope:
    return address_event(MyBookingsEvent(), org_id=booking.org_id, user_id=booking.user_id)
