"""The messages that the server sends over `/ws`."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from floorspot.notifications.schemas import Notification
from floorspot.schemas import Schema


class EventColleague(Schema):
    membership_id: UUID
    display_name: str


class BookingEvent(Schema):
    """Viewers remove the interval with this `resource_id` and `start`, then add it if `is_busy`."""

    type: Literal["booking"] = "booking"
    floor_id: UUID
    resource_id: UUID
    start: datetime
    end: datetime
    is_busy: bool
    colleague: EventColleague | None = None


class MyBookingsEvent(Schema):
    type: Literal["myBookings"] = "myBookings"


class NotificationEvent(Schema):
    type: Literal["notification"] = "notification"
    notification: Notification


class LayoutEvent(Schema):
    type: Literal["layout"] = "layout"
    floor_id: UUID | None = None


class FaultEvent(Schema):
    type: Literal["fault"] = "fault"
    floor_id: UUID
    resource_id: UUID
    fault_id: UUID


class PeopleEvent(Schema):
    type: Literal["people"] = "people"


class OrganisationEvent(Schema):
    type: Literal["organisation"] = "organisation"


Event = (
    BookingEvent
    | MyBookingsEvent
    | NotificationEvent
    | LayoutEvent
    | FaultEvent
    | PeopleEvent
    | OrganisationEvent
)
