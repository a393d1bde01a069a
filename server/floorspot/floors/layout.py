"""What every change to a floor's layout shares: locking, saving and publishing.

Lock order: building, floors, memberships, resources, each in id order. Booking writes lock a
membership and then resources, so the two never deadlock.
"""

from collections.abc import Sequence
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.floors.errors import DuplicateIdError
from floorspot.floors.models import BuildingRow, FloorRow, ZoneRow
from floorspot.organisations.models import MembershipRow
from floorspot.realtime.events import LayoutEvent
from floorspot.realtime.publishing import publish_event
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


async def lock_resources(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[ResourceRow]:
    """The caller holds the locks of the resources' floors."""
    statement = select(ResourceRow).filter_by(deleted_at=None).where(condition)
    statement = statement.order_by(col(ResourceRow.id)).with_for_update(key_share=True)
    return (await session.exec(statement, execution_options=_REFRESH)).all()


async def clear_home_zones(session: AsyncSession, zone_ids: Sequence[UUID]) -> None:
    """Call this before `lock_resources`."""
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


async def save_rows(session: AsyncSession, rows: Sequence[ResourceRow | ZoneRow]) -> None:
    session.add_all(rows)
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise DuplicateIdError from error
        raise


async def publish_floor_change(session: AsyncSession, floor: FloorRow) -> None:
    """Invalidate the ETag of the locked `floor` and tell open Maps."""
    floor.layout_version += 1
    await session.flush()
    await publish_event(session, LayoutEvent(floor_id=floor.id), org_id=floor.org_id)


async def publish_building_change(session: AsyncSession, building: BuildingRow) -> None:
    await session.flush()
    await publish_event(session, LayoutEvent(), org_id=building.org_id)
