"""Free resources that can replace one that is taken or out of service."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.results import load_results
from floorspot.availability.schemas import SearchResult
from floorspot.bookings.intervals import Interval
from floorspot.bookings.occupancy import IS_FREE, IS_OF_TYPE, build_range_parameters
from floorspot.bookings.proximity import IS_OTHER_BUILDING, LEVEL_DISTANCE, SQUARED_DISTANCE, Origin
from floorspot.floors.models import FloorRow
from floorspot.resources.located import get_located_resource
from floorspot.resources.models import ResourceRow

MAX_ALTERNATIVE_COUNT = 3

_SELECT_ALTERNATIVE_IDS = (
    select(col(ResourceRow.id))
    .join(FloorRow)
    .where(
        IS_OF_TYPE,
        IS_FREE,
        col(ResourceRow.id) != bindparam("id"),
        col(ResourceRow.equipment_type).is_not_distinct_from(bindparam("equipment_type")),
    )
    .order_by(
        IS_OTHER_BUILDING,
        col(ResourceRow.capacity) < bindparam("capacity"),
        *LEVEL_DISTANCE,
        SQUARED_DISTANCE,
        col(ResourceRow.name),
    )
    .limit(MAX_ALTERNATIVE_COUNT)
)


async def list_alternatives(
    session: AsyncSession, member: Member, resource_id: UUID, interval: Interval, now: datetime
) -> list[SearchResult]:
    """Prefer the same building, then resources that are at least as large, then the nearest."""
    resource = await get_located_resource(session, member.org_id, resource_id)
    origin = Origin(
        resource.building_id, resource.floor_id, resource.floor_level, resource.x, resource.y
    )
    parameters = {
        **build_range_parameters(member.org_id, interval, now, resource.type),
        **origin.to_parameters(),
        "id": resource.id,
        "equipment_type": resource.equipment_type,
        "capacity": resource.capacity,
    }
    connection = await session.connection()
    return await load_results(
        session,
        member,
        dict.fromkeys(await connection.scalars(_SELECT_ALTERNATIVE_IDS, parameters), True),
        interval=interval,
        origin=origin,
        preferred_attributes=resource.attributes,
        now=now,
    )
