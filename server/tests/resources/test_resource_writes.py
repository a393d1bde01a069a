from uuid import uuid4

import pytest

from floorspot.resources.models import ResourceRow


@pytest.fixture
def body(floor):
    return {"floorId": str(floor.id), "type": "desk", "name": "Desk 1", "x": 5, "y": 5}


@pytest.fixture
def create_resource(client, body, admin_headers):
    return lambda **changes: client.post(
        "/admin/resources", json=body | changes, headers=admin_headers
    )


@pytest.fixture
def create_batch(client, admin_headers):
    return lambda resources: client.post(
        "/admin/resources/batch", json={"resources": resources}, headers=admin_headers
    )


@pytest.fixture
def update_resource(client, admin_headers):
    return lambda resource, **changes: client.patch(
        f"/admin/resources/{resource.id}", json=changes, headers=admin_headers
    )


def test_created_resource_is_on_the_floor(client, create_resource, floor, employee_headers):
    resource = create_resource().json()

    assert client.get(f"/floors/{floor.id}/resources", headers=employee_headers).json() == [
        resource
    ]


def test_new_resource_is_bookable_and_active(create_resource):
    resource = create_resource().json()

    assert (resource["bookable"], resource["status"], resource["capacity"]) == (True, "active", 1)


def test_zone_follows_from_the_position(create_resource, factory, floor):
    zone = factory.create_zone(floor)

    assert create_resource().json()["zoneId"] == str(zone.id)


@pytest.mark.parametrize(("x", "y"), [(-1, 5), (5, -1), (40.1, 5), (5, 30.1)])
def test_position_outside_the_plan_is_refused(create_resource, x, y):
    assert create_resource(x=x, y=y).json()["code"] == "outside_plan"


def test_position_on_the_edge_is_accepted(create_resource):
    assert create_resource(x=40, y=0).status_code == 201


def test_typed_attributes_match_the_known_ones(create_resource):
    resource = create_resource(attributes=[" Quiet", "quiet", "Sea view", "sea VIEW"]).json()

    assert resource["attributes"] == ["quiet", "Sea view"]


@pytest.mark.parametrize(("resource_type", "expected"), [("equipment", "printer"), ("desk", None)])
def test_only_equipment_has_an_equipment_type(create_resource, resource_type, expected):
    assert (
        create_resource(type=resource_type, equipmentType="Printer").json()["equipmentType"]
        == expected
    )


def test_custom_equipment_type_takes_the_stored_spelling(create_resource):
    create_resource(type="equipment", equipmentType="Beamer")

    response = create_resource(type="equipment", equipmentType="beamer")

    assert response.json()["equipmentType"] == "Beamer"


def test_batch_returns_resources_in_request_order(create_batch, body):
    names = [f"Desk {number}" for number in (3, 1, 2)]

    created = create_batch([body | {"name": name} for name in names]).json()

    assert [resource["name"] for resource in created] == names


def test_batch_with_one_bad_position_creates_nothing(create_batch, factory, body):
    response = create_batch([body, body | {"x": 99}])

    assert response.status_code == 422
    assert factory.list_rows(ResourceRow) == []


def test_resent_request_with_a_client_id_creates_no_copy(create_resource, factory):
    resource_id = uuid4()
    create_resource(id=str(resource_id))

    assert create_resource(id=str(resource_id)).json()["code"] == "duplicate_id"
    assert [resource.id for resource in factory.list_rows(ResourceRow)] == [resource_id]


def test_batch_that_repeats_an_id_is_refused(create_batch, body):
    assert create_batch([body | {"id": str(uuid4())}] * 2).json()["code"] == "duplicate_id"


def test_batch_publishes_one_event(create_batch, body, event_recorder):
    create_batch([body, body])

    assert event_recorder.read_events() == [{"type": "layout", "floorId": body["floorId"]}]


def test_moved_resource_leaves_its_zone(update_resource, factory, floor):
    desk = factory.create_desk(floor, zone_id=factory.create_zone(floor).id)

    moved = update_resource(desk, x=20).json()

    assert (moved["x"], moved["y"], moved["zoneId"]) == (20, 5, None)


def test_renamed_resource_is_found_by_its_new_name(client, update_resource, desk, admin_headers):
    update_resource(desk, name="Window seat")

    [found] = client.get("/resources?q=window", headers=admin_headers).json()["items"]

    assert found["id"] == str(desk.id)


def test_null_clears_only_the_equipment_type(update_resource, factory, floor):
    printer = factory.create_equipment(floor)

    updated = update_resource(printer, name=None, equipmentType=None).json()

    assert (updated["name"], updated["equipmentType"]) == (printer.name, None)


def test_type_changes_without_bookings(update_resource, desk):
    assert update_resource(desk, type="room").json()["type"] == "room"


def test_type_change_is_refused_while_booked(update_resource, desk, future_booking):
    error = update_resource(desk, type="room").json()

    assert (error["code"], error["bookingCount"]) == ("has_active_bookings", 1)


def test_repeating_the_type_is_accepted_while_booked(update_resource, desk, future_booking):
    assert update_resource(desk, type="desk", name="Window seat").status_code == 200
