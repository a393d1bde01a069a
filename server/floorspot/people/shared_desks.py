"""The desks that People may disclose. Every query here goes through `_is_shared_desk_today`."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select
from sqlmodel import col, text
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings.intervals import get_day_interval, get_local_date
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps
from floorspot.floors.models import FloorRow
from floorspot.organisations.models import MembershipRow
from floorspot.people.schemas import SharedDesk
from floorspot.resources.models import ResourceRow


def _is_shared_desk_today(viewer: Member, now: datetime) -> ColumnElement[bool]:
    """Return the join condition of a sharing member and their remaining desk bookings today."""
    today = get_day_interval(get_local_date(now, viewer.timezone), viewer.timezone)
    return and_(
        col(BookingRow.membership_id) == col(MembershipRow.id),
        col(MembershipRow.share_location),
        # A literal, so that the partial index of the desk constraint applies.
        text("bookings.resource_type = 'desk'"),
        is_active(now),
        overlaps(now, today.end),
    )


def is_in_today(viewer: Member, now: datetime) -> ColumnElement[bool]:
    """Return the condition that a membership row has a shared desk now or later today."""
    return exists().where(_is_shared_desk_today(viewer, now)).correlate(MembershipRow)


async def count_people_in_today(session: AsyncSession, viewer: Member, now: datetime) -> int:
    statement = select(func.count()).where(
        col(MembershipRow.org_id) == viewer.org_id,
        col(MembershipRow.deleted_at).is_(None),
        is_in_today(viewer, now),
    )
    connection = await session.connection()
    return (await connection.execute(statement)).scalar_one()


async def load_shared_desks(
    session: AsyncSession, viewer: Member, now: datetime, membership_ids: Sequence[UUID]
) -> dict[UUID, SharedDesk]:
    """Return each sharing member's current desk, else today's next, by membership id."""
    statement: Select[Any] = (
        select(
            col(BookingRow.membership_id),
            col(BookingRow.resource_id),
            col(BookingRow.floor_id),
            col(BookingRow.start),
            col(BookingRow.end),
            col(ResourceRow.name),
            col(FloorRow.name).label("floor_name"),
        )
        .select_from(MembershipRow)
        .join(BookingRow, _is_shared_desk_today(viewer, now))
        .join(ResourceRow, col(ResourceRow.id) == col(BookingRow.resource_id))
        .join(FloorRow, col(FloorRow.id) == col(BookingRow.floor_id))
        .where(col(MembershipRow.id) == func.any(list(membership_ids)))
        .distinct(col(BookingRow.membership_id))
        .order_by(col(BookingRow.membership_id), col(BookingRow.start))
    )
    connection = await session.connection()
    rows = await connection.execute(statement)
    return {row.membership_id: SharedDesk.model_validate(row) for row in rows}
