"""The two writes that can violate an exclusion constraint, and the errors that explain them."""

from datetime import datetime

from psycopg.errors import ExclusionViolation
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.errors import DeskConflictError, ResourceConflictError
from floorspot.bookings.listing import build_booking
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps
from floorspot.errors import ConflictError
from floorspot.resources.located import load_located_resources
from floorspot.resources.models import ResourceType

# ON CONFLICT covers exclusion constraints and, unlike an error, leaves the transaction usable.
_INSERT = insert(BookingRow).on_conflict_do_nothing().returning(col(BookingRow.id))


async def insert_booking(session: AsyncSession, booking: BookingRow, now: datetime) -> None:
    connection = await session.connection()
    if (await connection.execute(_INSERT, booking.model_dump())).first() is None:
        raise await _explain_conflict(session, booking, booking.end, now)


async def update_end(
    session: AsyncSession, booking: BookingRow, end: datetime, now: datetime
) -> None:
    try:
        async with session.begin_nested():
            await session.exec(
                update(BookingRow).where(col(BookingRow.id) == booking.id).values(end=end)
            )
    except IntegrityError as error:
        if not isinstance(error.orig, ExclusionViolation):
            raise
        raise await _explain_conflict(session, booking, end, now) from error


async def _explain_conflict(
    session: AsyncSession, booking: BookingRow, end: datetime, now: datetime
) -> ConflictError:
    """Return the error for the bookings that keep `booking` from running until `end`.

    A conflict on the resource takes precedence, because switching desks would not resolve it.
    """
    is_own_desk = (col(BookingRow.membership_id) == booking.membership_id) & (
        col(BookingRow.resource_type) == ResourceType.DESK
    )
    statement = (
        select(BookingRow)
        .where(
            is_active(now),
            overlaps(booking.start, end),
            col(BookingRow.id) != booking.id,
            (col(BookingRow.resource_id) == booking.resource_id) | is_own_desk,
        )
        .order_by(col(BookingRow.start))
    )
    overlapping = (await session.exec(statement)).all()
    holder_ids = {
        row.membership_id for row in overlapping if row.resource_id == booking.resource_id
    }
    if holder_ids or not overlapping or booking.resource_type != ResourceType.DESK:
        return ResourceConflictError(is_own_booking=holder_ids == {booking.membership_id})

    held = overlapping[0]
    resources = await load_located_resources(session, held.org_id, [held.resource_id])
    return DeskConflictError(booking=build_booking(held, resources[held.resource_id], now))
