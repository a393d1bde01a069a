"""A member's own bookings, as the API presents them."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, bindparam, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings import lifecycle
from floorspot.bookings.models import BookingRow, BookingSource, BookingState
from floorspot.bookings.predicates import is_active
from floorspot.bookings.schemas import Booking, BookingScope
from floorspot.pagination import Page, decode_cursor, split_page
from floorspot.resources.located import (
    LOCATED_RESOURCE_COLUMNS,
    LOCATED_RESOURCES,
    SELECT_LOCATED_RESOURCES,
)
from floorspot.resources.models import ResourceRow
from floorspot.resources.schemas import LocatedResource
from floorspot.schemas import Instant


class _ListedBooking(NamedTuple):
    """The columns that `build_booking` reads. Attributes of a `Row` are much slower to read."""

    id: UUID
    org_id: UUID
    resource_id: UUID
    user_id: UUID
    start: datetime
    end: datetime
    state: BookingState
    source: BookingSource
    check_in_deadline: datetime
    reminder_at: datetime | None
    created_at: datetime


_CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])
_START, _ID = col(BookingRow.start), col(BookingRow.id)

_BOOKING_COLUMNS = tuple(class_mapper(BookingRow).columns[name] for name in _ListedBooking._fields)
_RESOURCE_FIELD_NAMES = SELECT_LOCATED_RESOURCES.selected_columns.keys()

_SELECT_OWN: Select[Any] = (
    select(*_BOOKING_COLUMNS, *LOCATED_RESOURCE_COLUMNS)
    .join_from(BookingRow, LOCATED_RESOURCES, col(BookingRow.resource_id) == col(ResourceRow.id))
    .where(col(BookingRow.membership_id) == bindparam("membership_id"))
    .limit(bindparam("row_limit"))
)
_SELECT_NEWEST_FIRST = _SELECT_OWN.order_by(_START.desc(), _ID.desc())
_STATEMENTS_BY_SCOPE: dict[BookingScope | None, Select[Any]] = {
    BookingScope.UPCOMING: _SELECT_OWN.where(is_active(bindparam("now"))).order_by(_START, _ID),
    BookingScope.PAST: _SELECT_NEWEST_FIRST.where(~is_active(bindparam("now"))),
    None: _SELECT_NEWEST_FIRST,
}


async def list_bookings(
    session: AsyncSession,
    member: Member,
    scope: BookingScope | None,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> Page[Booking]:
    statement = _STATEMENTS_BY_SCOPE[scope]
    if cursor is not None:
        sort_key, last_key = tuple_(_START, _ID), decode_cursor(cursor, _CURSOR_ADAPTER)
        is_ascending = scope == BookingScope.UPCOMING
        statement = statement.where(sort_key > last_key if is_ascending else sort_key < last_key)

    connection = await session.connection()
    result = await connection.execute(
        statement, {"membership_id": member.id, "now": now, "row_limit": limit + 1}
    )
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.start, row.id))
    items = [build_booking(*_split_row(row), now) for row in rows]
    return Page[Booking](items=items, next_cursor=next_cursor)


def build_booking(
    row: BookingRow | _ListedBooking, resource: LocatedResource, now: datetime
) -> Booking:
    state = lifecycle.get_effective_state(row, now)
    check_in_window = lifecycle.get_check_in_window(row)
    return Booking(
        id=row.id,
        org_id=row.org_id,
        resource_id=row.resource_id,
        user_id=row.user_id,
        start=row.start,
        end=row.end,
        state=state,
        source=row.source,
        created_at=row.created_at,
        check_in_window_start=check_in_window.start,
        check_in_window_end=check_in_window.end,
        reminder_at=row.reminder_at if state in lifecycle.HOLDING_STATES else None,
        resource=resource,
    )


def _split_row(row: Row[Any]) -> tuple[_ListedBooking, LocatedResource]:
    column_count = len(_BOOKING_COLUMNS)
    resource_fields = dict(zip(_RESOURCE_FIELD_NAMES, row[column_count:], strict=True))
    return _ListedBooking(*row[:column_count]), LocatedResource.model_validate(resource_fields)
