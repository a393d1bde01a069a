import pytest

from floorspot.resources.models import ResourceStatus
from tests.support.bookings import format_local_range, format_local_time, get_error


@pytest.fixture
def booking(ann, desk):
    return ann.create_booking(desk, "09:00", "12:00")


def test_extend_adds_thirty_minutes_up_to_the_next_booking(ann, bob, desk, booking):
    bob.create_booking(desk, "12:30", "13:00")

    extended = ann.extend(booking).json()

    assert format_local_range(extended) == "09:00-12:30"
    assert ann.list_bookings() == [extended]


def test_extend_into_another_booking_is_refused(ann, bob, desk, booking):
    bob.create_booking(desk, "12:15", "13:00")

    assert get_error(ann.extend(booking)) == (409, "resource_conflict")
    assert ann.list_bookings() == [booking]


def test_extend_into_the_members_next_desk_is_refused(ann, other_desk, booking):
    next_booking = ann.create_booking(other_desk, "12:00", "17:00")

    response = ann.extend(booking)

    assert get_error(response) == (409, "desk_conflict")
    assert response.json()["booking"] == next_booking


def test_extend_stops_at_ten_hours(ann, desk):
    booking = ann.create_booking(desk, "09:00", "18:30")

    assert ann.extend(booking).status_code == 200
    assert get_error(ann.extend(booking)) == (422, "booking_too_long")


def test_extend_is_refused_when_out_of_service(factory, ann, desk, booking):
    factory.save(desk, status=ResourceStatus.OUT_OF_SERVICE)

    assert get_error(ann.extend(booking)) == (409, "resource_out_of_service")


def test_extend_lifts_the_cap_on_the_check_in_window(factory, organisation, ann, room):
    factory.save(organisation, auto_release_minutes=30)
    booking = ann.create_booking(room, "09:00", "09:15")

    assert format_local_time(ann.extend(booking).json()["checkInWindowEnd"]) == "09:30"


def test_switch_moves_a_future_booking_whole(ann, other_desk, booking):
    switched = ann.switch(booking, other_desk).json()

    assert (switched["resourceId"], switched["state"]) == (str(other_desk.id), "booked")
    assert format_local_range(switched) == "09:00-12:00"
    assert [item["state"] for item in ann.list_bookings(scope="past")] == ["released"]


def test_switch_takes_the_remaining_time_of_a_running_booking(ann, other_desk, booking, set_time):
    set_time("09:00")
    ann.check_in(booking)
    set_time("10:37")

    switched = ann.switch(booking, other_desk).json()

    [previous] = ann.list_bookings(scope="past")
    assert (switched["state"], format_local_range(switched)) == ("checkedIn", "10:30-12:00")
    assert (previous["state"], format_local_range(previous)) == ("completed", "09:00-10:37")


def test_switch_keeps_an_early_check_in(ann, other_desk, booking, set_time):
    set_time("08:50")
    ann.check_in(booking)

    assert ann.switch(booking, other_desk).json()["state"] == "checkedIn"


def test_switch_leaves_an_out_of_service_desk(factory, ann, desk, other_desk, booking):
    factory.save(desk, status=ResourceStatus.OUT_OF_SERVICE)

    assert ann.switch(booking, other_desk).status_code == 200


def test_switch_to_a_taken_desk_changes_nothing(ann, bob, other_desk, booking, event_recorder):
    bob.create_booking(other_desk, "11:00", "13:00")
    event_recorder.read_events()

    assert get_error(ann.switch(booking, other_desk)) == (409, "resource_conflict")
    assert ann.list_bookings() == [booking]
    assert event_recorder.read_events() == []


def test_switch_to_an_out_of_service_desk_changes_nothing(factory, ann, other_desk, booking):
    factory.save(other_desk, status=ResourceStatus.OUT_OF_SERVICE)

    assert get_error(ann.switch(booking, other_desk)) == (409, "resource_out_of_service")
    assert ann.list_bookings() == [booking]


def test_switch_to_the_same_desk_is_refused(ann, desk, booking):
    assert get_error(ann.switch(booking, desk)) == (422, "switch_to_same_desk")


def test_switch_to_a_room_is_refused(ann, room, booking):
    assert get_error(ann.switch(booking, room)) == (422, "switch_requires_desk")


def test_switch_from_a_room_is_refused(ann, room, desk):
    booking = ann.create_booking(room, "09:00", "10:00")

    assert get_error(ann.switch(booking, desk)) == (422, "switch_requires_desk")


def test_switch_needs_the_minimum_length_to_remain(ann, desk, other_desk, set_time):
    booking = ann.create_booking(desk, "08:00", "08:40")
    set_time("08:31")

    assert get_error(ann.switch(booking, other_desk)) == (422, "booking_too_short")
