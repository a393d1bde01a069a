"""The locks of a change to a floor's layout.

Lock order: building, floors, memberships, resources, each in id order. Booking writes lock a
membership and then resources, so the two never deadlock.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.floors.models import BuildingRow, FloorRow
from floorspot.resources.models import ResourceRow

# Reloads rows that the session read before it held their lock.
_REFRESH = {"populate_existing": True}


async def lock_building(session: AsyncSession, org_id: UUID, building_id: UUID) -> BuildingRow:
    statement = select(BuildingRow).filter_by(id=building_id, org_id=org_id, deleted_at=None)
    building = (await session.exec(statement.with_for_update(key_share=True))).first()
    if building is None:
        raise NotFoundError(f"Building {building_id} does not exist.")
    return building


async def lock_floors(
    session: AsyncSession, org_id: UUID, condition: ColumnElement[bool]
) -> Sequence[FloorRow]:
    statement = select(FloorRow).filter_by(org_id=org_id, deleted_at=None).where(condition)
    statement = statement.order_by(col(FloorRow.id)).with_for_update(key_share=True)
    return (await session.exec(statement, execution_options=_REFRESH)).all()


async def lock_floor(session: AsyncSession, org_id: UUID, floor_id: UUID) -> FloorRow:
    floors = await lock_floors(session, org_id, col(FloorRow.id) == floor_id)
    if not floors:
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    return floors[0]


async def lock_resource_rows(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[ResourceRow]:
    """The caller holds the locks of the resources' floors."""
    statement = select(ResourceRow).filter_by(deleted_at=None).where(condition)
    statement = statement.order_by(col(ResourceRow.id)).with_for_update(key_share=True)
    return (await session.exec(statement, execution_options=_REFRESH)).all()
