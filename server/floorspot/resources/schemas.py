from uuid import UUID

from floorspot.resources.models import ResourceStatus, ResourceType
from floorspot.schemas import Schema


class Resource(Schema):
    id: UUID
    floor_id: UUID
    zone_id: UUID | None
    type: ResourceType
    name: str
    x: float
    y: float
    capacity: int
    attributes: list[str]
    equipment_type: str | None
    bookable: bool
    status: ResourceStatus


class LocatedResource(Resource):
    floor_name: str
    floor_level: int
    building_id: UUID
    building_name: str
    zone_name: str | None
    is_deleted: bool
