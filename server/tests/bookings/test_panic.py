from datetime import timedelta

import pytest

from floorspot.resources.models import ResourceStatus
from tests.support.bookings import format_local_range, format_local_time, get_error
from tests.support.times import parse_local_time


@pytest.fixture(autouse=True)
def _start_between_steps(set_time, factory):
    set_time("09:37")


@pytest.fixture
def other_building_floor(factory, organisation):
    return factory.create_floor(factory.create_building(organisation))


def list_booked_room_names(member, floor, request_count):
    return [member.request_panic(floor).json()["resource"]["name"] for _ in range(request_count)]


def test_panic_books_thirty_minutes_from_now_checked_in(ann, floor, room):
    response = ann.request_panic(floor)

    booking = response.json()
    assert response.status_code == 201
    assert (booking["state"], booking["source"]) == ("checkedIn", "panic")
    assert (booking["resourceId"], format_local_range(booking)) == (str(room.id), "09:37-10:07")


def test_smallest_room_for_two_comes_first_and_booths_last(factory, ann, floor):
    for name, capacity in [("Booth", 1), ("Large", 12), ("Small", 2), ("Medium", 6)]:
        factory.create_room(floor, name=name, capacity=capacity)

    assert list_booked_room_names(ann, floor, 4) == ["Small", "Medium", "Large", "Booth"]


def test_current_floor_comes_first_then_floors_by_level_distance(factory, ann, building):
    floors = {level: factory.create_floor(building, level) for level in (1, 4, 5, 7)}
    for level, floor in floors.items():
        factory.create_room(floor, name=f"Level {level}", capacity=1 if level == 5 else 4)

    names = list_booked_room_names(ann, floors[5], 4)

    assert names == ["Level 5", "Level 4", "Level 7", "Level 1"]


def test_without_a_floor_the_home_zone_decides(factory, create_client, building, room):
    home_floor = factory.create_floor(building, level=8)
    home_room = factory.create_room(home_floor)
    member = create_client(home_zone_id=factory.create_zone(home_floor).id)

    assert member.post("/bookings/panic", {}).json()["resourceId"] == str(home_room.id)


def test_room_that_is_booked_within_thirty_minutes_is_skipped(factory, ann, bob, floor, room):
    larger_room = factory.create_room(floor, capacity=20)
    bob.create_booking(room, "10:00", "11:00")

    assert ann.request_panic(floor).json()["resourceId"] == str(larger_room.id)


def test_room_with_an_overdue_booking_is_taken(ann, bob, floor, room, set_time):
    bob.create_booking(room, "10:00", "11:00")
    set_time("10:16")

    assert ann.request_panic(floor).status_code == 201


def test_no_free_room_gives_the_next_free_time_and_an_offer(factory, ann, bob, floor, room):
    bob.create_booking(factory.create_room(floor, capacity=2), None, "11:00")
    bob.create_booking(room, None, "10:00")

    response = ann.request_panic(floor)

    body = response.json()
    assert get_error(response) == (409, "no_room_available")
    assert (body["resource"]["id"], body["isOtherBuilding"]) == (str(room.id), False)
    assert format_local_time(body["nextAvailableAt"]) == "10:00"
    assert format_local_range(body["offer"]) == "10:00-10:30"


def test_next_free_time_skips_gaps_shorter_than_thirty_minutes(ann, bob, floor, room):
    bob.create_booking(room, None, "11:30")
    bob.create_booking(room, "11:45", "19:30")
    bob.create_booking(room, "19:30", "22:00")

    assert format_local_time(ann.request_panic(floor).json()["nextAvailableAt"]) == "22:00"


def test_offer_starts_on_the_first_step_after_a_panic_booking(ann, bob, floor, room):
    bob.request_panic(floor)

    body = ann.request_panic(floor).json()

    assert format_local_time(body["nextAvailableAt"]) == "10:07"
    assert format_local_range(body["offer"]) == "10:15-10:45"


def test_offer_is_null_beyond_the_advance_limit(factory, organisation, ann, bob, floor, room):
    factory.save(organisation, max_booking_days=0)
    bob.create_booking(room, None, "19:00")
    bob.create_booking(room, "19:00", parse_local_time("19:00") + timedelta(hours=6))

    body = ann.request_panic(floor).json()

    assert (format_local_time(body["nextAvailableAt"]), body["offer"]) == ("01:00", None)


def test_room_in_another_building_is_offered_but_not_booked(
    factory, ann, floor, other_building_floor
):
    remote_room = factory.create_room(other_building_floor)

    body = ann.request_panic(floor).json()

    assert (body["resource"]["id"], body["isOtherBuilding"]) == (str(remote_room.id), True)
    assert format_local_time(body["nextAvailableAt"]) == "09:37"
    assert ann.list_bookings() == []


def test_offer_in_another_building_can_be_booked(factory, ann, floor, other_building_floor):
    remote_room = factory.create_room(other_building_floor)
    offer = ann.request_panic(floor).json()["offer"]

    booking = ann.post("/bookings", {"resourceId": str(remote_room.id), **offer}).json()

    assert (booking["state"], format_local_range(booking)) == ("checkedIn", "09:30-10:07")


def test_blocked_rooms_do_not_count_as_rooms(factory, clock, ann, floor, desk):
    factory.create_room(floor, status=ResourceStatus.OUT_OF_SERVICE)
    factory.create_room(floor, bookable=False)
    factory.create_room(floor, deleted_at=clock.now())

    assert get_error(ann.request_panic(floor)) == (409, "no_rooms")


def test_organisation_without_floors_has_no_rooms(ann):
    assert get_error(ann.post("/bookings/panic", {})) == (409, "no_rooms")


def test_floor_of_another_organisation_is_not_found(factory, ann, room):
    foreign_floor = factory.create_floor(factory.create_building(factory.create_organisation()))

    assert get_error(ann.request_panic(foreign_floor)) == (404, "not_found")
