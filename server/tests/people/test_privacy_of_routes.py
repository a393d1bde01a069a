"""Nothing in any GET response may depend on which non-sharing member holds a booking.

Each test reads every GET route of the OpenAPI document, moves the bookings from one member to
another, and reads again. A difference is a link from a member to a resource, whether it is a
name, an id, a count or a sort order.
"""

from itertools import product

import pytest

from floorspot.organisations.models import Role
from floorspot.people.schemas import PeopleFilter
from floorspot.resources.models import ResourceType
from tests.support.times import TODAY, parse_local_time

YESTERDAY = "2027-01-10"
TOMORROW = "2027-01-12"
START = parse_local_time("09:00")
END = parse_local_time("10:00")


@pytest.fixture
def holders(factory, organisation):
    return [factory.create_member(organisation, team=team) for team in ["Design", "Finance"]]


@pytest.fixture
def resources(factory, floor, desk):
    return [desk, factory.create_room(floor), factory.create_equipment(floor)]


@pytest.fixture
def fault(factory, organisation, desk):
    return factory.create_fault(factory.create_member(organisation), desk)


@pytest.fixture
def parameter_values(floor, holders, resources, fault):
    """The values to try for each parameter. None omits it. A new required one must be added."""
    return {
        "building_id": [floor.building_id],
        "floor_id": [floor.id],
        "file_id": [floor.plan_file_id],
        "resource_id": [resource.id for resource in resources],
        "fault_id": [fault.id],
        "membership_id": [holder.id for holder in holders],
        "date": [YESTERDAY, TODAY, TOMORROW],
        "start": [START.isoformat()],
        "end": [END.isoformat()],
        "type": list(ResourceType),
        "includeBusy": [None, True],
        "filter": list(PeopleFilter),
        "mine": [None, 1],
        "q": [None, resources[0].name],
    }


@pytest.fixture
def read_all_routes(app, client, parameter_values):
    def generate_arguments(parameters):
        names = [
            parameter["name"]
            for parameter in parameters
            if parameter.get("required") or parameter["name"] in parameter_values
        ]
        for values in product(*(parameter_values[name] for name in names)):
            yield {name: value for name, value in zip(names, values, strict=True) if value}

    def read(headers):
        bodies = {}
        for path, operations in app.openapi()["paths"].items():
            if "get" not in operations:
                continue
            for arguments in generate_arguments(operations["get"].get("parameters", [])):
                response = client.get(path.format(**arguments), params=arguments, headers=headers)
                assert response.status_code in (200, 403), f"{response.url}: {response.text}"
                bodies[path, str(arguments)] = response.content
        return bodies

    return read


@pytest.fixture
def list_revealing_paths(factory, organisation, read_all_routes):
    """Return a function that lists the paths whose response changes with `apply_change`."""

    def list_paths(role, apply_change):
        headers = factory.create_headers(
            factory.create_member(organisation, role=role, team="Design")
        )
        bodies_before = read_all_routes(headers)
        apply_change()
        changed_bodies = read_all_routes(headers).items() - bodies_before.items()
        return {path for (path, _), _ in changed_bodies}

    return list_paths


@pytest.fixture
def book_as_first_holder(factory, holders):
    """Return a function that creates bookings and returns the function that changes the holder."""

    def create_bookings(resources, days):
        bookings = [
            factory.create_booking(
                holders[0], resource, parse_local_time("09:00", day), parse_local_time("10:00", day)
            )
            for resource, day in product(resources, days)
        ]

        def change_holder():
            for booking in bookings:
                factory.save(booking, membership_id=holders[1].id, user_id=holders[1].user_id)

        return change_holder

    return create_bookings


@pytest.fixture
def sharing_holders(factory, holders):
    return [factory.save(holder, share_location=True) for holder in holders]


@pytest.mark.parametrize("role", Role)
def test_no_route_reveals_a_non_sharing_holder(
    resources, book_as_first_holder, list_revealing_paths, role
):
    change_holder = book_as_first_holder(resources, [YESTERDAY, TODAY, TOMORROW])

    assert list_revealing_paths(role, change_holder) == set()


@pytest.mark.usefixtures("sharing_holders")
def test_only_the_map_and_people_reveal_a_shared_desk(
    desk, book_as_first_holder, list_revealing_paths
):
    change_holder = book_as_first_holder([desk], [TODAY])

    assert list_revealing_paths(Role.ADMIN, change_holder) == {
        "/floors/{floor_id}/availability",
        "/people",
        "/people/{membership_id}",
    }


@pytest.mark.usefixtures("sharing_holders")
def test_no_route_reveals_a_past_desk(desk, book_as_first_holder, list_revealing_paths):
    change_holder = book_as_first_holder([desk], [YESTERDAY])

    assert list_revealing_paths(Role.ADMIN, change_holder) == set()


@pytest.mark.usefixtures("sharing_holders")
def test_no_route_reveals_the_holder_of_a_room_or_equipment(
    resources, book_as_first_holder, list_revealing_paths
):
    change_holder = book_as_first_holder(resources[1:], [TODAY, TOMORROW])

    assert list_revealing_paths(Role.ADMIN, change_holder) == set()


def test_no_route_reveals_a_reporter_to_an_employee(factory, holders, fault, list_revealing_paths):
    def change_reporter():
        factory.save(fault, reporter_membership_id=holders[0].id)

    assert list_revealing_paths(Role.EMPLOYEE, change_reporter) == set()
