from datetime import datetime, timedelta

import pytest

from tests.support.bookings import format_local_range, format_local_time, get_error
from tests.support.times import parse_local_time

ACCEPTED = (201, None)


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        ("09:00", "09:15", ACCEPTED),
        ("09:00", "19:00", ACCEPTED),
        ("09:00", "09:20", ACCEPTED),
        ("09:00", "09:14:59", (422, "booking_too_short")),
        ("09:00", "09:00", (422, "booking_too_short")),
        ("10:00", "09:00", (422, "booking_too_short")),
        ("09:00", "19:00:01", (422, "booking_too_long")),
        ("09:05", "10:00", (422, "start_not_on_step")),
        ("09:00:01", "10:00", (422, "start_not_on_step")),
    ],
)
def test_length_and_step(ann, desk, start, end, expected):
    assert get_error(ann.request_booking(desk, start, end)) == expected


def test_current_step_is_a_valid_start_and_is_checked_in(ann, desk, set_time):
    set_time("09:07")

    assert ann.create_booking(desk, "09:00", "10:00")["state"] == "checkedIn"


def test_omitted_start_is_the_current_step(ann, desk, set_time):
    set_time("09:07")

    assert format_local_range(ann.create_booking(desk, None, "10:00")) == "09:00-10:00"


def test_earlier_step_is_refused_with_the_earliest_start(ann, desk, set_time):
    set_time("09:15")

    response = ann.request_booking(desk, "09:00", "10:00")

    assert get_error(response) == (422, "start_in_past")
    assert format_local_time(response.json()["earliestStart"]) == "09:15"


@pytest.mark.parametrize("timezone", ["Europe/Berlin", "America/Los_Angeles", "Asia/Kathmandu"])
@pytest.mark.parametrize("current_time", ["00:00", "23:59"])
def test_advance_limit_counts_local_days(
    factory, organisation, ann, room, set_time, timezone, current_time
):
    factory.save(organisation, timezone=timezone)
    set_time(current_time, "2027-01-10", timezone)
    step = timedelta(minutes=15)
    last_start = parse_local_time("23:45", "2027-01-24", timezone)

    accepted = ann.request_booking(room, last_start, last_start + step)
    refused = ann.request_booking(room, last_start + step, last_start + 2 * step)

    assert accepted.status_code == 201
    assert get_error(refused) == (422, "start_too_far_ahead")
    assert refused.json()["lastDate"] == "2027-01-24"


def test_start_in_the_phones_timezone_is_the_same_instant(ann, desk):
    body = {
        "resourceId": str(desk.id),
        "start": "2027-01-11T17:00:00+09:00",
        "end": "2027-01-11T18:00:00+09:00",
    }

    assert format_local_range(ann.post("/bookings", body).json()) == "09:00-10:00"


@pytest.mark.parametrize("end", ["2027-01-11T10:00:00", "9999-12-31T23:59:59-12:00", "10:00"])
def test_malformed_end_names_the_field(ann, desk, end):
    response = ann.post("/bookings", {"resourceId": str(desk.id), "end": end})

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"] == {"end": "invalid"}


def test_two_hours_from_one_end_at_four_when_summer_time_starts(ann, desk, set_time):
    set_time("12:00", "2027-03-27")
    start = parse_local_time("01:00", "2027-03-28")

    booking = ann.create_booking(desk, start, start + timedelta(hours=2))

    assert format_local_range(booking) == "01:00-04:00"


def test_maximum_length_counts_elapsed_time_when_summer_time_ends(ann, desk, set_time):
    set_time("12:00", "2027-10-30")
    start, end = (parse_local_time(time, "2027-10-31") for time in ("00:00", "10:00"))

    assert get_error(ann.request_booking(desk, start, end)) == (422, "booking_too_long")


def test_extension_is_thirty_elapsed_minutes_when_summer_time_ends(ann, desk, set_time):
    set_time("12:00", "2027-10-30")
    end = datetime.fromisoformat("2027-10-31T02:45+02:00")
    booking = ann.create_booking(desk, end - timedelta(hours=1), end)

    extended = ann.extend(booking).json()

    assert datetime.fromisoformat(extended["end"]) == end + timedelta(minutes=30)


@pytest.mark.parametrize(("current_time", "has_reminder"), [("08:50", True), ("08:51", False)])
def test_reminder_needs_ten_minutes_of_lead_time(ann, desk, set_time, current_time, has_reminder):
    set_time(current_time)

    booking = ann.create_booking(desk, "09:00", "10:00")

    assert booking["reminderAt"] == ("2027-01-11T07:50:00Z" if has_reminder else None)
