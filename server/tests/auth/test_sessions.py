from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from floorspot.auth.models import AuthSessionRow
from floorspot.auth.sessions import create_auth_session
from floorspot.auth.tokens import encode_token

MEMBER_ROUTE = "/notifications"


def create_auth_session_row(factory, member, lifetime):
    row = AuthSessionRow(user_id=member.user_id, expires_at=datetime.now(UTC) + lifetime)
    return factory.save(row)


def get_error(response):
    return response.status_code, response.json()["code"]


def test_session_lasts_ninety_days(factory, settings, run_in_transaction):
    run_in_transaction(create_auth_session, "ann@example.com", settings.secret_key)

    [row] = factory.list_rows(AuthSessionRow)
    assert round((row.expires_at - datetime.now(UTC)) / timedelta(days=1)) == 90


@pytest.mark.parametrize("path", ["/me", MEMBER_ROUTE])
def test_sign_out_revokes_the_token(client, employee_headers, path):
    client.post("/auth/logout", headers=employee_headers)

    assert get_error(client.get(path, headers=employee_headers)) == (401, "unauthenticated")


def test_sign_out_leaves_other_devices_signed_in(client, factory, employee, employee_headers):
    client.post("/auth/logout", headers=factory.create_headers(employee))

    assert client.get("/me", headers=employee_headers).status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not.a.token", "Basic YTpi"])
def test_malformed_authorization_gives_401(client, authorization):
    assert client.get("/me", headers={"Authorization": authorization}).status_code == 401


def test_expired_token_gives_401(client, factory, settings, employee):
    row = create_auth_session_row(factory, employee, timedelta(seconds=-1))
    token = encode_token(row, settings.secret_key)

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_token_signed_with_another_key_gives_401(client, factory, employee):
    row = create_auth_session_row(factory, employee, timedelta(days=1))
    token = encode_token(row, SecretStr("x" * 32))

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_job_prunes_only_expired_sessions(factory, employee, run_jobs):
    create_auth_session_row(factory, employee, timedelta(seconds=-1))
    valid_row = create_auth_session_row(factory, employee, timedelta(days=1))

    run_jobs()

    assert [row.id for row in factory.list_rows(AuthSessionRow)] == [valid_row.id]


def test_org_header_is_optional_with_one_membership(client, employee_headers):
    del employee_headers["X-Org-Id"]

    assert client.get(MEMBER_ROUTE, headers=employee_headers).status_code == 200


def test_org_header_is_required_with_two_memberships(client, factory, employee, employee_headers):
    factory.create_member(factory.create_organisation(), email=employee.email)
    del employee_headers["X-Org-Id"]

    response = client.get(MEMBER_ROUTE, headers=employee_headers)

    assert get_error(response) == (400, "organisation_required")


def test_foreign_organisation_gives_403(client, factory, employee_headers):
    employee_headers["X-Org-Id"] = str(factory.create_organisation().id)

    assert get_error(client.get(MEMBER_ROUTE, headers=employee_headers)) == (403, "no_membership")


def test_removal_acts_on_the_next_request(client, factory, clock, employee, employee_headers):
    factory.save(employee, deleted_at=clock.now())

    assert get_error(client.get(MEMBER_ROUTE, headers=employee_headers)) == (403, "no_membership")


def test_me_omits_removed_memberships(client, factory, clock, employee, employee_headers):
    factory.save(employee, deleted_at=clock.now())

    assert client.get("/me", headers=employee_headers).json()["memberships"] == []


def test_me_lists_memberships_by_organisation_name(client, factory, employee, employee_headers):
    factory.create_member(factory.create_organisation(name="Contoso"), email=employee.email)

    memberships = client.get("/me", headers=employee_headers).json()["memberships"]

    assert [item["organisation"]["name"] for item in memberships] == ["Contoso", "Northwind"]


def test_me_names_the_home_zone(client, factory, floor, employee, employee_headers):
    zone = factory.create_zone(floor, name="Design")
    factory.save(employee, home_zone_id=zone.id)

    [membership] = client.get("/me", headers=employee_headers).json()["memberships"]

    assert membership["homeZone"] == {
        "id": str(zone.id),
        "name": "Design",
        "floorId": str(floor.id),
        "floorName": floor.name,
    }
