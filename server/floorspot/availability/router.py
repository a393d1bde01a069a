from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from floorspot.auth.dependencies import CurrentMember
from floorspot.availability import alternatives, floors, search
from floorspot.availability.schemas import (
    FloorAvailability,
    FloorFreeCount,
    SearchPage,
    SearchQuery,
    SearchResult,
    TimeRangeQuery,
)
from floorspot.availability.time_range import parse_time_range
from floorspot.dependencies import Now, SessionDep
from floorspot.schemas import LocalDate

router = APIRouter(tags=["availability"])


@router.get("/floors/{floor_id}/availability", response_model=FloorAvailability)
async def get_floor_availability(
    floor_id: UUID,
    session: SessionDep,
    member: CurrentMember,
    now: Now,
    date: LocalDate | None = None,
) -> Response:
    """`date` is a day in the organisation's timezone and defaults to today."""
    content = await floors.load_availability_json(session, member, floor_id, date, now)
    return Response(content, media_type="application/json")


@router.get("/availability/free-counts")
async def list_free_counts(
    query: Annotated[TimeRangeQuery, Query()], session: SessionDep, member: CurrentMember, now: Now
) -> list[FloorFreeCount]:
    return await floors.count_free_resources(session, member, parse_time_range(query, now), now)


@router.get("/resources/search")
async def search_resources(
    query: Annotated[SearchQuery, Query()], session: SessionDep, member: CurrentMember, now: Now
) -> SearchPage:
    """Results are ranked by the mood's attributes, then by distance from the home zone."""
    return await search.search_resources(session, member, query, now)


@router.get("/resources/{resource_id}/alternatives")
async def list_alternatives(
    resource_id: UUID,
    query: Annotated[TimeRangeQuery, Query()],
    session: SessionDep,
    member: CurrentMember,
    now: Now,
) -> list[SearchResult]:
    """Up to three free resources of the same type nearby."""
    interval = parse_time_range(query, now)
    return await alternatives.list_alternatives(session, member, resource_id, interval, now)
