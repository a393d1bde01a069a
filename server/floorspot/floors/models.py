from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class BuildingRow(SQLModel, table=True):
    __tablename__ = "buildings"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    name: str
    deleted_at: datetime | None = None


class FloorRow(SQLModel, table=True):
    __tablename__ = "floors"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    building_id: UUID = Field(foreign_key="buildings.id", index=True)
    name: str
    level: int
    plan_file_id: UUID = Field(foreign_key="files.id")
    dark_plan_file_id: UUID = Field(foreign_key="files.id")
    match_app_colours: bool = True
    width_m: float
    height_m: float
    # Incremented by every change to the floor's resources; the source of their ETag.
    layout_version: int = 1
    deleted_at: datetime | None = None


class ZoneRow(SQLModel, table=True):
    __tablename__ = "zones"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    floor_id: UUID = Field(foreign_key="floors.id", index=True)
    name: str
    # Corners as {"x": metres, "y": metres}.
    polygon: list[dict[str, float]] = Field(sa_type=JSONB)
