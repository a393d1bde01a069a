"""Which intervals can be booked."""

from datetime import datetime, timedelta

from floorspot.auth.identity import Member
from floorspot.bookings.errors import (
    BookingTooLongError,
    BookingTooShortError,
    StartInPastError,
    StartNotOnStepError,
    StartTooFarAheadError,
)
from floorspot.bookings.intervals import (
    STEP,
    Interval,
    floor_to_step,
    get_day_interval,
    get_local_date,
)
from floorspot.bookings.models import MAX_DURATION

MINUTE = timedelta(minutes=1)
MIN_DURATION = timedelta(minutes=15)
PANIC_DURATION = timedelta(minutes=30)
EXTENSION = timedelta(minutes=30)


def resolve_interval(start: datetime | None, end: datetime, now: datetime) -> Interval:
    """Return the requested interval, in whole seconds. No `start` means the current step."""
    return Interval(start or floor_to_step(now), end.replace(microsecond=0))


def get_start_limits(member: Member, now: datetime) -> tuple[datetime, datetime]:
    """Return the earliest and the latest valid start. `max_booking_days` counts local days."""
    last_date = get_local_date(now, member.timezone) + timedelta(days=member.max_booking_days)
    return floor_to_step(now), get_day_interval(last_date, member.timezone).end - STEP


def validate_start(start: datetime, member: Member, now: datetime) -> None:
    earliest_start, latest_start = get_start_limits(member, now)
    if start != floor_to_step(start):
        raise StartNotOnStepError(step_minutes=STEP // MINUTE)
    if start < earliest_start:
        raise StartInPastError(earliest_start=earliest_start)
    if start > latest_start:
        raise StartTooFarAheadError(
            max_booking_days=member.max_booking_days,
            last_date=get_local_date(latest_start, member.timezone),
        )


def validate_duration(duration: timedelta) -> None:
    if duration < MIN_DURATION:
        raise BookingTooShortError(min_minutes=MIN_DURATION // MINUTE)
    if duration > MAX_DURATION:
        raise BookingTooLongError(max_minutes=MAX_DURATION // MINUTE)
