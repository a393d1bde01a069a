import json
from pathlib import Path

import pytest

from floorspot.bookings.models import BookingRow
from floorspot.resources.models import ResourceStatus
from tests.support.bookings import BookingClient, format_local_range, format_local_time, get_error

OVERLAP_CASES = json.loads(Path(__file__).with_name("overlap_cases.json").read_bytes())


def test_booking_is_returned_with_its_check_in_window_and_location(ann, desk, floor):
    booking = ann.create_booking(desk, "09:00", "17:00")

    assert (booking["state"], booking["source"]) == ("booked", "normal")
    assert format_local_range(booking) == "09:00-17:00"
    assert format_local_time(booking["checkInWindowStart"]) == "08:45"
    assert format_local_time(booking["checkInWindowEnd"]) == "09:15"
    assert booking["resource"]["floorName"] == floor.name
    assert ann.list_bookings() == [booking]


@pytest.mark.parametrize("case", OVERLAP_CASES, ids=lambda case: case["name"])
def test_overlap_case(factory, ann, bob, desk, set_time, case):
    set_time("07:00")
    ann.create_booking(desk, *case["existing"])

    response = bob.request_booking(desk, *case["requested"])

    is_conflict = case["isConflict"]
    assert get_error(response) == ((409, "resource_conflict") if is_conflict else (201, None))
    assert len(factory.list_rows(BookingRow)) == (1 if is_conflict else 2)


def test_conflict_says_whether_the_resource_is_the_members_own(ann, bob, desk):
    ann.create_booking(desk, "09:00", "10:00")

    assert ann.request_booking(desk, "09:00", "10:00").json()["isOwnBooking"] is True
    assert bob.request_booking(desk, "09:00", "10:00").json()["isOwnBooking"] is False


def test_second_desk_is_refused_with_the_desk_already_held(ann, desk, other_desk):
    held = ann.create_booking(desk, "09:00", "17:00")

    response = ann.request_booking(other_desk, "16:00", "18:00")

    assert get_error(response) == (409, "desk_conflict")
    assert response.json()["booking"] == held


def test_taken_desk_is_reported_before_the_own_desk_conflict(ann, bob, desk, other_desk):
    ann.create_booking(desk, "09:00", "17:00")
    bob.create_booking(other_desk, "10:00", "11:00")

    response = ann.request_booking(other_desk, "09:00", "17:00")

    assert get_error(response) == (409, "resource_conflict")


def test_consecutive_desks_are_accepted(ann, desk, other_desk):
    ann.create_booking(desk, "09:00", "12:00")

    assert ann.request_booking(other_desk, "12:00", "17:00").status_code == 201


def test_room_and_equipment_are_accepted_beside_a_desk(factory, ann, floor, desk, room):
    ann.create_booking(desk, "09:00", "17:00")

    assert ann.request_booking(room, "10:00", "11:00").status_code == 201
    assert ann.request_booking(factory.create_equipment(floor), "10:00", "11:00").status_code == 201


def test_desk_limit_applies_within_one_organisation(client, factory, ann, desk):
    other_organisation = factory.create_organisation()
    other_floor = factory.create_floor(factory.create_building(other_organisation))
    membership = factory.create_member(other_organisation, ann.member.email)
    ann.create_booking(desk, "09:00", "17:00")

    response = BookingClient(client, factory, membership).request_booking(
        factory.create_desk(other_floor), "09:00", "17:00"
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"status": ResourceStatus.OUT_OF_SERVICE}, "resource_out_of_service"),
        ({"bookable": False}, "resource_not_bookable"),
    ],
)
def test_blocked_resource_is_refused(factory, ann, desk, columns, expected_code):
    factory.save(desk, **columns)

    assert get_error(ann.request_booking(desk, "09:00", "10:00")) == (409, expected_code)


def test_deleted_resource_is_not_found(factory, clock, ann, desk):
    factory.save(desk, deleted_at=clock.now())

    assert get_error(ann.request_booking(desk, "09:00", "10:00")) == (404, "not_found")


def test_resource_of_another_organisation_is_not_found(factory, ann):
    foreign_floor = factory.create_floor(factory.create_building(factory.create_organisation()))

    response = ann.request_booking(factory.create_desk(foreign_floor), "09:00", "10:00")

    assert get_error(response) == (404, "not_found")
