"""No WebSocket event may identify the non-sharing member whose booking caused it."""

import pytest

from floorspot.organisations.models import Role
from floorspot.realtime.events import OrganisationEvent
from floorspot.realtime.publishing import publish_event
from tests.support.sign_in import extract_token
from tests.support.times import parse_local_time


@pytest.fixture
def holder(factory, organisation):
    return factory.create_member(organisation, display_name="Ana Berg")


@pytest.fixture
def run_booking_day(client, factory, clock, run_jobs, floor, desk, holder):
    """Return a function that takes `holder` through every operation on a booking."""
    headers = factory.create_headers(holder)
    other_desk = factory.create_desk(floor)
    factory.create_room(floor)

    def post(path, **body):
        response = client.post(path, json=body, headers=headers)
        assert response.is_success, response.text
        return response.json()["id"]

    def book_desk(start, end):
        start, end = parse_local_time(start).isoformat(), parse_local_time(end).isoformat()
        return post("/bookings", resourceId=str(desk.id), start=start, end=end)

    def run():
        booking_id = book_desk("08:15", "09:00")
        post(f"/bookings/{booking_id}/checkin")
        post(f"/bookings/{booking_id}/extend")
        booking_id = post(f"/bookings/{booking_id}/switch", resourceId=str(other_desk.id))
        post(f"/bookings/{booking_id}/release")
        post("/bookings/panic")
        book_desk("10:00", "11:00")
        for reminder_or_deadline in ["09:50", "10:15"]:
            clock.freeze(parse_local_time(reminder_or_deadline))
            run_jobs()

    return run


@pytest.fixture
def record_events(client, factory, organisation, run_in_transaction):
    """Return a function that returns what a member with `role` receives during `action`."""

    def record(role, action):
        headers = factory.create_headers(factory.create_member(organisation, role=role))
        with client.websocket_connect("/ws") as socket:
            socket.send_json({"token": extract_token(headers), "orgId": str(organisation.id)})
            assert socket.receive_json() == {"type": "ready"}
            action()
            end_marker = OrganisationEvent()
            run_in_transaction(publish_event, end_marker, org_id=organisation.id)
            events = iter(socket.receive_json, end_marker.model_dump())
            return [event for event in events if event["type"] != "ping"]

    return record


@pytest.mark.parametrize("role", Role)
def test_a_non_sharing_holder_causes_only_anonymous_intervals(record_events, run_booking_day, role):
    events = record_events(role, run_booking_day)

    assert {(event["type"], event["colleague"]) for event in events} == {("booking", None)}
    assert {field for event in events for field in event} == {
        "type",
        "floorId",
        "resourceId",
        "start",
        "end",
        "isBusy",
        "colleague",
    }


def test_a_sharing_holder_is_named(factory, holder, record_events, run_booking_day):
    factory.save(holder, share_location=True)

    events = record_events(Role.EMPLOYEE, run_booking_day)

    assert events[0]["colleague"] == {"membershipId": str(holder.id), "displayName": "Ana Berg"}
