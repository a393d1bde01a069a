import pytest

from floorspot.bookings.models import BookingState
from tests.support.times import TODAY, parse_local_time


@pytest.fixture
def colleague(factory, organisation):
    return factory.create_member(organisation, display_name="Ana", share_location=True)


@pytest.fixture
def create_booking(factory, colleague):
    def create(resource, start, end, day=TODAY, **columns):
        start, end = parse_local_time(start, day), parse_local_time(end, day)
        return factory.create_booking(colleague, resource, start, end, **columns)

    return create


@pytest.fixture
def get_desk(client, viewer_headers, colleague):
    return lambda: client.get(f"/people/{colleague.id}", headers=viewer_headers).json()["desk"]


@pytest.fixture
def get_count(client, viewer_headers):
    return lambda: client.get("/people/in-today-count", headers=viewer_headers).json()["count"]


def test_a_search_result_has_the_desk(client, viewer_headers, create_booking, floor, desk):
    create_booking(desk, "09:00", "17:00")

    [person] = client.get("/people?q=ana", headers=viewer_headers).json()["items"]

    assert person["desk"] == {
        "resourceId": str(desk.id),
        "name": desk.name,
        "floorId": str(floor.id),
        "floorName": floor.name,
        "start": "2027-01-11T08:00:00Z",
        "end": "2027-01-11T16:00:00Z",
    }


@pytest.mark.parametrize(
    ("time", "expected_name"),
    [("08:00", "Morning"), ("11:59", "Morning"), ("12:00", "Afternoon"), ("16:59", "Afternoon")],
)
def test_shows_the_current_desk_else_the_next(
    factory, clock, floor, create_booking, get_desk, time, expected_name
):
    for name, start, end in [("Afternoon", "13:00", "17:00"), ("Morning", "09:00", "12:00")]:
        desk = factory.create_desk(floor, name=name)
        create_booking(desk, start, end, state=BookingState.CHECKED_IN)
    clock.freeze(parse_local_time(time))

    assert get_desk()["name"] == expected_name


def test_hides_the_desk_without_sharing(factory, colleague, desk, create_booking, get_desk):
    create_booking(desk, "09:00", "17:00")
    factory.save(colleague, share_location=False)

    assert get_desk() is None


def test_hides_a_room(factory, floor, create_booking, get_desk):
    create_booking(factory.create_room(floor), "09:00", "10:00")

    assert get_desk() is None


def test_hides_a_released_desk(desk, create_booking, get_desk):
    create_booking(desk, "09:00", "17:00", state=BookingState.RELEASED)

    assert get_desk() is None


def test_hides_a_missed_check_in_before_the_job_runs(clock, desk, create_booking, get_desk):
    create_booking(desk, "09:00", "17:00")
    clock.freeze(parse_local_time("09:15"))

    assert get_desk() is None


def test_today_ends_at_the_organisations_midnight(desk, create_booking, get_desk):
    create_booking(desk, "00:00", "08:00", day="2027-01-12")

    assert get_desk() is None


def test_in_today_lists_members_with_a_shared_desk(desk, create_booking, search_names):
    create_booking(desk, "09:00", "17:00")

    assert search_names(filter="inToday") == ["Ana"]


def test_in_today_omits_members_who_do_not_share(
    factory, colleague, desk, create_booking, search_names, get_count
):
    create_booking(desk, "09:00", "17:00")
    factory.save(colleague, share_location=False)

    assert (search_names(filter="inToday"), get_count()) == ([], 0)


def test_counts_a_member_with_two_desks_once(desk, create_booking, get_count):
    create_booking(desk, "09:00", "12:00")
    create_booking(desk, "13:00", "17:00")

    assert get_count() == 1


def test_the_count_omits_other_organisations(client, factory, desk, create_booking):
    create_booking(desk, "09:00", "17:00")
    headers = factory.create_headers(factory.create_member(factory.create_organisation()))

    assert client.get("/people/in-today-count", headers=headers).json() == {"count": 0}
