from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.models import AuthSessionRow
from floorspot.auth.tokens import encode_token
from floorspot.auth.users import get_or_create_user_id
from floorspot.organisations.models import MembershipRow
from floorspot.realtime.publishing import disconnect_auth_session

SESSION_LIFETIME = timedelta(days=90)


async def create_auth_session(session: AsyncSession, email: str, secret_key: SecretStr) -> str:
    """Sign `email` in and return the token."""
    user_id = await get_or_create_user_id(session, email)
    await mark_signed_in(session, col(MembershipRow.user_id) == user_id)
    # PyJWT checks the expiry against the system clock, so the injected clock is not used here.
    auth_session = AuthSessionRow(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(auth_session)
    return encode_token(auth_session, secret_key)


async def mark_signed_in(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Set `has_signed_in` on the memberships that match `condition`."""
    await session.exec(
        update(MembershipRow)
        .where(condition, ~col(MembershipRow.has_signed_in))
        .values(has_signed_in=True)
    )


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await _delete_auth_sessions(session, col(AuthSessionRow.id) == auth_session_id)


async def delete_expired_auth_sessions(session: AsyncSession) -> None:
    await _delete_auth_sessions(session, col(AuthSessionRow.expires_at) < func.now())


async def _delete_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete sessions with their device tokens, and close their WebSockets."""
    deleted = await session.exec(
        delete(AuthSessionRow)
        .where(condition)
        .returning(col(AuthSessionRow.id), col(AuthSessionRow.user_id))
    )
    for auth_session_id, user_id in deleted.all():
        await disconnect_auth_session(session, user_id=user_id, auth_session_id=auth_session_id)
