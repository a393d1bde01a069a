"""The panic button: books the nearest free room from now, or says when one becomes free."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from floorspot.auth.identity import Member
from floorspot.bookings.creation import add_booking, lock_resource_for_booking
from floorspot.bookings.errors import NoRoomAvailableError, NoRoomsError
from floorspot.bookings.gaps import find_next_gap, find_next_step
from floorspot.bookings.intervals import Interval, floor_to_step
from floorspot.bookings.locking import lock_member
from floorspot.bookings.models import BookingRow, BookingSource
from floorspot.bookings.occupancy import load_busy_intervals
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS, is_active, overlaps
from floorspot.bookings.proximity import Origin, build_floor_distance, load_floor_origin
from floorspot.bookings.schemas import Booking, TimeRange
from floorspot.bookings.time_rules import PANIC_DURATION, get_start_limits
from floorspot.errors import ConflictError, NotFoundError
from floorspot.floors.models import FloorRow
from floorspot.resources.located import load_located_resources
from floorspot.resources.models import ResourceRow, ResourceType

INITIAL_LOOKAHEAD = timedelta(hours=2)


async def create_panic_booking(
    session: AsyncSession, member: Member, floor_id: UUID | None, now: datetime
) -> Booking:
    origin = await load_floor_origin(session, member, floor_id)
    if origin is None:
        raise NoRoomsError
    start = now.replace(microsecond=0)
    interval = Interval(start, start + PANIC_DURATION)
    member = await lock_member(session, member)

    for room_id in await _list_free_rooms_in_building(session, member, origin, interval, now):
        try:
            # Rolling back the savepoint frees this room's lock before the next one is taken.
            async with session.begin_nested():
                room = await lock_resource_for_booking(session, member, room_id, now)
                if room.type != ResourceType.ROOM:
                    raise NotFoundError(f"Resource {room_id} is no longer a room.")
                return await add_booking(
                    session, member, room, interval, now, source=BookingSource.PANIC
                )
        except (ConflictError, NotFoundError):
            # The room was booked, blocked or deleted after it was listed.
            continue
    raise await _explain_no_free_room(session, member, origin, now)


def _select_room_ids(member: Member, origin: Origin) -> SelectOfScalar[UUID]:
    """Return the rooms by floor distance, then from the smallest for two, single booths last."""
    return (
        select(col(ResourceRow.id))
        .join(FloorRow, col(FloorRow.id) == ResourceRow.floor_id)
        .where(
            col(ResourceRow.org_id) == member.org_id,
            col(ResourceRow.type) == ResourceType.ROOM,
            ACCEPTS_BOOKINGS,
        )
        .order_by(
            *build_floor_distance(origin),
            col(FloorRow.level),
            col(ResourceRow.capacity) < 2,
            col(ResourceRow.capacity),
            col(ResourceRow.name),
        )
    )


async def _list_free_rooms_in_building(
    session: AsyncSession, member: Member, origin: Origin, interval: Interval, now: datetime
) -> Sequence[UUID]:
    is_busy = exists().where(
        col(BookingRow.resource_id) == ResourceRow.id, is_active(now), overlaps(*interval)
    )
    statement = _select_room_ids(member, origin).where(
        col(FloorRow.building_id) == origin.building_id, ~is_busy
    )
    return (await session.exec(statement)).all()


async def _explain_no_free_room(
    session: AsyncSession, member: Member, origin: Origin, now: datetime
) -> ConflictError:
    room_ids = (await session.exec(_select_room_ids(member, origin))).all()
    if not room_ids:
        return NoRoomsError()
    room_id, available_at = await _find_first_free_room(session, room_ids, now)
    room = (await load_located_resources(session, member.org_id, [room_id]))[room_id]
    return NoRoomAvailableError(
        next_available_at=available_at,
        resource=room,
        offer=await _find_offer(session, member, room_id, available_at, now),
        is_other_building=room.building_id != origin.building_id,
    )


async def _find_first_free_room(
    session: AsyncSession, room_ids: Sequence[UUID], now: datetime
) -> tuple[UUID, datetime]:
    """Return the earliest full gap and its room. Among equals, the first of `room_ids` wins."""
    window = Interval(now, now + INITIAL_LOOKAHEAD)
    while True:
        busy = await load_busy_intervals(session, room_ids, window, now)
        gaps = [
            (room_id, find_next_gap(busy[room_id], now, PANIC_DURATION)) for room_id in room_ids
        ]
        room_id, gap_start = min(gaps, key=lambda gap: gap[1])
        if gap_start + PANIC_DURATION <= window.end:
            return room_id, gap_start
        window = Interval(now, now + window.duration * 4)


async def _find_offer(
    session: AsyncSession, member: Member, room_id: UUID, available_at: datetime, now: datetime
) -> TimeRange | None:
    """Return the first interval from `available_at` on that `POST /bookings` accepts."""
    if available_at == now:
        return TimeRange(start=floor_to_step(now), end=now.replace(microsecond=0) + PANIC_DURATION)
    _, latest_start = get_start_limits(member, now)
    window = Interval(now, latest_start + PANIC_DURATION)
    busy = await load_busy_intervals(session, [room_id], window, now)
    start = find_next_step(busy[room_id], available_at, PANIC_DURATION)
    return TimeRange(start=start, end=start + PANIC_DURATION) if start <= latest_start else None
