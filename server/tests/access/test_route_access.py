from collections import defaultdict
from uuid import uuid4

import pytest

from floorspot.organisations.models import Role
from tests.access.route_cases import ROUTE_CASES, Access

UNKNOWN_IDS = defaultdict(uuid4)
MEMBER_CASES = [case for case in ROUTE_CASES if case.access >= Access.EMPLOYEE]


def get_route(case):
    return case.route


def send_all(client, minimum_access, headers):
    """Return the error code of each route that needs at least `minimum_access`."""
    cases = [case for case in ROUTE_CASES if case.access >= minimum_access]
    responses = {case.route: case.send(client, UNKNOWN_IDS, headers) for case in cases}
    return {route: (item.status_code, item.json()["code"]) for route, item in responses.items()}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_gets_401(client, headers):
    errors = send_all(client, Access.USER, headers)

    assert errors == dict.fromkeys(errors, (401, "unauthenticated"))


def test_selecting_another_organisation_gets_403(client, factory, admin_headers):
    headers = {**admin_headers, "X-Org-Id": str(factory.create_organisation().id)}

    errors = send_all(client, Access.EMPLOYEE, headers)

    assert errors == dict.fromkeys(errors, (403, "no_membership"))


def test_employee_gets_403_on_staff_and_admin_routes(client, employee_headers):
    errors = send_all(client, Access.HOUSEKEEPER, employee_headers)

    assert errors == dict.fromkeys(errors, (403, "forbidden"))


def test_housekeeper_gets_403_on_admin_routes(client, housekeeper_headers):
    errors = send_all(client, Access.ADMIN, housekeeper_headers)

    assert errors == dict.fromkeys(errors, (403, "forbidden"))


@pytest.mark.parametrize("case", MEMBER_CASES, ids=get_route)
def test_request_with_own_ids_succeeds_within_its_organisation(
    client, factory, create_office, dump_rows, case
):
    caller, own_ids = create_office(Role[case.access.name])
    _, other_ids = create_office(Role.ADMIN)
    other_rows = dump_rows(other_ids["org_id"])

    response = case.send(client, own_ids, factory.create_headers(caller))

    assert response.is_success, response.text
    assert [name for name, other_id in other_ids.items() if str(other_id) in response.text] == []
    assert dump_rows(other_ids["org_id"]) == other_rows


@pytest.mark.parametrize(
    ("case", "id_name"),
    [
        pytest.param(case, id_name, id=f"{case.route} {id_name}")
        for case in MEMBER_CASES
        for id_name in case.list_id_names()
        if id_name != "new_id"
    ],
)
def test_id_of_another_organisation_acts_like_an_unknown_id(
    client, factory, create_office, dump_rows, case, id_name
):
    caller, own_ids = create_office(Role.ADMIN)
    _, other_ids = create_office(Role.ADMIN)
    headers = factory.create_headers(caller)
    other_id, unknown_id = other_ids[id_name], uuid4()
    other_rows = dump_rows(other_ids["org_id"])

    response = case.send(client, own_ids | {id_name: other_id}, headers)

    expected = case.send(client, own_ids | {id_name: unknown_id}, headers)
    assert response.is_success if case.has_filter_ids else response.status_code == 404
    assert response.text.replace(str(other_id), str(unknown_id)) == expected.text
    assert dump_rows(other_ids["org_id"]) == other_rows


@pytest.mark.parametrize(
    "case", [case for case in MEMBER_CASES if "new_id" in case.list_id_names()], ids=get_route
)
def test_new_id_cannot_overwrite_an_object_of_another_organisation(
    client, factory, create_office, dump_rows, case
):
    caller, own_ids = create_office(Role.ADMIN)
    other_caller, other_ids = create_office(Role.ADMIN)
    case.send(client, other_ids, factory.create_headers(other_caller))
    other_rows = dump_rows(other_ids["org_id"])

    response = case.send(
        client, own_ids | {"new_id": other_ids["new_id"]}, factory.create_headers(caller)
    )

    assert response.json()["code"] == "duplicate_id"
    assert dump_rows(other_ids["org_id"]) == other_rows
