"""What a member can do with an own booking."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings import lifecycle
from floorspot.bookings.creation import add_booking, require_bookable
from floorspot.bookings.errors import SwitchRequiresDeskError, SwitchToSameDeskError
from floorspot.bookings.intervals import Interval, floor_to_step
from floorspot.bookings.listing import build_booking
from floorspot.bookings.locking import lock_and_expire_bookings, lock_member, lock_resources
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.bookings.publishing import (
    publish_busy_interval,
    publish_freed_intervals,
    publish_holder_change,
)
from floorspot.bookings.schemas import Booking
from floorspot.bookings.storage import update_end
from floorspot.bookings.time_rules import EXTENSION, validate_duration
from floorspot.errors import NotFoundError
from floorspot.resources.models import ResourceType
from floorspot.resources.schemas import LocatedResource

_SELECT_RESOURCE_ID = select(col(BookingRow.resource_id)).where(
    col(BookingRow.id) == bindparam("booking_id"),
    col(BookingRow.membership_id) == bindparam("membership_id"),
)


class _LockedRows(NamedTuple):
    member: Member
    booking: BookingRow
    resources: dict[UUID, LocatedResource]


async def check_in_booking(
    session: AsyncSession, member: Member, booking_id: UUID, now: datetime
) -> Booking:
    _, booking, resources = await _lock_own_booking(session, member, booking_id, now)
    lifecycle.check_in(booking, now)
    await publish_holder_change(session, booking)
    return build_booking(booking, resources[booking.resource_id], now)


async def release_booking(
    session: AsyncSession, member: Member, booking_id: UUID, now: datetime
) -> Booking:
    _, booking, resources = await _lock_own_booking(session, member, booking_id, now)
    lifecycle.release(booking, now)
    await publish_freed_intervals(session, [booking])
    return build_booking(booking, resources[booking.resource_id], now)


async def extend_booking(
    session: AsyncSession, member: Member, booking_id: UUID, now: datetime
) -> Booking:
    member, booking, resources = await _lock_own_booking(session, member, booking_id, now)
    resource = resources[booking.resource_id]
    end = booking.end + EXTENSION
    lifecycle.require_active(booking, now)
    validate_duration(end - booking.start)
    require_bookable(resource)
    await update_end(session, booking, end, now)
    await publish_busy_interval(session, booking, member)
    return build_booking(booking, resource, now)


async def switch_desk(
    session: AsyncSession, member: Member, booking_id: UUID, desk_id: UUID, now: datetime
) -> Booking:
    """Release a desk booking and return a new one on `desk_id` for its remaining time."""
    member, booking, resources = await _lock_own_booking(session, member, booking_id, now, desk_id)
    lifecycle.require_active(booking, now)
    if any(resource.type != ResourceType.DESK for resource in resources.values()):
        raise SwitchRequiresDeskError
    if desk_id == booking.resource_id:
        raise SwitchToSameDeskError
    remaining = Interval(max(booking.start, floor_to_step(now)), booking.end)
    validate_duration(remaining.duration)

    is_checked_in = booking.state == BookingState.CHECKED_IN
    lifecycle.release(booking, now)
    await session.flush()
    await publish_freed_intervals(session, [booking])
    return await add_booking(
        session, member, resources[desk_id], remaining, now, is_checked_in=is_checked_in
    )


async def _lock_own_booking(
    session: AsyncSession,
    member: Member,
    booking_id: UUID,
    now: datetime,
    *other_resource_ids: UUID,
) -> _LockedRows:
    member = await lock_member(session, member)
    connection = await session.connection()
    parameters = {"booking_id": booking_id, "membership_id": member.id}
    resource_id = await connection.scalar(_SELECT_RESOURCE_ID, parameters)
    if resource_id is None:
        raise NotFoundError(f"The member has no booking {booking_id}.")
    resource_ids = {resource_id, *other_resource_ids}
    resources = await lock_resources(session, member.org_id, resource_ids)
    bookings = await lock_and_expire_bookings(session, member.id, resource_ids, now, booking_id)
    return _LockedRows(member, bookings[booking_id], resources)
