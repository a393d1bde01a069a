"""Receives published envelopes with LISTEN and routes them to this worker's WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg

from floorspot.database import CONNECT_OPTIONS, format_libpq_url, parse_database_url
from floorspot.realtime.publishing import CHANNEL, CloseCode, Envelope

logger = logging.getLogger(__name__)

MAX_QUEUED_MESSAGES = 4096
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 25
PING_MESSAGE = '{"type":"ping"}'


class Subscriber:
    """The outgoing queue of one WebSocket. Delivery never waits for the client."""

    def __init__(self, org_id: UUID, user_id: UUID, auth_session_id: UUID) -> None:
        self.org_id = org_id
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def deliver(self, message: str | CloseCode) -> None:
        if self.close_code.done():
            return
        if isinstance(message, CloseCode):
            self.close_code.set_result(message)
        elif self.messages.full():
            self.close_code.set_result(CloseCode.TRY_AGAIN_LATER)
        else:
            self.messages.put_nowait(message)


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = format_libpq_url(parse_database_url(database_url))
        self._subscribers_by_org: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._subscribers_by_user: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as group:
            tasks = [group.create_task(self._listen_forever()), group.create_task(self._ping())]
            yield
            for task in tasks:
                task.cancel()

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe(self, subscriber: Subscriber) -> Iterator[None]:
        entries = [
            (self._subscribers_by_org, subscriber.org_id),
            (self._subscribers_by_user, subscriber.user_id),
        ]
        for index, key in entries:
            index[key].add(subscriber)
        try:
            yield
        finally:
            for index, key in entries:
                index[key].remove(subscriber)
                if not index[key]:
                    del index[key]

    def dispatch(self, envelope: Envelope) -> None:
        for subscriber in self._find_recipients(envelope):
            subscriber.deliver(envelope.message)

    def _find_recipients(self, envelope: Envelope) -> set[Subscriber]:
        if envelope.user_id is not None:
            return {
                subscriber
                for subscriber in self._subscribers_by_user.get(envelope.user_id, ())
                if envelope.org_id in (None, subscriber.org_id)
                and envelope.auth_session_id in (None, subscriber.auth_session_id)
            }
        if envelope.org_id is not None:
            return self._subscribers_by_org.get(envelope.org_id, set())
        return set()

    def _broadcast(self, message: str | CloseCode) -> None:
        for subscribers in self._subscribers_by_org.values():
            for subscriber in subscribers:
                subscriber.deliver(message)

    async def _ping(self) -> None:
        while True:
            await asyncio.sleep(PING_INTERVAL_SECONDS)
            self._broadcast(PING_MESSAGE)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except (psycopg.Error, ValueError) as error:
                logger.warning("LISTEN interrupted: %s", str(error).partition("\n")[0])
            self._is_listening.clear()
            # Events may have been lost. A client that reconnects also refetches.
            self._broadcast(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECT_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                self.dispatch(Envelope.model_validate_json(notification.payload))
