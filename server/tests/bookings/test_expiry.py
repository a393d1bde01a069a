import pytest

from floorspot.bookings import expiry
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.notifications.models import NotificationKind, NotificationRow
from tests.support.bookings import run_concurrently


@pytest.fixture
def booking(ann, desk):
    return ann.create_booking(desk, "09:00", "17:00")


@pytest.fixture
def get_stored_state(factory):
    return lambda booking: factory.list_rows(BookingRow, BookingRow.id == booking["id"])[0].state


@pytest.fixture
def list_notices(factory):
    is_notice = NotificationRow.kind == NotificationKind.BOOKING_AUTO_RELEASED
    return lambda: factory.list_rows(NotificationRow, is_notice)


@pytest.mark.parametrize(
    ("current_time", "expected_state"),
    [("09:14:59", BookingState.BOOKED), ("09:15", BookingState.AUTO_RELEASED)],
)
def test_job_auto_releases_at_the_deadline(
    booking, set_time, run_jobs, get_stored_state, current_time, expected_state
):
    set_time(current_time)

    run_jobs()

    assert get_stored_state(booking) == expected_state


def test_auto_release_notifies_the_holder(ann, desk, booking, set_time, run_jobs, list_notices):
    set_time("09:15")

    run_jobs()

    [notice] = list_notices()
    assert (notice.user_id, str(notice.booking_id)) == (ann.member.user_id, booking["id"])
    assert notice.values == {"resourceName": desk.name, "start": booking["start"]}


@pytest.mark.parametrize(
    ("current_time", "expected_state"),
    [("16:59:59", BookingState.CHECKED_IN), ("17:00", BookingState.COMPLETED)],
)
def test_job_completes_at_the_end_without_a_notice(
    ann, booking, set_time, run_jobs, get_stored_state, list_notices, current_time, expected_state
):
    set_time("09:00")
    ann.check_in(booking)
    set_time(current_time)

    run_jobs()

    assert get_stored_state(booking) == expected_state
    assert list_notices() == []


def test_job_works_through_several_batches(
    monkeypatch, ann, room, set_time, run_jobs, list_notices
):
    monkeypatch.setattr(expiry, "JOB_BATCH_SIZE", 2)
    for hour in range(10, 15):
        ann.create_booking(room, f"{hour}:00", f"{hour}:30")
    set_time("18:00")

    run_jobs()

    assert len(list_notices()) == 5


def test_concurrent_jobs_and_requests_notify_once(
    ann, bob, desk, booking, set_time, run_jobs, list_notices
):
    set_time("09:16")

    run_concurrently([run_jobs, run_jobs, lambda: bob.create_booking(desk, None, "10:00")])

    assert len(list_notices()) == 1


def test_without_the_job_an_overdue_booking_reads_as_released(ann, bob, floor, booking, set_time):
    set_time("09:16")

    assert [item["state"] for item in ann.list_bookings(scope="past")] == ["autoReleased"]
    assert ann.list_bookings(scope="upcoming") == []
    assert bob.get_availability(floor)["busy"] == []
    assert bob.search("desk", "09:15", "10:00")["totalCount"] == 1


def test_without_the_job_another_member_can_book_the_resource(
    ann, bob, desk, booking, set_time, get_stored_state, list_notices
):
    set_time("09:16")

    bob.create_booking(desk, None, "17:00")

    assert get_stored_state(booking) == BookingState.AUTO_RELEASED
    assert [notice.user_id for notice in list_notices()] == [ann.member.user_id]


def test_without_the_job_the_holder_can_book_another_desk(ann, other_desk, booking, set_time):
    set_time("09:16")

    assert ann.request_booking(other_desk, None, "17:00").status_code == 201


def test_without_the_job_a_finished_booking_frees_the_current_step(ann, bob, desk, set_time):
    ann.create_booking(desk, "08:00", "08:20")
    set_time("08:20")

    assert bob.request_booking(desk, "08:15", "09:00").status_code == 201
