"""The nearest time that works, for a search that finds nothing free."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.ranking import SELECT_MATCHING_IDS
from floorspot.bookings.gaps import find_next_step, find_previous_step
from floorspot.bookings.intervals import Interval
from floorspot.bookings.models import MAX_DURATION
from floorspot.bookings.occupancy import load_busy_intervals
from floorspot.bookings.predicates import ACCEPTS_BOOKINGS
from floorspot.bookings.time_rules import MIN_DURATION, get_start_limits

SUGGESTION_RADIUS = timedelta(hours=24)

_SELECT_BOOKABLE_IDS = SELECT_MATCHING_IDS.where(ACCEPTS_BOOKINGS)


async def suggest_start(
    session: AsyncSession,
    member: Member,
    parameters: Mapping[str, object],
    requested: Interval,
    now: datetime,
) -> datetime | None:
    """Return the valid start nearest to `requested` at which a matching resource is free.

    The duration stays the same. Of two equally near starts, the later one wins. `parameters`
    holds the values of the search filters.
    """
    earliest_start, latest_start = get_start_limits(member, now)
    earliest_start = max(earliest_start, requested.start - SUGGESTION_RADIUS)
    latest_start = min(latest_start, requested.start + SUGGESTION_RADIUS)
    duration = requested.duration
    if earliest_start > latest_start or not MIN_DURATION <= duration <= MAX_DURATION:
        return None

    connection = await session.connection()
    resource_ids = (await connection.scalars(_SELECT_BOOKABLE_IDS, parameters)).all()
    window = Interval(earliest_start, latest_start + duration)
    busy_by_resource = await load_busy_intervals(session, resource_ids, window, now)

    starts = set()
    for busy in busy_by_resource.values():
        starts.add(find_next_step(busy, max(requested.start, earliest_start), duration))
        starts.add(find_previous_step(busy, min(requested.start, latest_start), duration))
    return min(
        (start for start in starts if earliest_start <= start <= latest_start),
        key=lambda start: (abs(start - requested.start), start < requested.start),
        default=None,
    )
