"""Find space and Equipment."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.ranking import (
    ATTRIBUTES_BY_MOOD,
    build_filter_parameters,
    rank_resources,
)
from floorspot.availability.results import load_results
from floorspot.availability.schemas import SearchPage, SearchQuery
from floorspot.availability.suggestion import suggest_start
from floorspot.availability.time_range import parse_time_range
from floorspot.bookings.occupancy import IS_OF_TYPE, build_range_parameters
from floorspot.bookings.proximity import load_floor_origin, load_home_origin
from floorspot.resources.models import ResourceRow, ResourceType

_SELECT_EQUIPMENT_TYPES = (
    select(col(ResourceRow.equipment_type))
    .where(IS_OF_TYPE)
    .distinct()
    .order_by(col(ResourceRow.equipment_type))
)
_EMPTY_PAGE = SearchPage(
    items=[],
    next_cursor=None,
    total_count=0,
    free_count=0,
    suggested_start=None,
    equipment_types=[],
)


async def search_resources(
    session: AsyncSession, member: Member, query: SearchQuery, now: datetime
) -> SearchPage:
    interval = parse_time_range(query, now)
    floor_origin = await load_floor_origin(session, member, query.floor_id)
    if floor_origin is None:
        return _EMPTY_PAGE
    origin = await load_home_origin(session, member) or floor_origin
    parameters = {
        **build_range_parameters(member.org_id, interval, now, query.type),
        **build_filter_parameters(query),
        **origin.to_parameters(),
    }

    page = await rank_resources(session, query, parameters)
    items = await load_results(
        session,
        member,
        page.is_free_by_id,
        interval=interval,
        origin=origin,
        preferred_attributes=ATTRIBUTES_BY_MOOD[query.mood] if query.mood else (),
        now=now,
    )
    suggested_start = None
    if page.free_count == 0 and query.cursor is None:
        suggested_start = await suggest_start(session, member, parameters, interval, now)
    is_equipment = query.type == ResourceType.EQUIPMENT
    return SearchPage(
        items=items,
        next_cursor=page.next_cursor,
        total_count=page.total_count,
        free_count=page.free_count,
        suggested_start=suggested_start,
        equipment_types=await _list_equipment_types(session, parameters) if is_equipment else [],
    )


async def _list_equipment_types(
    session: AsyncSession, parameters: Mapping[str, object]
) -> list[str]:
    connection = await session.connection()
    return [name for name in await connection.scalars(_SELECT_EQUIPMENT_TYPES, parameters) if name]
