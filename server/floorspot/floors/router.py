from uuid import UUID

from fastapi import APIRouter

from floorspot.auth.dependencies import CurrentMember
from floorspot.dependencies import SessionDep
from floorspot.floors import queries
from floorspot.floors.schemas import Building, FloorDetail, LocatedZone

router = APIRouter(tags=["floors"])


@router.get("/buildings")
async def list_buildings(member: CurrentMember, session: SessionDep) -> list[Building]:
    return await queries.list_buildings(session, member.org_id)


@router.get("/floors/{floor_id}")
async def get_floor(floor_id: UUID, member: CurrentMember, session: SessionDep) -> FloorDetail:
    return await queries.get_floor(session, member.org_id, floor_id)


@router.get("/zones")
async def list_zones(member: CurrentMember, session: SessionDep) -> list[LocatedZone]:
    return await queries.list_zones(session, member.org_id)
