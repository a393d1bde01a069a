from uuid import UUID

from fastapi import APIRouter

from floorspot.auth.dependencies import CurrentAdmin
from floorspot.dependencies import Now, SessionDep
from floorspot.floors import deletion, service, zones
from floorspot.floors.schemas import (
    Building,
    BuildingInput,
    DeletionImpact,
    FloorCreate,
    FloorDetail,
    FloorUpdate,
    Zone,
    ZoneCreate,
    ZoneUpdate,
)
from floorspot.idempotency.service import IdempotencyDep

router = APIRouter(prefix="/admin", tags=["admin"])


@router.post("/buildings", status_code=201)
async def create_building(
    body: BuildingInput, admin: CurrentAdmin, session: SessionDep, idempotency: IdempotencyDep
) -> Building:
    return await idempotency.run_once(
        Building, lambda: service.create_building(session, admin.org_id, body)
    )


@router.patch("/buildings/{building_id}")
async def rename_building(
    building_id: UUID, body: BuildingInput, admin: CurrentAdmin, session: SessionDep
) -> Building:
    return await service.rename_building(session, admin.org_id, building_id, body)


@router.get("/buildings/{building_id}/deletion-impact")
async def get_building_deletion_impact(
    building_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> DeletionImpact:
    return await deletion.get_building_deletion_impact(session, admin.org_id, building_id, now)


@router.delete("/buildings/{building_id}", status_code=204)
async def delete_building(
    building_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> None:
    await deletion.delete_building(session, admin.org_id, building_id, now)


@router.post("/floors", status_code=201)
async def create_floor(
    body: FloorCreate, admin: CurrentAdmin, session: SessionDep, idempotency: IdempotencyDep
) -> FloorDetail:
    return await idempotency.run_once(
        FloorDetail, lambda: service.create_floor(session, admin.org_id, body)
    )


@router.patch("/floors/{floor_id}")
async def update_floor(
    floor_id: UUID, body: FloorUpdate, admin: CurrentAdmin, session: SessionDep
) -> FloorDetail:
    """A new `widthM` or `planImageUrl` rescales the floor's resources and zones with the plan."""
    return await service.update_floor(session, admin.org_id, floor_id, body)


@router.get("/floors/{floor_id}/deletion-impact")
async def get_floor_deletion_impact(
    floor_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> DeletionImpact:
    return await deletion.get_floor_deletion_impact(session, admin.org_id, floor_id, now)


@router.delete("/floors/{floor_id}", status_code=204)
async def delete_floor(floor_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now) -> None:
    await deletion.delete_floor(session, admin.org_id, floor_id, now)


@router.post("/zones", status_code=201)
async def create_zone(body: ZoneCreate, admin: CurrentAdmin, session: SessionDep) -> Zone:
    return await zones.create_zone(session, admin.org_id, body)


@router.patch("/zones/{zone_id}")
async def update_zone(
    zone_id: UUID, body: ZoneUpdate, admin: CurrentAdmin, session: SessionDep
) -> Zone:
    return await zones.update_zone(session, admin.org_id, zone_id, body)


@router.delete("/zones/{zone_id}", status_code=204)
async def delete_zone(zone_id: UUID, admin: CurrentAdmin, session: SessionDep) -> None:
    await zones.delete_zone(session, admin.org_id, zone_id)
