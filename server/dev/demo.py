from sqlmodel import select

from dev.demo_faults import seed_demo_faults
from dev.demo_office import seed_demo_office
from floorspot.context import AppContext
from floorspot.organisations.models import OrganisationRow


async def seed_demo_data(context: AppContext) -> None:
    """Fill a database that has no organisation yet, in one transaction."""
    async with context.session_factory() as session:
        if (await session.exec(select(OrganisationRow.id))).first() is not None:
            return
        now = context.clock.now()
        org_id = await seed_demo_office(session, now)
        await seed_demo_faults(session, org_id, now)
        await session.commit()
