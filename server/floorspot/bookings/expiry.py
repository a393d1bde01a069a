"""Stores due auto-releases and completions: periodically, and before each write."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from floorspot.bookings import lifecycle
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.bookings.predicates import is_overdue
from floorspot.bookings.publishing import notify_holder, publish_freed_intervals
from floorspot.notifications.models import NotificationKind
from floorspot.resources.models import ResourceRow

JOB_BATCH_SIZE = 100

NamedBooking = tuple[BookingRow, str]
"""A booking and the name of its resource."""


def select_for_update(
    condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Select[BookingRow, str]:
    """Return a statement that locks the matching bookings in id order, which avoids deadlocks."""
    return (
        select(BookingRow, col(ResourceRow.name))
        .join(ResourceRow, col(ResourceRow.id) == BookingRow.resource_id)
        .where(condition)
        .order_by(col(BookingRow.id))
        .with_for_update(of=BookingRow, key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


async def expire_overdue(
    session: AsyncSession, locked_bookings: Sequence[NamedBooking], now: datetime
) -> None:
    """Store and publish the due transition of each booking in `locked_bookings` that has one."""
    overdue = [
        (booking, resource_name)
        for booking, resource_name in locked_bookings
        if lifecycle.get_effective_state(booking, now) != booking.state
    ]
    if not overdue:
        return
    for booking, _ in overdue:
        lifecycle.expire(booking, now)
    await session.flush()
    await publish_freed_intervals(session, [booking for booking, _ in overdue])
    for booking, resource_name in overdue:
        if booking.state == BookingState.AUTO_RELEASED:
            kind = NotificationKind.BOOKING_AUTO_RELEASED
            await notify_holder(session, booking, kind, resource_name, now)


async def expire_bookings(session: AsyncSession, now: datetime) -> None:
    """The periodic job. It skips rows that a request or another worker has locked.

    Each batch is committed on its own, so a backlog never blocks a request for long.
    """
    statement = select_for_update(is_overdue(now), skip_locked=True).limit(JOB_BATCH_SIZE)
    while batch := (await session.exec(statement)).all():
        await expire_overdue(session, batch, now)
        await session.commit()
        if len(batch) < JOB_BATCH_SIZE:
            return
