from datetime import datetime
from uuid import UUID

from floorspot.faults.models import FaultCategory, FaultStatus
from floorspot.notifications.models import NotificationKind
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
