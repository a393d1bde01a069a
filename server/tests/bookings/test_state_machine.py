"""Random operations on the real API, compared after each step with the reference model."""

import os
from datetime import datetime, timedelta
from itertools import combinations

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.bookings.reference_model import ReferenceModel
from tests.support.times import parse_local_time

EXAMPLE_COUNT = int(os.environ.get("STATE_MACHINE_EXAMPLE_COUNT", "8"))
SEED = 20270111
EPOCH = parse_local_time("08:00")
MINUTE = timedelta(minutes=1)
AUTO_RELEASE_MINUTES = 20
DESK_NAMES = ["Desk A", "Desk B", "Desk C"]
ROOM_NAMES = ["Room A", "Room B"]
MEMBER_COUNT = 3

member_indexes = st.integers(0, MEMBER_COUNT - 1)
# Counted back from the newest booking, which is the likeliest to be active.
booking_ages = st.integers(0, 3)
requires_booking = precondition(lambda machine: machine.model.bookings)


def parse_minutes(text):
    return (datetime.fromisoformat(text) - EPOCH) // MINUTE


def summarize_response(item):
    start, end = parse_minutes(item["start"]), parse_minutes(item["end"])
    return item["resource"]["name"], start, end, item["state"]


def summarize_model(booking):
    return booking.resource, booking.start, booking.end, booking.state


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, members, resources, floor, clock, run_jobs):
        super().__init__()
        self.members, self.resources, self.floor = members, resources, floor
        self.clock, self.run_jobs = clock, run_jobs
        self.model = ReferenceModel(ROOM_NAMES, AUTO_RELEASE_MINUTES)
        self.responses_by_booking = {}
        clock.freeze(EPOCH)

    def compare(self, response, expected):
        if isinstance(expected, str):
            assert response.json().get("code") == expected
        else:
            assert response.is_success, response.text
            assert summarize_response(response.json()) == summarize_model(expected)
            self.responses_by_booking[expected] = response.json()

    def select_booking(self, age):
        """Return a model booking, its holder's client and its API representation."""
        booking = self.model.bookings[-1 - age % len(self.model.bookings)]
        return booking, self.members[booking.member], self.responses_by_booking[booking]

    @initialize(name=st.sampled_from(DESK_NAMES))
    def book_first_desk(self, name):
        self.book(0, name, step_offset=1, duration=120)

    @rule(
        member=member_indexes,
        name=st.sampled_from(DESK_NAMES + ROOM_NAMES),
        step_offset=st.integers(-1, 6),
        duration=st.sampled_from([60, 15, 20, 30, 120, 585, 10, 615]),
    )
    def book(self, member, name, step_offset, duration):
        start = self.model.current_step + 15 * step_offset
        response = self.members[member].request_booking(
            self.resources[name], EPOCH + start * MINUTE, EPOCH + (start + duration) * MINUTE
        )
        self.compare(response, self.model.book(member, name, start, start + duration))

    @rule(member=member_indexes)
    def book_panic_room(self, member):
        response = self.members[member].request_panic(self.floor)
        self.compare(response, self.model.book_panic_room(member))
        if response.is_error:
            next_free_time = parse_minutes(response.json()["nextAvailableAt"])
            assert next_free_time == self.model.find_next_free_time()

    @requires_booking
    @rule(age=booking_ages)
    def check_in(self, age):
        booking, holder, item = self.select_booking(age)
        self.compare(holder.check_in(item), self.model.check_in(booking))

    @requires_booking
    @rule(age=booking_ages)
    def extend(self, age):
        booking, holder, item = self.select_booking(age)
        self.compare(holder.extend(item), self.model.extend(booking))

    @requires_booking
    @rule(age=booking_ages)
    def release(self, age):
        booking, holder, item = self.select_booking(age)
        self.compare(holder.release(item), self.model.release(booking))

    @requires_booking
    @rule(age=booking_ages, name=st.sampled_from(DESK_NAMES))
    def switch(self, age, name):
        booking, holder, item = self.select_booking(age)
        self.compare(holder.switch(item, self.resources[name]), self.model.switch(booking, name))

    @rule(minutes=st.sampled_from([7, 1, 5, 15, 20, 30]), is_job_running=st.booleans())
    def advance_clock(self, minutes, is_job_running):
        self.clock.advance(minutes=minutes)
        self.model.advance_clock(minutes)
        if is_job_running:
            self.run_jobs()

    @invariant()
    def compare_booking_lists(self):
        for index, member in enumerate(self.members):
            expected = [booking for booking in self.model.bookings if booking.member == index]
            actual = map(summarize_response, member.list_bookings())
            assert sorted(actual) == sorted(map(summarize_model, expected))

    @invariant()
    def compare_availability(self):
        busy = [
            (item["resourceId"], parse_minutes(item["start"]), parse_minutes(item["end"]))
            for item in self.members[0].get_availability(self.floor)["busy"]
        ]
        assert sorted(busy) == sorted(
            (str(self.resources[booking.resource].id), booking.start, booking.end)
            for booking in self.model.list_holding()
        )
        for earlier, later in combinations(sorted(busy), 2):
            assert earlier[0] != later[0] or earlier[2] <= later[1]


def test_api_agrees_with_the_reference_model(
    engine, factory, organisation, floor, create_client, clock, run_jobs
):
    factory.save(organisation, auto_release_minutes=AUTO_RELEASE_MINUTES)
    members = [create_client() for _ in range(MEMBER_COUNT)]
    resources = {name: factory.create_desk(floor, name=name) for name in DESK_NAMES}
    resources |= {name: factory.create_room(floor, name=name) for name in ROOM_NAMES}

    @seed(SEED)
    def create_machine():
        with engine.begin() as connection:
            connection.exec_driver_sql("DELETE FROM notifications; DELETE FROM bookings")
        return BookingMachine(members, resources, floor, clock, run_jobs)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=EXAMPLE_COUNT,
            # At most 15 hours pass, so the clock stays within one local day.
            stateful_step_count=28,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
