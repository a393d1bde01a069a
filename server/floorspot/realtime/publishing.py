"""Sends messages to every worker with NOTIFY, which PostgreSQL delivers on commit only."""

from enum import IntEnum
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.realtime.events import Event

CHANNEL = "floorspot_events"

_NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    MEMBERSHIP_CHANGED = 4403


class Envelope(BaseModel):
    """Addresses the WebSockets that match every id that is set."""

    org_id: UUID | None = None
    user_id: UUID | None = None
    auth_session_id: UUID | None = None
    message: str | CloseCode


async def publish_event(
    session: AsyncSession, event: Event, *, org_id: UUID | None = None, user_id: UUID | None = None
) -> None:
    """Send `event` to an organisation, to a user, or with both ids to one member."""
    if org_id is None and user_id is None:
        raise ValueError("publish_event needs org_id, user_id or both.")
    await _publish(
        session, Envelope(org_id=org_id, user_id=user_id, message=event.model_dump_json())
    )


async def disconnect_member(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> None:
    """Close a member's WebSockets after a removal or a role change."""
    await _publish(
        session, Envelope(org_id=org_id, user_id=user_id, message=CloseCode.MEMBERSHIP_CHANGED)
    )


async def disconnect_auth_session(
    session: AsyncSession, *, user_id: UUID, auth_session_id: UUID
) -> None:
    envelope = Envelope(
        user_id=user_id, auth_session_id=auth_session_id, message=CloseCode.UNAUTHENTICATED
    )
    await _publish(session, envelope)


async def _publish(session: AsyncSession, envelope: Envelope) -> None:
    await session.exec(_NOTIFY, params={"payload": envelope.model_dump_json(exclude_none=True)})
