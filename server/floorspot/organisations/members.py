"""Adding, editing and removing memberships."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.users import get_or_create_user_id
from floorspot.bookings.cancellation import end_member_bookings
from floorspot.errors import NotFoundError
from floorspot.organisations.errors import LastAdminError
from floorspot.organisations.member_queries import get_member
from floorspot.organisations.models import MembershipRow, Role
from floorspot.organisations.schemas import AdminMember, MemberCreate, MemberUpdate
from floorspot.organisations.service import lock_organisation
from floorspot.realtime.events import PeopleEvent
from floorspot.realtime.publishing import disconnect_member, publish_event


async def add_members(
    session: AsyncSession, org_id: UUID, bodies: Sequence[MemberCreate]
) -> dict[str, MembershipRow]:
    """Return the new memberships by address. Current members are skipped and stay unchanged."""
    await lock_organisation(session, org_id)
    # Sorted, so that two organisations that invite the same people cannot deadlock.
    emails = sorted(body.email for body in bodies)
    user_ids = {email: await get_or_create_user_id(session, email) for email in emails}
    stored_rows = await session.exec(
        select(MembershipRow).where(
            MembershipRow.org_id == org_id, col(MembershipRow.user_id).in_(user_ids.values())
        )
    )
    stored_by_email = {row.email: row for row in stored_rows}
    added: dict[str, MembershipRow] = {}
    for body in bodies:
        stored = stored_by_email.get(body.email)
        if stored is None:
            added[body.email] = MembershipRow(
                org_id=org_id, user_id=user_ids[body.email], **dict(body)
            )
        elif stored.deleted_at is not None:
            added[body.email] = stored.sqlmodel_update(
                dict(body, deleted_at=None, has_signed_in=False)
            )
    session.add_all(added.values())
    if added:
        await publish_event(session, PeopleEvent(), org_id=org_id)
    return added


async def update_member(
    session: AsyncSession, org_id: UUID, membership_id: UUID, body: MemberUpdate
) -> AdminMember:
    membership = await _lock_membership(session, org_id, membership_id)
    if body.role not in (None, membership.role):
        await _refuse_if_last_admin(session, membership)
        await disconnect_member(session, org_id=org_id, user_id=membership.user_id)
    membership.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    if "phone" in body.model_fields_set:
        membership.phone = body.phone
    await publish_event(session, PeopleEvent(), org_id=org_id)
    return await get_member(session, org_id, membership_id)


async def remove_member(
    session: AsyncSession, org_id: UUID, membership_id: UUID, now: datetime
) -> None:
    membership = await _lock_membership(session, org_id, membership_id)
    await _refuse_if_last_admin(session, membership)
    await end_member_bookings(session, membership_id, now)
    # A later invitation revives the row, and must not revive the consent to share a location.
    membership.sqlmodel_update(
        {"deleted_at": now, "share_location": False, "home_zone_id": None, "phone": None}
    )
    await disconnect_member(session, org_id=org_id, user_id=membership.user_id)
    await publish_event(session, PeopleEvent(), org_id=org_id)


async def _lock_membership(
    session: AsyncSession, org_id: UUID, membership_id: UUID
) -> MembershipRow:
    await lock_organisation(session, org_id)
    statement = select(MembershipRow).filter_by(id=membership_id, org_id=org_id, deleted_at=None)
    membership = (await session.exec(statement.with_for_update(key_share=True))).first()
    if membership is None:
        raise NotFoundError(f"Membership {membership_id} does not exist.")
    return membership


async def _refuse_if_last_admin(session: AsyncSession, membership: MembershipRow) -> None:
    """The caller holds the organisation's lock, so two admins cannot remove each other."""
    if membership.role != Role.ADMIN:
        return
    # An admin who has not signed in does not count, because the address may be misspelt.
    other_admin_ids = await session.exec(
        select(MembershipRow.id)
        .filter_by(org_id=membership.org_id, role=Role.ADMIN, has_signed_in=True, deleted_at=None)
        .where(MembershipRow.id != membership.id)
    )
    if other_admin_ids.first() is None:
        raise LastAdminError
