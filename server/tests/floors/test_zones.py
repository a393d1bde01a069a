import pytest

SQUARE = [(0, 0), (10, 0), (10, 10), (0, 10)]
L_SHAPE = [(0, 0), (10, 0), (10, 4), (4, 4), (4, 10), (0, 10)]


def build_polygon(corners):
    return [{"x": x, "y": y} for x, y in corners]


@pytest.fixture
def create_zone(client, floor, admin_headers):
    def post_zone(corners):
        body = {"floorId": str(floor.id), "name": "Design", "polygon": build_polygon(corners)}
        return client.post("/admin/zones", json=body, headers=admin_headers)

    return post_zone


def test_created_zone_is_part_of_the_floor(client, create_zone, floor, employee_headers):
    zone = create_zone(SQUARE).json()

    assert client.get(f"/floors/{floor.id}", headers=employee_headers).json()["zones"] == [zone]


def test_zone_list_names_floor_and_building(client, create_zone, floor, building, employee_headers):
    create_zone(SQUARE)

    [zone] = client.get("/zones", headers=employee_headers).json()

    assert (zone["floorName"], zone["buildingName"]) == (floor.name, building.name)


@pytest.mark.parametrize(
    "corners",
    [
        pytest.param([(0, 0), (10, 10), (10, 0), (0, 8)], id="crosses itself"),
        pytest.param([(0, 0), (5, 5), (10, 10)], id="straight line"),
        pytest.param([(3, 3), (3, 3), (3, 3)], id="one point"),
    ],
)
def test_invalid_polygon_is_refused(create_zone, corners):
    assert create_zone(corners).json()["code"] == "invalid_polygon"


def test_corner_tapped_twice_is_accepted(create_zone):
    assert create_zone([(0, 0), *SQUARE, (0, 0)]).status_code == 201


def test_corner_outside_the_plan_is_refused(create_zone):
    assert create_zone([(0, 0), (41, 0), (0, 10)]).json()["code"] == "outside_plan"


@pytest.mark.parametrize(("x", "y", "is_inside"), [(2, 8, True), (10, 2, True), (7, 7, False)])
def test_new_zone_takes_the_resources_it_covers(create_zone, factory, floor, x, y, is_inside):
    desk = factory.create_desk(floor, x=x, y=y)

    create_zone(L_SHAPE).raise_for_status()

    assert (factory.reload(desk).zone_id is not None) == is_inside


def test_smallest_of_overlapping_zones_wins(create_zone, factory, floor):
    desk = factory.create_desk(floor, x=2, y=2)
    inner_zone = create_zone(L_SHAPE).json()

    create_zone(SQUARE)

    assert str(factory.reload(desk).zone_id) == inner_zone["id"]


def test_moved_zone_gives_up_its_resources(client, factory, floor, admin_headers):
    zone = factory.create_zone(floor)
    desk = factory.create_desk(floor, x=7, y=7, zone_id=zone.id)

    client.patch(
        f"/admin/zones/{zone.id}", json={"polygon": build_polygon(L_SHAPE)}, headers=admin_headers
    )

    assert factory.reload(desk).zone_id is None


def test_refused_change_keeps_the_zone(client, factory, floor, admin_headers):
    zone = factory.create_zone(floor)
    body = {"name": "Line", "polygon": build_polygon([(0, 0), (1, 1), (2, 2)])}

    client.patch(f"/admin/zones/{zone.id}", json=body, headers=admin_headers)

    assert factory.reload(zone).model_dump() == zone.model_dump()


def test_deleted_zone_hands_resources_to_the_enclosing_zone(client, factory, floor, admin_headers):
    outer_zone = factory.create_zone(floor)
    inner_zone = factory.create_zone(floor, polygon=build_polygon(L_SHAPE))
    desk = factory.create_desk(floor, x=2, y=2, zone_id=inner_zone.id)

    client.delete(f"/admin/zones/{inner_zone.id}", headers=admin_headers)

    assert factory.reload(inner_zone) is None
    assert factory.reload(desk).zone_id == outer_zone.id


def test_deleted_zone_is_nobodys_home_zone(client, factory, floor, employee, admin_headers):
    zone = factory.create_zone(floor)
    factory.save(employee, home_zone_id=zone.id)

    client.delete(f"/admin/zones/{zone.id}", headers=admin_headers)

    assert factory.reload(employee).home_zone_id is None
