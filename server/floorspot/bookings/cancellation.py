"""What deleting a resource, removing a member or taking a resource out of service does to bookings.

The caller first locks the membership row, or the resource rows in id order, `FOR NO KEY UPDATE`.
No booking can then be added to them until it commits.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings import lifecycle
from floorspot.bookings.expiry import NamedBooking, expire_overdue, select_for_update
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import IS_HOLDING, is_active
from floorspot.bookings.publishing import notify_holder, publish_freed_intervals
from floorspot.notifications.models import NotificationKind


async def count_active_bookings(
    session: AsyncSession,
    now: datetime,
    *,
    resource_ids: Collection[UUID] = (),
    floor_ids: Collection[UUID] = (),
) -> int:
    """Count the running and future bookings of `resource_ids` and on `floor_ids`."""
    statement = select(func.count()).where(
        is_active(now),
        col(BookingRow.resource_id).in_(resource_ids) | col(BookingRow.floor_id).in_(floor_ids),
    )
    return (await session.exec(statement)).one()


async def end_resource_bookings(
    session: AsyncSession, resource_ids: Collection[UUID], now: datetime
) -> None:
    """End the running and future bookings of deleted resources and notify their holders."""
    condition = col(BookingRow.resource_id).in_(resource_ids)
    for booking, resource_name in await _end_bookings(session, condition, now):
        await notify_holder(session, booking, NotificationKind.RESOURCE_DELETED, resource_name, now)


async def end_member_bookings(session: AsyncSession, membership_id: UUID, now: datetime) -> None:
    """End the running and future bookings of a removed member."""
    await _end_bookings(session, col(BookingRow.membership_id) == membership_id, now)


async def notify_out_of_service(session: AsyncSession, resource_id: UUID, now: datetime) -> None:
    """Notify the holder of each running or future booking of the resource. None is ended."""
    condition = col(BookingRow.resource_id) == resource_id
    for booking, resource_name in await _lock_active_bookings(session, condition, now):
        kind = NotificationKind.RESOURCE_OUT_OF_SERVICE
        await notify_holder(session, booking, kind, resource_name, now)


async def _end_bookings(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[NamedBooking]:
    bookings = await _lock_active_bookings(session, condition, now)
    for booking, _ in bookings:
        lifecycle.release(booking, now)
    await publish_freed_intervals(session, [booking for booking, _ in bookings])
    return bookings


async def _lock_active_bookings(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[NamedBooking]:
    bookings = (await session.exec(select_for_update(IS_HOLDING & condition))).all()
    await expire_overdue(session, bookings, now)
    return [(booking, name) for booking, name in bookings if lifecycle.is_active_at(booking, now)]
