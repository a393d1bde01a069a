from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.floors.locking import lock_floors, lock_resource_rows
from floorspot.floors.models import FloorRow
from floorspot.resources.models import ResourceRow


async def lock_resources_with_floors(
    session: AsyncSession, org_id: UUID, resource_ids: Collection[UUID]
) -> tuple[Sequence[FloorRow], Sequence[ResourceRow]]:
    """Raises `NotFoundError` unless every resource exists in the organisation."""
    is_requested = col(ResourceRow.id).in_(resource_ids) & (col(ResourceRow.org_id) == org_id)
    floor_ids = select(ResourceRow.floor_id).where(is_requested)
    floors = await lock_floors(session, org_id, col(FloorRow.id).in_(floor_ids))
    resources = await lock_resource_rows(session, is_requested)
    if missing_ids := set(resource_ids) - {resource.id for resource in resources}:
        raise NotFoundError(f"Resource {min(missing_ids)} does not exist.")
    return floors, resources
