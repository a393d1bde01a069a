def test_new_organisation_has_no_buildings(client, employee_headers):
    assert client.get("/buildings", headers=employee_headers).json() == []


def test_created_building_is_listed(client, admin_headers):
    created = client.post("/admin/buildings", json={"name": " Dock  House "}, headers=admin_headers)

    assert created.json()["name"] == "Dock House"
    assert client.get("/buildings", headers=admin_headers).json() == [created.json()]


def test_resent_request_creates_one_building(client, admin_headers):
    headers = admin_headers | {"Idempotency-Key": "key-1"}

    for _ in range(2):
        client.post("/admin/buildings", json={"name": "Annex"}, headers=headers)

    assert len(client.get("/buildings", headers=admin_headers).json()) == 1


def test_blank_name_is_refused(client, admin_headers):
    response = client.post("/admin/buildings", json={"name": "  "}, headers=admin_headers)

    assert response.json()["fields"] == {"name": "required"}


def test_floors_are_listed_by_level(client, factory, building, employee_headers):
    for level in (10, -1, 2):
        factory.create_floor(building, level)

    [listed] = client.get("/buildings", headers=employee_headers).json()

    assert [floor["level"] for floor in listed["floors"]] == [-1, 2, 10]


def test_new_name_shows_on_the_floors(client, building, floor, admin_headers):
    client.patch(f"/admin/buildings/{building.id}", json={"name": "Annex"}, headers=admin_headers)

    assert (
        client.get(f"/floors/{floor.id}", headers=admin_headers).json()["buildingName"] == "Annex"
    )


def test_change_reaches_open_maps(client, admin_headers, event_recorder):
    client.post("/admin/buildings", json={"name": "Annex"}, headers=admin_headers)

    assert event_recorder.read_events() == [{"type": "layout", "floorId": None}]
