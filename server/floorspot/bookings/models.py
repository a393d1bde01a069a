from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from floorspot.database import create_enum_column
from floorspot.resources.models import ResourceType

# Overlap queries rely on this limit, so it is also a constraint.
MAX_DURATION = timedelta(hours=10)

RESOURCE_OVERLAP_CONSTRAINT = "ex_bookings_resource_overlap"
DESK_OVERLAP_CONSTRAINT = "ex_bookings_member_desk_overlap"

# PostgreSQL uses a partial index only when a query repeats its predicate with literal values.
HOLDING_STATES_SQL = "state IN ('booked', 'checkedIn')"
PERIOD_SQL = 'tstzrange(start, "end")'


class BookingState(StrEnum):
    BOOKED = "booked"
    CHECKED_IN = "checkedIn"
    RELEASED = "released"
    AUTO_RELEASED = "autoReleased"
    COMPLETED = "completed"


class BookingSource(StrEnum):
    NORMAL = "normal"
    PANIC = "panic"


class BookingRow(SQLModel, table=True):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start <= "end"', name="ck_bookings_period"),
        CheckConstraint(
            f"\"end\" - start <= interval '{MAX_DURATION}'", name="ck_bookings_duration"
        ),
        ExcludeConstraint(
            ("resource_id", "="),
            (text(PERIOD_SQL), "&&"),
            where=text(HOLDING_STATES_SQL),
            name=RESOURCE_OVERLAP_CONSTRAINT,
        ),
        ExcludeConstraint(
            ("membership_id", "="),
            (text(PERIOD_SQL), "&&"),
            where=text(f"{HOLDING_STATES_SQL} AND resource_type = 'desk'"),
            name=DESK_OVERLAP_CONSTRAINT,
        ),
        Index(
            "ix_bookings_floor_start",
            "floor_id",
            "start",
            postgresql_where=text(HOLDING_STATES_SQL),
        ),
        Index(
            "ix_bookings_org_start",
            "org_id",
            "start",
            "resource_type",
            postgresql_where=text(HOLDING_STATES_SQL),
        ),
        Index("ix_bookings_membership_start", "membership_id", "start", "id"),
        Index(
            "ix_bookings_membership_holding",
            "membership_id",
            "start",
            "id",
            postgresql_where=text(HOLDING_STATES_SQL),
        ),
        Index(
            "ix_bookings_deadline", "check_in_deadline", postgresql_where=text("state = 'booked'")
        ),
        Index("ix_bookings_end", "end", postgresql_where=text(HOLDING_STATES_SQL)),
        Index(
            "ix_bookings_reminder",
            "reminder_at",
            postgresql_where=text(f"{HOLDING_STATES_SQL} AND NOT is_reminder_sent"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    floor_id: UUID = Field(foreign_key="floors.id")
    resource_id: UUID = Field(foreign_key="resources.id")
    resource_type: ResourceType = Field(sa_column=create_enum_column(ResourceType))
    membership_id: UUID = Field(foreign_key="memberships.id")
    user_id: UUID = Field(foreign_key="users.id")
    start: datetime
    end: datetime
    state: BookingState = Field(sa_column=create_enum_column(BookingState))
    source: BookingSource = Field(
        default=BookingSource.NORMAL, sa_column=create_enum_column(BookingSource)
    )
    # `start` plus the auto-release time at creation. May exceed `end`, which then closes check-in.
    check_in_deadline: datetime
    reminder_at: datetime | None = None
    is_reminder_sent: bool = False
    created_at: datetime
