from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.errors import NotFoundError
from floorspot.floors.models import FloorRow, ZoneRow
from floorspot.organisations.models import MembershipRow
from floorspot.people.schemas import MembershipUpdate
from floorspot.realtime.events import PeopleEvent
from floorspot.realtime.publishing import publish_event

_FIELDS_VISIBLE_TO_COLLEAGUES = {"display_name", "team", "phone", "share_location"}


async def update_membership(
    session: AsyncSession, member: Member, update: MembershipUpdate
) -> None:
    # A booking locks this row too, so its event never names a member who has stopped sharing.
    row = await session.get_one(MembershipRow, member.id, with_for_update={"key_share": True})
    if update.home_zone_id is not None:
        await _lock_zone(session, member.org_id, update.home_zone_id)
    changes = {
        name: value
        for name, value in update.model_dump(exclude_unset=True, by_alias=False).items()
        if value != getattr(row, name)
    }
    if not changes:
        return
    row.sqlmodel_update(changes)
    await session.flush()
    # Each recipient refetches, so a private change goes to the member's own devices only.
    user_id = None if changes.keys() & _FIELDS_VISIBLE_TO_COLLEAGUES else member.user_id
    await publish_event(session, PeopleEvent(), org_id=member.org_id, user_id=user_id)


async def _lock_zone(session: AsyncSession, org_id: UUID, zone_id: UUID) -> None:
    """Keep the zone from being deleted before the commit. Raises if it is not in `org_id`."""
    result = await session.exec(
        select(ZoneRow.id)
        .join(FloorRow)
        .where(ZoneRow.id == zone_id, ZoneRow.org_id == org_id, col(FloorRow.deleted_at).is_(None))
        .with_for_update(read=True, key_share=True, of=ZoneRow)
    )
    if result.first() is None:
        raise NotFoundError(f"Zone {zone_id} does not exist.")
