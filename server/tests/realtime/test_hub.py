import asyncio
from uuid import uuid4

from floorspot.realtime import hub
from floorspot.realtime.hub import PING_MESSAGE, EventHub, Subscriber
from floorspot.realtime.publishing import Envelope


def create_subscriber():
    return Subscriber(org_id=uuid4(), user_id=uuid4(), auth_session_id=uuid4())


def test_subscriber_is_pinged(database_url, monkeypatch):
    monkeypatch.setattr(hub, "PING_INTERVAL_SECONDS", 0.01)

    async def receive_first_message():
        event_hub, subscriber = EventHub(database_url), create_subscriber()
        async with event_hub.run():
            with event_hub.subscribe(subscriber):
                return await subscriber.messages.get()

    assert asyncio.run(receive_first_message()) == PING_MESSAGE


def test_ended_subscription_receives_nothing(database_url):
    async def count_messages():
        event_hub, subscriber = EventHub(database_url), create_subscriber()
        with event_hub.subscribe(subscriber):
            event_hub.dispatch(Envelope(org_id=subscriber.org_id, message="during"))
        event_hub.dispatch(Envelope(org_id=subscriber.org_id, message="after"))
        event_hub.dispatch(Envelope(user_id=subscriber.user_id, message="after"))
        return subscriber.messages.qsize()

    assert asyncio.run(count_messages()) == 1
