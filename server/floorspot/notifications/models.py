from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import BigInteger, Column, Field, Identity, Index, SQLModel, text

from floorspot.database import create_enum_column


class NotificationKind(StrEnum):
    BOOKING_REMINDER = "bookingReminder"
    BOOKING_AUTO_RELEASED = "bookingAutoReleased"
    RESOURCE_OUT_OF_SERVICE = "resourceOutOfService"
    RESOURCE_DELETED = "resourceDeleted"
    FAULT_STATUS_CHANGED = "faultStatusChanged"
    FAULT_REPORTED = "faultReported"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class NotificationRow(SQLModel, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_recipient", "user_id", "org_id", "sequence"),
        Index(
            "ix_notifications_unread", "user_id", "org_id", postgresql_where=text("read_at IS NULL")
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The creation order, which `created_at` does not give within one transaction.
    sequence: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    org_id: UUID = Field(foreign_key="organisations.id")
    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_column=create_enum_column(NotificationKind))
    values: dict[str, Any] = Field(sa_type=JSONB)
    resource_id: UUID = Field(foreign_key="resources.id")
    booking_id: UUID | None = Field(default=None, foreign_key="bookings.id")
    fault_id: UUID | None = Field(default=None, foreign_key="faults.id")
    created_at: datetime
    read_at: datetime | None = None


class DeviceTokenRow(SQLModel, table=True):
    """An installation. It belongs to the session that registered it last and ends with it."""

    __tablename__ = "device_tokens"

    token: str = Field(primary_key=True)
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)
    user_id: UUID = Field(foreign_key="users.id")
    platform: DevicePlatform = Field(sa_column=create_enum_column(DevicePlatform))
    updated_at: datetime
