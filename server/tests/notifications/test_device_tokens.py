import pytest

from floorspot.notifications.models import DeviceTokenRow


@pytest.fixture
def put_token(client):
    def put(headers, token):
        body = {"token": token, "platform": "ios"}
        assert client.put("/device-token", json=body, headers=headers).status_code == 204

    return put


def list_tokens(factory):
    return [(row.token, row.user_id) for row in factory.list_rows(DeviceTokenRow)]


def test_new_token_replaces_the_sessions_previous_one(
    factory, put_token, employee, employee_headers
):
    put_token(employee_headers, "first")
    put_token(employee_headers, "second")

    assert list_tokens(factory) == [("second", employee.user_id)]


def test_token_moves_to_the_next_account_on_the_device(
    factory, put_token, employee_headers, admin, admin_headers
):
    put_token(employee_headers, "installation")
    put_token(admin_headers, "installation")

    assert list_tokens(factory) == [("installation", admin.user_id)]


def test_null_removes_the_token(factory, put_token, employee_headers):
    put_token(employee_headers, "installation")
    put_token(employee_headers, None)

    assert list_tokens(factory) == []


def test_sign_out_removes_the_token(client, factory, put_token, employee_headers):
    put_token(employee_headers, "installation")

    client.post("/auth/logout", headers=employee_headers)

    assert list_tokens(factory) == []
