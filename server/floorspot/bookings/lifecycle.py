"""Every state transition of a booking.

    booked     -> checkedIn     check_in, inside the check-in window
    booked     -> released      release
    booked     -> autoReleased  expire, at the end of the check-in window
    checkedIn  -> released      release, up to the start
    checkedIn  -> completed     release, after the start; expire, at the end

The functions only change the row. The caller holds its lock and publishes the change.
"""

from datetime import datetime, timedelta
from typing import Protocol

from floorspot.bookings.errors import (
    AlreadyCheckedInError,
    BookingEndedError,
    CheckInClosedError,
    CheckInNotOpenError,
)
from floorspot.bookings.intervals import Interval
from floorspot.bookings.models import BookingRow, BookingState

HOLDING_STATES = (BookingState.BOOKED, BookingState.CHECKED_IN)
CHECK_IN_LEAD_TIME = timedelta(minutes=15)
REMINDER_LEAD_TIME = timedelta(minutes=10)


class BookingTimes(Protocol):
    """A `BookingRow`, or a result row with these columns."""

    @property
    def state(self) -> BookingState: ...
    @property
    def start(self) -> datetime: ...
    @property
    def end(self) -> datetime: ...
    @property
    def check_in_deadline(self) -> datetime: ...


def get_initial_state(start: datetime, now: datetime, *, is_checked_in: bool) -> BookingState:
    """A booking starts checked in if it has begun, or if it replaces one that `is_checked_in`."""
    return BookingState.CHECKED_IN if is_checked_in or start <= now else BookingState.BOOKED


def get_reminder_time(start: datetime, now: datetime) -> datetime | None:
    """Return when to remind of a booking created at `now`, or None if that time has passed."""
    reminder_time = start - REMINDER_LEAD_TIME
    return reminder_time if reminder_time >= now else None


def get_check_in_window(booking: BookingTimes) -> Interval:
    return Interval(booking.start - CHECK_IN_LEAD_TIME, min(booking.check_in_deadline, booking.end))


def get_effective_state(booking: BookingTimes, now: datetime) -> BookingState:
    """Return the state after any due expiry. `predicates.is_overdue` is the SQL counterpart."""
    if booking.state == BookingState.BOOKED and now >= get_check_in_window(booking).end:
        return BookingState.AUTO_RELEASED
    if booking.state == BookingState.CHECKED_IN and now >= booking.end:
        return BookingState.COMPLETED
    return booking.state


def is_active_at(booking: BookingTimes, now: datetime) -> bool:
    return get_effective_state(booking, now) in HOLDING_STATES


def require_active(booking: BookingTimes, now: datetime) -> None:
    if not is_active_at(booking, now):
        raise BookingEndedError(state=get_effective_state(booking, now))


def check_in(booking: BookingRow, now: datetime) -> None:
    window = get_check_in_window(booking)
    if get_effective_state(booking, now) == BookingState.AUTO_RELEASED:
        raise CheckInClosedError(check_in_window_end=window.end)
    require_active(booking, now)
    if booking.state == BookingState.CHECKED_IN:
        raise AlreadyCheckedInError
    if now < window.start:
        raise CheckInNotOpenError(check_in_window_start=window.start)
    booking.state = BookingState.CHECKED_IN


def release(booking: BookingRow, now: datetime) -> None:
    require_active(booking, now)
    if booking.state == BookingState.CHECKED_IN and now > booking.start:
        booking.state = BookingState.COMPLETED
        booking.end = now
    else:
        booking.state = BookingState.RELEASED


def expire(booking: BookingRow, now: datetime) -> None:
    booking.state = get_effective_state(booking, now)
