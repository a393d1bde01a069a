from concurrent.futures import ThreadPoolExecutor

import pytest

from floorspot.bookings.expiry import JOB_BATCH_SIZE
from floorspot.bookings.models import BookingState
from floorspot.notifications.models import NotificationRow
from floorspot.notifications.reminders import send_reminders
from tests.support.times import parse_local_time


@pytest.fixture
def create_booking(factory, employee):
    return lambda resource: factory.create_booking(
        employee,
        resource,
        parse_local_time("09:00"),
        parse_local_time("10:00"),
        reminder_at=parse_local_time("08:50"),
    )


@pytest.fixture
def booking(create_booking, desk):
    return create_booking(desk)


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    def run(time):
        clock.freeze(parse_local_time(time))
        run_jobs()

    return run


@pytest.mark.parametrize(
    ("time", "expected_count"), [("08:49:59", 0), ("08:50", 1), ("08:59:59", 1), ("09:00", 0)]
)
def test_reminder_is_sent_only_between_its_time_and_the_start(
    factory, booking, run_jobs_at, time, expected_count
):
    run_jobs_at(time)

    assert len(factory.list_rows(NotificationRow)) == expected_count


def test_reminder_names_booking_resource_and_start(booking, desk, run_jobs_at, event_recorder):
    run_jobs_at("08:50")

    [event] = event_recorder.read_events("notification")
    notification = event["notification"]
    assert notification["kind"] == "bookingReminder"
    assert notification["bookingId"] == str(booking.id)
    assert notification["resourceId"] == str(desk.id)
    assert notification["values"]["resourceName"] == desk.name
    assert notification["values"]["start"] == "2027-01-11T08:00:00Z"


def test_later_run_does_not_repeat_a_reminder(factory, booking, run_jobs_at):
    run_jobs_at("08:50")
    run_jobs_at("08:51")

    assert len(factory.list_rows(NotificationRow)) == 1


@pytest.mark.parametrize("changes", [{"state": BookingState.RELEASED}, {"reminder_at": None}])
def test_released_or_short_notice_booking_gets_no_reminder(factory, booking, run_jobs_at, changes):
    factory.save(booking, **changes)

    run_jobs_at("08:55")

    assert factory.list_rows(NotificationRow) == []


def test_concurrent_workers_send_each_reminder_once(
    factory, floor, create_booking, run_in_transaction
):
    bookings = [create_booking(factory.create_room(floor)) for _ in range(JOB_BATCH_SIZE + 5)]
    now = parse_local_time("08:50")

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: run_in_transaction(send_reminders, now), range(4)))

    reminded_ids = [row.booking_id for row in factory.list_rows(NotificationRow)]
    assert sorted(reminded_ids) == sorted(booking.id for booking in bookings)
