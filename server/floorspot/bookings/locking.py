"""The locks of a write. Taking them in the order of this file's functions prevents deadlocks."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member, NoMembershipError
from floorspot.bookings.expiry import expire_overdue, select_for_update
from floorspot.bookings.models import BookingRow
from floorspot.bookings.predicates import is_overdue
from floorspot.errors import NotFoundError
from floorspot.organisations.models import MembershipRow
from floorspot.resources.located import SELECT_LOCATED_RESOURCES
from floorspot.resources.models import ResourceRow
from floorspot.resources.schemas import LocatedResource

# Expanded for IN: with `= ANY`, PostgreSQL assumes ten ids and plans each execution anew.
_RESOURCE_IDS: BindParameter[list[UUID]] = bindparam("resource_ids", expanding=True)

_LOCK_MEMBER = (
    select(col(MembershipRow.share_location), col(MembershipRow.display_name))
    .where(
        col(MembershipRow.id) == bindparam("membership_id"),
        col(MembershipRow.deleted_at).is_(None),
    )
    .with_for_update(key_share=True)
)
_LOCK_RESOURCES = (
    SELECT_LOCATED_RESOURCES.where(
        col(ResourceRow.id).in_(_RESOURCE_IDS),
        col(ResourceRow.org_id) == bindparam("org_id"),
    )
    .order_by(col(ResourceRow.id))
    .with_for_update(of=ResourceRow, key_share=True)
)
_IS_OWN = col(BookingRow.membership_id) == bindparam("membership_id")
_IS_OF_RESOURCES = col(BookingRow.resource_id).in_(_RESOURCE_IDS)
_LOCK_BOOKINGS = select_for_update(
    (is_overdue(bindparam("now")) & (_IS_OWN | _IS_OF_RESOURCES))
    | (col(BookingRow.id) == bindparam("booking_id"))
)


async def lock_member(session: AsyncSession, member: Member) -> Member:
    """Return `member` as stored now, so that no event names someone who just stopped sharing."""
    connection = await session.connection()
    row = (await connection.execute(_LOCK_MEMBER, {"membership_id": member.id})).first()
    if row is None:
        raise NoMembershipError
    return replace(member, share_location=row.share_location, display_name=row.display_name)


async def lock_resources(
    session: AsyncSession, org_id: UUID, resource_ids: Collection[UUID]
) -> dict[UUID, LocatedResource]:
    """Return the resources by id, deleted ones included."""
    connection = await session.connection()
    rows = await connection.execute(
        _LOCK_RESOURCES, {"org_id": org_id, "resource_ids": list(resource_ids)}
    )
    resources = {row.id: LocatedResource.model_validate(row._asdict()) for row in rows}
    for resource_id in resource_ids:
        if resource_id not in resources:
            raise NotFoundError(f"Resource {resource_id} does not exist.")
    return resources


async def lock_and_expire_bookings(
    session: AsyncSession,
    membership_id: UUID,
    resource_ids: Collection[UUID],
    now: datetime,
    booking_id: UUID | None = None,
) -> dict[UUID, BookingRow]:
    """Lock `booking_id` and the member's and the resources' overdue bookings, and return them.

    The overdue ones are expired, because the exclusion constraints see only the stored state.
    """
    parameters = {
        "membership_id": membership_id,
        "resource_ids": list(resource_ids),
        "booking_id": booking_id,
        "now": now,
    }
    bookings = (await session.exec(_LOCK_BOOKINGS, params=parameters)).all()
    await expire_overdue(session, bookings, now)
    return {booking.id: booking for booking, _ in bookings}
