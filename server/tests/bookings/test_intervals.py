from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from floorspot.bookings.intervals import ceil_to_step, floor_to_step, get_day_interval


@pytest.mark.parametrize(
    ("instant", "expected_floor", "expected_ceiling"),
    [
        ("09:00:00Z", "09:00Z", "09:00Z"),
        ("09:00:00.000001Z", "09:00Z", "09:15Z"),
        ("09:14:59Z", "09:00Z", "09:15Z"),
        ("09:07:00+05:45", "09:00+05:45", "09:15+05:45"),
    ],
)
def test_instants_round_to_steps(instant, expected_floor, expected_ceiling):
    value = datetime.fromisoformat(f"2027-01-11T{instant}")

    assert floor_to_step(value) == datetime.fromisoformat(f"2027-01-11T{expected_floor}")
    assert ceil_to_step(value) == datetime.fromisoformat(f"2027-01-11T{expected_ceiling}")


@pytest.mark.parametrize(
    ("local_date", "timezone", "expected_hour_count"),
    [
        (date(2027, 1, 11), "Europe/Berlin", 24),
        (date(2027, 3, 28), "Europe/Berlin", 23),
        (date(2027, 10, 31), "Europe/Berlin", 25),
        # Santiago skips midnight, so this day starts at 01:00.
        (date(2027, 9, 5), "America/Santiago", 23),
    ],
)
def test_local_day_length_follows_offset_changes(local_date, timezone, expected_hour_count):
    day = get_day_interval(local_date, ZoneInfo(timezone))

    assert day.duration == timedelta(hours=expected_hour_count)
