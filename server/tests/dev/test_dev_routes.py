import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from floorspot.bookings.models import BookingState
from tests.support.times import parse_local_time

LAN_CLIENT = ("192.168.1.20", 50000)


@pytest.fixture(scope="module")
def dev_app(database_url):
    return create_dev_app(database_url, run_jobs=False)


@pytest.fixture(scope="module")
def loopback_client(dev_app):
    with TestClient(dev_app, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/dev/mail"), ("PUT", "/dev/clock"), ("POST", "/dev/organisations")],
)
def test_lan_client_is_refused(dev_app, method, path):
    assert TestClient(dev_app, client=LAN_CLIENT).request(method, path).status_code == 403


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("http://localhost.example.com", False),
        ("https://example.com", False),
    ],
)
def test_cors_admits_only_local_previews(loopback_client, origin, is_allowed):
    response = loopback_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_mail_lists_one_recipients_messages_newest_first(factory, loopback_client):
    for email, language in [("ann", "en"), ("bob", "en"), ("ann", "de")]:
        body = {"email": f"{email}@example.com", "language": language}
        loopback_client.post("/auth/code", json=body)

    messages = loopback_client.get("/dev/mail", params={"to": "Ann@example.com"}).json()

    assert [message["text"].split()[0] for message in messages] == ["Dein", "Your"]


def test_setting_the_clock_runs_due_jobs(factory, loopback_client, employee, desk):
    booking = factory.create_booking(
        employee, desk, parse_local_time("09:00"), parse_local_time("10:00")
    )

    loopback_client.put("/dev/clock", json={"now": parse_local_time("09:15").isoformat()})

    assert factory.reload(booking).state == BookingState.AUTO_RELEASED
