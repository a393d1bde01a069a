"""Status changes. Callers lock the resource row first, then the fault row."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.faults.models import UNRESOLVED_STATUSES, FaultChangeRow, FaultRow, FaultStatus
from floorspot.faults.publishing import notify_reporter, publish_fault_event
from floorspot.resources.models import ResourceRow


async def apply_change(
    session: AsyncSession, fault: FaultRow, change: FaultChangeRow, resource_name: str
) -> None:
    """Append `change` to the history, copy it to `fault` and announce it."""
    fault.status = change.status
    fault.note = change.note
    fault.updated_at = change.created_at
    session.add(change)
    await session.flush()
    if change.actor_membership_id != fault.reporter_membership_id:
        await notify_reporter(session, fault, resource_name, change.created_at)
    await publish_fault_event(session, fault)


async def close_resource_faults(
    session: AsyncSession, resource_ids: Collection[UUID], now: datetime
) -> None:
    """Resolve the unresolved faults of resources that the caller has locked for deletion.

    These are the only changes without an actor.
    """
    result = await session.exec(
        select(FaultRow, ResourceRow.name)
        .join(ResourceRow, col(ResourceRow.id) == FaultRow.resource_id)
        .where(
            col(FaultRow.resource_id).in_(resource_ids),
            col(FaultRow.status).in_(UNRESOLVED_STATUSES),
        )
    )
    for fault, resource_name in result.all():
        change = FaultChangeRow(fault_id=fault.id, status=FaultStatus.RESOLVED, created_at=now)
        await apply_change(session, fault, change, resource_name)
