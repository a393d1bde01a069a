from tests.bookings.conftest import ann, bob, create_client, other_desk, room, set_time

__all__ = ["ann", "bob", "create_client", "other_desk", "room", "set_time"]
