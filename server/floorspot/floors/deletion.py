"""Soft deletion of buildings and floors, which deletes their resources too."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.cancellation import count_active_bookings
from floorspot.floors import queries
from floorspot.floors.errors import HasActiveBookingsError
from floorspot.floors.locking import lock_building, lock_floor, lock_floors, lock_resource_rows
from floorspot.floors.models import FloorRow, ZoneRow
from floorspot.floors.publishing import publish_building_change, publish_floor_change
from floorspot.floors.schemas import DeletionImpact
from floorspot.floors.zones import clear_home_zones
from floorspot.resources.deletion import delete_locked_resources
from floorspot.resources.models import ResourceRow


async def get_building_deletion_impact(
    session: AsyncSession, org_id: UUID, building_id: UUID, now: datetime
) -> DeletionImpact:
    building = await queries.get_building(session, org_id, building_id)
    floor_ids = [floor.id for floor in building.floors]
    return DeletionImpact(
        booking_count=await count_active_bookings(session, now, floor_ids=floor_ids)
    )


async def get_floor_deletion_impact(
    session: AsyncSession, org_id: UUID, floor_id: UUID, now: datetime
) -> DeletionImpact:
    floor = await queries.get_floor(session, org_id, floor_id)
    return DeletionImpact(
        booking_count=await count_active_bookings(session, now, floor_ids=[floor.id])
    )


async def delete_building(
    session: AsyncSession, org_id: UUID, building_id: UUID, now: datetime
) -> None:
    building = await lock_building(session, org_id, building_id)
    floors = await lock_floors(session, org_id, col(FloorRow.building_id) == building_id)
    await _delete_locked_floors(session, floors, now)
    building.deleted_at = now
    await publish_building_change(session, building)


async def delete_floor(session: AsyncSession, org_id: UUID, floor_id: UUID, now: datetime) -> None:
    floor = await lock_floor(session, org_id, floor_id)
    await _delete_locked_floors(session, [floor], now)
    await publish_floor_change(session, floor)


async def _delete_locked_floors(
    session: AsyncSession, floors: Sequence[FloorRow], now: datetime
) -> None:
    floor_ids = [floor.id for floor in floors]
    zone_ids = await session.exec(select(ZoneRow.id).where(col(ZoneRow.floor_id).in_(floor_ids)))
    await clear_home_zones(session, zone_ids.all())
    # Counted under the resource locks, so that no booking can commit between count and deletion.
    resources = await lock_resource_rows(session, col(ResourceRow.floor_id).in_(floor_ids))
    if booking_count := await count_active_bookings(session, now, floor_ids=floor_ids):
        raise HasActiveBookingsError(booking_count=booking_count)
    await delete_locked_resources(session, resources, now)
    for floor in floors:
        floor.deleted_at = now
