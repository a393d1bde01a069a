"""The panic button: books the nearest free room from now, or says when one becomes free."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings.creation import add_booking
from floorspot.bookings.errors import NoRoomAvailableError, NoRoomsError, ResourceConflictError
from floorspot.bookings.gaps import find_next_gap, find_next_step
from floorspot.bookings.intervals import Interval, floor_to_step
from floorspot.bookings.locking import lock_and_expire_bookings, lock_member
from floorspot.bookings.models import BookingSource
from floorspot.bookings.occupancy import (
    IS_FREE,
    IS_OF_TYPE,
    build_range_parameters,
    load_busy_intervals,
)
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS
from floorspot.bookings.proximity import (
    IS_OTHER_BUILDING,
    LEVEL_DISTANCE,
    Origin,
    load_floor_origin,
)
from floorspot.bookings.schemas import Booking, TimeRange
from floorspot.bookings.time_rules import PANIC_DURATION, get_start_limits
from floorspot.floors.models import FloorRow
from floorspot.resources.located import SELECT_LOCATED_RESOURCES, load_located_resources
from floorspot.resources.models import ResourceRow, ResourceType
from floorspot.resources.schemas import LocatedResource

INITIAL_LOOKAHEAD = timedelta(hours=2)

# Nearest floor first. On a floor: the smallest room for two or more first, single booths last.
_SELECT_ROOMS = SELECT_LOCATED_RESOURCES.where(IS_OF_TYPE, ACCEPTS_BOOKINGS).order_by(
    IS_OTHER_BUILDING,
    *LEVEL_DISTANCE,
    col(FloorRow.level),
    col(ResourceRow.capacity) < 2,
    col(ResourceRow.capacity),
    col(ResourceRow.name),
)
_SELECT_ROOM_IDS = _SELECT_ROOMS.with_only_columns(col(ResourceRow.id))
_SELECT_FREE_ROOMS = _SELECT_ROOMS.where(~IS_OTHER_BUILDING, IS_FREE)
_SELECT_FREE_ROOM_IDS = _SELECT_FREE_ROOMS.with_only_columns(col(ResourceRow.id))
_LOCK_FIRST_UNLOCKED_ROOM = _SELECT_FREE_ROOMS.limit(1).with_for_update(
    of=ResourceRow, key_share=True, skip_locked=True
)
_LOCK_GIVEN_ROOM = _SELECT_FREE_ROOMS.where(
    col(ResourceRow.id) == bindparam("room_id")
).with_for_update(of=ResourceRow, key_share=True)


async def create_panic_booking(
    session: AsyncSession, member: Member, floor_id: UUID | None, now: datetime
) -> Booking:
    """The first attempt skips locked rooms, so simultaneous requests do not queue for one room.

    It can miss a free room, so if it fails, every free room is tried in turn.
    """
    origin = await load_floor_origin(session, member, floor_id)
    if origin is None:
        raise NoRoomsError
    parameters = origin.to_parameters() | build_range_parameters(
        member.org_id, _get_panic_interval(now), now, ResourceType.ROOM
    )
    member = await lock_member(session, member)
    if booking := await _try_room(session, member, _LOCK_FIRST_UNLOCKED_ROOM, parameters, now):
        return booking

    connection = await session.connection()
    for room_id in await connection.scalars(_SELECT_FREE_ROOM_IDS, parameters):
        room_parameters = parameters | {"room_id": room_id}
        if booking := await _try_room(session, member, _LOCK_GIVEN_ROOM, room_parameters, now):
            return booking

    room_ids = (await connection.scalars(_SELECT_ROOM_IDS, parameters)).all()
    if not room_ids:
        raise NoRoomsError
    raise await _explain_no_free_room(session, member, room_ids, origin, now)


def _get_panic_interval(now: datetime) -> Interval:
    start = now.replace(microsecond=0)
    return Interval(start, start + PANIC_DURATION)


async def _try_room(
    session: AsyncSession,
    member: Member,
    lock_room: Select[Any],
    parameters: Mapping[str, object],
    now: datetime,
) -> Booking | None:
    """Book the room that `lock_room` returns. Without a booking, that room's lock is freed."""
    with suppress(ResourceConflictError):
        async with session.begin_nested():
            connection = await session.connection()
            row = (await connection.execute(lock_room, parameters)).first()
            if row is None:
                # PostgreSQL keeps the lock on a row that stopped matching while it waited.
                raise ResourceConflictError
            room = LocatedResource.model_validate(row._asdict())
            await lock_and_expire_bookings(session, member.id, [room.id], now)
            interval = _get_panic_interval(now)
            return await add_booking(
                session, member, room, interval, now, source=BookingSource.PANIC
            )
    return None


async def _explain_no_free_room(
    session: AsyncSession, member: Member, room_ids: Sequence[UUID], origin: Origin, now: datetime
) -> NoRoomAvailableError:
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
        return TimeRange(start=floor_to_step(now), end=_get_panic_interval(now).end)
    _, latest_start = get_start_limits(member, now)
    window = Interval(now, latest_start + PANIC_DURATION)
    busy = await load_busy_intervals(session, [room_id], window, now)
    start = find_next_step(busy[room_id], available_at, PANIC_DURATION)
    return TimeRange(start=start, end=start + PANIC_DURATION) if start <= latest_start else None
