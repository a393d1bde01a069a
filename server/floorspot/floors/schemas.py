from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from floorspot.files.urls import FILE_URL_PATTERN
from floorspot.schemas import Name, Schema

Level = Annotated[int, Field(ge=-20, le=200)]
WidthM = Annotated[float, Field(ge=1, le=1000)]
FileUrl = Annotated[str, Field(pattern=FILE_URL_PATTERN)]
NewId = Annotated[
    UUID,
    Field(
        default_factory=uuid4,
        description="Chosen by the client, so that a resent request gets 409 and creates no copy.",
    ),
]


class Point(Schema):
    """Metres from the plan's top left corner."""

    x: float
    y: float


Corners = Annotated[list[Point], Field(min_length=3, max_length=100)]


class Zone(Schema):
    id: UUID
    floor_id: UUID
    name: str
    polygon: list[Point]


class LocatedZone(Schema):
    id: UUID
    name: str
    floor_id: UUID
    floor_name: str
    building_name: str


class Floor(Schema):
    """`mapImageUrl` is the dark rendition if `matchAppColours` is set, else `planImageUrl`."""

    id: UUID
    building_id: UUID
    name: str
    level: int
    plan_image_url: str
    dark_image_url: str
    map_image_url: str
    match_app_colours: bool
    width_m: float
    height_m: float


class FloorDetail(Floor):
    building_name: str
    zones: list[Zone]


class Building(Schema):
    id: UUID
    org_id: UUID
    name: str
    floors: list[Floor]


class BuildingInput(Schema):
    name: Name


class FloorCreate(Schema):
    building_id: UUID
    name: Name
    level: Level
    plan_image_url: FileUrl
    width_m: WidthM
    match_app_colours: bool = True


class FloorUpdate(Schema):
    name: Name | None = None
    level: Level | None = None
    plan_image_url: FileUrl | None = None
    width_m: WidthM | None = None
    match_app_colours: bool | None = None


class ZoneCreate(Schema):
    id: NewId
    floor_id: UUID
    name: Name
    polygon: Corners


class ZoneUpdate(Schema):
    name: Name | None = None
    polygon: Corners | None = None


class DeletionImpact(Schema):
    """`bookingCount` counts running and future bookings."""

    booking_count: int
