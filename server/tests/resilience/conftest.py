import json
from contextlib import ExitStack
from datetime import timedelta

import pytest
from websockets.sync.client import connect

from tests.support.sign_in import extract_token


@pytest.fixture
def subscribe():
    """Return a function that opens an authenticated WebSocket to a server process."""
    with ExitStack() as stack:

        def open_websocket(server, headers, **options):
            websocket = stack.enter_context(connect(server.websocket_url, proxy=None, **options))
            websocket.send(json.dumps({"token": extract_token(headers)}))
            assert json.loads(websocket.recv(timeout=30)) == {"type": "ready"}
            return websocket

        yield open_websocket


@pytest.fixture
def build_booking_body(clock):
    """Return a function that builds a future 30-minute request. Adjacent slots overlap."""

    def build(resource, slot_index=0):
        midnight = clock.now().replace(hour=0, minute=0, second=0, microsecond=0) + timedelta(
            days=2
        )
        start = midnight + timedelta(minutes=15 * slot_index)
        end = start + timedelta(minutes=30)
        return {"resourceId": str(resource.id), "start": start.isoformat(), "end": end.isoformat()}

    return build
