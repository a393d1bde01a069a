"""The result format of search and alternatives."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from math import dist
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.schemas import SearchResult
from floorspot.bookings.intervals import Interval, get_day_interval, get_local_date
from floorspot.bookings.occupancy import load_busy_intervals
from floorspot.bookings.proximity import Origin
from floorspot.bookings.schemas import TimeRange
from floorspot.resources.located import load_located_resources
from floorspot.resources.schemas import LocatedResource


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
