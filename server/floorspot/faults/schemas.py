from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator

from floorspot.faults.models import FaultCategory, FaultStatus
from floorspot.resources.schemas import LocatedResource
from floorspot.schemas import Description, Schema


def _normalize_line_breaks(value: object) -> object:
    """Multipart encoders send each line break as CRLF, which must count as one character."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


class FaultCreate(Schema):
    resource_id: UUID
    category: FaultCategory
    description: Annotated[Description, BeforeValidator(_normalize_line_breaks)] = ""
    photo: UploadFile | None = None


class FaultUpdate(Schema):
    """With `expectedStatus`, the update is refused if the fault has another status by now."""

    status: Literal[FaultStatus.IN_PROGRESS, FaultStatus.RESOLVED, FaultStatus.REJECTED]
    note: Description | None = None
    expected_status: FaultStatus | None = None


class Fault(Schema):
    """`reporterId` and `reporterName` are null unless the viewer is staff or the reporter."""

    id: UUID
    resource_id: UUID
    resource: LocatedResource
    reporter_id: UUID | None
    reporter_name: str | None
    is_mine: bool
    category: FaultCategory
    description: str
    photo_url: str | None
    status: FaultStatus
    note: str | None
    created_at: datetime
    updated_at: datetime


class FaultChange(Schema):
    """`actorName` is null when deleting the resource closed the fault."""

    id: int
    status: FaultStatus
    note: str | None
    actor_name: str | None
    created_at: datetime


class FaultDetail(Fault):
    """`history` is oldest first. `unresolvedCount` counts all faults of the resource."""

    history: list[FaultChange]
    unresolved_count: int


class FaultCounts(Schema):
    open: int = 0
    in_progress: int = 0
    resolved: int = 0
    rejected: int = 0
