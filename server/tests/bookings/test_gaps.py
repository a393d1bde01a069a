from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from floorspot.bookings.gaps import find_next_gap, find_next_step, find_previous_step
from floorspot.bookings.intervals import Interval

HALF_HOUR = timedelta(minutes=30)
MIDNIGHT = datetime(2027, 1, 11, tzinfo=UTC)


def parse_time(text):
    return datetime.fromisoformat(f"2027-01-11T{text}Z")


def parse_intervals(*texts):
    return [Interval(*map(parse_time, text.split("-"))) for text in texts]


def test_next_gap_is_the_lower_bound_when_nothing_is_busy():
    assert find_next_gap([], parse_time("09:07"), HALF_HOUR) == parse_time("09:07")


def test_next_gap_may_end_where_a_booking_starts():
    busy = parse_intervals("09:00-10:00", "10:30-11:00")

    assert find_next_gap(busy, parse_time("09:07"), HALF_HOUR) == parse_time("10:00")


def test_next_gap_skips_a_gap_shorter_than_the_duration():
    busy = parse_intervals("09:00-10:00", "10:15-11:00")

    assert find_next_gap(busy, parse_time("09:07"), HALF_HOUR) == parse_time("11:00")


def test_next_step_skips_a_gap_that_fits_only_between_steps():
    busy = parse_intervals("09:37-10:07", "10:40-11:00")

    assert find_next_step(busy, parse_time("09:40"), HALF_HOUR) == parse_time("11:00")


def test_previous_step_ends_before_a_booking_that_starts_between_steps():
    busy = parse_intervals("09:37-10:07")

    assert find_previous_step(busy, parse_time("09:45"), HALF_HOUR) == parse_time("09:00")


def convert_minutes(minute_count):
    return MIDNIGHT + timedelta(minutes=minute_count)


@given(
    boundaries=st.lists(st.integers(0, 600), unique=True, max_size=12).map(sorted),
    requested=st.integers(0, 600).map(convert_minutes),
    duration=st.integers(15, 120).map(lambda minute_count: timedelta(minutes=minute_count)),
)
def test_step_searches_agree_with_an_exhaustive_search(boundaries, requested, duration):
    instants = [convert_minutes(boundary) for boundary in boundaries]
    busy = [Interval(*pair) for pair in zip(instants[::2], instants[1::2], strict=False)]
    free_steps = [
        step
        for step in map(convert_minutes, range(-150, 750, 15))
        if not any(step < end and step + duration > start for start, end in busy)
    ]

    expected_next = min(step for step in free_steps if step >= requested)
    expected_previous = max(step for step in free_steps if step <= requested)
    assert find_next_step(busy, requested, duration) == expected_next
    assert find_previous_step(busy, requested, duration) == expected_previous
