"""A user's own memberships, with organisation and home zone."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import NoMembershipError
from floorspot.auth.schemas import HomeZone, Membership, Organisation
from floorspot.floors.models import FloorRow, ZoneRow
from floorspot.organisations.models import MembershipRow, OrganisationRow


async def list_memberships(session: AsyncSession, user_id: UUID) -> list[Membership]:
    return await _select_memberships(session, col(MembershipRow.user_id) == user_id)


async def get_membership(session: AsyncSession, membership_id: UUID) -> Membership:
    memberships = await _select_memberships(session, col(MembershipRow.id) == membership_id)
    if not memberships:
        raise NoMembershipError
    return memberships[0]


async def _select_memberships(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[Membership]:
    rows = await session.exec(
        select(MembershipRow, OrganisationRow, ZoneRow, FloorRow)
        .join(OrganisationRow, col(OrganisationRow.id) == MembershipRow.org_id)
        .outerjoin(ZoneRow, col(ZoneRow.id) == MembershipRow.home_zone_id)
        .outerjoin(FloorRow, col(FloorRow.id) == ZoneRow.floor_id)
        .where(condition, col(MembershipRow.deleted_at).is_(None))
        .order_by(OrganisationRow.name, col(OrganisationRow.id))
    )
    return [
        Membership(
            **membership.model_dump(include=set(Membership.model_fields)),
            organisation=Organisation.model_validate(organisation),
            home_zone=_build_home_zone(zone, floor),
        )
        for membership, organisation, zone, floor in rows
    ]


def _build_home_zone(zone: ZoneRow | None, floor: FloorRow | None) -> HomeZone | None:
    if zone is None or floor is None:
        return None
    return HomeZone(id=zone.id, name=zone.name, floor_id=floor.id, floor_name=floor.name)
