"""Sends valid and invalid requests, generated from the OpenAPI file, to every route.

Set GENERATED_EXAMPLE_COUNT for a longer run.
"""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from floorspot.files.urls import format_file_url
from floorspot.main import create_api
from tests.support.times import TODAY, parse_local_time

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "10"))
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def accepted_values(factory, building, floor, desk, admin, employee):
    """Values that random generation never hits, by parameter name in lower case."""
    start, end = parse_local_time("08:15"), parse_local_time("09:00")
    zone = factory.create_zone(floor)
    values = {
        "bookingid": factory.create_booking(admin, desk, start, end).id,
        "buildingid": building.id,
        "faultid": factory.create_fault(employee, desk).id,
        "fileid": floor.plan_file_id,
        "floorid": floor.id,
        "homezoneid": zone.id,
        "membershipid": employee.id,
        "resourceid": factory.create_desk(floor).id,
        "zoneid": zone.id,
        "planimageurl": format_file_url(floor.plan_file_id),
        "email": "invited@example.com",
        "timezone": "Asia/Tokyo",
        "date": TODAY,
        "start": end.isoformat(),
        "end": parse_local_time("10:00").isoformat(),
    }
    return {name: str(value) for name, value in values.items()}


def substitute_values(container, accepted_values, draw):
    """Replace most known fields, so that requests get past the look-ups and into the services."""
    if isinstance(container, list):
        return [substitute_values(item, accepted_values, draw) for item in container]
    if not isinstance(container, dict):
        return container
    substituted = {}
    for name, value in container.items():
        accepted_value = accepted_values.get(name.replace("_", "").lower())
        is_replaced = accepted_value is not None and draw(st.integers(0, 4)) < 4
        substituted[name] = (
            accepted_value if is_replaced else substitute_values(value, accepted_values, draw)
        )
    return substituted


def send_case(client, case, headers):
    """Encode `case` as Schemathesis does, and send it to the app in this process."""
    options = case.as_transport_kwargs(str(client.base_url), headers)
    request = requests.Request(**options).prepare()
    return client.request(
        request.method,
        request.url,
        content=request.body,
        headers={name: value.encode("latin-1") for name, value in request.headers.items()},
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # Examples share the stored state, so a shrunk one would not reproduce the failure.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_generated_request_gets_no_server_error(
    client, admin_headers, accepted_values, operation, data
):
    strategies = [operation.as_strategy(mode, headers=admin_headers) for mode in GenerationMode]
    case = data.draw(st.one_of(strategies))
    for location in ("path_parameters", "query", "body"):
        setattr(
            case, location, substitute_values(getattr(case, location), accepted_values, data.draw)
        )

    response = send_case(client, case, admin_headers)

    assert response.status_code < 500
