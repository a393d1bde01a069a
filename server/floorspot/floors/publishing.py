"""The live events that a change to a layout causes."""

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.floors.models import BuildingRow, FloorRow
from floorspot.realtime.events import LayoutEvent
from floorspot.realtime.publishing import publish_event


async def publish_floor_change(session: AsyncSession, floor: FloorRow) -> None:
    """Invalidate the ETag of the locked `floor` and tell open Maps."""
    floor.layout_version += 1
    await session.flush()
    await publish_event(session, LayoutEvent(floor_id=floor.id), org_id=floor.org_id)


async def publish_building_change(session: AsyncSession, building: BuildingRow) -> None:
    await session.flush()
    await publish_event(session, LayoutEvent(), org_id=building.org_id)
