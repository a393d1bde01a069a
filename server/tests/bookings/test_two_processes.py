"""Two production servers on one database. RACE_ROUND_COUNT sets the length of the race."""

import json
import os
from collections import Counter
from contextlib import ExitStack
from datetime import timedelta
from functools import partial

import httpx2
import pytest
from websockets.sync.client import connect

from floorspot.bookings.intervals import STEP, floor_to_step
from floorspot.bookings.models import BookingRow
from tests.support.bookings import BookingClient, get_error, run_concurrently

ROUND_COUNT = int(os.environ.get("RACE_ROUND_COUNT", "5"))
MEMBER_COUNT = 50
TIMEOUT_SECONDS = 60


@pytest.fixture
def http_clients(server_processes):
    with ExitStack() as stack:
        yield [
            stack.enter_context(httpx2.Client(base_url=server.url, timeout=TIMEOUT_SECONDS))
            for server in server_processes
        ]


@pytest.fixture
def tomorrow(server_processes, clock):
    return floor_to_step(clock.now()) + timedelta(days=1)


def test_simultaneous_requests_for_one_slot_give_one_booking(
    factory, organisation, desk, http_clients, tomorrow
):
    members = [
        BookingClient(http_clients[index % 2], factory, factory.create_member(organisation))
        for index in range(MEMBER_COUNT)
    ]

    for round_index in range(ROUND_COUNT):
        start = tomorrow + round_index * STEP
        responses = run_concurrently(
            [partial(member.request_booking, desk, start, start + STEP) for member in members]
        )

        assert Counter(map(get_error, responses)) == {
            (201, None): 1,
            (409, "resource_conflict"): MEMBER_COUNT - 1,
        }
    assert len(factory.list_rows(BookingRow)) == ROUND_COUNT


def test_booking_on_one_process_reaches_a_websocket_on_the_other(
    factory, employee, admin, desk, server_processes, http_clients, tomorrow
):
    credentials = {"token": factory.create_token(admin.user_id), "orgId": str(admin.org_id)}
    with connect(server_processes[1].websocket_url) as websocket:
        websocket.send(json.dumps(credentials))
        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}

        member = BookingClient(http_clients[0], factory, employee)
        booking = member.create_booking(desk, tomorrow, tomorrow + STEP)

        event = json.loads(websocket.recv(TIMEOUT_SECONDS))
    assert (event["resourceId"], event["start"]) == (str(desk.id), booking["start"])
