from datetime import datetime
from uuid import UUID

from pydantic import Field

from floorspot.faults.models import FaultCategory, FaultStatus
from floorspot.notifications.models import DevicePlatform, NotificationKind
from floorspot.pagination import MAX_LIMIT, Page
from floorspot.schemas import Schema


class NotificationValues(Schema):
    """What the app needs to word a notification in the member's language."""

    resource_name: str
    start: datetime | None = None
    status: FaultStatus | None = None
    note: str | None = None
    category: FaultCategory | None = None


class Notification(Schema):
    id: UUID
    org_id: UUID
    kind: NotificationKind
    values: NotificationValues
    resource_id: UUID
    booking_id: UUID | None
    fault_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[Notification]):
    unread_count: int


class NotificationsRead(Schema):
    """Without `ids`, all of the member's notifications are marked."""

    ids: list[UUID] | None = Field(default=None, max_length=MAX_LIMIT)


class DeviceTokenUpdate(Schema):
    token: str | None = Field(pattern=r"^[!-~]+$", max_length=512)
    platform: DevicePlatform
