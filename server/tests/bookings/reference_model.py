"""The booking rules in their simplest form: times are minutes, and expiry is never late.

Each operation returns the resulting booking or an error code. It imports nothing from the server.
"""

from dataclasses import dataclass, replace

HOLDING_STATES = ("booked", "checkedIn")


@dataclass(eq=False)
class ModelBooking:
    member: int
    resource: str
    start: int
    end: int
    state: str

    @property
    def is_desk(self):
        return self.resource.startswith("Desk")


class ReferenceModel:
    def __init__(self, room_names, auto_release_minutes):
        self.now = 0
        self.bookings = []
        self._room_names = room_names
        self._auto_release_minutes = auto_release_minutes

    @property
    def current_step(self):
        return self.now // 15 * 15

    def list_holding(self):
        return [booking for booking in self.bookings if booking.state in HOLDING_STATES]

    def advance_clock(self, minutes):
        self.now += minutes
        for booking in self.list_holding():
            deadline = min(booking.start + self._auto_release_minutes, booking.end)
            if booking.state == "booked" and self.now >= deadline:
                booking.state = "autoReleased"
            elif self.now >= booking.end:
                booking.state = "completed"

    def book(self, member, resource, start, end):
        if start < self.current_step:
            return "start_in_past"
        state = "checkedIn" if start <= self.now else "booked"
        return self._add(ModelBooking(member, resource, start, end, state))

    def book_panic_room(self, member):
        for room in self._room_names:
            result = self._add(ModelBooking(member, room, self.now, self.now + 30, "checkedIn"))
            if isinstance(result, ModelBooking):
                return result
        return "no_room_available"

    def find_next_free_time(self):
        minute = self.now
        while all(
            self._find_error(ModelBooking(-1, room, minute, minute + 30, "booked"))
            for room in self._room_names
        ):
            minute += 1
        return minute

    def check_in(self, booking):
        if booking.state == "autoReleased":
            return "check_in_closed"
        if booking.state == "checkedIn":
            return "already_checked_in"
        if booking.state != "booked":
            return "booking_ended"
        if self.now < booking.start - 15:
            return "check_in_not_open"
        booking.state = "checkedIn"
        return booking

    def release(self, booking):
        if booking.state not in HOLDING_STATES:
            return "booking_ended"
        if booking.state == "checkedIn" and self.now > booking.start:
            booking.state, booking.end = "completed", self.now
        else:
            booking.state = "released"
        return booking

    def extend(self, booking):
        if booking.state not in HOLDING_STATES:
            return "booking_ended"
        if error := self._find_error(replace(booking, end=booking.end + 30), ignored=booking):
            return error
        booking.end += 30
        return booking

    def switch(self, booking, desk):
        if booking.state not in HOLDING_STATES:
            return "booking_ended"
        if not booking.is_desk:
            return "switch_requires_desk"
        if booking.resource == desk:
            return "switch_to_same_desk"
        start = max(booking.start, self.current_step)
        state = "checkedIn" if start <= self.now else booking.state
        successor = replace(booking, resource=desk, start=start, state=state)
        if error := self._find_error(successor, ignored=booking):
            return error
        self.release(booking)
        return self._add(successor)

    def _add(self, booking):
        if error := self._find_error(booking):
            return error
        self.bookings.append(booking)
        return booking

    def _find_error(self, booking, ignored=None):
        if booking.end - booking.start < 15:
            return "booking_too_short"
        if booking.end - booking.start > 600:
            return "booking_too_long"
        overlapping = [
            other
            for other in self.list_holding()
            if other is not ignored and booking.start < other.end and booking.end > other.start
        ]
        if any(other.resource == booking.resource for other in overlapping):
            return "resource_conflict"
        if booking.is_desk and any(
            other.is_desk and other.member == booking.member for other in overlapping
        ):
            return "desk_conflict"
        return None
