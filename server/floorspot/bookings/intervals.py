"""Half-open time intervals, the 15-minute grid and local calendar days."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

# Every current UTC offset is a multiple of STEP, so the UTC grid is also each local grid.
STEP = timedelta(minutes=15)
GRID_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


class Interval(NamedTuple):
    """The instants from `start` up to, not including, `end`. Both are in UTC."""

    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start


def floor_to_step(instant: datetime) -> datetime:
    return instant - (instant - GRID_ORIGIN) % STEP


def ceil_to_step(instant: datetime) -> datetime:
    return instant + (GRID_ORIGIN - instant) % STEP


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_day_start(local_date: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, time.min, timezone).astimezone(UTC)


def get_day_interval(local_date: date, timezone: ZoneInfo) -> Interval:
    """Return the local day, which has 23 or 25 hours when the UTC offset changes."""
    next_date = local_date + timedelta(days=1)
    return Interval(get_day_start(local_date, timezone), get_day_start(next_date, timezone))
