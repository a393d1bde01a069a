"""The booking routes as one member calls them, and helpers for concurrent requests."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from threading import Barrier
from zoneinfo import ZoneInfo

from tests.support.times import parse_local_time


def format_instant(value):
    """Return ISO 8601 for a datetime, or for a local time of the test day such as "09:00"."""
    return (value if isinstance(value, datetime) else parse_local_time(value)).isoformat()


def format_local_time(text):
    """Return an instant of a response as a Berlin wall-clock time such as "09:00"."""
    return datetime.fromisoformat(text).astimezone(ZoneInfo("Europe/Berlin")).strftime("%H:%M")


def format_local_range(item):
    return f"{format_local_time(item['start'])}-{format_local_time(item['end'])}"


def get_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(functions):
    """Call each function in its own thread, all at once, and return their results."""
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


class BookingClient:
    def __init__(self, client, factory, member):
        self.member = member
        self._client = client
        self._headers = factory.create_headers(member)

    def get(self, path, **params):
        return self._client.get(path, params=params, headers=self._headers)

    def post(self, path, body=None, idempotency_key=None):
        key_header = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return self._client.post(path, json=body, headers=self._headers | key_header)

    def request_booking(self, resource, start, end, **options):
        body = {"resourceId": str(resource.id), "end": format_instant(end)}
        if start is not None:
            body["start"] = format_instant(start)
        return self.post("/bookings", body, **options)

    def create_booking(self, resource, start, end):
        """Return the booking that a request must create."""
        response = self.request_booking(resource, start, end)
        assert response.status_code == 201, response.text
        return response.json()

    def request_panic(self, floor, **options):
        return self.post("/bookings/panic", {"floorId": str(floor.id)}, **options)

    def check_in(self, booking, **options):
        return self.post(f"/bookings/{booking['id']}/checkin", **options)

    def release(self, booking, **options):
        return self.post(f"/bookings/{booking['id']}/release", **options)

    def extend(self, booking, **options):
        return self.post(f"/bookings/{booking['id']}/extend", **options)

    def switch(self, booking, desk, **options):
        return self.post(
            f"/bookings/{booking['id']}/switch", {"resourceId": str(desk.id)}, **options
        )

    def list_bookings(self, **params):
        return self.get("/bookings", mine=1, **params).json()["items"]

    def get_availability(self, floor, **params):
        return self.get(f"/floors/{floor.id}/availability", **params).json()

    def get_for_range(self, path, start="09:00", end="10:00", **params):
        return self.get(path, start=format_instant(start), end=format_instant(end), **params)

    def search(self, resource_type, *time_range, **params):
        response = self.get_for_range(
            "/resources/search", *time_range, type=resource_type, **params
        )
        assert response.status_code == 200, response.text
        return response.json()
