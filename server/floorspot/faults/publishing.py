"""The notifications and live events that a fault causes."""

from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import STAFF_ROLES
from floorspot.faults.models import FaultRow
from floorspot.notifications.models import NotificationKind
from floorspot.notifications.schemas import NotificationValues
from floorspot.notifications.service import create_notification
from floorspot.organisations.models import MembershipRow, Role
from floorspot.realtime.events import FaultEvent
from floorspot.realtime.publishing import publish_event


async def publish_fault_event(session: AsyncSession, fault: FaultRow) -> None:
    event = FaultEvent(floor_id=fault.floor_id, resource_id=fault.resource_id, fault_id=fault.id)
    await publish_event(session, event, org_id=fault.org_id)


async def notify_housekeepers(
    session: AsyncSession, fault: FaultRow, resource_name: str, now: datetime
) -> None:
    """Announce a new fault to the housekeepers, or to the admins if there is no housekeeper."""
    result = await session.exec(
        select(MembershipRow).where(
            MembershipRow.org_id == fault.org_id,
            col(MembershipRow.role).in_(STAFF_ROLES),
            col(MembershipRow.deleted_at).is_(None),
        )
    )
    staff = result.all()
    housekeepers = [member for member in staff if member.role == Role.HOUSEKEEPER]
    for recipient in housekeepers or staff:
        if recipient.id != fault.reporter_membership_id:
            await create_notification(
                session,
                org_id=fault.org_id,
                user_id=recipient.user_id,
                kind=NotificationKind.FAULT_REPORTED,
                values=NotificationValues(resource_name=resource_name, category=fault.category),
                resource_id=fault.resource_id,
                fault_id=fault.id,
                now=now,
            )


async def notify_reporter(
    session: AsyncSession, fault: FaultRow, resource_name: str, now: datetime
) -> None:
    """Announce the fault's current status, unless the reporter has left the organisation."""
    reporter = await session.get_one(MembershipRow, fault.reporter_membership_id)
    if reporter.deleted_at is not None:
        return
    await create_notification(
        session,
        org_id=fault.org_id,
        user_id=reporter.user_id,
        kind=NotificationKind.FAULT_STATUS_CHANGED,
        values=NotificationValues(
            resource_name=resource_name, status=fault.status, note=fault.note
        ),
        resource_id=fault.resource_id,
        fault_id=fault.id,
        now=now,
    )
