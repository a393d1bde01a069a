from datetime import timedelta

import pytest

from dev.demo import seed_demo_data
from dev.demo_bookings import top_up_demo_bookings
from dev.logins import EMPLOYEE_EMAIL
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.floors.models import FloorRow
from floorspot.organisations.models import MembershipRow
from tests.support.bookings import BookingClient
from tests.support.times import parse_local_time


@pytest.fixture
def top_up(app, client):
    client.portal.call(seed_demo_data, app.state.context)
    return lambda: client.portal.call(top_up_demo_bookings, app.state.context, 1)


@pytest.fixture
def demo_employee(client, factory, top_up):
    [member] = factory.list_rows(MembershipRow, MembershipRow.email == EMPLOYEE_EMAIL)
    return BookingClient(client, factory, member)


def test_every_floor_is_in_use_at_night_and_still_has_a_panic_room(
    factory, clock, top_up, demo_employee
):
    clock.freeze(parse_local_time("22:20", "2027-06-05"))

    top_up()

    for floor in factory.list_rows(FloorRow):
        assert demo_employee.get_availability(floor)["colleagues"] != []
        assert demo_employee.request_panic(floor).json()["resource"]["floorId"] == str(floor.id)


def test_employee_has_past_and_upcoming_rooms_but_no_desk(clock, top_up, demo_employee):
    clock.freeze(parse_local_time("23:40"))

    top_up()

    kinds = {(item["resource"]["type"], item["state"]) for item in demo_employee.list_bookings()}
    assert kinds == {("room", "completed"), ("room", "booked")}


def test_later_top_up_checks_colleagues_in_and_adds_no_duplicate(factory, clock, top_up):
    clock.freeze(parse_local_time("16:00"))
    top_up()
    booking_count = len(factory.list_rows(BookingRow))
    clock.advance(minutes=15)

    top_up()

    is_due = BookingRow.start <= clock.now() + timedelta(minutes=15)
    assert factory.list_rows(BookingRow, is_due, BookingRow.state == BookingState.BOOKED) == []
    assert len(factory.list_rows(BookingRow)) == booking_count
