"""The SQL expressions and the result format that search and alternatives share."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from math import dist
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.schemas import SearchResult
from floorspot.bookings.intervals import Interval, get_day_interval, get_local_date
from floorspot.bookings.models import BookingRow
from floorspot.bookings.occupancy import load_busy_intervals
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS, is_active, overlaps
from floorspot.bookings.proximity import Origin
from floorspot.bookings.schemas import TimeRange
from floorspot.floors.models import FloorRow
from floorspot.resources.located import load_located_resources
from floorspot.resources.models import ResourceRow, ResourceType
from floorspot.resources.schemas import LocatedResource


def select_resource_ids(org_id: UUID, resource_type: ResourceType) -> Select[Any]:
    """Return the organisation's resources of `resource_type`, joined to their floors."""
    return (
        select(col(ResourceRow.id))
        .join(FloorRow, col(FloorRow.id) == ResourceRow.floor_id)
        .where(
            col(ResourceRow.org_id) == org_id,
            col(ResourceRow.type) == resource_type,
            col(ResourceRow.deleted_at).is_(None),
        )
    )


def is_free(org_id: UUID, interval: Interval, now: datetime) -> ColumnElement[bool]:
    """Match a resource that can be booked for the whole of `interval`.

    The subquery is uncorrelated, so PostgreSQL runs it once and hashes the result.
    """
    busy_resource_ids = select(col(BookingRow.resource_id)).where(
        col(BookingRow.org_id) == org_id, is_active(now), overlaps(*interval)
    )
    return ACCEPTS_BOOKINGS & col(ResourceRow.id).not_in(busy_resource_ids)


def build_squared_distance(origin: Origin) -> ColumnElement[float]:
    offset_x, offset_y = col(ResourceRow.x) - origin.x, col(ResourceRow.y) - origin.y
    return offset_x * offset_x + offset_y * offset_y


async def load_results(
    session: AsyncSession,
    member: Member,
    is_free_by_id: Mapping[UUID, bool],
    *,
    interval: Interval,
    origin: Origin,
    preferred_attributes: Sequence[str],
    now: datetime,
) -> list[SearchResult]:
    """Return a result for each resource in `is_free_by_id`, in that order."""
    if not is_free_by_id:
        return []
    day = get_day_interval(get_local_date(interval.start, member.timezone), member.timezone)
    window = Interval(day.start, max(day.end, interval.end))
    resources = await load_located_resources(session, member.org_id, is_free_by_id)
    busy = await load_busy_intervals(session, is_free_by_id, window, now)
    return [
        SearchResult(
            resource=resource,
            is_free=is_free_by_id[resource.id],
            matched_attributes=[
                attribute for attribute in preferred_attributes if attribute in resource.attributes
            ],
            distance_m=_measure_distance(origin, resource),
            busy=[TimeRange(start=start, end=end) for start, end in busy[resource.id]],
        )
        for resource in (resources[resource_id] for resource_id in is_free_by_id)
    ]


def _measure_distance(origin: Origin, resource: LocatedResource) -> float | None:
    if resource.floor_id != origin.floor_id:
        return None
    return round(dist((origin.x, origin.y), (resource.x, resource.y)), 1)
