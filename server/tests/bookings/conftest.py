import pytest

from tests.support.bookings import BookingClient
from tests.support.times import parse_local_time


@pytest.fixture
def create_client(client, factory, organisation):
    """Return a function that adds a member and returns their client."""
    return lambda **columns: BookingClient(
        client, factory, factory.create_member(organisation, **columns)
    )


@pytest.fixture
def ann(create_client):
    return create_client(display_name="Ann")


@pytest.fixture
def bob(create_client):
    return create_client(display_name="Bob")


@pytest.fixture
def room(factory, floor):
    return factory.create_room(floor)


@pytest.fixture
def other_desk(factory, floor):
    return factory.create_desk(floor)


@pytest.fixture
def set_time(clock):
    """Return a function that freezes the clock at a local time such as "09:07"."""
    return lambda *args, **kwargs: clock.freeze(parse_local_time(*args, **kwargs))
