from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect

from floorspot.errors import ConflictError
from floorspot.realtime import router
from floorspot.realtime.events import MyBookingsEvent, OrganisationEvent, PeopleEvent
from floorspot.realtime.publishing import disconnect_member, publish_event
from tests.support.sign_in import extract_token


@pytest.fixture
def open_socket(client):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(client.websocket_connect("/ws"))


@pytest.fixture
def subscribe(open_socket):
    def subscribe_with(headers):
        socket = open_socket()
        socket.send_json({"token": extract_token(headers), "orgId": headers["X-Org-Id"]})
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return subscribe_with


@pytest.fixture
def read_event_types(run_in_transaction):
    """Return a function that reads a member's socket up to a marker event that it publishes."""

    def read(socket, member):
        run_in_transaction(
            publish_event, OrganisationEvent(), org_id=member.org_id, user_id=member.user_id
        )
        event_types = iter(lambda: socket.receive_json()["type"], "organisation")
        return [event_type for event_type in event_types if event_type != "ping"]

    return read


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(socket.receive_json, None))
    return disconnect.value.code


def test_connection_marks_only_the_opened_membership(factory, subscribe, organisation):
    opened = factory.create_member(organisation, has_signed_in=False)
    other = factory.create_member(factory.create_organisation(), opened.email, has_signed_in=False)

    subscribe(factory.create_headers(opened))

    assert [factory.reload(member).has_signed_in for member in (opened, other)] == [True, False]


def test_organisation_event_reaches_only_its_members(
    factory, subscribe, read_event_types, run_in_transaction, employee, employee_headers
):
    outsider = factory.create_member(factory.create_organisation())
    member_socket = subscribe(employee_headers)
    outsider_socket = subscribe(factory.create_headers(outsider))

    run_in_transaction(publish_event, PeopleEvent(), org_id=employee.org_id)

    assert read_event_types(member_socket, employee) == ["people"]
    assert read_event_types(outsider_socket, outsider) == []


def test_member_event_skips_colleagues(
    subscribe, read_event_types, run_in_transaction, employee, admin, admin_headers
):
    colleague_socket = subscribe(admin_headers)

    run_in_transaction(
        publish_event, MyBookingsEvent(), org_id=employee.org_id, user_id=employee.user_id
    )

    assert read_event_types(colleague_socket, admin) == []


def test_user_event_reaches_the_user_in_another_organisation(
    factory, subscribe, read_event_types, run_in_transaction, employee
):
    other_membership = factory.create_member(factory.create_organisation(), email=employee.email)
    socket = subscribe(factory.create_headers(other_membership))

    run_in_transaction(publish_event, MyBookingsEvent(), user_id=employee.user_id)

    assert read_event_types(socket, other_membership) == ["myBookings"]


def test_event_of_a_rolled_back_transaction_is_not_sent(
    subscribe, read_event_types, run_in_transaction, employee, employee_headers
):
    async def publish_and_fail(session):
        await publish_event(session, PeopleEvent(), org_id=employee.org_id)
        raise ConflictError

    socket = subscribe(employee_headers)
    with pytest.raises(ConflictError):
        run_in_transaction(publish_and_fail)

    assert read_event_types(socket, employee) == []


def test_event_without_recipient_is_refused(run_in_transaction):
    with pytest.raises(ValueError, match="org_id"):
        run_in_transaction(publish_event, PeopleEvent())


def test_sign_out_closes_only_that_sessions_socket(
    client, factory, subscribe, read_event_types, employee, employee_headers
):
    socket = subscribe(employee_headers)
    other_device_socket = subscribe(factory.create_headers(employee))

    client.post("/auth/logout", headers=employee_headers)

    assert receive_close_code(socket) == 4401
    assert read_event_types(other_device_socket, employee) == []


def test_membership_change_closes_the_socket(
    subscribe, run_in_transaction, employee, employee_headers
):
    socket = subscribe(employee_headers)

    run_in_transaction(disconnect_member, org_id=employee.org_id, user_id=employee.user_id)

    assert receive_close_code(socket) == 4403


def test_invalid_token_closes_with_4401(open_socket):
    socket = open_socket()
    socket.send_json({"token": "invalid"})

    assert receive_close_code(socket) == 4401


def test_foreign_organisation_closes_with_4403(open_socket, employee_headers):
    socket = open_socket()
    socket.send_json({"token": extract_token(employee_headers), "orgId": str(uuid4())})

    assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("message", [{"text": "hello"}, {"text": "{}"}, {"bytes": b"{}"}])
def test_malformed_handshake_closes_with_1008(open_socket, message):
    socket = open_socket()
    socket.send({"type": "websocket.receive", **message})

    assert receive_close_code(socket) == 1008


def test_missing_handshake_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    assert receive_close_code(open_socket()) == 1013
