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
booking_indexes = st.integers(0, 20)
# Minutes that pass before an operation, without the job running.
delays = st.sampled_from([7, 0, 1, 13, 20])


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

    def advance_clock(self, minutes):
        self.clock.advance(minutes=minutes)
        self.model.advance_clock(minutes)

    def compare(self, response, expected):
        if isinstance(expected, str):
            assert response.json().get("code") == expected
        else:
            assert response.is_success, response.text
            assert summarize_response(response.json()) == summarize_model(expected)
            self.responses_by_booking[expected] = response.json()

    def select_booking(self, index):
        """Return an active or the newest booking, its holder's client and its API form."""
        candidates = [*self.model.list_holding(), self.model.bookings[-1]]
        booking = candidates[index % len(candidates)]
        return booking, self.members[booking.member], self.responses_by_booking[booking]

    @initialize()
    def book_running_and_future_desks(self):
        self.book(0, "Desk A", step_offset=0, duration=240, delay=0)
        self.book(1, "Desk B", step_offset=1, duration=120, delay=0)

    @rule(
        member=member_indexes,
        name=st.sampled_from(DESK_NAMES + ROOM_NAMES),
        step_offset=st.integers(-1, 6),
        duration=st.sampled_from([60, 15, 20, 30, 120, 585, 10, 615]),
        delay=delays,
    )
    def book(self, member, name, step_offset, duration, delay):
        self.advance_clock(delay)
        start = self.model.current_step + 15 * step_offset
        response = self.members[member].request_booking(
            self.resources[name], EPOCH + start * MINUTE, EPOCH + (start + duration) * MINUTE
        )
        self.compare(response, self.model.book(member, name, start, start + duration))

    @rule(member=member_indexes, delay=delays)
    def book_panic_room(self, member, delay):
        self.advance_clock(delay)
        response = self.members[member].request_panic(self.floor)
        self.compare(response, self.model.book_panic_room(member))
        if response.is_error:
            next_free_time = parse_minutes(response.json()["nextAvailableAt"])
            assert next_free_time == self.model.find_next_free_time()

    @rule(index=booking_indexes, delay=delays)
    def check_in(self, index, delay):
        self.advance_clock(delay)
        booking, holder, item = self.select_booking(index)
        self.compare(holder.check_in(item), self.model.check_in(booking))

    @rule(index=booking_indexes, delay=delays)
    def extend(self, index, delay):
        self.advance_clock(delay)
        booking, holder, item = self.select_booking(index)
        self.compare(holder.extend(item), self.model.extend(booking))

    @rule(index=booking_indexes, delay=delays)
    def release(self, index, delay):
        self.advance_clock(delay)
        booking, holder, item = self.select_booking(index)
        self.compare(holder.release(item), self.model.release(booking))

    @rule(index=booking_indexes, delay=delays, name=st.sampled_from(DESK_NAMES))
    def switch(self, index, delay, name):
        self.advance_clock(delay)
        booking, holder, item = self.select_booking(index)
        self.compare(holder.switch(item, self.resources[name]), self.model.switch(booking, name))

    @rule(delay=delays)
    def run_expiry_job(self, delay):
        self.advance_clock(delay)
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
            # Less than 10 hours pass, so the clock stays within one local day.
            stateful_step_count=28,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
