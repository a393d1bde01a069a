"""Creating and editing resources."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.cancellation import count_active_bookings, notify_out_of_service
from floorspot.floors.errors import HasActiveBookingsError
from floorspot.floors.geometry import ZoneIndex, validate_position
from floorspot.floors.locking import lock_floor
from floorspot.floors.models import FloorRow
from floorspot.floors.publishing import publish_floor_change
from floorspot.floors.queries import list_floor_zones
from floorspot.floors.storage import save_rows
from floorspot.resources.admin_schemas import ResourceCreate, ResourceUpdate
from floorspot.resources.located import get_located_resource
from floorspot.resources.locking import lock_resources_with_floors
from floorspot.resources.models import ResourceRow, ResourceStatus, ResourceType
from floorspot.resources.schemas import LocatedResource, Resource


async def create_resources(
    session: AsyncSession, org_id: UUID, bodies: Sequence[ResourceCreate]
) -> list[Resource]:
    resources = [ResourceRow(org_id=org_id, **dict(body)) for body in bodies]
    for floor_id in sorted({resource.floor_id for resource in resources}):
        floor = await lock_floor(session, org_id, floor_id)
        await _save_resources(
            session, floor, [row for row in resources if row.floor_id == floor_id]
        )
    return [Resource.model_validate(resource) for resource in resources]


async def update_resource(
    session: AsyncSession, org_id: UUID, resource_id: UUID, body: ResourceUpdate, now: datetime
) -> Resource:
    [floor], [resource] = await lock_resources_with_floors(session, org_id, [resource_id])
    if body.type not in (None, resource.type):
        booking_count = await count_active_bookings(session, now, resource_ids=[resource_id])
        if booking_count:
            raise HasActiveBookingsError(booking_count=booking_count)
    resource.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    if "equipment_type" in body.model_fields_set:
        resource.equipment_type = body.equipment_type
    await _save_resources(session, floor, [resource])
    return Resource.model_validate(resource)


async def set_resource_status(
    session: AsyncSession, org_id: UUID, resource_id: UUID, status: ResourceStatus, now: datetime
) -> LocatedResource:
    [floor], [resource] = await lock_resources_with_floors(session, org_id, [resource_id])
    if status != resource.status:
        resource.status = status
        await publish_floor_change(session, floor)
        if status == ResourceStatus.OUT_OF_SERVICE:
            await notify_out_of_service(session, resource_id, now)
    return await get_located_resource(session, org_id, resource_id)


async def _save_resources(
    session: AsyncSession, floor: FloorRow, resources: Sequence[ResourceRow]
) -> None:
    zone_index = ZoneIndex(await list_floor_zones(session, floor.id))
    for resource in resources:
        validate_position(floor, resource.x, resource.y)
        resource.zone_id = zone_index.find_zone_id(resource.x, resource.y)
        if resource.type != ResourceType.EQUIPMENT:
            resource.equipment_type = None
    await _unify_equipment_types(session, floor.org_id, resources)
    await save_rows(session, resources)
    await publish_floor_change(session, floor)


async def _unify_equipment_types(
    session: AsyncSession, org_id: UUID, resources: Sequence[ResourceRow]
) -> None:
    """Spell a type as other equipment does, so that "Beamer" and "beamer" are one filter."""
    if not any(resource.equipment_type for resource in resources):
        return
    stored_types = await session.exec(
        select(ResourceRow.equipment_type)
        .filter_by(org_id=org_id, type=ResourceType.EQUIPMENT, deleted_at=None)
        .where(col(ResourceRow.id).not_in([resource.id for resource in resources]))
        .distinct()
    )
    spellings = {name.casefold(): name for name in stored_types if name}
    for resource in resources:
        if name := resource.equipment_type:
            resource.equipment_type = spellings.setdefault(name.casefold(), name)
