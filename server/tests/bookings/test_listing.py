import pytest

from tests.support.bookings import format_local_time, get_error
from tests.support.times import parse_local_time


@pytest.fixture
def four_bookings(ann, room, set_time):
    """At 10:00, the bookings at 08:00 and 13:00 are past; those at 11:00 and 12:00 are not."""
    for hour in ("12", "08", "11"):
        ann.create_booking(room, f"{hour}:00", f"{hour}:30")
    ann.release(ann.create_booking(room, "13:00", "13:30"))
    set_time("10:00")


@pytest.mark.usefixtures("four_bookings")
@pytest.mark.parametrize(
    ("params", "expected_starts"),
    [
        ({"scope": "upcoming"}, ["11:00", "12:00"]),
        ({"scope": "past"}, ["13:00", "08:00"]),
        ({}, ["13:00", "12:00", "11:00", "08:00"]),
    ],
)
def test_pages_follow_the_order_of_the_scope(ann, params, expected_starts):
    pages = [ann.get("/bookings", limit=1, **params).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(ann.get("/bookings", limit=1, cursor=cursor, **params).json())

    assert [format_local_time(page["items"][0]["start"]) for page in pages] == expected_starts


def test_bookings_with_equal_starts_are_split_across_pages(ann, desk, room):
    created = [ann.create_booking(resource, "09:00", "10:00") for resource in (desk, room)]

    first_page = ann.get("/bookings", limit=1).json()
    listed = first_page["items"] + ann.list_bookings(cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in listed) == sorted(item["id"] for item in created)


def test_running_booking_is_upcoming_west_of_utc(factory, organisation, ann, desk, set_time):
    timezone = "America/Chicago"
    factory.save(organisation, timezone=timezone)
    set_time("09:00", timezone=timezone)
    booking = ann.create_booking(desk, None, parse_local_time("13:00", timezone=timezone))
    set_time("11:53", timezone=timezone)

    assert ann.list_bookings(scope="upcoming") == [booking]


def test_bookings_of_other_members_are_not_listed(ann, bob, desk):
    bob.create_booking(desk, "09:00", "10:00")

    assert ann.list_bookings() == []


@pytest.mark.parametrize("params", [{"mine": 0}, {"cursor": "abc"}, {"scope": "all"}])
def test_invalid_parameter_is_named(ann, params):
    response = ann.get("/bookings", **params)

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fields"].keys() == params.keys()
