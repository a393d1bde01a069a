import pytest

from floorspot.bookings.models import BookingState
from floorspot.faults.models import FaultStatus
from tests.support.times import parse_local_time


@pytest.fixture(params=["floor", "building"])
def path(request, building, floor):
    """Deleting a building follows the same rules as deleting its floor."""
    return (
        f"/admin/floors/{floor.id}"
        if request.param == "floor"
        else f"/admin/buildings/{building.id}"
    )


@pytest.fixture
def book_desk(factory, employee, desk):
    return lambda start, end, **columns: factory.create_booking(
        employee, desk, parse_local_time(start), parse_local_time(end), **columns
    )


def test_running_and_future_bookings_refuse_the_deletion(client, path, book_desk, admin_headers):
    book_desk("07:00", "09:00", state=BookingState.CHECKED_IN)
    book_desk("10:00", "11:00")

    response = client.delete(path, headers=admin_headers)

    assert response.status_code == 409
    assert (response.json()["code"], response.json()["bookingCount"]) == ("has_active_bookings", 2)


def test_impact_counts_only_running_and_future_bookings(client, path, book_desk, admin_headers):
    book_desk("06:00", "07:00", state=BookingState.COMPLETED)
    book_desk("09:00", "10:00", state=BookingState.RELEASED)
    book_desk("10:00", "11:00")

    response = client.get(f"{path}/deletion-impact", headers=admin_headers)

    assert response.json() == {"bookingCount": 1}


def test_overdue_booking_does_not_refuse_the_deletion(client, path, book_desk, admin_headers):
    book_desk("07:00", "12:00")

    assert client.delete(path, headers=admin_headers).status_code == 204


def test_floor_and_its_contents_disappear(client, factory, path, floor, desk, admin_headers):
    factory.create_zone(floor)

    client.delete(path, headers=admin_headers)

    buildings = client.get("/buildings", headers=admin_headers).json()
    assert [item for building in buildings for item in building["floors"]] == []
    assert client.get("/zones", headers=admin_headers).json() == []
    for url in (f"/floors/{floor.id}", f"/floors/{floor.id}/resources", f"/resources/{desk.id}"):
        assert client.get(url, headers=admin_headers).status_code == 404


def test_history_keeps_its_names(
    client, path, floor, desk, book_desk, admin_headers, employee_headers
):
    book_desk("06:00", "07:00", state=BookingState.COMPLETED)

    client.delete(path, headers=admin_headers)

    [booking] = client.get("/bookings?mine=1", headers=employee_headers).json()["items"]
    resource = booking["resource"]
    assert (resource["name"], resource["floorName"], resource["isDeleted"]) == (
        desk.name,
        floor.name,
        True,
    )


def test_open_faults_close(client, factory, path, desk, employee, admin_headers):
    fault = factory.create_fault(employee, desk)

    client.delete(path, headers=admin_headers)

    assert factory.reload(fault).status == FaultStatus.RESOLVED


def test_home_zones_are_cleared(client, factory, path, floor, employee, admin_headers):
    factory.save(employee, home_zone_id=factory.create_zone(floor).id)

    client.delete(path, headers=admin_headers)

    assert factory.reload(employee).home_zone_id is None


def test_second_deletion_finds_nothing(client, path, admin_headers):
    client.delete(path, headers=admin_headers)

    assert client.delete(path, headers=admin_headers).status_code == 404
