import pytest

from tests.support.bookings import format_local_range, run_concurrently


def test_repeated_creation_returns_the_first_booking(ann, desk):
    first = ann.request_booking(desk, "09:00", "10:00", idempotency_key="tap")
    second = ann.request_booking(desk, "09:00", "10:00", idempotency_key="tap")

    assert (second.status_code, second.json()) == (201, first.json())
    assert len(ann.list_bookings()) == 1


def test_simultaneous_panic_requests_with_one_key_book_once(factory, ann, floor):
    for _ in range(3):
        factory.create_room(floor)

    responses = run_concurrently([lambda: ann.request_panic(floor, idempotency_key="tap")] * 3)

    assert [response.json() for response in responses] == ann.list_bookings() * 3


def test_repeated_extension_extends_once(ann, desk):
    booking = ann.create_booking(desk, "09:00", "10:00")

    ann.extend(booking, idempotency_key="tap")
    ann.extend(booking, idempotency_key="tap")

    assert format_local_range(ann.list_bookings()[0]) == "09:00-10:30"


@pytest.mark.parametrize("action", ["checkin", "release", "switch"])
def test_repeated_action_returns_the_first_result(ann, desk, other_desk, action):
    booking = ann.create_booking(desk, "08:15", "10:00")
    path, body = f"/bookings/{booking['id']}/{action}", {"resourceId": str(other_desk.id)}

    first, second = (ann.post(path, body, idempotency_key="tap") for _ in range(2))

    assert (second.status_code, second.json()) == (200, first.json())


def test_refused_request_can_be_retried_with_its_key(ann, bob, desk):
    blocking_booking = bob.create_booking(desk, "09:00", "10:00")
    ann.request_booking(desk, "09:00", "10:00", idempotency_key="tap")
    bob.release(blocking_booking)

    assert ann.request_booking(desk, "09:00", "10:00", idempotency_key="tap").status_code == 201
