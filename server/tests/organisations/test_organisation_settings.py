import pytest


@pytest.fixture
def update_organisation(client, admin_headers):
    return lambda **body: client.patch("/admin/organisation", json=body, headers=admin_headers)


def test_members_see_the_new_settings(client, update_organisation, employee_headers):
    changes = {
        "name": "Southwind",
        "timezone": "Asia/Tokyo",
        "maxBookingDays": 30,
        "autoReleaseMinutes": 20,
    }

    update_organisation(**changes)

    [membership] = client.get("/me", headers=employee_headers).json()["memberships"]
    assert membership["organisation"] == {"id": membership["orgId"], **changes}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("timezone", "Berlin", "invalid_timezone"),
        ("maxBookingDays", 0, "too_small"),
        ("maxBookingDays", 366, "too_large"),
        ("autoReleaseMinutes", 4, "too_small"),
        ("name", "", "required"),
    ],
)
def test_bad_input_names_its_field(update_organisation, field, value, expected_code):
    assert update_organisation(**{field: value}).json()["fields"] == {field: expected_code}


def test_change_reaches_open_apps(update_organisation, event_recorder):
    update_organisation(maxBookingDays=7)

    assert event_recorder.read_events() == [{"type": "organisation"}]


def test_timezones_come_with_country_and_current_offset(client, admin_headers):
    timezones = client.get("/admin/timezones", headers=admin_headers).json()

    assert {"name": "Europe/Berlin", "country": "Germany", "utcOffsetMinutes": 60} in timezones


def test_timezone_rules_come_from_the_pinned_package(client, admin_headers):
    timezones = client.get("/admin/timezones", headers=admin_headers).json()

    # Timezone files from before 2026 still put Vancouver at UTC-8 in January 2027.
    assert {"name": "America/Vancouver", "country": "Canada", "utcOffsetMinutes": -420} in timezones
