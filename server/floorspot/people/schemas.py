from datetime import datetime
from enum import StrEnum
from uuid import UUID

from floorspot.schemas import Line, Name, PhoneNumber, Schema


class PeopleFilter(StrEnum):
    EVERYONE = "everyone"
    IN_TODAY = "inToday"
    MY_TEAM = "myTeam"


class SharedDesk(Schema):
    resource_id: UUID
    name: str
    floor_id: UUID
    floor_name: str
    start: datetime
    end: datetime


class Person(Schema):
    """`id` is the membership's id. `desk` is the current desk, else today's next, if shared."""

    id: UUID
    display_name: str
    team: str
    phone: str | None
    email: str
    desk: SharedDesk | None = None


class PeopleCount(Schema):
    count: int


class MembershipUpdate(Schema):
    """Omitted fields keep their stored value."""

    display_name: Name = ""
    team: Line = ""
    phone: PhoneNumber | None = None
    share_location: bool = False
    home_zone_id: UUID | None = None
