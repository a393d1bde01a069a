import pytest

from floorspot.organisations.models import Role
from floorspot.resources.models import ResourceStatus
from tests.support.bookings import format_local_range, format_local_time, get_error


@pytest.fixture
def booking(ann, desk):
    return ann.create_booking(desk, "09:00", "17:00")


@pytest.mark.parametrize(
    ("current_time", "expected_response", "expected_state"),
    [
        ("08:44", (409, "check_in_not_open"), "booked"),
        ("08:45", (200, None), "checkedIn"),
        ("09:14", (200, None), "checkedIn"),
        ("09:15", (409, "check_in_closed"), "autoReleased"),
    ],
)
def test_check_in_window(ann, booking, set_time, current_time, expected_response, expected_state):
    set_time(current_time)

    assert get_error(ann.check_in(booking)) == expected_response
    assert ann.list_bookings()[0]["state"] == expected_state


def test_changed_auto_release_time_affects_new_bookings_only(
    factory, organisation, ann, room, booking
):
    factory.save(organisation, auto_release_minutes=30)
    ann.create_booking(room, "10:00", "11:00")

    deadlines = [item["checkInWindowEnd"] for item in ann.list_bookings(scope="upcoming")]

    assert list(map(format_local_time, deadlines)) == ["09:15", "10:30"]


def test_check_in_window_is_capped_at_the_end(factory, organisation, ann, room, set_time):
    factory.save(organisation, auto_release_minutes=30)
    booking = ann.create_booking(room, "09:00", "09:15")
    set_time("09:15")

    assert format_local_time(booking["checkInWindowEnd"]) == "09:15"
    assert get_error(ann.check_in(booking)) == (409, "check_in_closed")


def test_second_check_in_is_refused(ann, booking, set_time):
    set_time("09:00")
    ann.check_in(booking)

    assert get_error(ann.check_in(booking)) == (409, "already_checked_in")


def test_holder_can_check_in_at_an_out_of_service_desk(factory, ann, desk, booking, set_time):
    factory.save(desk, status=ResourceStatus.OUT_OF_SERVICE)
    set_time("09:00")

    checked_in = ann.check_in(booking).json()

    assert (checked_in["state"], checked_in["resource"]["status"]) == ("checkedIn", "outOfService")


def test_released_booking_keeps_its_times_and_loses_its_reminder(ann, booking):
    assert ann.release(booking).json() == booking | {"state": "released", "reminderAt": None}


def test_started_booking_without_check_in_becomes_released(ann, booking, set_time):
    set_time("09:05")

    assert ann.release(booking).json()["state"] == "released"


@pytest.mark.parametrize(
    ("release_time", "expected_state", "expected_range"),
    [
        ("08:55", "released", "09:00-17:00"),
        ("09:00", "released", "09:00-17:00"),
        ("11:07", "completed", "09:00-11:07"),
    ],
)
def test_release_after_check_in(
    ann, booking, set_time, release_time, expected_state, expected_range
):
    set_time("08:50")
    ann.check_in(booking)
    set_time(release_time)

    released = ann.release(booking).json()

    assert (released["state"], format_local_range(released)) == (expected_state, expected_range)


def test_freed_time_is_bookable_at_once(ann, bob, desk, booking, set_time):
    set_time("09:00")
    ann.check_in(booking)
    set_time("11:07")
    ann.release(booking)

    assert format_local_range(bob.create_booking(desk, None, "12:00")) == "11:00-12:00"


@pytest.mark.parametrize("action", ["checkin", "release", "extend", "switch"])
def test_ended_booking_refuses_every_action(ann, booking, other_desk, action):
    ann.release(booking)

    response = ann.post(f"/bookings/{booking['id']}/{action}", {"resourceId": str(other_desk.id)})

    assert get_error(response) == (409, "booking_ended")
    assert response.json()["state"] == "released"


@pytest.mark.parametrize("action", ["checkin", "release", "extend", "switch"])
def test_booking_of_another_member_is_not_found_even_by_an_admin(
    create_client, booking, other_desk, action
):
    admin = create_client(role=Role.ADMIN)

    response = admin.post(f"/bookings/{booking['id']}/{action}", {"resourceId": str(other_desk.id)})

    assert get_error(response) == (404, "not_found")
