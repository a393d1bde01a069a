import pytest

from tests.support.times import parse_local_time


@pytest.fixture
def future_booking(factory, employee, desk):
    return factory.create_booking(
        employee, desk, parse_local_time("09:00"), parse_local_time("10:00")
    )


@pytest.fixture
def list_notification_kinds(client, employee_headers):
    return lambda: [
        item["kind"]
        for item in client.get("/notifications", headers=employee_headers).json()["items"]
    ]
