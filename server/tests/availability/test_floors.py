from datetime import datetime, timedelta

import pytest

from floorspot.availability.schemas import FloorAvailability
from floorspot.faults.models import FaultStatus
from floorspot.organisations.models import Role
from floorspot.resources.models import ResourceStatus
from tests.support.bookings import format_local_range, get_error
from tests.support.times import parse_local_time

TOMORROW = "2027-01-12"


@pytest.fixture
def sharing_member(create_client):
    return create_client(display_name="Cem", share_location=True)


def test_busy_intervals_belong_to_the_floor_and_day(factory, ann, bob, building, floor, desk, room):
    booking = bob.create_booking(desk, "09:00", "10:00")
    bob.create_booking(factory.create_room(factory.create_floor(building, 2)), "09:00", "10:00")
    bob.create_booking(room, *(parse_local_time(time, TOMORROW) for time in ("00:00", "01:00")))
    bob.release(bob.create_booking(room, "09:00", "10:00"))

    assert ann.get_availability(floor)["busy"] == [
        {"resourceId": str(desk.id), "start": booking["start"], "end": booking["end"]}
    ]


@pytest.mark.parametrize("day", ["2027-01-11", TOMORROW])
def test_booking_across_midnight_is_busy_on_both_days(ann, floor, desk, day):
    ann.create_booking(desk, "22:00", parse_local_time("02:00", TOMORROW))

    [interval] = ann.get_availability(floor, date=day)["busy"]

    assert format_local_range(interval) == "22:00-02:00"


@pytest.mark.parametrize(("day", "expected_hours"), [("2027-03-28", 23), ("2027-10-31", 25)])
def test_day_length_follows_summer_time(ann, floor, day, expected_hours):
    availability = ann.get_availability(floor, date=day)

    start, end = (datetime.fromisoformat(availability[key]) for key in ("dayStart", "dayEnd"))
    assert (start, end - start) == (parse_local_time("00:00", day), timedelta(hours=expected_hours))


def test_default_date_is_today_in_the_organisation(factory, organisation, ann, floor, set_time):
    factory.save(organisation, timezone="America/Los_Angeles")
    set_time("23:30", "2027-01-11", "America/Los_Angeles")

    assert ann.get_availability(floor)["date"] == "2027-01-11"


def test_sharing_member_is_named_at_a_desk_only(ann, sharing_member, floor, desk, room):
    booking = sharing_member.create_booking(desk, "09:00", "10:00")
    sharing_member.create_booking(room, "09:00", "10:00")

    assert ann.get_availability(floor)["colleagues"] == [
        {
            "resourceId": str(desk.id),
            "membershipId": str(sharing_member.member.id),
            "displayName": "Cem",
            "start": booking["start"],
            "end": booking["end"],
        }
    ]


def test_sharing_member_without_a_name_is_named_by_address(create_client, ann, floor, desk):
    member = create_client(email="cem@example.com", display_name="", share_location=True)
    member.create_booking(desk, "09:00", "10:00")

    [colleague] = ann.get_availability(floor)["colleagues"]
    assert colleague["displayName"] == "cem@example.com"


def test_member_who_does_not_share_is_hidden_from_an_admin(create_client, ann, floor, desk):
    ann.create_booking(desk, "09:00", "10:00")

    assert create_client(role=Role.ADMIN).get_availability(floor)["colleagues"] == []


def test_nobody_is_named_on_a_past_date(ann, sharing_member, floor, desk, set_time):
    set_time("22:00")
    sharing_member.create_booking(desk, None, parse_local_time("02:00", TOMORROW))
    set_time("01:00", TOMORROW)

    availability = ann.get_availability(floor, date="2027-01-11")

    assert (len(availability["busy"]), availability["colleagues"]) == (1, [])


def test_only_unresolved_faults_are_marked(factory, ann, floor, desk):
    for status in FaultStatus:
        factory.create_fault(ann.member, desk, status=status)

    faults = ann.get_availability(floor)["faults"]

    assert sorted(fault["status"] for fault in faults) == ["inProgress", "open"]


def test_deleted_floor_is_not_found(factory, clock, ann, floor):
    factory.save(floor, deleted_at=clock.now())

    assert get_error(ann.get(f"/floors/{floor.id}/availability")) == (404, "not_found")


def test_free_counts_cover_every_floor_and_only_what_can_be_booked(
    factory, clock, ann, building, floor, desk, other_desk, room
):
    empty_floor = factory.create_floor(building, level=2)
    factory.create_floor(factory.create_building(factory.create_organisation()))
    factory.create_desk(floor, status=ResourceStatus.OUT_OF_SERVICE)
    factory.create_desk(floor, bookable=False)
    factory.create_desk(floor, deleted_at=clock.now())
    ann.create_booking(desk, "09:45", "11:00")

    counts = ann.get_for_range("/availability/free-counts", "09:00", "10:00").json()

    assert {item["floorId"]: item["freeCount"] for item in counts} == {
        str(floor.id): 2,
        str(empty_floor.id): 0,
    }


def test_response_has_the_form_of_its_schema(factory, ann, sharing_member, floor, desk):
    factory.create_fault(ann.member, desk, description='Says "no" \\ 😕\n')
    sharing_member.create_booking(desk, "09:00", "10:00:00.250")

    availability = ann.get_availability(floor)

    assert FloorAvailability.model_validate(availability).model_dump(mode="json") == availability
    assert all(availability.values())


def test_longest_booking_is_busy_on_the_day_of_its_last_step(ann, floor, desk):
    ann.create_booking(desk, "14:15", parse_local_time("00:15", TOMORROW))

    assert len(ann.get_availability(floor, date=TOMORROW)["busy"]) == 1
