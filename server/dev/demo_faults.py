"""Faults in each status for the demo office."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.members import load_member
from floorspot.auth.identity import Member
from floorspot.faults.models import FaultCategory, FaultStatus
from floorspot.faults.schemas import FaultCreate, FaultUpdate
from floorspot.faults.service import change_fault_status, create_fault
from floorspot.files.processing import process_photo
from floorspot.organisations.models import MembershipRow
from floorspot.resources.models import ResourceRow

PHOTO_CONTENT = Path(__file__).with_name("demo_fault_photo.jpg").read_bytes()
HOUSEKEEPER_EMAIL = "housekeeper@example.com"
TIME_BETWEEN_CHANGES = timedelta(minutes=50)


@dataclass(frozen=True)
class DemoFault:
    resource_name: str
    reporter_email: str
    age: timedelta
    category: FaultCategory
    description: str
    changes: tuple[FaultUpdate, ...] = ()
    has_photo: bool = False


DEMO_FAULTS = (
    DemoFault(
        "Projector",
        "employee@example.com",
        timedelta(days=6),
        FaultCategory.BROKEN,
        "The picture flickers after ten minutes.",
        (
            FaultUpdate(status=FaultStatus.IN_PROGRESS, note="A new lamp is on its way."),
            FaultUpdate(status=FaultStatus.RESOLVED, note="Lamp replaced and tested."),
        ),
    ),
    DemoFault(
        "Aurora",
        "employee@example.com",
        timedelta(days=3),
        FaultCategory.MISSING,
        "The second whiteboard is gone.",
        (FaultUpdate(status=FaultStatus.REJECTED, note="It now lives in the Design area."),),
    ),
    DemoFault(
        "Birch",
        "jonas.oberg@example.com",
        timedelta(days=1),
        FaultCategory.MISSING,
        "HDMI cable missing.",
        (FaultUpdate(status=FaultStatus.IN_PROGRESS, note="A new cable arrives tomorrow."),),
    ),
    DemoFault(
        "Desk 4.22",
        "mina.kim@example.com",
        timedelta(hours=1),
        FaultCategory.DIRTY,
        "Coffee on the keyboard and chair.",
    ),
    DemoFault(
        "Printer 4A",
        "employee@example.com",
        timedelta(minutes=12),
        FaultCategory.BROKEN,
        "Tray 2 jams on every double-sided job.",
        has_photo=True,
    ),
)


async def seed_demo_faults(session: AsyncSession, org_id: UUID, now: datetime) -> None:
    housekeeper = await _find_member(session, org_id, HOUSEKEEPER_EMAIL)
    for demo in DEMO_FAULTS:
        reporter = await _find_member(session, org_id, demo.reporter_email)
        report = FaultCreate(
            resource_id=await _find_resource_id(session, org_id, demo.resource_name),
            category=demo.category,
            description=demo.description,
        )
        photo = await process_photo(BytesIO(PHOTO_CONTENT)) if demo.has_photo else None
        fault = await create_fault(session, reporter, report, photo, now - demo.age)
        for number, change in enumerate(demo.changes, start=1):
            changed_at = fault.created_at + number * TIME_BETWEEN_CHANGES
            await change_fault_status(session, housekeeper, fault.id, change, changed_at)


async def _find_member(session: AsyncSession, org_id: UUID, email: str) -> Member:
    result = await session.exec(
        select(MembershipRow.id).where(MembershipRow.org_id == org_id, MembershipRow.email == email)
    )
    return await load_member(session, result.one())


async def _find_resource_id(session: AsyncSession, org_id: UUID, name: str) -> UUID:
    result = await session.exec(
        select(ResourceRow.id).where(ResourceRow.org_id == org_id, ResourceRow.name == name)
    )
    return result.one()
