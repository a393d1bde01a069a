from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.errors import NotFoundError, ValidationFailedError
from floorspot.faults.errors import FaultChangedError, ResourceDeletedError
from floorspot.faults.models import FaultChangeRow, FaultRow, FaultStatus
from floorspot.faults.publishing import notify_housekeepers, publish_fault_event
from floorspot.faults.queries import get_fault_detail
from floorspot.faults.schemas import FaultCreate, FaultDetail, FaultUpdate
from floorspot.faults.transitions import apply_change
from floorspot.files.models import FilePurpose
from floorspot.files.processing import ProcessedImage
from floorspot.files.service import store_image
from floorspot.resources.models import ResourceRow


async def create_fault(
    session: AsyncSession,
    reporter: Member,
    report: FaultCreate,
    photo: ProcessedImage | None,
    now: datetime,
) -> FaultDetail:
    resource = await _lock_resource(session, report.resource_id)
    if resource is None or resource.org_id != reporter.org_id or resource.deleted_at:
        raise NotFoundError(f"Resource {report.resource_id} does not exist.")

    fault = FaultRow(
        org_id=reporter.org_id,
        floor_id=resource.floor_id,
        resource_id=resource.id,
        reporter_membership_id=reporter.id,
        category=report.category,
        description=report.description,
        created_at=now,
        updated_at=now,
    )
    if photo:
        fault.photo_file_id = await store_image(
            session, reporter.org_id, photo, FilePurpose.FAULT_PHOTO, now
        )
    session.add(fault)
    await session.flush()
    await notify_housekeepers(session, fault, resource.name, now)
    await publish_fault_event(session, fault)
    return await get_fault_detail(session, reporter, fault.id)


async def change_fault_status(
    session: AsyncSession, actor: Member, fault_id: UUID, update: FaultUpdate, now: datetime
) -> FaultDetail:
    """Move a fault to any status but its current one, so that a mistake can be corrected."""
    if update.status == FaultStatus.REJECTED and not update.note:
        raise ValidationFailedError("Status rejected requires a note.", fields={"note": "required"})

    fault = await session.get(FaultRow, fault_id)
    if fault is None or fault.org_id != actor.org_id:
        raise NotFoundError(f"Fault {fault_id} does not exist.")
    resource = await _lock_resource(session, fault.resource_id)
    if resource is None or resource.deleted_at:
        raise ResourceDeletedError
    await session.refresh(fault, with_for_update={"key_share": True})
    if update.status == fault.status or update.expected_status not in (None, fault.status):
        raise FaultChangedError(fault=await get_fault_detail(session, actor, fault_id))

    change = FaultChangeRow(
        fault_id=fault_id,
        actor_membership_id=actor.id,
        status=update.status,
        note=update.note or None,
        created_at=now,
    )
    await apply_change(session, fault, change, resource.name)
    return await get_fault_detail(session, actor, fault_id)


async def _lock_resource(session: AsyncSession, resource_id: UUID) -> ResourceRow | None:
    """Take a shared lock, so that a concurrent deletion leaves no unresolved fault behind."""
    result = await session.exec(
        select(ResourceRow).where(ResourceRow.id == resource_id).with_for_update(read=True)
    )
    return result.first()
