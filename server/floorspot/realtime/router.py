import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlmodel import col

from floorspot.auth.identity import Member, authenticate_member
from floorspot.auth.sessions import mark_signed_in
from floorspot.auth.tokens import decode_token
from floorspot.context import AppContext
from floorspot.database import CONNECTION_ERRORS
from floorspot.dependencies import get_context
from floorspot.errors import DomainError, UnauthenticatedError
from floorspot.organisations.models import MembershipRow
from floorspot.realtime.hub import Subscriber
from floorspot.realtime.publishing import CloseCode
from floorspot.schemas import Schema

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 2
READY_MESSAGE = '{"type":"ready"}'

router = APIRouter()


class Handshake(Schema):
    """The client's first message. A token in the URL would end up in proxy logs."""

    token: str
    org_id: UUID | None = None


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        close_code = await _serve_client(websocket, get_context(websocket))
    except WebSocketDisconnect:
        return
    except ValidationError:
        close_code = CloseCode.POLICY_VIOLATION
    except UnauthenticatedError:
        close_code = CloseCode.UNAUTHENTICATED
    except DomainError:
        close_code = CloseCode.MEMBERSHIP_CHANGED
    except (TimeoutError, *CONNECTION_ERRORS):
        close_code = CloseCode.TRY_AGAIN_LATER

    # A stalled client never takes the close frame, and a departed one cannot.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)


async def _serve_client(websocket: WebSocket, context: AppContext) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        handshake = Handshake.model_validate_json(await _receive_text(websocket))
        auth_session_id = decode_token(handshake.token, context.settings.secret_key)
        member = await _authenticate(context, auth_session_id, handshake.org_id)
        await _mark_signed_in(context, member)
        await context.event_hub.wait_until_listening()

    subscriber = Subscriber(member.org_id, member.user_id, auth_session_id)
    subscriber.deliver(READY_MESSAGE)
    with context.event_hub.subscribe(subscriber):
        # A revocation between the first check and the subscription reached no subscriber.
        await _authenticate(context, auth_session_id, member.org_id)
        return await _forward_messages(websocket, subscriber)


async def _authenticate(context: AppContext, auth_session_id: UUID, org_id: UUID | None) -> Member:
    async with context.session_factory.begin() as session:
        return await authenticate_member(session, auth_session_id, org_id)


async def _mark_signed_in(context: AppContext, member: Member) -> None:
    """Someone invited while signed in requests no code, but connects to the open organisation."""
    async with context.session_factory.begin() as session:
        await mark_signed_in(session, col(MembershipRow.id) == member.id)


async def _forward_messages(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    """Forward until the hub ends the subscription, or raise `WebSocketDisconnect`."""

    async def send_messages() -> None:
        while True:
            await websocket.send_text(await subscriber.messages.get())

    async def discard_client_messages() -> None:
        while True:
            await _receive_text(websocket)

    try:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_messages())
            receiver = tasks.create_task(discard_client_messages())
            close_code = await subscriber.close_code
            sender.cancel()
            receiver.cancel()
    except* WebSocketDisconnect as disconnects:
        raise WebSocketDisconnect from disconnects
    return close_code


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message. A binary one counts as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
