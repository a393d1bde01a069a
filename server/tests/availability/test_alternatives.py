from floorspot.resources.models import ResourceStatus


def list_alternative_names(member, resource):
    response = member.get_for_range(f"/resources/{resource.id}/alternatives", "09:00", "10:00")
    return [item["resource"]["name"] for item in response.json()]


def test_three_nearest_free_resources_of_the_type_are_offered(
    factory, ann, bob, building, floor, desk, room
):
    bob.create_booking(factory.create_desk(floor, name="Taken", x=6), "09:30", "10:30")
    factory.create_desk(floor, name="Broken", x=6, status=ResourceStatus.OUT_OF_SERVICE)
    factory.create_desk(floor, name="Far", x=30)
    factory.create_desk(floor, name="Near", x=7)
    for level in (3, 2):
        factory.create_desk(factory.create_floor(building, level), name=f"Level {level}")

    assert list_alternative_names(ann, desk) == ["Near", "Far", "Level 2"]


def test_rooms_that_are_at_least_as_large_come_first(factory, ann, floor, room):
    factory.create_room(floor, name="Booth", x=6, capacity=1)
    factory.create_room(floor, name="Large", x=30, capacity=room.capacity)

    assert list_alternative_names(ann, room) == ["Large", "Booth"]


def test_equipment_is_replaced_by_the_same_equipment_type(factory, ann, floor):
    projector = factory.create_equipment(floor, equipment_type="projector")
    factory.create_equipment(floor, name="Locker", equipment_type="locker")
    factory.create_equipment(floor, name="Spare", equipment_type="projector")

    assert list_alternative_names(ann, projector) == ["Spare"]
