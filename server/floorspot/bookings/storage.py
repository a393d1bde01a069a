"""The two writes that can violate an exclusion constraint, and the errors that explain them."""

from datetime import datetime

from psycopg.errors import ExclusionViolation
from sqlalchemy import bindparam, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.bookings.errors import DeskConflictError, ResourceConflictError
from floorspot.bookings.listing import build_booking
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_active, overlaps
from floorspot.errors import ConflictError
from floorspot.resources.located import load_located_resources
from floorspot.resources.models import ResourceType

_COLUMNS = class_mapper(BookingRow).columns
# ON CONFLICT covers exclusion constraints and, unlike an error, leaves the transaction usable.
# It is text because SQLAlchemy compiles `postgresql.insert()` anew for every execution.
_INSERT = text(
    "INSERT INTO bookings ({names}) VALUES ({values}) ON CONFLICT DO NOTHING RETURNING id".format(
        names=", ".join(f'"{column.name}"' for column in _COLUMNS),
        values=", ".join(f":{column.name}" for column in _COLUMNS),
    )
).bindparams(*(bindparam(column.name, type_=column.type) for column in _COLUMNS))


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
