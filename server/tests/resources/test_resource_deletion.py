from uuid import uuid4

import pytest

from floorspot.bookings.models import BookingState
from floorspot.faults.models import FaultStatus


@pytest.fixture
def delete_desk(client, desk, admin_headers):
    return lambda: client.delete(f"/admin/resources/{desk.id}", headers=admin_headers)


@pytest.fixture
def delete_batch(client, admin_headers):
    return lambda *ids: client.post(
        "/admin/resources/batch-delete", json={"ids": list(map(str, ids))}, headers=admin_headers
    )


def test_deleted_resource_is_not_found(client, delete_desk, desk, employee_headers):
    delete_desk()

    assert client.get(f"/resources/{desk.id}", headers=employee_headers).status_code == 404


def test_impact_counts_the_bookings(client, desk, future_booking, admin_headers):
    response = client.get(f"/admin/resources/{desk.id}/deletion-impact", headers=admin_headers)

    assert response.json() == {"bookingCount": 1}


def test_future_booking_is_released(delete_desk, factory, future_booking):
    delete_desk()

    assert factory.reload(future_booking).state == BookingState.RELEASED


def test_running_booking_ends_now(delete_desk, factory, clock, future_booking):
    factory.save(future_booking, state=BookingState.CHECKED_IN)
    clock.advance(minutes=90)

    delete_desk()

    booking = factory.reload(future_booking)
    assert (booking.state, booking.end) == (BookingState.COMPLETED, clock.now())


def test_holder_is_notified(delete_desk, future_booking, list_notification_kinds):
    delete_desk()

    assert list_notification_kinds() == ["resourceDeleted"]


def test_open_faults_close(delete_desk, factory, employee, desk):
    fault = factory.create_fault(employee, desk)

    delete_desk()

    assert factory.reload(fault).status == FaultStatus.RESOLVED


def test_batch_deletes_every_resource(client, delete_batch, factory, floor, desk, admin_headers):
    delete_batch(desk.id, desk.id, factory.create_room(floor).id)

    assert client.get(f"/floors/{floor.id}/resources", headers=admin_headers).json() == []


def test_batch_with_an_unknown_id_deletes_nothing(delete_batch, factory, desk):
    assert delete_batch(desk.id, uuid4()).status_code == 404
    assert factory.reload(desk).deleted_at is None
