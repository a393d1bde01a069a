"""Find space and Equipment."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Row,
    Select,
    any_,
    cast,
    func,
    literal,
    select,
    tuple_,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.ranking import (
    build_squared_distance,
    is_free,
    load_results,
    select_resource_ids,
)
from floorspot.availability.schemas import Mood, SearchPage, SearchQuery
from floorspot.availability.suggestion import suggest_start
from floorspot.availability.time_range import parse_time_range
from floorspot.bookings.proximity import (
    Origin,
    build_floor_distance,
    load_floor_origin,
    load_home_origin,
)
from floorspot.pagination import CursorInteger, CursorText, decode_cursor, split_page
from floorspot.resources.models import ResourceRow, ResourceType

ATTRIBUTES_BY_MOOD = {
    Mood.FOCUS: ("quiet", "screen"),
    Mood.COLLABORATE: ("whiteboard", "screen"),
    Mood.CALL: ("video", "quiet"),
}

# A cursor holds the values of `_build_sort_keys`.
_CURSOR_ADAPTER = TypeAdapter(
    tuple[bool, CursorInteger, bool, CursorInteger, bool, FiniteFloat, CursorText, UUID]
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
    preferred_attributes = ATTRIBUTES_BY_MOOD[query.mood] if query.mood else ()

    matches = _select_matches(member, query)
    is_free_in_interval = is_free(member.org_id, interval, now)
    ranked_rows = await _rank_resources(
        session,
        matches if query.include_busy else matches.where(is_free_in_interval),
        _build_sort_keys(is_free_in_interval, preferred_attributes, origin),
        query,
    )
    rows, next_cursor = split_page(ranked_rows, query.limit, _get_sort_key_values)
    total_count, free_count = (rows[0].total_count, rows[0].free_count) if rows else (0, 0)

    items = await load_results(
        session,
        member,
        {row.id: not row.is_unavailable for row in rows},
        interval=interval,
        origin=origin,
        preferred_attributes=preferred_attributes,
        now=now,
    )
    suggested_start = None
    if free_count == 0 and query.cursor is None:
        suggested_start = await suggest_start(session, member, matches, interval, now)
    is_equipment = query.type == ResourceType.EQUIPMENT
    return SearchPage(
        items=items,
        next_cursor=next_cursor,
        total_count=total_count,
        free_count=free_count,
        suggested_start=suggested_start,
        equipment_types=await _list_equipment_types(session, member) if is_equipment else [],
    )


def _select_matches(member: Member, query: SearchQuery) -> Select[Any]:
    statement = select_resource_ids(member.org_id, query.type).where(
        col(ResourceRow.capacity) >= query.min_capacity
    )
    if query.equipment_type:
        statement = statement.where(col(ResourceRow.equipment_type) == query.equipment_type)
    return statement


def _build_sort_keys(
    is_free_in_interval: ColumnElement[bool], preferred_attributes: Sequence[str], origin: Origin
) -> list[ColumnElement[Any]]:
    """Return ascending keys: free first, then by preferred attributes, then by distance."""
    missing_attribute_count: ColumnElement[int] = literal(len(preferred_attributes))
    for attribute in preferred_attributes:
        is_present = literal(attribute) == any_(col(ResourceRow.attributes))
        missing_attribute_count -= cast(is_present, Integer)
    return [
        (~is_free_in_interval).label("is_unavailable"),
        missing_attribute_count,
        *build_floor_distance(origin),
        build_squared_distance(origin),
        col(ResourceRow.name).label("name"),
        col(ResourceRow.id).label("id"),
    ]


async def _rank_resources(
    session: AsyncSession,
    candidates: Select[Any],
    sort_keys: list[ColumnElement[Any]],
    query: SearchQuery,
) -> Sequence[Row[Any]]:
    """Return up to `limit + 1` rows after the cursor: two counts, then the sort key values."""
    ranked = candidates.with_only_columns(*sort_keys).cte().prefix_with("MATERIALIZED")
    total_count = select(func.count()).select_from(ranked)
    free_count = total_count.where(~ranked.c.is_unavailable)
    statement = (
        select(
            total_count.correlate(None).scalar_subquery().label("total_count"),
            free_count.correlate(None).scalar_subquery().label("free_count"),
            *ranked.c,
        )
        .order_by(*ranked.c)
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        statement = statement.where(
            tuple_(*ranked.c) > decode_cursor(query.cursor, _CURSOR_ADAPTER)
        )
    connection = await session.connection()
    return (await connection.execute(statement)).all()


def _get_sort_key_values(row: Row[Any]) -> Sequence[object]:
    _total_count, _free_count, *values = row
    return values


async def _list_equipment_types(session: AsyncSession, member: Member) -> list[str]:
    equipment_type = col(ResourceRow.equipment_type)
    statement = (
        select_resource_ids(member.org_id, ResourceType.EQUIPMENT)
        .with_only_columns(equipment_type)
        .distinct()
        .order_by(equipment_type)
    )
    connection = await session.connection()
    return [name for name in await connection.scalars(statement) if name]
