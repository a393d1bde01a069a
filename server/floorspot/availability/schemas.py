from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from floorspot.bookings.schemas import TimeRange
from floorspot.faults.models import FaultCategory, FaultStatus
from floorspot.pagination import Cursor, Limit, Page
from floorspot.resources.models import ResourceType
from floorspot.resources.schemas import LocatedResource
from floorspot.schemas import Instant, Line, Schema

MAX_CAPACITY_FILTER = 100_000
SEARCH_PAGE_SIZE = 20
"""Smaller than other pages, because a phone shows about three results at a time."""


class BusyInterval(Schema):
    resource_id: UUID
    start: datetime
    end: datetime


class ColleagueInterval(BusyInterval):
    membership_id: UUID
    display_name: str


class FaultMarker(Schema):
    id: UUID
    resource_id: UUID
    category: FaultCategory
    description: str
    status: FaultStatus


class FloorAvailability(Schema):
    """Intervals that cross midnight keep their full length."""

    date: date
    day_start: datetime
    day_end: datetime
    busy: list[BusyInterval]
    colleagues: list[ColleagueInterval]
    faults: list[FaultMarker]


class FloorFreeCount(Schema):
    floor_id: UUID
    free_count: int


class Mood(StrEnum):
    FOCUS = "focus"
    COLLABORATE = "collaborate"
    CALL = "call"


class TimeRangeQuery(Schema):
    start: Instant | None = Field(default=None, description="Default: the current step.")
    end: Instant


class SearchQuery(TimeRangeQuery):
    type: ResourceType
    floor_id: UUID | None = Field(
        default=None, description="The origin of distances for a member without a home zone."
    )
    min_capacity: int = Field(default=0, ge=0, le=MAX_CAPACITY_FILTER)
    mood: Mood | None = None
    equipment_type: Line | None = None
    include_busy: bool = Field(
        default=False, description="Also list what cannot be booked, after what can."
    )
    cursor: Cursor = None
    limit: Limit = SEARCH_PAGE_SIZE


class SearchResult(Schema):
    resource: LocatedResource
    is_free: bool
    matched_attributes: list[str]
    distance_m: float | None = Field(description="Null on a floor other than the origin's.")
    busy: list[TimeRange] = Field(description="The busy intervals of the searched local day.")


class SearchPage(Page[SearchResult]):
    total_count: int
    free_count: int
    suggested_start: datetime | None = Field(
        description="If nothing is free: the nearest start at which something is."
    )
    equipment_types: list[str] = Field(description="Empty unless equipment is searched.")
