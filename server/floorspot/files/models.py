from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from floorspot.database import create_enum_column


class FilePurpose(StrEnum):
    PLAN = "plan"
    DARK_PLAN = "darkPlan"
    FAULT_PHOTO = "faultPhoto"


class FileRow(SQLModel, table=True):
    """An immutable image."""

    __tablename__ = "files"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    purpose: FilePurpose = Field(sa_column=create_enum_column(FilePurpose))
    content_type: str
    content: bytes = Field(repr=False)
    # The upright size of the upload. `content` may be downscaled, which rounds the aspect ratio.
    width_px: int
    height_px: int
    dark_file_id: UUID | None = Field(default=None, foreign_key="files.id", ondelete="SET NULL")
    created_at: datetime
