from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.schemas import Organisation
from floorspot.organisations.models import OrganisationRow
from floorspot.organisations.schemas import OrganisationUpdate
from floorspot.realtime.events import OrganisationEvent
from floorspot.realtime.publishing import publish_event


async def lock_organisation(session: AsyncSession, org_id: UUID) -> OrganisationRow:
    """Serialises changes to the organisation's settings, roles and list of members."""
    statement = select(OrganisationRow).filter_by(id=org_id).with_for_update(key_share=True)
    return (await session.exec(statement)).one()


async def update_organisation(
    session: AsyncSession, org_id: UUID, body: OrganisationUpdate
) -> Organisation:
    organisation = await lock_organisation(session, org_id)
    organisation.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    await publish_event(session, OrganisationEvent(), org_id=org_id)
    return Organisation.model_validate(organisation)
