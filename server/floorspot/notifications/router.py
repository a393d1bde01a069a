from fastapi import APIRouter

from floorspot.auth.dependencies import CurrentMember, CurrentUser
from floorspot.dependencies import Now, SessionDep
from floorspot.notifications import inbox
from floorspot.notifications.device_tokens import replace_device_token
from floorspot.notifications.schemas import DeviceTokenUpdate, NotificationPage, NotificationsRead
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    member: CurrentMember, session: SessionDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> NotificationPage:
    """Newest first."""
    return await inbox.list_notifications(session, member, cursor, limit)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_as_read(
    body: NotificationsRead, member: CurrentMember, session: SessionDep, now: Now
) -> None:
    await inbox.mark_as_read(session, member, body.ids, now)


@router.put("/device-token", status_code=204)
async def put_device_token(
    body: DeviceTokenUpdate, user: CurrentUser, session: SessionDep, now: Now
) -> None:
    await replace_device_token(session, user, body, now)
