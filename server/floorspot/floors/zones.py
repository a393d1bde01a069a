from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.floors.geometry import ZoneIndex, validate_polygon
from floorspot.floors.locking import lock_floor, lock_floors, lock_resource_rows
from floorspot.floors.models import FloorRow, ZoneRow
from floorspot.floors.publishing import publish_floor_change
from floorspot.floors.queries import list_floor_zones
from floorspot.floors.schemas import Zone, ZoneCreate, ZoneUpdate
from floorspot.floors.storage import save_rows
from floorspot.organisations.models import MembershipRow
from floorspot.resources.models import ResourceRow


async def create_zone(session: AsyncSession, org_id: UUID, body: ZoneCreate) -> Zone:
    floor = await lock_floor(session, org_id, body.floor_id)
    zone = ZoneRow(org_id=org_id, **body.model_dump(by_alias=False))
    return await _save_zone(session, floor, zone)


async def update_zone(session: AsyncSession, org_id: UUID, zone_id: UUID, body: ZoneUpdate) -> Zone:
    floor, zone = await _lock_zone(session, org_id, zone_id)
    zone.sqlmodel_update(body.model_dump(exclude_none=True))
    return await _save_zone(session, floor, zone)


async def delete_zone(session: AsyncSession, org_id: UUID, zone_id: UUID) -> None:
    floor, zone = await _lock_zone(session, org_id, zone_id)
    await clear_home_zones(session, [zone_id])
    other_zones = [row for row in await list_floor_zones(session, floor.id) if row.id != zone_id]
    await _assign_zones(session, floor, ZoneIndex(other_zones))
    await publish_floor_change(session, floor)
    await session.delete(zone)


async def clear_home_zones(session: AsyncSession, zone_ids: Sequence[UUID]) -> None:
    """Call this before `lock_resource_rows`, to keep the lock order."""
    membership_ids = (
        select(MembershipRow.id)
        .where(col(MembershipRow.home_zone_id).in_(zone_ids))
        .order_by(col(MembershipRow.id))
        .with_for_update(key_share=True)
    )
    await session.exec(
        update(MembershipRow)
        .where(col(MembershipRow.id).in_(membership_ids))
        .values(home_zone_id=None)
    )


async def _save_zone(session: AsyncSession, floor: FloorRow, zone: ZoneRow) -> Zone:
    validate_polygon(floor, zone.polygon)
    await save_rows(session, [zone])
    await _assign_zones(session, floor, ZoneIndex(await list_floor_zones(session, floor.id)))
    await publish_floor_change(session, floor)
    return Zone.model_validate(zone)


async def _assign_zones(session: AsyncSession, floor: FloorRow, zone_index: ZoneIndex) -> None:
    for resource in await lock_resource_rows(session, col(ResourceRow.floor_id) == floor.id):
        zone_id = zone_index.find_zone_id(resource.x, resource.y)
        if zone_id != resource.zone_id:
            resource.zone_id = zone_id


async def _lock_zone(
    session: AsyncSession, org_id: UUID, zone_id: UUID
) -> tuple[FloorRow, ZoneRow]:
    """The floor's lock covers its zones, so the zone is read after that lock."""
    floor_ids = select(ZoneRow.floor_id).filter_by(id=zone_id)
    floors = await lock_floors(session, org_id, col(FloorRow.id).in_(floor_ids))
    zone = await session.get(ZoneRow, zone_id)
    if not floors or zone is None:
        raise NotFoundError(f"Zone {zone_id} does not exist.")
    return floors[0], zone
