from datetime import datetime, timedelta

from sqlmodel import col, delete, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.faults.models import FaultRow
from floorspot.files.models import FileRow
from floorspot.floors.models import FloorRow

UNUSED_FILE_RETENTION = timedelta(days=1)


async def prune_unused_files(session: AsyncSession, now: datetime) -> None:
    """Delete abandoned uploads and replaced plans. A deleted floor keeps its plan."""
    file_id = col(FileRow.id)
    await session.exec(
        delete(FileRow).where(
            col(FileRow.created_at) < now - UNUSED_FILE_RETENTION,
            ~exists().where(col(FloorRow.plan_file_id) == file_id),
            ~exists().where(col(FloorRow.dark_plan_file_id) == file_id),
            ~exists().where(col(FaultRow.photo_file_id) == file_id),
        )
    )
