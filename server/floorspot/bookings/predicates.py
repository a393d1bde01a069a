"""SQL conditions. Those on `bookings` are spelt so that PostgreSQL uses the partial indexes."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, DateTime, cast, literal_column
from sqlmodel import col

from floorspot.bookings.models import MAX_DURATION, BookingRow
from floorspot.resources.models import ResourceRow, ResourceStatus

InstantParameter = datetime | BindParameter[datetime]

_BOOKED: ColumnElement[str] = literal_column("'booked'")
_CHECKED_IN: ColumnElement[str] = literal_column("'checkedIn'")

IS_HOLDING: ColumnElement[bool] = col(BookingRow.state).in_([_BOOKED, _CHECKED_IN])
"""The stored state holds the resource. This is what the exclusion constraints see."""

ACCEPTS_BOOKINGS: ColumnElement[bool] = (
    col(ResourceRow.deleted_at).is_(None)
    & col(ResourceRow.bookable)
    & (col(ResourceRow.status) == ResourceStatus.ACTIVE)
)
"""The resource can be booked whenever it is not busy."""


def is_overdue(now: InstantParameter) -> ColumnElement[bool]:
    """Match a holding booking whose auto-release or completion is due but not yet stored."""
    return IS_HOLDING & _has_expired(now)


def is_active(now: InstantParameter) -> ColumnElement[bool]:
    """Match a running or future booking. Reads use this, so a late job changes no result."""
    return IS_HOLDING & ~_has_expired(now)


def overlaps(start: InstantParameter, end: InstantParameter) -> ColumnElement[bool]:
    """Match a booking that overlaps the half-open interval from `start` to `end`.

    The lower bound on `bookings.start` follows from the maximum length and makes this a short
    B-tree range. With `&&`, PostgreSQL would scan a whole GiST index when no resource is given.
    """
    earliest_start = cast(start, DateTime(timezone=True)) - MAX_DURATION
    return (
        (col(BookingRow.start) < end)
        & (col(BookingRow.end) > start)
        & (col(BookingRow.start) > earliest_start)
    )


def _has_expired(now: InstantParameter) -> ColumnElement[bool]:
    return (col(BookingRow.end) <= now) | (
        (col(BookingRow.state) == _BOOKED) & (col(BookingRow.check_in_deadline) <= now)
    )
