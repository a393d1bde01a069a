"""What the Map shows on top of a floor's layout."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.ranking import is_free
from floorspot.availability.schemas import FloorAvailability, FloorFreeCount
from floorspot.bookings.intervals import Interval, get_day_interval, get_local_date
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps
from floorspot.errors import NotFoundError
from floorspot.faults.models import UNRESOLVED_STATUSES_SQL, FaultRow
from floorspot.floors.models import FloorRow
from floorspot.organisations.models import MembershipRow
from floorspot.resources.models import ResourceRow, ResourceType

_IS_FLOOR_OF_ORGANISATION = (col(FloorRow.org_id) == bindparam("org_id")) & col(
    FloorRow.deleted_at
).is_(None)

# A floor without faults yields one row of NULLs; an unknown floor yields none.
_SELECT_FLOOR_FAULTS = (
    select(
        col(FaultRow.id),
        col(FaultRow.resource_id),
        col(FaultRow.category),
        col(FaultRow.description),
        col(FaultRow.status),
    )
    .select_from(FloorRow)
    .outerjoin(
        FaultRow, (col(FaultRow.floor_id) == col(FloorRow.id)) & text(UNRESOLVED_STATUSES_SQL)
    )
    .where(col(FloorRow.id) == bindparam("floor_id"), _IS_FLOOR_OF_ORGANISATION)
    .order_by(col(FaultRow.created_at))
)
# The holder's columns are NULL unless the resource is a desk and the holder shares its location.
_SELECT_BUSY = (
    select(
        col(BookingRow.resource_id),
        col(BookingRow.start),
        col(BookingRow.end),
        col(MembershipRow.id),
        col(MembershipRow.display_name),
    )
    .outerjoin(
        MembershipRow,
        (col(MembershipRow.id) == col(BookingRow.membership_id))
        & col(MembershipRow.share_location)
        & (col(BookingRow.resource_type) == ResourceType.DESK),
    )
    .where(
        col(BookingRow.floor_id) == bindparam("floor_id"),
        is_active(bindparam("now")),
        overlaps(bindparam("day_start"), bindparam("day_end")),
    )
    .order_by(col(BookingRow.start), col(BookingRow.resource_id))
)


async def get_floor_availability(
    session: AsyncSession, member: Member, floor_id: UUID, local_date: date | None, now: datetime
) -> FloorAvailability:
    today = get_local_date(now, member.timezone)
    local_date = local_date or today
    day = get_day_interval(local_date, member.timezone)

    connection = await session.connection()
    parameters = {"floor_id": floor_id, "org_id": member.org_id}
    fault_rows = (await connection.execute(_SELECT_FLOOR_FAULTS, parameters)).all()
    if not fault_rows:
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    busy_rows = await connection.execute(
        _SELECT_BUSY, {"floor_id": floor_id, "now": now, "day_start": day.start, "day_end": day.end}
    )

    busy, colleagues = [], []
    for resource_id, start, end, membership_id, display_name in busy_rows.all():
        interval = {"resourceId": resource_id, "start": start, "end": end}
        busy.append(interval)
        if membership_id is not None and local_date >= today:
            colleagues.append(
                {**interval, "membershipId": membership_id, "displayName": display_name}
            )
    return FloorAvailability.model_validate(
        {
            "date": local_date,
            "dayStart": day.start,
            "dayEnd": day.end,
            "busy": busy,
            "colleagues": colleagues,
            "faults": [row._asdict() for row in fault_rows if row.id is not None],
        }
    )


async def count_free_resources(
    session: AsyncSession, member: Member, interval: Interval, now: datetime
) -> list[FloorFreeCount]:
    """Return, for every floor, how many resources can be booked for the whole of `interval`."""
    is_free_on_floor = (col(ResourceRow.floor_id) == col(FloorRow.id)) & is_free(
        member.org_id, interval, now
    )
    statement = (
        select(col(FloorRow.id), func.count(col(ResourceRow.id)))
        .outerjoin(ResourceRow, is_free_on_floor)
        .where(_IS_FLOOR_OF_ORGANISATION)
        .group_by(col(FloorRow.id))
    )
    connection = await session.connection()
    rows = await connection.execute(statement, {"org_id": member.org_id})
    return [FloorFreeCount(floor_id=floor_id, free_count=count) for floor_id, count in rows]
