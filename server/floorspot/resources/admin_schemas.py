from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from floorspot.floors.schemas import NewId
from floorspot.resources.models import ResourceStatus, ResourceType
from floorspot.schemas import Name, Schema

MAX_BATCH_SIZE = 500

# The values that the app translates and that moods rank by. Any other text is accepted too.
KNOWN_ATTRIBUTES = ("quiet", "standing", "screen", "whiteboard", "video")
KNOWN_EQUIPMENT_TYPES = ("printer", "screen", "projector", "camera", "laptop", "locker")


def _normalize_attributes(attributes: list[str]) -> list[str]:
    attributes_by_key: dict[str, str] = {}
    for attribute in attributes:
        key = attribute.casefold()
        attributes_by_key.setdefault(key, key if key in KNOWN_ATTRIBUTES else attribute)
    return list(attributes_by_key.values())


def _normalize_equipment_type(equipment_type: str) -> str:
    key = equipment_type.casefold()
    return key if key in KNOWN_EQUIPMENT_TYPES else equipment_type


Attributes = Annotated[list[Name], Field(max_length=20), AfterValidator(_normalize_attributes)]
EquipmentType = Annotated[Name, AfterValidator(_normalize_equipment_type)]
Capacity = Annotated[int, Field(ge=1, le=1000)]


class ResourceCreate(Schema):
    id: NewId
    floor_id: UUID
    type: ResourceType
    name: Name
    x: float
    y: float
    capacity: Capacity = 1
    attributes: Attributes = Field(default_factory=list)
    equipment_type: EquipmentType | None = None
    bookable: bool = True


class ResourceUpdate(Schema):
    """`null` clears `equipmentType` and leaves any other field unchanged."""

    type: ResourceType | None = None
    name: Name | None = None
    x: float | None = None
    y: float | None = None
    capacity: Capacity | None = None
    attributes: Attributes | None = None
    equipment_type: EquipmentType | None = None
    bookable: bool | None = None


class ResourceBatchCreate(Schema):
    resources: list[ResourceCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ResourceBatchDelete(Schema):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ResourceStatusUpdate(Schema):
    status: ResourceStatus
