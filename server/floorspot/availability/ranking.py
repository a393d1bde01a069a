"""Filters, orders and pages the resources of a search."""

from collections.abc import Mapping
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Text,
    all_,
    bindparam,
    cast,
    false,
    func,
    select,
    true,
    tuple_,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.availability.schemas import Mood, SearchQuery
from floorspot.bookings.occupancy import IS_FREE, IS_OF_TYPE
from floorspot.bookings.proximity import IS_OTHER_BUILDING, LEVEL_DISTANCE, SQUARED_DISTANCE
from floorspot.floors.models import FloorRow
from floorspot.pagination import CursorInteger, CursorText, decode_cursor, split_page
from floorspot.resources.models import ResourceRow

ATTRIBUTES_BY_MOOD = {
    Mood.FOCUS: ("quiet", "screen"),
    Mood.COLLABORATE: ("whiteboard", "screen"),
    Mood.CALL: ("video", "quiet"),
}

_EQUIPMENT_TYPE = bindparam("equipment_type", type_=Text)
SELECT_MATCHING_IDS: Select[Any] = select(col(ResourceRow.id)).where(
    IS_OF_TYPE,
    col(ResourceRow.capacity) >= bindparam("min_capacity"),
    (_EQUIPMENT_TYPE == "") | (col(ResourceRow.equipment_type) == _EQUIPMENT_TYPE),
)
"""The resources that pass the filters, free or not. See `build_filter_parameters`."""

# A cursor holds the values of the sort keys in `_build_statement`.
_CURSOR_ADAPTER = TypeAdapter(
    tuple[bool, CursorInteger, bool, CursorInteger, bool, FiniteFloat, CursorText, UUID]
)


class RankedPage(NamedTuple):
    is_free_by_id: dict[UUID, bool]
    next_cursor: str | None
    total_count: int
    free_count: int


def build_filter_parameters(query: SearchQuery) -> dict[str, object]:
    return {"min_capacity": query.min_capacity, "equipment_type": query.equipment_type or ""}


async def rank_resources(
    session: AsyncSession, query: SearchQuery, parameters: Mapping[str, object]
) -> RankedPage:
    """`parameters` holds the values of the range, the origin and the filters."""
    first_attribute, second_attribute = ATTRIBUTES_BY_MOOD[query.mood] if query.mood else ("", "")
    last_key = decode_cursor(query.cursor, _CURSOR_ADAPTER) if query.cursor is not None else ()
    connection = await session.connection()
    result = await connection.execute(
        _build_statement(query.include_busy, has_cursor=bool(last_key)),
        {
            **parameters,
            **{f"last_key_{index}": value for index, value in enumerate(last_key)},
            "first_attribute": first_attribute,
            "second_attribute": second_attribute,
            "row_limit": query.limit + 1,
        },
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: row[2:])
    total_count, free_count = rows[0][:2] if rows else (0, 0)
    is_free_by_id = {row.id: not row.is_unavailable for row in rows}
    return RankedPage(is_free_by_id, next_cursor, total_count, free_count)


@cache
def _build_statement(include_busy: bool, *, has_cursor: bool) -> Select[Any]:
    """Each row holds the total count, the free count, then the ascending sort keys."""
    matches = SELECT_MATCHING_IDS.join(FloorRow)
    ranked = (
        (matches if include_busy else matches.where(IS_FREE))
        .with_only_columns(
            (~IS_FREE if include_busy else false()).label("is_unavailable"),
            _count_if_missing("first_attribute") + _count_if_missing("second_attribute"),
            IS_OTHER_BUILDING,
            *LEVEL_DISTANCE,
            SQUARED_DISTANCE,
            col(ResourceRow.name),
            col(ResourceRow.id),
        )
        .cte("ranked")
    )
    counts = select(func.count(), func.count().filter(~ranked.c.is_unavailable)).subquery()
    statement = (
        select(*counts.c, *ranked.c)
        .join_from(counts, ranked, true())
        .order_by(*ranked.c)
        .limit(bindparam("row_limit"))
    )
    if not has_cursor:
        return statement
    last_key = [
        bindparam(f"last_key_{index}", type_=key.type) for index, key in enumerate(ranked.c)
    ]
    return statement.where(tuple_(*ranked.c) > tuple_(*last_key))


def _count_if_missing(parameter_name: str) -> ColumnElement[int]:
    attribute = bindparam(parameter_name, type_=Text)
    return cast(attribute != all_(col(ResourceRow.attributes)), Integer)
