from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.codes import delete_expired_codes
from floorspot.auth.sessions import delete_expired_auth_sessions


async def prune_credentials(session: AsyncSession, _now: datetime) -> None:
    await delete_expired_codes(session)
    await delete_expired_auth_sessions(session)
