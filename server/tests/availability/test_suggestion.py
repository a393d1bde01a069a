import pytest

from tests.support.bookings import format_local_time
from tests.support.times import parse_local_time


@pytest.mark.parametrize(
    ("busy_range", "expected_start"),
    [
        pytest.param(("10:00", "14:30"), "14:30", id="later is nearer"),
        pytest.param(("14:30", "18:00"), "13:30", id="earlier is nearer"),
        pytest.param(("14:00", "15:00"), "15:00", id="later wins a tie"),
        pytest.param(("10:00", "14:20"), "14:30", id="rounded to a step"),
    ],
)
def test_empty_result_suggests_the_nearest_start(ann, bob, room, busy_range, expected_start):
    bob.create_booking(room, *busy_range)

    page = ann.search("room", "14:00", "15:00")

    assert format_local_time(page["suggestedStart"]) == expected_start


def test_suggestion_is_never_in_the_past(ann, bob, room):
    bob.create_booking(room, "08:00", "16:00")

    assert format_local_time(ann.search("room", "08:00", "09:00")["suggestedStart"]) == "16:00"


def test_suggestion_respects_the_advance_limit(factory, organisation, ann, bob, room):
    factory.save(organisation, max_booking_days=0)
    bob.create_booking(room, "20:00", parse_local_time("00:00", "2027-01-12"))

    assert format_local_time(ann.search("room", "23:00", "23:30")["suggestedStart"]) == "19:30"


def test_suggestion_considers_only_matching_resources(factory, ann, bob, floor, room):
    bob.create_booking(room, "08:00", "12:00")
    bob.create_booking(factory.create_room(floor, capacity=2), "08:00", "10:00")

    assert format_local_time(ann.search("room", minCapacity=4)["suggestedStart"]) == "12:00"


@pytest.mark.parametrize("min_capacity", [1, 100], ids=["one is free", "none matches"])
def test_no_suggestion(ann, room, min_capacity):
    assert ann.search("room", minCapacity=min_capacity)["suggestedStart"] is None
