from datetime import datetime
from enum import StrEnum
from uuid import UUID

from floorspot.bookings.models import BookingSource, BookingState
from floorspot.resources.schemas import LocatedResource
from floorspot.schemas import Instant, Schema


class BookingScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class TimeRange(Schema):
    start: datetime
    end: datetime


class BookingCreate(Schema):
    """Without `start`, the booking starts on the current 15-minute step of the server's clock."""

    resource_id: UUID
    start: Instant | None = None
    end: Instant


class PanicBookingCreate(Schema):
    """`floorId` is the member's current floor. It defaults to the floor of the home zone."""

    floor_id: UUID | None = None


class DeskSwitch(Schema):
    resource_id: UUID


class Booking(Schema):
    id: UUID
    org_id: UUID
    resource_id: UUID
    user_id: UUID
    start: datetime
    end: datetime
    state: BookingState
    source: BookingSource
    created_at: datetime
    check_in_window_start: datetime
    check_in_window_end: datetime
    reminder_at: datetime | None
    resource: LocatedResource
