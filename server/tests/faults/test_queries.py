import pytest


@pytest.fixture
def create_faults(factory, clock, employee, printer):
    """Create one fault per status, a minute apart, and return their ids."""

    def create(*statuses):
        ids = []
        for status in statuses:
            clock.advance(minutes=1)
            ids.append(str(factory.create_fault(employee, printer, status=status).id))
        return ids

    return create


@pytest.fixture
def list_ids(client, housekeeper_headers):
    """Follow the cursors through pages of two faults and return all ids."""

    def run(headers=housekeeper_headers, **params):
        page = client.get("/faults", headers=headers, params={**params, "limit": 2}).json()
        ids = [fault["id"] for fault in page["items"]]
        cursor = page["nextCursor"]
        return ids + run(headers, **{**params, "cursor": cursor}) if cursor else ids

    return run


def test_list_is_newest_first(create_faults, list_ids):
    ids = create_faults("open", "resolved", "inProgress", "rejected", "open")

    assert list_ids() == ids[::-1]


def test_several_statuses_are_grouped_across_pages(create_faults, list_ids):
    ids = create_faults("open", "inProgress", "open", "resolved", "open", "inProgress")

    assert list_ids(status=["inProgress", "open"]) == [ids[index] for index in (4, 2, 0, 5, 1)]


def test_pages_lose_no_fault_with_an_equal_time(factory, employee, printer, list_ids):
    ids = [str(factory.create_fault(employee, printer).id) for _ in range(5)]

    assert sorted(list_ids(status="open")) == sorted(ids)


def test_list_filters_by_floor(factory, building, employee, fault, list_ids):
    factory.create_fault(employee, factory.create_desk(factory.create_floor(building, level=2)))

    assert list_ids(floorId=str(fault.floor_id)) == [str(fault.id)]


def test_list_filters_by_resource(factory, employee, desk, fault, list_ids):
    factory.create_fault(employee, desk)

    assert list_ids(resourceId=str(fault.resource_id)) == [str(fault.id)]


def test_mine_lists_only_the_members_reports(
    factory, admin, printer, fault, employee_headers, list_ids
):
    factory.create_fault(admin, printer)

    assert list_ids(employee_headers, mine=1) == [str(fault.id)]


@pytest.mark.usefixtures("fault")
def test_list_excludes_other_organisations(foreign_admin_headers, list_ids):
    assert list_ids(foreign_admin_headers) == []


def test_detail_of_another_organisation_is_not_found(client, fault, foreign_admin_headers):
    assert client.get(f"/faults/{fault.id}", headers=foreign_admin_headers).status_code == 404


def test_counts_are_per_status(client, create_faults, housekeeper_headers):
    create_faults("open", "open", "inProgress", "rejected")

    counts = client.get("/faults/counts", headers=housekeeper_headers).json()

    assert counts == {"open": 2, "inProgress": 1, "resolved": 0, "rejected": 1}


@pytest.mark.usefixtures("fault")
def test_counts_filter_by_floor(client, factory, building, housekeeper_headers):
    params = {"floorId": str(factory.create_floor(building, level=2).id)}

    counts = client.get("/faults/counts", headers=housekeeper_headers, params=params).json()

    assert counts["open"] == 0


def test_counts_require_a_staff_role(client, employee_headers):
    assert client.get("/faults/counts", headers=employee_headers).status_code == 403


@pytest.mark.parametrize("headers_fixture", ["housekeeper_headers", "admin_headers"])
def test_staff_see_the_reporter(request, client, employee, fault, headers_fixture):
    response = client.get(f"/faults/{fault.id}", headers=request.getfixturevalue(headers_fixture))

    assert response.json()["reporterName"] == employee.display_name


@pytest.mark.parametrize("path", ["/faults", "/faults/{id}"])
def test_other_employees_do_not_see_the_reporter(
    client, factory, organisation, employee, fault, path
):
    headers = factory.create_headers(factory.create_member(organisation))

    body = client.get(path.format(id=fault.id), headers=headers).text

    assert fault.description in body
    identifiers = (employee.id, employee.user_id, employee.display_name, employee.email)
    assert [value for value in identifiers if str(value) in body] == []


def test_reporter_without_a_name_is_shown_by_address(
    client, factory, employee, fault, housekeeper_headers
):
    factory.save(employee, display_name="")

    response = client.get(f"/faults/{fault.id}", headers=housekeeper_headers)

    assert response.json()["reporterName"] == employee.email
