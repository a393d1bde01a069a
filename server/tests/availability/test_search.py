import pytest

from floorspot.resources.models import ResourceStatus
from tests.support.bookings import format_local_range, get_error


def list_names(page):
    return [item["resource"]["name"] for item in page["items"]]


def test_resource_is_listed_from_the_end_of_a_booking(ann, bob, desk):
    bob.create_booking(desk, "08:00", "09:00")

    [result] = ann.search("desk", "09:00", "10:00")["items"]

    assert result["isFree"] is True
    assert [format_local_range(interval) for interval in result["busy"]] == ["08:00-09:00"]


def test_only_free_resources_of_the_type_are_listed(factory, clock, ann, bob, floor, desk, room):
    bob.create_booking(factory.create_desk(floor), "09:45", "11:00")
    factory.create_desk(floor, status=ResourceStatus.OUT_OF_SERVICE)
    factory.create_desk(floor, bookable=False)
    factory.create_desk(floor, deleted_at=clock.now())
    factory.create_desk(
        factory.create_floor(factory.create_building(factory.create_organisation()))
    )

    assert list_names(ann.search("desk")) == [desk.name]


def test_minimum_capacity_is_inclusive(factory, ann, floor):
    for capacity in (3, 4):
        factory.create_room(floor, name=f"For {capacity}", capacity=capacity)

    assert list_names(ann.search("room", minCapacity=4)) == ["For 4"]


@pytest.mark.parametrize(
    ("mood", "attributes"),
    [
        ("focus", ["quiet", "screen"]),
        ("collaborate", ["whiteboard", "screen"]),
        ("call", ["video", "quiet"]),
    ],
)
def test_mood_ranks_before_distance_and_excludes_nothing(factory, ann, floor, mood, attributes):
    factory.create_room(floor, x=20, y=15, attributes=["standing"])
    factory.create_room(floor, x=10, y=15, attributes=attributes[1:])
    factory.create_room(floor, x=0, y=15, attributes=attributes)

    items = ann.search("room", mood=mood, floorId=str(floor.id))["items"]

    assert [item["matchedAttributes"] for item in items] == [attributes, attributes[1:], []]


def test_distance_is_building_then_level_then_metres_from_the_home_zone(
    factory, create_client, organisation, building, floor
):
    member = create_client(home_zone_id=factory.create_zone(floor).id)
    remote_floor = factory.create_floor(factory.create_building(organisation), level=1)
    factory.create_desk(remote_floor, name="Other building")
    factory.create_desk(factory.create_floor(building, level=4), name="Three up")
    factory.create_desk(factory.create_floor(building, level=0), name="One down", x=30)
    factory.create_desk(floor, name="Far", x=35, y=5)
    factory.create_desk(floor, name="Near", x=8, y=9)

    page = member.search("desk", floorId=str(remote_floor.id))

    assert list_names(page) == ["Near", "Far", "One down", "Three up", "Other building"]
    assert [item["distanceM"] for item in page["items"]] == [5, 30, None, None, None]


def test_without_a_home_zone_distance_is_from_the_current_floors_centre(
    factory, ann, building, desk
):
    current_floor = factory.create_floor(building, level=5, width_m=40, height_m=30)
    factory.create_desk(current_floor, name="Corner", x=0, y=0)
    factory.create_desk(current_floor, name="Centre", x=20, y=15)

    page = ann.search("desk", floorId=str(current_floor.id))

    assert list_names(page) == ["Centre", "Corner", desk.name]
    assert [item["distanceM"] for item in page["items"]] == [0, 25, None]


def test_pages_continue_without_gaps_when_a_result_is_taken(factory, ann, bob, floor):
    desks = [factory.create_desk(floor, name=f"Desk {index}", x=20.1 + index) for index in range(5)]
    first_page = ann.search("desk", limit=2)
    bob.create_booking(desks[0], "09:00", "10:00")

    second_page = ann.search("desk", limit=3, cursor=first_page["nextCursor"])

    assert list_names(first_page) + list_names(second_page) == [desk.name for desk in desks]
    assert (first_page["totalCount"], second_page["nextCursor"]) == (5, None)


def test_include_busy_lists_unavailable_equipment_after_free(factory, ann, bob, floor):
    bob.create_booking(factory.create_equipment(floor, name="Booked"), "09:00", "10:00")
    factory.create_equipment(floor, name="Broken", status=ResourceStatus.OUT_OF_SERVICE)
    factory.create_equipment(floor, name="Fixed", bookable=False)
    factory.create_equipment(floor, name="Free")

    page = ann.search("equipment", includeBusy=True)

    assert list_names(page) == ["Free", "Booked", "Broken", "Fixed"]
    assert [item["isFree"] for item in page["items"]] == [True, False, False, False]
    assert (page["totalCount"], page["freeCount"]) == (4, 1)


def test_equipment_type_filters_results_but_not_the_list_of_types(factory, ann, floor):
    for index, equipment_type in enumerate(["projector", "camera", "camera", None]):
        factory.create_equipment(floor, name=f"Item {index}", equipment_type=equipment_type)

    page = ann.search("equipment", equipmentType="projector")

    assert (list_names(page), page["equipmentTypes"]) == (["Item 0"], ["camera", "projector"])


def test_organisation_without_floors_finds_nothing(ann):
    assert ann.search("desk")["items"] == []


@pytest.mark.parametrize("end", ["09:00", "08:00"])
def test_empty_time_range_is_refused(ann, end):
    response = ann.get_for_range("/resources/search", "09:00", end, type="desk")

    assert get_error(response) == (422, "invalid_time_range")
