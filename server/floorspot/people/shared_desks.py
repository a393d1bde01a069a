"""The desks that People may disclose. Every query here goes through `_IS_SHARED_DESK_TODAY`.

The expressions correlate to `memberships` and take the values of `build_today_parameters`.
"""

from datetime import datetime

from sqlalchemy import JSON, and_, bindparam, exists, func, literal_column, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.bookings.intervals import get_day_interval, get_local_date
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps
from floorspot.floors.models import FloorRow
from floorspot.organisations.models import MembershipRow
from floorspot.resources.models import ResourceRow, ResourceType

_IS_SHARED_DESK_TODAY = and_(
    col(BookingRow.membership_id) == col(MembershipRow.id),
    col(MembershipRow.share_location),
    # Implied by the membership, but it lets a scan of the whole organisation use an index.
    col(BookingRow.org_id) == bindparam("org_id"),
    col(BookingRow.resource_type) == ResourceType.DESK,
    is_active(bindparam("now")),
    overlaps(bindparam("now"), bindparam("day_end")),
)

IS_IN_TODAY = exists().where(_IS_SHARED_DESK_TODAY).correlate(MembershipRow)
"""The member has a shared desk now or later today."""

_FIRST_DESK = (
    select(
        col(BookingRow.resource_id),
        col(BookingRow.floor_id),
        col(BookingRow.start),
        col(BookingRow.end),
        col(ResourceRow.name),
        col(FloorRow.name).label("floor_name"),
    )
    .join_from(BookingRow, ResourceRow)
    .join(FloorRow, col(FloorRow.id) == col(BookingRow.floor_id))
    .where(_IS_SHARED_DESK_TODAY)
    .order_by(col(BookingRow.start))
    .limit(literal_column("1"))
    .correlate(MembershipRow)
    .subquery()
)
SHARED_DESK = select(func.row_to_json(_FIRST_DESK.table_valued(), type_=JSON)).label("desk")
"""The member's current desk, else today's next, as a `SharedDesk` object; NULL if not shared."""

_COUNT_PEOPLE_IN_TODAY = select(func.count()).where(
    col(MembershipRow.org_id) == bindparam("org_id"),
    col(MembershipRow.deleted_at).is_(None),
    IS_IN_TODAY,
)


def build_today_parameters(viewer: Member, now: datetime) -> dict[str, object]:
    today = get_day_interval(get_local_date(now, viewer.timezone), viewer.timezone)
    return {"org_id": viewer.org_id, "now": now, "day_end": today.end}


async def count_people_in_today(session: AsyncSession, viewer: Member, now: datetime) -> int:
    connection = await session.connection()
    result = await connection.execute(_COUNT_PEOPLE_IN_TODAY, build_today_parameters(viewer, now))
    return result.scalar_one()
