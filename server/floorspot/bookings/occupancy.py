"""When resources are busy. `build_range_parameters` gives the values of the conditions here."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.intervals import Interval
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS, is_active, overlaps
from floorspot.resources.models import ResourceRow, ResourceType

IS_ACTIVE_IN_RANGE = is_active(bindparam("now")) & overlaps(
    bindparam("range_start"), bindparam("range_end")
)
IS_OF_TYPE = (
    (col(ResourceRow.org_id) == bindparam("org_id"))
    & (col(ResourceRow.type) == bindparam("resource_type"))
    & col(ResourceRow.deleted_at).is_(None)
)

# Uncorrelated, so PostgreSQL runs it once and hashes the result.
_SELECT_BUSY_IDS = select(col(BookingRow.resource_id)).where(
    col(BookingRow.org_id) == bindparam("org_id"), IS_ACTIVE_IN_RANGE
)
IS_FREE_OF_ANY_TYPE = ACCEPTS_BOOKINGS & col(ResourceRow.id).not_in(_SELECT_BUSY_IDS)
"""The resource can be booked for the whole range."""

IS_FREE = ACCEPTS_BOOKINGS & col(ResourceRow.id).not_in(
    _SELECT_BUSY_IDS.where(col(BookingRow.resource_type) == bindparam("resource_type"))
)
"""The same for a resource that `IS_OF_TYPE`. It reads only the bookings of that type."""

_SELECT_BUSY_INTERVALS = (
    select(col(BookingRow.resource_id), col(BookingRow.start), col(BookingRow.end))
    .where(col(BookingRow.resource_id) == any_(bindparam("resource_ids")), IS_ACTIVE_IN_RANGE)
    .order_by(col(BookingRow.start))
)


def build_range_parameters(
    org_id: UUID, interval: Interval, now: datetime, resource_type: ResourceType | None = None
) -> dict[str, object]:
    return {
        "org_id": org_id,
        "range_start": interval.start,
        "range_end": interval.end,
        "now": now,
        "resource_type": resource_type,
    }


async def load_busy_intervals(
    session: AsyncSession, resource_ids: Collection[UUID], window: Interval, now: datetime
) -> dict[UUID, list[Interval]]:
    """Return, for each of `resource_ids`, its busy intervals that overlap `window`, by start."""
    parameters = {
        "resource_ids": list(resource_ids),
        "range_start": window.start,
        "range_end": window.end,
        "now": now,
    }
    connection = await session.connection()
    intervals: dict[UUID, list[Interval]] = {resource_id: [] for resource_id in resource_ids}
    for resource_id, start, end in await connection.execute(_SELECT_BUSY_INTERVALS, parameters):
        intervals[resource_id].append(Interval(start, end))
    return intervals
