from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.files.images import OUTPUT_CONTENT_TYPE
from floorspot.files.models import FilePurpose, FileRow
from floorspot.files.processing import ProcessedImage, ProcessedPlan
from floorspot.files.schemas import PlanImage
from floorspot.files.urls import format_file_url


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
