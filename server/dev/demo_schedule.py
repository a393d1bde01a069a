"""Who books what in the demo office. The same date always yields the same schedule."""

from collections.abc import Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from floorspot.auth.identity import Member
from floorspot.bookings.intervals import STEP, Interval, get_day_interval
from floorspot.resources.models import ResourceRow, ResourceType

OFFICE_HOURS_ATTENDANCE = 0.92
OFF_HOURS_ATTENDANCE = 0.65
# Of each floor's rooms, every third is never booked, so the panic button finds one.
FREE_ROOM_PERIOD = 3


class ScheduledBooking(NamedTuple):
    member: Member
    resource_id: UUID
    interval: Interval
    is_off_hours: bool


def build_schedule(
    local_date: date, colleagues: Sequence[Member], resources: Sequence[ResourceRow]
) -> list[ScheduledBooking]:
    """Return bookings that cover all of `local_date`, nights included, sorted by start."""
    timezone = colleagues[0].timezone
    day = get_day_interval(local_date, timezone)
    office_hours = Interval(
        *(datetime.combine(local_date, time(hour), timezone).astimezone(UTC) for hour in (9, 17))
    )
    random = Random(local_date.toordinal())
    desks = [resource for resource in resources if resource.type == ResourceType.DESK]
    bookings = list(_schedule_desks(random, colleagues, desks, day, office_hours))
    for resource in _list_meeting_resources(resources):
        bookings += _schedule_meetings(random, colleagues, resource, day, office_hours)
    return sorted(bookings, key=lambda booking: booking.interval.start)


def _schedule_desks(
    random: Random,
    colleagues: Sequence[Member],
    desks: Sequence[ResourceRow],
    day: Interval,
    office_hours: Interval,
) -> Iterator[ScheduledBooking]:
    free_desks = random.sample(desks, len(desks))
    for colleague in colleagues[: len(desks)]:
        home_desks = (desk for desk in free_desks if desk.zone_id == colleague.home_zone_id)
        desk = next(home_desks, free_desks[0])
        free_desks.remove(desk)
        arrival = office_hours.start - random.randint(0, 2) * 2 * STEP
        departure = office_hours.end + random.randint(-2, 2) * 2 * STEP
        if random.random() < OFFICE_HOURS_ATTENDANCE:
            yield ScheduledBooking(colleague, desk.id, Interval(arrival, departure), False)
        for interval in (Interval(day.start, arrival), Interval(departure, day.end)):
            if random.random() < OFF_HOURS_ATTENDANCE:
                yield ScheduledBooking(colleague, desk.id, interval, True)


def _list_meeting_resources(resources: Sequence[ResourceRow]) -> list[ResourceRow]:
    """Return the equipment, and the rooms that are not kept free."""
    selected = [resource for resource in resources if resource.type == ResourceType.EQUIPMENT]
    rooms = [resource for resource in resources if resource.type == ResourceType.ROOM]
    for floor_id in dict.fromkeys(room.floor_id for room in rooms):
        floor_rooms = [room for room in rooms if room.floor_id == floor_id]
        selected += [room for index, room in enumerate(floor_rooms) if index % FREE_ROOM_PERIOD]
    return selected


def _schedule_meetings(
    random: Random,
    colleagues: Sequence[Member],
    resource: ResourceRow,
    day: Interval,
    office_hours: Interval,
) -> Iterator[ScheduledBooking]:
    max_gap = timedelta(hours=2 if resource.type == ResourceType.ROOM else 12)
    start = day.start + random.randint(0, 1) * max_gap / 2
    while start < day.end:
        end = min(start + random.randint(2, 4) * 2 * STEP, day.end)
        is_off_hours = end <= office_hours.start or start >= office_hours.end
        yield ScheduledBooking(
            random.choice(colleagues), resource.id, Interval(start, end), is_off_hours
        )
        start = end + random.randint(2, max_gap // STEP) * STEP
