from uuid import UUID

from fastapi import APIRouter

from floorspot.auth.dependencies import CurrentAdmin
from floorspot.dependencies import Now, SessionDep
from floorspot.floors.schemas import DeletionImpact
from floorspot.resources import deletion, service
from floorspot.resources.admin_schemas import (
    ResourceBatchCreate,
    ResourceBatchDelete,
    ResourceCreate,
    ResourceUpdate,
)
from floorspot.resources.schemas import Resource

router = APIRouter(prefix="/admin/resources", tags=["admin"])


@router.post("", status_code=201)
async def create_resource(
    body: ResourceCreate, admin: CurrentAdmin, session: SessionDep
) -> Resource:
    [resource] = await service.create_resources(session, admin.org_id, [body])
    return resource


@router.post("/batch", status_code=201)
async def create_resources(
    body: ResourceBatchCreate, admin: CurrentAdmin, session: SessionDep
) -> list[Resource]:
    """Creates all of the resources or none."""
    return await service.create_resources(session, admin.org_id, body.resources)


@router.post("/batch-delete", status_code=204)
async def delete_resources(
    body: ResourceBatchDelete, admin: CurrentAdmin, session: SessionDep, now: Now
) -> None:
    """Deletes all of the resources or none."""
    await deletion.delete_resources(session, admin.org_id, body.ids, now)


@router.patch("/{resource_id}")
async def update_resource(
    resource_id: UUID, body: ResourceUpdate, admin: CurrentAdmin, session: SessionDep, now: Now
) -> Resource:
    return await service.update_resource(session, admin.org_id, resource_id, body, now)


@router.get("/{resource_id}/deletion-impact")
async def get_resource_deletion_impact(
    resource_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> DeletionImpact:
    return await deletion.get_deletion_impact(session, admin.org_id, resource_id, now)


@router.delete("/{resource_id}", status_code=204)
async def delete_resource(
    resource_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> None:
    """Ends its running and future bookings, notifies their holders, closes its faults."""
    await deletion.delete_resources(session, admin.org_id, [resource_id], now)
