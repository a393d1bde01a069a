from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.files.urls import format_file_url
from floorspot.floors.models import BuildingRow, FloorRow, ZoneRow
from floorspot.floors.schemas import Building, Floor, FloorDetail, LocatedZone, Zone

_FLOOR_ORDER = (col(FloorRow.level), col(FloorRow.name), col(FloorRow.id))
_BUILDING_ORDER = (col(BuildingRow.name), col(BuildingRow.id))


async def list_buildings(session: AsyncSession, org_id: UUID) -> list[Building]:
    buildings = await session.exec(
        select(BuildingRow).filter_by(org_id=org_id, deleted_at=None).order_by(*_BUILDING_ORDER)
    )
    floors = await session.exec(
        select(FloorRow).filter_by(org_id=org_id, deleted_at=None).order_by(*_FLOOR_ORDER)
    )
    floors_by_building_id = defaultdict(list)
    for floor in floors:
        floors_by_building_id[floor.building_id].append(_build_floor(floor))
    return [
        Building(id=row.id, org_id=org_id, name=row.name, floors=floors_by_building_id[row.id])
        for row in buildings
    ]


async def get_building(session: AsyncSession, org_id: UUID, building_id: UUID) -> Building:
    for building in await list_buildings(session, org_id):
        if building.id == building_id:
            return building
    raise NotFoundError(f"Building {building_id} does not exist.")


async def get_floor(session: AsyncSession, org_id: UUID, floor_id: UUID) -> FloorDetail:
    statement = (
        select(FloorRow, BuildingRow.name)
        .filter_by(id=floor_id, org_id=org_id, deleted_at=None)
        .join(BuildingRow)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    floor, building_name = row
    zones = [Zone.model_validate(zone) for zone in await list_floor_zones(session, floor_id)]
    return FloorDetail(**dict(_build_floor(floor)), building_name=building_name, zones=zones)


async def list_floor_zones(session: AsyncSession, floor_id: UUID) -> Sequence[ZoneRow]:
    statement = select(ZoneRow).filter_by(floor_id=floor_id)
    return (await session.exec(statement.order_by(col(ZoneRow.name), col(ZoneRow.id)))).all()


async def list_zones(session: AsyncSession, org_id: UUID) -> list[LocatedZone]:
    rows = await session.exec(
        select(ZoneRow, FloorRow.name, BuildingRow.name)
        .join(FloorRow, col(ZoneRow.floor_id) == FloorRow.id)
        .join(BuildingRow, col(FloorRow.building_id) == BuildingRow.id)
        .where(ZoneRow.org_id == org_id, col(FloorRow.deleted_at).is_(None))
        .order_by(*_BUILDING_ORDER, *_FLOOR_ORDER, col(ZoneRow.name))
    )
    return [
        LocatedZone(
            id=zone.id,
            name=zone.name,
            floor_id=zone.floor_id,
            floor_name=floor_name,
            building_name=building_name,
        )
        for zone, floor_name, building_name in rows
    ]


def _build_floor(floor: FloorRow) -> Floor:
    plan_url = format_file_url(floor.plan_file_id)
    dark_url = format_file_url(floor.dark_plan_file_id)
    return Floor(
        id=floor.id,
        building_id=floor.building_id,
        name=floor.name,
        level=floor.level,
        plan_image_url=plan_url,
        dark_image_url=dark_url,
        map_image_url=dark_url if floor.match_app_colours else plan_url,
        match_app_colours=floor.match_app_colours,
        width_m=floor.width_m,
        height_m=floor.height_m,
    )
