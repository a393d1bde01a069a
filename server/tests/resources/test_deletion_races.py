"""Each test keeps one transaction uncommitted until the competing request waits for its lock."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from dev.members import load_member
from floorspot.bookings.creation import create_booking
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.bookings.schemas import BookingCreate
from floorspot.floors.deletion import delete_building, delete_floor
from floorspot.organisations.members import remove_member
from floorspot.resources.deletion import delete_resources
from tests.support.times import parse_local_time

COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def run_race(run_in_transaction):
    """Return the response to `send_request`, sent while `write(session)` is uncommitted."""

    async def write_until_contended(session, write, start_request):
        await write(session)
        response = start_request()
        async with asyncio.timeout(10):
            while not await session.scalar(COUNT_BLOCKED_TRANSACTIONS):
                assert not response.done(), "The request did not wait for the transaction."
        return response

    with ThreadPoolExecutor(1) as executor:
        yield lambda write, send_request: run_in_transaction(
            write_until_contended, write, lambda: executor.submit(send_request)
        ).result()


@pytest.fixture
def booking_request(desk):
    return BookingCreate(
        resource_id=desk.id, start=parse_local_time("09:00"), end=parse_local_time("10:00")
    )


@pytest.fixture
def write_booking(employee, booking_request, clock):
    async def write(session):
        await create_booking(
            session, await load_member(session, employee.id), booking_request, clock.now()
        )

    return write


@pytest.fixture
def send_booking(client, booking_request, employee_headers):
    body = booking_request.model_dump(mode="json")
    return lambda: client.post("/bookings", json=body, headers=employee_headers)


@pytest.mark.parametrize("target", ["resource", "floor", "building", "member"])
def test_booking_behind_a_deletion_is_refused(
    run_race, send_booking, factory, clock, building, floor, desk, employee, target
):
    delete, target_id = {
        "resource": (delete_resources, [desk.id]),
        "floor": (delete_floor, floor.id),
        "building": (delete_building, building.id),
        "member": (remove_member, employee.id),
    }[target]

    response = run_race(
        lambda session: delete(session, desk.org_id, target_id, clock.now()), send_booking
    )

    assert response.is_client_error
    assert factory.list_rows(BookingRow) == []


@pytest.mark.parametrize("path", ["/admin/resources/{desk}", "/admin/members/{member}"])
def test_deletion_behind_a_booking_releases_it(
    client, run_race, write_booking, factory, desk, employee, admin_headers, path
):
    url = path.format(desk=desk.id, member=employee.id)

    run_race(write_booking, lambda: client.delete(url, headers=admin_headers))

    assert [booking.state for booking in factory.list_rows(BookingRow)] == [BookingState.RELEASED]


@pytest.mark.parametrize("path", ["/admin/floors/{floor}", "/admin/buildings/{building}"])
def test_floor_deletion_behind_a_booking_is_refused(
    client, run_race, write_booking, building, floor, admin_headers, path
):
    url = path.format(floor=floor.id, building=building.id)

    response = run_race(write_booking, lambda: client.delete(url, headers=admin_headers))

    assert response.json()["code"] == "has_active_bookings"


def test_type_change_behind_a_booking_is_refused(
    client, run_race, write_booking, desk, admin_headers
):
    url = f"/admin/resources/{desk.id}"

    response = run_race(
        write_booking, lambda: client.patch(url, json={"type": "room"}, headers=admin_headers)
    )

    assert response.json()["code"] == "has_active_bookings"


def test_new_resource_behind_a_floor_deletion_is_refused(
    client, run_race, clock, floor, admin_headers
):
    body = {"floorId": str(floor.id), "type": "desk", "name": "Desk", "x": 1, "y": 1}

    response = run_race(
        lambda session: delete_floor(session, floor.org_id, floor.id, clock.now()),
        lambda: client.post("/admin/resources", json=body, headers=admin_headers),
    )

    assert response.status_code == 404
