"""Behaviour that every route shares."""

from io import BytesIO

import pytest
from PIL import Image

from floorspot.main import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_response_states_the_server_time(client, path):
    assert client.get(path).headers["X-Server-Time"] == "2027-01-11T07:00:00.000+00:00"


def test_personal_data_is_not_stored_in_http_caches(client, employee_headers):
    assert client.get("/me", headers=employee_headers).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/auth/code", "method_not_allowed")]
)
def test_routing_error_has_a_code(client, path, expected_code):
    assert client.get(path).json()["code"] == expected_code


def test_validation_error_names_each_field(client):
    response = client.post("/auth/verify", json={"code": "1" * 101})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert response.json()["fields"] == {"email": "required", "code": "too_long"}


def test_malformed_json_names_the_body(client):
    response = client.post("/auth/code", content=b"{", headers=JSON_HEADERS)

    assert response.json()["fields"] == {"body": "invalid"}


@pytest.mark.parametrize("field", ["email", "code"])
def test_lone_surrogate_is_refused(client, field):
    body = f'{{"email": "ann@example.com", "code": "1", "{field}": "\\ud800"}}'

    response = client.post("/auth/verify", content=body, headers=JSON_HEADERS)

    assert response.json()["fields"] == {field: "invalid"}


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_gives_413(client, content):
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_413_of_a_route_keeps_its_own_code(client, admin_headers):
    image = BytesIO()
    Image.new("1", (12000, 10000)).save(image, "PNG")

    response = client.post("/admin/plan-images", files={"file": image}, headers=admin_headers)

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


@pytest.mark.parametrize("encoding", ["zstd", "br", "gzip"])
def test_large_response_is_compressed(client, encoding):
    response = client.get("/openapi.json", headers={"Accept-Encoding": encoding})

    assert response.headers["Content-Encoding"] == encoding


def test_product_app_has_no_dev_routes(client):
    assert client.get("/dev/mail", params={"to": "ann@example.com"}).status_code == 404
