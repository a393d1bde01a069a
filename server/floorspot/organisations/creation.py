from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.users import get_or_create_user_id
from floorspot.organisations.models import MembershipRow, OrganisationRow, Role
from floorspot.schemas import EmailAddress, Name, Schema, Timezone


class OrganisationCreate(Schema):
    name: Name
    timezone: Timezone
    admin_email: EmailAddress


async def create_organisation(session: AsyncSession, values: OrganisationCreate) -> MembershipRow:
    """Create an organisation and return the membership of its first admin."""
    organisation = OrganisationRow(name=values.name, timezone=values.timezone)
    session.add(organisation)
    await session.flush()
    admin = MembershipRow(
        org_id=organisation.id,
        user_id=await get_or_create_user_id(session, values.admin_email),
        email=values.admin_email,
        role=Role.ADMIN,
    )
    session.add(admin)
    await session.flush()
    return admin
