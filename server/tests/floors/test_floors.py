import pytest

from floorspot.files.models import FilePurpose
from tests.support.uploads import upload_plan


@pytest.fixture
def plan(client, admin_headers):
    return upload_plan(client, admin_headers, size=(260, 380))


@pytest.fixture
def create_floor(client, building, plan, admin_headers):
    body = {
        "buildingId": str(building.id),
        "name": "Floor 4",
        "level": 4,
        "planImageUrl": plan["url"],
        "widthM": 26,
    }
    return lambda headers=admin_headers, **changes: client.post(
        "/admin/floors", json=body | changes, headers=headers
    )


@pytest.fixture
def update_floor(client, floor, admin_headers):
    return lambda **body: client.patch(
        f"/admin/floors/{floor.id}", json=body, headers=admin_headers
    )


def get_position(factory, resource):
    stored = factory.reload(resource)
    return stored.x, stored.y


def test_height_follows_from_the_image(create_floor):
    assert create_floor().json()["heightM"] == 38


def test_resent_request_returns_the_first_floor(create_floor, admin_headers):
    headers = admin_headers | {"Idempotency-Key": "key-1"}

    assert create_floor(headers).json()["id"] == create_floor(headers).json()["id"]


def test_map_uses_the_dark_rendition_by_default(create_floor, plan):
    assert create_floor().json()["mapImageUrl"] == plan["darkUrl"]


def test_map_uses_the_upload_without_match_app_colours(update_floor):
    updated = update_floor(matchAppColours=False).json()

    assert updated["mapImageUrl"] == updated["planImageUrl"]


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"widthM": 0}, {"widthM": "too_small"}),
        ({"widthM": 1001}, {"widthM": "too_large"}),
        ({"level": 1.5}, {"level": "invalid"}),
        ({"planImageUrl": "plan.png"}, {"planImageUrl": "invalid"}),
    ],
)
def test_bad_input_names_its_field(create_floor, changes, expected_fields):
    assert create_floor(**changes).json()["fields"] == expected_fields


def test_fault_photo_is_not_a_plan(create_floor, factory, organisation):
    photo = factory.create_file(organisation.id, purpose=FilePurpose.FAULT_PHOTO)

    assert create_floor(planImageUrl=f"/files/{photo.id}").status_code == 404


def test_deleted_building_takes_no_floor(create_floor, factory, building, clock):
    factory.save(building, deleted_at=clock.now())

    assert create_floor().status_code == 404


def test_null_fields_change_nothing(update_floor, floor):
    updated = update_floor(name=None, widthM=None, level=0).json()

    assert (updated["name"], updated["widthM"], updated["level"]) == (floor.name, 40, 0)


def test_new_width_rescales_pins_and_zones_together(update_floor, factory, floor):
    desk = factory.create_desk(floor, x=4, y=6)
    factory.create_zone(floor)

    updated = update_floor(widthM=80).json()

    assert updated["heightM"] == 60
    assert get_position(factory, desk) == (8, 12)
    assert updated["zones"][0]["polygon"][2] == {"x": 20, "y": 20}


@pytest.mark.parametrize("size", [(80, 60), (4100, 3075)])
def test_plan_at_another_resolution_moves_no_pin(
    client, update_floor, factory, floor, admin_headers, size
):
    desk = factory.create_desk(floor, x=33.3, y=27.7)

    update_floor(planImageUrl=upload_plan(client, admin_headers, size)["url"]).raise_for_status()

    assert get_position(factory, desk) == (33.3, 27.7)


def test_plan_of_another_shape_keeps_pins_on_it(
    client, update_floor, factory, floor, admin_headers
):
    desk = factory.create_desk(floor, x=40, y=30)

    updated = update_floor(planImageUrl=upload_plan(client, admin_headers, (40, 15))["url"]).json()

    assert get_position(factory, desk) == (updated["widthM"], updated["heightM"]) == (40, 15)


def test_change_reaches_open_maps(update_floor, floor, event_recorder):
    update_floor(name="Loft")

    assert event_recorder.read_events() == [{"type": "layout", "floorId": str(floor.id)}]
