"""Free resources that can replace one that is taken or out of service."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.availability.ranking import (
    build_squared_distance,
    is_free,
    load_results,
    select_resource_ids,
)
from floorspot.availability.schemas import SearchResult
from floorspot.bookings.intervals import Interval
from floorspot.bookings.proximity import Origin, build_floor_distance
from floorspot.resources.located import get_located_resource
from floorspot.resources.models import ResourceRow

MAX_ALTERNATIVE_COUNT = 3


async def list_alternatives(
    session: AsyncSession, member: Member, resource_id: UUID, interval: Interval, now: datetime
) -> list[SearchResult]:
    """Prefer the same building, then resources that are at least as large, then the nearest."""
    resource = await get_located_resource(session, member.org_id, resource_id)
    origin = Origin(
        resource.building_id, resource.floor_id, resource.floor_level, resource.x, resource.y
    )
    is_other_building, *level_distance = build_floor_distance(origin)
    statement = (
        select_resource_ids(member.org_id, resource.type)
        .where(
            col(ResourceRow.id) != resource.id,
            col(ResourceRow.equipment_type).is_not_distinct_from(resource.equipment_type),
            is_free(member.org_id, interval, now),
        )
        .order_by(
            is_other_building,
            col(ResourceRow.capacity) < resource.capacity,
            *level_distance,
            build_squared_distance(origin),
            col(ResourceRow.name),
        )
        .limit(MAX_ALTERNATIVE_COUNT)
    )
    connection = await session.connection()
    return await load_results(
        session,
        member,
        dict.fromkeys(await connection.scalars(statement), True),
        interval=interval,
        origin=origin,
        preferred_attributes=resource.attributes,
        now=now,
    )
