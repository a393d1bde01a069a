from dataclasses import fields
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.organisations.models import MembershipRow, OrganisationRow


async def load_member(session: AsyncSession, membership_id: UUID) -> Member:
    """Return a member for calling services outside a request."""
    membership = await session.get_one(MembershipRow, membership_id)
    organisation = await session.get_one(OrganisationRow, membership.org_id)
    return Member(
        **membership.model_dump(include={field.name for field in fields(Member)}),
        org_name=organisation.name,
        timezone=ZoneInfo(organisation.timezone),
        max_booking_days=organisation.max_booking_days,
        auto_release_minutes=organisation.auto_release_minutes,
    )
