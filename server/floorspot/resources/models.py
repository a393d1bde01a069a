from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, Index, SQLModel, Text

from floorspot.database import create_enum_column
from floorspot.text_search import fold_text


class ResourceType(StrEnum):
    DESK = "desk"
    ROOM = "room"
    EQUIPMENT = "equipment"


class ResourceStatus(StrEnum):
    ACTIVE = "active"
    OUT_OF_SERVICE = "outOfService"


class ResourceRow(SQLModel, table=True):
    __tablename__ = "resources"
    __table_args__ = (
        Index("ix_resources_type", "org_id", "type"),
        Index("ix_resources_search_name", "org_id", "search_name", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    # Never changes: bookings and faults hold a copy.
    floor_id: UUID = Field(foreign_key="floors.id", index=True)
    zone_id: UUID | None = Field(
        default=None, foreign_key="zones.id", ondelete="SET NULL", index=True
    )
    type: ResourceType = Field(sa_column=create_enum_column(ResourceType))
    name: str
    search_name: str = ""
    x: float
    y: float
    capacity: int = 1
    attributes: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    equipment_type: str | None = None
    bookable: bool = True
    status: ResourceStatus = Field(
        default=ResourceStatus.ACTIVE, sa_column=create_enum_column(ResourceStatus)
    )
    deleted_at: datetime | None = None


@event.listens_for(ResourceRow, "before_insert")
@event.listens_for(ResourceRow, "before_update")
def _update_search_name(_mapper: object, _connection: object, row: ResourceRow) -> None:
    row.search_name = fold_text(row.name)
