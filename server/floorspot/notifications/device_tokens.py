from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import User
from floorspot.notifications.models import DeviceTokenRow
from floorspot.notifications.schemas import DeviceTokenUpdate


async def replace_device_token(
    session: AsyncSession, user: User, device: DeviceTokenUpdate, now: datetime
) -> None:
    """Make `device.token` the only token of the caller's session; None removes the token."""
    await session.exec(
        delete(DeviceTokenRow).where(col(DeviceTokenRow.auth_session_id) == user.auth_session_id)
    )
    if device.token is None:
        return
    values = {
        "auth_session_id": user.auth_session_id,
        "user_id": user.id,
        "platform": device.platform,
        "updated_at": now,
    }
    await session.exec(
        insert(DeviceTokenRow)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
