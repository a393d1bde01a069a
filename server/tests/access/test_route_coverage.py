"""Walks the OpenAPI document, so that a new route or id parameter fails until it has a case."""

import pytest

from floorspot.files.urls import FILE_URL_PATTERN
from floorspot.main import create_api
from tests.access.route_cases import ROUTE_CASES, Access

DOCUMENT = create_api().openapi()
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
CASES_BY_ROUTE = {case.route: case for case in ROUTE_CASES}


def count_id_inputs(node):
    """Count the UUID and file URL fields anywhere below a node of the document."""
    if isinstance(node, list):
        return sum(map(count_id_inputs, node))
    if not isinstance(node, dict):
        return 0
    if "$ref" in node:
        return count_id_inputs(DOCUMENT["components"]["schemas"][node["$ref"].split("/")[-1]])
    if node.get("format") == "uuid" or node.get("pattern") == FILE_URL_PATTERN:
        return 1
    return count_id_inputs(list(node.values()))


def test_every_route_has_a_case():
    assert CASES_BY_ROUTE.keys() == OPERATIONS_BY_ROUTE.keys()


@pytest.mark.parametrize("route", OPERATIONS_BY_ROUTE)
def test_case_fills_every_id_in_path_query_and_body(route):
    operation = OPERATIONS_BY_ROUTE[route]
    parameters = [item for item in operation.get("parameters", []) if item["in"] != "header"]

    id_count = count_id_inputs([parameters, operation.get("requestBody")])

    assert len(CASES_BY_ROUTE[route].list_id_names()) == id_count


def test_every_admin_route_requires_the_admin_role():
    assert {case.access for case in ROUTE_CASES if " /admin/" in case.route} == {Access.ADMIN}
