import pytest

from floorspot.bookings.cancellation import (
    count_active_bookings,
    end_member_bookings,
    end_resource_bookings,
    notify_out_of_service,
)
from floorspot.notifications.models import NotificationRow
from tests.support.bookings import format_local_range


@pytest.fixture(autouse=True)
def _create_overdue_running_and_future_bookings(ann, room, set_time):
    ann.create_booking(room, "08:15", "09:00")
    running = ann.create_booking(room, "09:00", "10:00")
    ann.create_booking(room, "11:00", "12:00")
    ann.release(ann.create_booking(room, "13:00", "14:00"))
    set_time("09:00")
    ann.check_in(running)
    set_time("09:20")


def summarize_bookings(member):
    return [(format_local_range(item), item["state"]) for item in reversed(member.list_bookings())]


def list_notification_kinds(factory):
    return sorted(row.kind for row in factory.list_rows(NotificationRow))


ENDED_BOOKINGS = [
    ("08:15-09:00", "autoReleased"),
    ("09:00-09:20", "completed"),
    ("11:00-12:00", "released"),
    ("13:00-14:00", "released"),
]


def test_count_includes_running_and_future_bookings(run_in_transaction, clock, floor, room, desk):
    def count_bookings(**scope):
        return run_in_transaction(count_active_bookings, clock.now(), **scope)

    assert count_bookings(resource_ids=[room.id]) == 2
    assert count_bookings(floor_ids=[floor.id]) == 2
    assert count_bookings(resource_ids=[desk.id]) == 0


def test_ending_a_resources_bookings_notifies_their_holders(
    factory, run_in_transaction, clock, ann, room
):
    run_in_transaction(end_resource_bookings, [room.id], clock.now())

    assert summarize_bookings(ann) == ENDED_BOOKINGS
    assert list_notification_kinds(factory) == ["bookingAutoReleased"] + ["resourceDeleted"] * 2


def test_ending_a_members_bookings_spares_other_members(run_in_transaction, clock, ann, bob, room):
    other_booking = bob.create_booking(room, "15:00", "16:00")

    run_in_transaction(end_member_bookings, ann.member.id, clock.now())

    assert summarize_bookings(ann) == ENDED_BOOKINGS
    assert bob.list_bookings() == [other_booking]


def test_out_of_service_notifies_and_keeps_the_bookings(
    factory, run_in_transaction, clock, ann, room
):
    bookings = ann.list_bookings()

    run_in_transaction(notify_out_of_service, room.id, clock.now())

    assert ann.list_bookings() == bookings
    assert list_notification_kinds(factory).count("resourceOutOfService") == 2
