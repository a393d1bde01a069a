from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, Index, SQLModel, text

from floorspot.database import create_enum_column

# PostgreSQL uses a partial index only when a query repeats its predicate with literal values.
UNRESOLVED_STATUSES_SQL = "status IN ('open', 'inProgress')"


class FaultCategory(StrEnum):
    BROKEN = "broken"
    MISSING = "missing"
    DIRTY = "dirty"
    OTHER = "other"


class FaultStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    RESOLVED = "resolved"
    REJECTED = "rejected"


UNRESOLVED_STATUSES = (FaultStatus.OPEN, FaultStatus.IN_PROGRESS)


class FaultRow(SQLModel, table=True):
    __tablename__ = "faults"
    __table_args__ = (
        Index("ix_faults_status", "org_id", "status", "created_at", "id"),
        Index("ix_faults_reporter", "reporter_membership_id", "created_at", "id"),
        Index("ix_faults_unresolved", "floor_id", postgresql_where=text(UNRESOLVED_STATUSES_SQL)),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    floor_id: UUID = Field(foreign_key="floors.id")
    resource_id: UUID = Field(foreign_key="resources.id", index=True)
    reporter_membership_id: UUID = Field(foreign_key="memberships.id")
    category: FaultCategory = Field(sa_column=create_enum_column(FaultCategory))
    description: str = ""
    photo_file_id: UUID | None = Field(default=None, foreign_key="files.id", index=True)
    status: FaultStatus = Field(default=FaultStatus.OPEN, sa_column=create_enum_column(FaultStatus))
    note: str | None = None
    created_at: datetime
    updated_at: datetime


class FaultChangeRow(SQLModel, table=True):
    """One status change. The sequential `id` orders a fault's history."""

    __tablename__ = "fault_changes"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    fault_id: UUID = Field(foreign_key="faults.id", index=True)
    actor_membership_id: UUID | None = Field(default=None, foreign_key="memberships.id")
    status: FaultStatus = Field(sa_column=create_enum_column(FaultStatus))
    note: str | None = None
    created_at: datetime
