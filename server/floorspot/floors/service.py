"""Creating and editing buildings and floors."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.files.service import StoredPlan, get_stored_plan
from floorspot.files.urls import parse_file_url
from floorspot.floors import queries
from floorspot.floors.locking import lock_building, lock_floor, lock_resource_rows
from floorspot.floors.models import BuildingRow, FloorRow
from floorspot.floors.publishing import publish_building_change, publish_floor_change
from floorspot.floors.schemas import Building, BuildingInput, FloorCreate, FloorDetail, FloorUpdate
from floorspot.resources.models import ResourceRow


async def create_building(session: AsyncSession, org_id: UUID, body: BuildingInput) -> Building:
    building = BuildingRow(org_id=org_id, name=body.name)
    session.add(building)
    await publish_building_change(session, building)
    return Building(id=building.id, org_id=org_id, name=building.name, floors=[])


async def rename_building(
    session: AsyncSession, org_id: UUID, building_id: UUID, body: BuildingInput
) -> Building:
    building = await lock_building(session, org_id, building_id)
    building.name = body.name
    await publish_building_change(session, building)
    return await queries.get_building(session, org_id, building_id)


async def create_floor(session: AsyncSession, org_id: UUID, body: FloorCreate) -> FloorDetail:
    await lock_building(session, org_id, body.building_id)
    plan = await get_stored_plan(session, org_id, parse_file_url(body.plan_image_url))
    floor = FloorRow(
        org_id=org_id,
        building_id=body.building_id,
        name=body.name,
        level=body.level,
        plan_file_id=plan.file_id,
        dark_plan_file_id=plan.dark_file_id,
        match_app_colours=body.match_app_colours,
        width_m=body.width_m,
        height_m=plan.compute_height_m(body.width_m),
    )
    session.add(floor)
    await publish_floor_change(session, floor)
    return await queries.get_floor(session, org_id, floor.id)


async def update_floor(
    session: AsyncSession, org_id: UUID, floor_id: UUID, body: FloorUpdate
) -> FloorDetail:
    floor = await lock_floor(session, org_id, floor_id)
    file_id = parse_file_url(body.plan_image_url) if body.plan_image_url else floor.plan_file_id
    width_m = body.width_m or floor.width_m
    if (file_id, width_m) != (floor.plan_file_id, floor.width_m):
        await _change_plan(session, floor, await get_stored_plan(session, org_id, file_id), width_m)
    floor.sqlmodel_update(
        body.model_dump(
            include={"name", "level", "match_app_colours"}, exclude_none=True, by_alias=False
        )
    )
    await publish_floor_change(session, floor)
    return await queries.get_floor(session, org_id, floor_id)


async def _change_plan(
    session: AsyncSession, floor: FloorRow, plan: StoredPlan, width_m: float
) -> None:
    """Pins and zone corners keep their position relative to the plan's edges."""
    height_m = plan.compute_height_m(width_m)
    x_factor, y_factor = width_m / floor.width_m, height_m / floor.height_m
    for resource in await lock_resource_rows(session, col(ResourceRow.floor_id) == floor.id):
        resource.x *= x_factor
        resource.y *= y_factor
    for zone in await queries.list_floor_zones(session, floor.id):
        zone.polygon = [
            {"x": corner["x"] * x_factor, "y": corner["y"] * y_factor} for corner in zone.polygon
        ]
    floor.plan_file_id, floor.dark_plan_file_id = plan.file_id, plan.dark_file_id
    floor.width_m, floor.height_m = width_m, height_m
