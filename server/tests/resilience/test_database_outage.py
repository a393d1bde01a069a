import json
from datetime import timedelta

import httpx2
import pytest
from websockets import ConnectionClosed

from dev.server_process import wait_until
from floorspot.bookings.models import BookingState
from tests.support.outage import APPLICATION_NAME, suspend_database


@pytest.fixture
def server(start_servers):
    return start_servers(PGAPPNAME=APPLICATION_NAME)[0]


def wait_until_healthy(server):
    wait_until(lambda: httpx2.get(f"{server.url}/health").is_success)


def test_requests_get_503_until_the_database_returns(server, database_url, employee_headers):
    def get_me():
        return httpx2.get(f"{server.url}/me", headers=employee_headers)

    assert get_me().status_code == 200
    with suspend_database(database_url):
        errors = [get_me().json()["code"] for _ in range(3)]

    assert errors == ["service_unavailable"] * 3
    assert get_me().status_code == 200


def test_websocket_closes_and_the_next_one_gets_events(
    server, database_url, subscribe, desk, employee_headers, build_booking_body
):
    websocket = subscribe(server, employee_headers)
    with suspend_database(database_url), pytest.raises(ConnectionClosed, match="1013"):
        websocket.recv(timeout=30)
    wait_until_healthy(server)

    websocket = subscribe(server, employee_headers)
    httpx2.post(f"{server.url}/bookings", json=build_booking_body(desk), headers=employee_headers)

    assert json.loads(websocket.recv(timeout=30))["type"] == "booking"


def test_jobs_resume_after_a_failed_run(server, database_url, factory, clock, employee, desk):
    with suspend_database(database_url):
        wait_until(lambda: "Job expire_bookings postponed" in server.read_log())

    start = clock.now() - timedelta(hours=1)
    booking = factory.create_booking(employee, desk, start, start + timedelta(hours=2))
    wait_until(lambda: factory.reload(booking).state != BookingState.BOOKED)

    assert factory.reload(booking).state == BookingState.AUTO_RELEASED
