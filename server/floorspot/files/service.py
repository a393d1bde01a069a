from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.errors import NotFoundError
from floorspot.files.images import OUTPUT_CONTENT_TYPE
from floorspot.files.models import FilePurpose, FileRow
from floorspot.files.processing import ProcessedImage, ProcessedPlan
from floorspot.files.schemas import PlanImage
from floorspot.files.urls import format_file_url


@dataclass(frozen=True)
class StoredPlan:
    file_id: UUID
    dark_file_id: UUID
    width_px: int
    height_px: int

    def compute_height_m(self, width_m: float) -> float:
        return width_m * self.height_px / self.width_px


async def store_image(
    session: AsyncSession,
    org_id: UUID,
    image: ProcessedImage,
    purpose: FilePurpose,
    now: datetime,
    dark_file_id: UUID | None = None,
) -> UUID:
    file = FileRow(
        org_id=org_id,
        purpose=purpose,
        content_type=OUTPUT_CONTENT_TYPE,
        content=image.content,
        width_px=image.width_px,
        height_px=image.height_px,
        dark_file_id=dark_file_id,
        created_at=now,
    )
    session.add(file)
    await session.flush()
    return file.id


async def store_plan(
    session: AsyncSession, org_id: UUID, plan: ProcessedPlan, now: datetime
) -> PlanImage:
    dark_file_id = await store_image(session, org_id, plan.dark, FilePurpose.DARK_PLAN, now)
    file_id = await store_image(session, org_id, plan.original, FilePurpose.PLAN, now, dark_file_id)
    return PlanImage(
        url=format_file_url(file_id),
        dark_url=format_file_url(dark_file_id),
        width_px=plan.original.width_px,
        height_px=plan.original.height_px,
    )


async def get_file(session: AsyncSession, org_id: UUID, file_id: UUID) -> FileRow:
    statement = select(FileRow).where(FileRow.id == file_id, FileRow.org_id == org_id)
    file = (await session.exec(statement)).first()
    if file is None:
        raise NotFoundError(f"File {file_id} does not exist.")
    return file


async def get_stored_plan(session: AsyncSession, org_id: UUID, file_id: UUID) -> StoredPlan:
    statement = select(FileRow.dark_file_id, FileRow.width_px, FileRow.height_px).where(
        FileRow.id == file_id, FileRow.org_id == org_id
    )
    dark_file_id, width_px, height_px = (await session.exec(statement)).first() or (None, 0, 0)
    if dark_file_id is None:
        raise NotFoundError(f"Plan image {file_id} does not exist.")
    return StoredPlan(file_id, dark_file_id, width_px, height_px)
