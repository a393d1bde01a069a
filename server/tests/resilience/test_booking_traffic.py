"""Bookings stay correct while the server is overloaded or partly fails."""

import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from itertools import count, pairwise
from threading import Event

import aiohttp
import httpx2
import pytest

from dev.server_process import WORKER_READY_LINE, wait_until
from floorspot.bookings.models import BookingRow
from tests.support.outage import APPLICATION_NAME, drop_server_connections

CLIENT_COUNT = 8


@pytest.fixture
def member_headers(factory, organisation):
    members = [factory.create_member(organisation) for _ in range(CLIENT_COUNT)]
    return [factory.create_headers(member) for member in members]


@pytest.fixture
def rooms(factory, floor):
    return [factory.create_room(floor) for _ in range(10)]


@pytest.fixture
def send_bookings(member_headers, rooms, build_booking_body):
    """Return a context manager that books, partly in conflict, and yields the responses so far."""
    indexes, responses, is_stopped = count(), [], Event()

    def book_until_stopped(server, headers):
        with httpx2.Client(base_url=server.url, headers=headers, timeout=30) as client:
            while not is_stopped.is_set():
                slot_index, room_index = divmod(next(indexes), len(rooms))
                body = build_booking_body(rooms[room_index], slot_index)
                with suppress(httpx2.TransportError):
                    responses.append(client.post("/bookings", json=body))

    @contextmanager
    def send(server):
        with ThreadPoolExecutor(CLIENT_COUNT) as pool:
            futures = [pool.submit(book_until_stopped, server, item) for item in member_headers]
            try:
                yield responses
            finally:
                is_stopped.set()
        for future in futures:
            future.result()

    return send


def list_booked_ids(responses):
    return [response.json()["id"] for response in responses if response.status_code == 201]


def wait_for_more_bookings(responses):
    expected_count = len(list_booked_ids(responses)) + 20
    wait_until(lambda: len(list_booked_ids(responses)) >= expected_count)


def assert_stored_without_overlap(factory, responses):
    rows = sorted(factory.list_rows(BookingRow), key=lambda row: (row.resource_id, row.start))
    assert set(list_booked_ids(responses)) <= {str(row.id) for row in rows}
    for first, second in pairwise(rows):
        assert first.resource_id != second.resource_id or first.end <= second.start


def test_200_connections_get_no_server_error(
    start_servers, floor, rooms, member_headers, build_booking_body
):
    [server] = start_servers(worker_count=2)

    async def read_and_book(index):
        headers = member_headers[index % CLIENT_COUNT]
        body = build_booking_body(rooms[index % len(rooms)])
        async with aiohttp.ClientSession(server.url, headers=headers) as client:
            availability = await client.get(f"/floors/{floor.id}/availability")
            await availability.read()
            booking = await client.post("/bookings", json=body)
            await booking.read()
        return availability.status, booking.status

    async def run_clients():
        return await asyncio.gather(*map(read_and_book, range(200)))

    assert Counter(asyncio.run(run_clients())) == {(200, 201): 10, (200, 409): 190}


def test_killed_worker_loses_no_booking_and_is_replaced(factory, start_servers, send_bookings):
    [server] = start_servers(worker_count=2)

    with send_bookings(server) as responses:
        wait_for_more_bookings(responses)
        max(server.list_workers(), key=lambda worker: len(worker.net_connections())).kill()
        wait_for_more_bookings(responses)
    wait_until(lambda: server.read_log().count(WORKER_READY_LINE) > server.worker_count)

    assert {response.status_code for response in responses} <= {201, 409}
    assert_stored_without_overlap(factory, responses)


def test_dropped_database_connections_lose_no_booking(
    factory, database_url, start_servers, send_bookings
):
    [server] = start_servers(PGAPPNAME=APPLICATION_NAME)

    with send_bookings(server) as responses:
        for _ in range(3):
            wait_for_more_bookings(responses)
            drop_server_connections(database_url)
        wait_for_more_bookings(responses)

    assert {response.status_code for response in responses} == {201, 409, 503}
    assert_stored_without_overlap(factory, responses)
