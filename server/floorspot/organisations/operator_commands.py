"""The command line's changes to organisations, which an operator addresses by name."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Text, cast, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import ConflictError, NotFoundError
from floorspot.organisations.creation import OrganisationCreate, create_organisation
from floorspot.organisations.members import add_members, update_member
from floorspot.organisations.models import MembershipRow, OrganisationRow, Role
from floorspot.organisations.schemas import MemberCreate, MemberUpdate
from floorspot.schemas import EmailAddress, Name, Schema


class AdminCreate(Schema):
    """`organisation` is a name or an id."""

    organisation: Name
    email: EmailAddress


async def create_unique_organisation(session: AsyncSession, values: OrganisationCreate) -> None:
    if await _find_org_ids(session, values.name):
        raise ConflictError(
            f"--name: {values.name} already exists. To give it another admin, run add-admin."
        )
    await create_organisation(session, values)


async def grant_admin_role(session: AsyncSession, values: AdminCreate) -> None:
    """Add the address as an admin, or promote it if it is a member."""
    org_id = await _get_org_id(session, values.organisation)
    if await add_members(session, org_id, [MemberCreate(email=values.email, role=Role.ADMIN)]):
        return
    statement = select(MembershipRow.id).filter_by(org_id=org_id, email=values.email)
    membership_id = (await session.exec(statement)).one()
    await update_member(session, org_id, membership_id, MemberUpdate(role=Role.ADMIN))


async def _get_org_id(session: AsyncSession, name_or_id: str) -> UUID:
    org_ids = await _find_org_ids(session, name_or_id)
    if not org_ids:
        raise NotFoundError(f"--organisation: {name_or_id} does not exist.")
    # An admin can rename an organisation to any name.
    if len(org_ids) > 1:
        heading = f"--organisation: several are named {name_or_id}. Pass one of these ids:"
        lines = [await _describe_organisation(session, org_id) for org_id in org_ids]
        raise ConflictError("\n".join([heading, *lines]))
    return org_ids[0]


async def _find_org_ids(session: AsyncSession, name_or_id: str) -> Sequence[UUID]:
    has_name = func.lower(OrganisationRow.name) == func.lower(name_or_id)
    has_id = cast(OrganisationRow.id, Text) == name_or_id
    return (await session.exec(select(OrganisationRow.id).where(or_(has_name, has_id)))).all()


async def _describe_organisation(session: AsyncSession, org_id: UUID) -> str:
    admin_emails = await session.exec(
        select(MembershipRow.email).filter_by(org_id=org_id, role=Role.ADMIN, deleted_at=None)
    )
    return f"{org_id} (admins: {', '.join(admin_emails)})"
