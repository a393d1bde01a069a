"""Sends messages to every worker with NOTIFY, which PostgreSQL delivers on commit only."""

from enum import IntEnum
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.realtime.events import Event

CHANNEL = "floorspot_events"

_NOTIFY = text(f"SELECT pg_notify('{CHANNEL}', unnest(CAST(:payloads AS text[])))")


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


def address_event(
    event: Event, *, org_id: UUID | None = None, user_id: UUID | None = None
) -> Envelope:
    """Address `event` to an organisation, to a user, or with both ids to one member."""
    if org_id is None and user_id is None:
        raise ValueError("An event needs org_id, user_id or both.")
    return Envelope(org_id=org_id, user_id=user_id, message=event.model_dump_json())


async def publish_events(session: AsyncSession, *envelopes: Envelope) -> None:
    """Send `envelopes` in order, with one statement."""
    payloads = [envelope.model_dump_json(exclude_none=True) for envelope in envelopes]
    await session.flush()
    connection = await session.connection()
    await connection.execute(_NOTIFY, {"payloads": payloads})


async def publish_event(
    session: AsyncSession, event: Event, *, org_id: UUID | None = None, user_id: UUID | None = None
) -> None:
    await publish_events(session, address_event(event, org_id=org_id, user_id=user_id))


async def disconnect_member(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> None:
    """Close a member's WebSockets after a removal or a role change."""
    await publish_events(
        session, Envelope(org_id=org_id, user_id=user_id, message=CloseCode.MEMBERSHIP_CHANGED)
    )


async def disconnect_auth_session(
    session: AsyncSession, *, user_id: UUID, auth_session_id: UUID
) -> None:
    envelope = Envelope(
        user_id=user_id, auth_session_id=auth_session_id, message=CloseCode.UNAUTHENTICATED
    )
    await publish_events(session, envelope)
