from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from floorspot.auth.dependencies import CurrentMember, CurrentStaff
from floorspot.dependencies import Now, SessionDep
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit, Page
from floorspot.resources import queries, service
from floorspot.resources.admin_schemas import ResourceStatusUpdate
from floorspot.resources.located import get_located_resource
from floorspot.resources.schemas import LocatedResource, Resource
from floorspot.schemas import Line

router = APIRouter(tags=["resources"])


@router.get(
    "/floors/{floor_id}/resources",
    response_model=list[Resource],
    responses={304: {"description": "The ETag in If-None-Match is current."}},
)
async def list_floor_resources(
    floor_id: UUID,
    member: CurrentMember,
    session: SessionDep,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    # Read before the resources, so that an ETag is never newer than its body.
    version = await queries.get_layout_version(session, member.org_id, floor_id)
    headers = {"ETag": f'W/"{version}"', "Cache-Control": "private, no-cache"}
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    content = await queries.load_layout_json(session, floor_id, version)
    return Response(content, headers=headers, media_type="application/json")


@router.get("/resources")
async def search_resources_by_name(
    member: CurrentMember,
    session: SessionDep,
    q: Line = "",
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Page[LocatedResource]:
    return await queries.search_resources_by_name(session, member.org_id, q, cursor, limit)


@router.get("/resources/{resource_id}")
async def get_resource(
    resource_id: UUID, member: CurrentMember, session: SessionDep
) -> LocatedResource:
    return await get_located_resource(session, member.org_id, resource_id)


@router.patch("/resources/{resource_id}/status")
async def set_resource_status(
    resource_id: UUID,
    body: ResourceStatusUpdate,
    staff: CurrentStaff,
    session: SessionDep,
    now: Now,
) -> LocatedResource:
    """Setting `outOfService` notifies the holders of the resource's bookings and cancels none."""
    return await service.set_resource_status(session, staff.org_id, resource_id, body.status, now)
