"""Concurrent transactions in one server process. A deadlock would show as status 503."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import psycopg
import pytest

from dev.server_process import wait_until
from floorspot.bookings.models import BookingRow
from tests.support.bookings import get_error, run_concurrently

CREATED = (201, None)
LOCK_RESOURCES_SQL = "SELECT 1 FROM resources FOR NO KEY UPDATE"


def count_results(responses):
    return Counter(map(get_error, responses))


@pytest.fixture
def run_during_transaction(database_url):
    """Return a function that runs `sql`, starts `requests`, and commits once all are blocked."""

    def run(sql, parameters, *requests):
        with (
            ThreadPoolExecutor(len(requests)) as executor,
            psycopg.connect(database_url) as connection,
            psycopg.connect(database_url, autocommit=True) as observer,
        ):
            connection.execute(sql, parameters)
            futures = [executor.submit(request) for request in requests]
            blocked_sql = """SELECT 1 FROM pg_stat_activity
                WHERE datname = current_database() AND wait_event_type = 'Lock'"""
            wait_until(lambda: observer.execute(blocked_sql).rowcount == len(requests))
            connection.commit()
            return [future.result() for future in futures]

    return run


def test_one_member_requesting_several_desks_gets_one(factory, ann, floor):
    desks = [factory.create_desk(floor) for _ in range(4)]

    responses = run_concurrently(
        [partial(ann.request_booking, desk, "09:00", "10:00") for desk in desks]
    )

    assert count_results(responses) == {CREATED: 1, (409, "desk_conflict"): 3}


def test_two_requests_during_an_uncommitted_release_give_one_booking(
    create_client, ann, desk, run_during_transaction
):
    booking = ann.create_booking(desk, "09:00", "10:00")
    members = [create_client(), create_client()]

    responses = run_during_transaction(
        "UPDATE bookings SET state = 'released' WHERE id = %s",
        [booking["id"]],
        *(partial(member.request_booking, desk, "09:00", "10:00") for member in members),
    )

    assert count_results(responses) == {CREATED: 1, (409, "resource_conflict"): 1}


@pytest.mark.parametrize(
    ("assignment", "expected"),
    [
        ("deleted_at = now()", (404, "not_found")),
        ("status = 'outOfService'", (409, "resource_out_of_service")),
    ],
)
def test_request_sees_a_concurrent_change_to_the_resource(
    ann, desk, run_during_transaction, assignment, expected
):
    [response] = run_during_transaction(
        f"UPDATE resources SET {assignment} WHERE id = %s",
        [desk.id],
        partial(ann.request_booking, desk, "09:00", "10:00"),
    )

    assert get_error(response) == expected


@pytest.mark.parametrize("assignment", ["deleted_at = now()", "bookable = false", "type = 'desk'"])
def test_panic_skips_a_room_that_changes_concurrently(
    factory, ann, floor, room, run_during_transaction, assignment
):
    larger_room = factory.create_room(floor, capacity=20)

    [response] = run_during_transaction(
        f"{LOCK_RESOURCES_SQL}; UPDATE resources SET {assignment} WHERE capacity < 20",
        [],
        partial(ann.request_panic, floor),
    )

    assert response.json()["resourceId"] == str(larger_room.id)


def test_panic_waits_for_the_only_free_room(ann, floor, room, run_during_transaction):
    [response] = run_during_transaction(LOCK_RESOURCES_SQL, [], partial(ann.request_panic, floor))

    assert response.json()["resourceId"] == str(room.id)


def test_member_removed_concurrently_gets_no_booking(ann, desk, run_during_transaction):
    [response] = run_during_transaction(
        "UPDATE memberships SET deleted_at = now() WHERE id = %s",
        [ann.member.id],
        partial(ann.request_booking, desk, "09:00", "10:00"),
    )

    assert get_error(response) == (403, "no_membership")


def test_member_who_stops_sharing_concurrently_is_not_named(
    create_client, desk, run_during_transaction, event_recorder
):
    member = create_client(share_location=True)

    run_during_transaction(
        "UPDATE memberships SET share_location = false WHERE id = %s",
        [member.member.id],
        partial(member.create_booking, desk, "09:00", "10:00"),
    )

    assert [event["colleague"] for event in event_recorder.read_events("booking")] == [None]


def test_check_in_does_not_undo_a_concurrent_auto_release(
    ann, desk, set_time, run_during_transaction
):
    booking = ann.create_booking(desk, "09:00", "10:00")
    set_time("09:14:59")

    [response] = run_during_transaction(
        "UPDATE bookings SET state = 'autoReleased' WHERE id = %s",
        [booking["id"]],
        partial(ann.check_in, booking),
    )

    assert get_error(response) == (409, "check_in_closed")


def test_members_switching_to_each_others_desks_do_not_deadlock(
    ann, bob, desk, other_desk, run_during_transaction
):
    first = ann.create_booking(desk, "09:00", "10:00")
    second = bob.create_booking(other_desk, "09:00", "10:00")

    responses = run_during_transaction(
        LOCK_RESOURCES_SQL,
        [],
        partial(ann.switch, first, other_desk),
        partial(bob.switch, second, desk),
    )

    assert count_results(responses) == {(409, "resource_conflict"): 2}


def test_extension_and_booking_of_the_same_time_do_not_both_succeed(ann, bob, desk):
    booking = ann.create_booking(desk, "09:00", "10:00")

    responses = run_concurrently(
        [partial(ann.extend, booking), partial(bob.request_booking, desk, "10:00", "11:00")]
    )

    assert count_results(responses)[409, "resource_conflict"] == 1


@pytest.mark.parametrize("request_count", [50, 10])
def test_concurrent_panic_requests_fill_ten_rooms(factory, create_client, floor, request_count):
    rooms = [factory.create_room(floor) for _ in range(10)]
    members = [create_client() for _ in range(request_count)]

    responses = run_concurrently([partial(member.request_panic, floor) for member in members])

    expected = Counter({CREATED: 10, (409, "no_room_available"): request_count - 10})
    assert count_results(responses) == expected
    booked_ids = [booking.resource_id for booking in factory.list_rows(BookingRow)]
    assert sorted(booked_ids) == sorted(room.id for room in rooms)
