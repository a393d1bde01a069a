"""Selects resources with their floor, building and zone, for any query that returns them."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, join, select
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.database import fetch_dicts
from floorspot.errors import NotFoundError
from floorspot.floors.models import BuildingRow, FloorRow, ZoneRow
from floorspot.resources.models import ResourceRow
from floorspot.resources.schemas import LocatedResource, Resource

RESOURCE_COLUMNS = tuple(class_mapper(ResourceRow).columns[name] for name in Resource.model_fields)

LOCATED_RESOURCE_COLUMNS = (
    *RESOURCE_COLUMNS,
    col(FloorRow.name).label("floor_name"),
    col(FloorRow.level).label("floor_level"),
    col(FloorRow.building_id),
    col(BuildingRow.name).label("building_name"),
    col(ZoneRow.name).label("zone_name"),
    col(ResourceRow.deleted_at).is_not(None).label("is_deleted"),
)

LOCATED_RESOURCES = (
    join(ResourceRow, FloorRow, col(ResourceRow.floor_id) == col(FloorRow.id))
    .join(BuildingRow, col(FloorRow.building_id) == col(BuildingRow.id))
    .outerjoin(ZoneRow, col(ResourceRow.zone_id) == col(ZoneRow.id))
)

SELECT_LOCATED_RESOURCES: Select[Any] = select(*LOCATED_RESOURCE_COLUMNS).select_from(
    LOCATED_RESOURCES
)
"""Includes deleted resources. `LocatedResource.model_validate` accepts its rows."""

_SELECT_BY_IDS = SELECT_LOCATED_RESOURCES.where(
    col(ResourceRow.id) == any_(bindparam("resource_ids")),
    col(ResourceRow.org_id) == bindparam("org_id"),
)


async def load_located_resources(
    session: AsyncSession, org_id: UUID, resource_ids: Collection[UUID]
) -> dict[UUID, LocatedResource]:
    """Return the organisation's resources among `resource_ids`, deleted ones included."""
    rows = await fetch_dicts(
        session, _SELECT_BY_IDS, {"org_id": org_id, "resource_ids": list(resource_ids)}
    )
    return {row["id"]: LocatedResource.model_validate(row) for row in rows}


async def get_located_resource(
    session: AsyncSession, org_id: UUID, resource_id: UUID
) -> LocatedResource:
    """Raises `NotFoundError` for a deleted resource or another organisation's."""
    resource = (await load_located_resources(session, org_id, [resource_id])).get(resource_id)
    if resource is None or resource.is_deleted:
        raise NotFoundError(f"Resource {resource_id} does not exist.")
    return resource
