import pytest

from floorspot.bookings.models import BookingState


@pytest.fixture
def set_status(client, desk, housekeeper_headers):
    return lambda status: client.patch(
        f"/resources/{desk.id}/status", json={"status": status}, headers=housekeeper_headers
    )


def test_housekeeper_sets_a_resource_out_of_service_and_back(set_status):
    assert set_status("outOfService").json()["status"] == "outOfService"
    assert set_status("active").json()["status"] == "active"


def test_out_of_service_cancels_no_booking(set_status, factory, future_booking):
    set_status("outOfService").raise_for_status()

    assert factory.reload(future_booking).state == BookingState.BOOKED


def test_holder_is_notified_once(set_status, future_booking, list_notification_kinds):
    set_status("outOfService")
    set_status("outOfService")
    set_status("active")

    assert list_notification_kinds() == ["resourceOutOfService"]


def test_change_reaches_open_maps(set_status, floor, event_recorder):
    set_status("outOfService")

    assert event_recorder.read_events() == [{"type": "layout", "floorId": str(floor.id)}]
