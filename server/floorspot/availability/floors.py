"""What the Map shows on top of a floor's layout."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
    text,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.schemas import FloorFreeCount
from floorspot.bookings.intervals import Interval, get_day_interval, get_local_date
from floorspot.bookings.models import BookingRow
from floorspot.bookings.occupancy import (
    IS_ACTIVE_IN_RANGE,
    IS_FREE_OF_ANY_TYPE,
    build_range_parameters,
)
from floorspot.errors import NotFoundError
from floorspot.faults.models import UNRESOLVED_STATUSES_SQL, FaultRow
from floorspot.floors.models import FloorRow
from floorspot.organisations.models import MEMBER_NAME, MembershipRow
from floorspot.resources.models import ResourceRow, ResourceType


def _format_instant(instant: SQLColumnExpression[datetime]) -> ColumnElement[str]:
    return func.to_char(func.timezone("UTC", instant), 'YYYY-MM-DD"T"HH24:MI:SS"Z"')


def _aggregate_as_json(rows: Select[Any]) -> ColumnElement[Any]:
    """Return a JSON array with an object for each row, keyed by the column labels."""
    array = select(func.array_agg(rows.subquery().table_valued())).scalar_subquery()
    return func.coalesce(func.array_to_json(array), text("'[]'"))


_IS_OWN_FLOOR = (col(FloorRow.org_id) == bindparam("org_id")) & col(FloorRow.deleted_at).is_(None)

_BOOKINGS = (
    select(
        col(BookingRow.resource_id).label("resourceId"),
        _format_instant(col(BookingRow.start)).label("start"),
        _format_instant(col(BookingRow.end)).label("end"),
        col(BookingRow.resource_type),
        col(BookingRow.membership_id),
    )
    .where(col(BookingRow.floor_id) == bindparam("floor_id"), IS_ACTIVE_IN_RANGE)
    .order_by(col(BookingRow.start), col(BookingRow.resource_id))
    .cte("day_bookings")
)
_SELECT_BUSY = select(_BOOKINGS.c.resourceId, _BOOKINGS.c.start, _BOOKINGS.c.end)
_SELECT_COLLEAGUES = (
    _SELECT_BUSY.add_columns(
        col(MembershipRow.id).label("membershipId"),
        MEMBER_NAME.label("displayName"),
    )
    .join(MembershipRow, col(MembershipRow.id) == _BOOKINGS.c.membership_id)
    .where(
        col(MembershipRow.share_location),
        _BOOKINGS.c.resource_type == ResourceType.DESK,
        bindparam("date", type_=Date) >= bindparam("today", type_=Date),
    )
    .order_by(_BOOKINGS.c.start)
)
_SELECT_FAULTS: Select[Any] = (
    select(
        col(FaultRow.id),
        col(FaultRow.resource_id).label("resourceId"),
        col(FaultRow.category),
        col(FaultRow.description),
        col(FaultRow.status),
    )
    .where(col(FaultRow.floor_id) == bindparam("floor_id"), text(UNRESOLVED_STATUSES_SQL))
    .order_by(col(FaultRow.created_at))
)
_AVAILABILITY = (
    select(
        cast(bindparam("date", type_=Date), Date).label("date"),
        _format_instant(cast(bindparam("range_start"), DateTime(timezone=True))).label("dayStart"),
        _format_instant(cast(bindparam("range_end"), DateTime(timezone=True))).label("dayEnd"),
        _aggregate_as_json(_SELECT_BUSY).label("busy"),
        _aggregate_as_json(_SELECT_COLLEAGUES).label("colleagues"),
        _aggregate_as_json(_SELECT_FAULTS).label("faults"),
    )
    .where(col(FloorRow.id) == bindparam("floor_id"), _IS_OWN_FLOOR)
    .subquery()
)
_SELECT_AVAILABILITY_JSON = select(cast(func.row_to_json(_AVAILABILITY.table_valued()), Text))

_SELECT_FREE_COUNTS = (
    select(col(FloorRow.id), func.count(col(ResourceRow.id)))
    .outerjoin(ResourceRow, (col(ResourceRow.floor_id) == col(FloorRow.id)) & IS_FREE_OF_ANY_TYPE)
    .where(_IS_OWN_FLOOR)
    .group_by(col(FloorRow.id))
)


async def load_availability_json(
    session: AsyncSession, member: Member, floor_id: UUID, local_date: date | None, now: datetime
) -> str:
    """Return a `FloorAvailability` as JSON.

    PostgreSQL writes it, because this is the most frequent read and has hundreds of intervals.
    """
    today = get_local_date(now, member.timezone)
    day = get_day_interval(local_date or today, member.timezone)
    parameters = {
        **build_range_parameters(member.org_id, day, now),
        "floor_id": floor_id,
        "date": local_date or today,
        "today": today,
    }
    connection = await session.connection()
    content = await connection.scalar(_SELECT_AVAILABILITY_JSON, parameters)
    if content is None:
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    return content


async def count_free_resources(
    session: AsyncSession, member: Member, interval: Interval, now: datetime
) -> list[FloorFreeCount]:
    """Return, for every floor, how many resources can be booked for the whole of `interval`."""
    connection = await session.connection()
    parameters = build_range_parameters(member.org_id, interval, now)
    rows = await connection.execute(_SELECT_FREE_COUNTS, parameters)
    return [FloorFreeCount(floor_id=floor_id, free_count=count) for floor_id, count in rows]
