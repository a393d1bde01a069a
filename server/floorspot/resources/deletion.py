"""Soft deletion of resources. Bookings and faults keep referring to the row for its name."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.cancellation import count_active_bookings, end_resource_bookings
from floorspot.faults.transitions import close_resource_faults
from floorspot.floors.publishing import publish_floor_change
from floorspot.floors.schemas import DeletionImpact
from floorspot.resources.located import get_located_resource
from floorspot.resources.locking import lock_resources_with_floors
from floorspot.resources.models import ResourceRow


async def get_deletion_impact(
    session: AsyncSession, org_id: UUID, resource_id: UUID, now: datetime
) -> DeletionImpact:
    resource = await get_located_resource(session, org_id, resource_id)
    booking_count = await count_active_bookings(session, now, resource_ids=[resource.id])
    return DeletionImpact(booking_count=booking_count)


async def delete_resources(
    session: AsyncSession, org_id: UUID, resource_ids: Collection[UUID], now: datetime
) -> None:
    floors, resources = await lock_resources_with_floors(session, org_id, resource_ids)
    await delete_locked_resources(session, resources, now)
    for floor in floors:
        await publish_floor_change(session, floor)


async def delete_locked_resources(
    session: AsyncSession, resources: Sequence[ResourceRow], now: datetime
) -> None:
    """A booking that waits for one of these locks finds the resource deleted afterwards."""
    resource_ids = [resource.id for resource in resources]
    await end_resource_bookings(session, resource_ids, now)
    await close_resource_faults(session, resource_ids, now)
    for resource in resources:
        resource.deleted_at = now
