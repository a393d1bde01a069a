import pytest


def search_names(client, headers, **params):
    return [
        item["name"]
        for item in client.get("/resources", params=params, headers=headers).json()["items"]
    ]


def test_floor_lists_only_its_existing_resources(
    client, factory, clock, building, floor, desk, employee_headers
):
    factory.create_desk(floor, deleted_at=clock.now())
    factory.create_desk(factory.create_floor(building, level=2))

    resources = client.get(f"/floors/{floor.id}/resources", headers=employee_headers).json()

    assert [resource["id"] for resource in resources] == [str(desk.id)]


def test_unchanged_layout_answers_304(client, floor, desk, employee_headers):
    url = f"/floors/{floor.id}/resources"
    etag = client.get(url, headers=employee_headers).headers["ETag"]

    response = client.get(url, headers={**employee_headers, "If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/admin/resources/{desk}", {"name": "Window desk"}),
        ("DELETE", "/admin/resources/{desk}", None),
        ("PATCH", "/resources/{desk}/status", {"status": "outOfService"}),
        ("PATCH", "/admin/floors/{floor}", {"widthM": 50}),
        ("PATCH", "/admin/zones/{zone}", {"name": "Library"}),
        ("DELETE", "/admin/zones/{zone}", None),
    ],
)
def test_each_change_invalidates_the_etag(
    client, factory, floor, desk, admin_headers, method, path, body
):
    url = f"/floors/{floor.id}/resources"
    change_url = path.format(desk=desk.id, floor=floor.id, zone=factory.create_zone(floor).id)
    etag = client.get(url, headers=admin_headers).headers["ETag"]

    client.request(method, change_url, json=body, headers=admin_headers)

    assert client.get(url, headers={**admin_headers, "If-None-Match": etag}).status_code == 200


def test_resource_comes_with_its_location(client, factory, building, floor, employee_headers):
    desk = factory.create_desk(floor, zone_id=factory.create_zone(floor, name="Design").id)

    resource = client.get(f"/resources/{desk.id}", headers=employee_headers).json()

    location = (resource["buildingName"], resource["floorName"], resource["zoneName"])
    assert location == (building.name, floor.name, "Design")


@pytest.mark.parametrize("query", ["cafe", " CAFÉ ", "printer caf"])
def test_name_search_ignores_case_accents_and_word_order(
    client, factory, floor, desk, employee_headers, query
):
    factory.create_equipment(floor, name="Café printer")

    assert search_names(client, employee_headers, q=query) == ["Café printer"]


@pytest.mark.parametrize("query", ["4.12", "4.12."])
def test_name_search_keeps_a_dot_only_between_digits(
    client, factory, floor, employee_headers, query
):
    for name in ["Desk 4.12", "Desk 12.4"]:
        factory.create_desk(floor, name=name)

    assert search_names(client, employee_headers, q=query) == ["Desk 4.12"]


@pytest.mark.parametrize("query", ["%", "_"])
def test_name_search_treats_wildcards_as_text(client, desk, employee_headers, query):
    assert search_names(client, employee_headers, q=query) == []


def test_name_search_omits_deleted_resources(client, factory, clock, floor, employee_headers):
    factory.create_desk(floor, deleted_at=clock.now())

    assert search_names(client, employee_headers) == []


def test_pages_cover_equal_names_once(client, factory, floor, employee_headers):
    desk_ids = sorted(str(factory.create_desk(floor, name="Desk").id) for _ in range(3))

    first = client.get("/resources?limit=2", headers=employee_headers).json()
    second = client.get(
        "/resources", params={"cursor": first["nextCursor"]}, headers=employee_headers
    ).json()

    assert [item["id"] for item in first["items"] + second["items"]] == desk_ids
    assert second["nextCursor"] is None


def test_name_search_lists_the_closest_match_first(client, factory, floor, employee_headers):
    for name in ["Desk 102", "Desk 12", "Desk 2"]:
        factory.create_desk(floor, name=name)

    assert search_names(client, employee_headers, q="desk 2") == ["Desk 2", "Desk 12", "Desk 102"]
