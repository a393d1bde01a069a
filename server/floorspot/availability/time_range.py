from datetime import datetime, timedelta

from floorspot.availability.schemas import TimeRangeQuery
from floorspot.bookings.intervals import Interval
from floorspot.bookings.time_rules import resolve_interval
from floorspot.errors import DomainError

# The longest local day.
MAX_RANGE_DURATION = timedelta(hours=25)


class InvalidTimeRangeError(DomainError):
    status_code = 422
    code = "invalid_time_range"
    message = "end must be after start, by at most 25 hours."


def parse_time_range(query: TimeRangeQuery, now: datetime) -> Interval:
    interval = resolve_interval(query.start, query.end, now)
    if not timedelta() < interval.duration <= MAX_RANGE_DURATION:
        raise InvalidTimeRangeError
    return interval
