"""When resources are busy."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.intervals import Interval
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps

_SELECT_BUSY = (
    select(col(BookingRow.resource_id), col(BookingRow.start), col(BookingRow.end))
    .where(
        col(BookingRow.resource_id) == any_(bindparam("resource_ids")),
        is_active(bindparam("now")),
        overlaps(bindparam("window_start"), bindparam("window_end")),
    )
    .order_by(col(BookingRow.start))
)


async def load_busy_intervals(
    session: AsyncSession, resource_ids: Collection[UUID], window: Interval, now: datetime
) -> dict[UUID, list[Interval]]:
    """Return, for each of `resource_ids`, its busy intervals that overlap `window`, by start."""
    parameters = {
        "resource_ids": list(resource_ids),
        "now": now,
        "window_start": window.start,
        "window_end": window.end,
    }
    connection = await session.connection()
    intervals: dict[UUID, list[Interval]] = {resource_id: [] for resource_id in resource_ids}
    for resource_id, start, end in await connection.execute(_SELECT_BUSY, parameters):
        intervals[resource_id].append(Interval(start, end))
    return intervals
