from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from floorspot.auth import codes
from floorspot.auth.models import SignInCodeRow
from tests.support.mail import refuse_recipient
from tests.support.sign_in import extract_code

EMAIL = "ann@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return extract_code(mailer.outbox[-1].text)

    return request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def backdate_codes(factory):
    def backdate(**duration):
        for row in factory.list_rows(SignInCodeRow):
            factory.save(row, created_at=row.created_at - timedelta(**duration))

    return backdate


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def get_me(client, verification):
    headers = {"Authorization": f"Bearer {verification.json()['token']}"}
    return client.get("/me", headers=headers).json()


def test_invited_address_signs_in_whatever_its_case_and_spaces(
    client, factory, organisation, request_code, verify_code
):
    member = factory.create_member(organisation, email=EMAIL)

    response = verify_code(request_code("Ann@Example.com"), "ann@example.com ")

    assert [item["id"] for item in get_me(client, response)["memberships"]] == [str(member.id)]


def test_uninvited_address_signs_in_without_memberships(client, request_code, verify_code):
    me = get_me(client, verify_code(request_code()))

    assert (me["email"], me["memberships"]) == (EMAIL, [])


def test_sign_in_marks_the_membership(factory, organisation, request_code, verify_code):
    member = factory.create_member(organisation, email=EMAIL, has_signed_in=False)

    verify_code(request_code())

    assert factory.reload(member).has_signed_in


@pytest.mark.parametrize("template", ["{} {} ", "{}-{}", "\u200b{}\u00a0{}\n"])
def test_pasted_code_is_accepted(request_code, verify_code, template):
    code = request_code()

    assert verify_code(template.format(code[:3], code[3:])).status_code == 200


def test_wrong_code_gives_400(request_code, verify_code):
    response = verify_code(get_other_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_code_of_another_address_is_refused(request_code, verify_code):
    assert verify_code(request_code(), "bob@example.com").status_code == 400


def test_concurrent_verifications_use_a_code_once(request_code, verify_code):
    code = request_code()

    with ThreadPoolExecutor(4) as pool:
        statuses = [response.status_code for response in pool.map(verify_code, [code] * 4)]

    assert sorted(statuses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, verify_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(get_other_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, backdate_codes, age_minutes, expected_status
):
    code = request_code()
    backdate_codes(minutes=age_minutes)

    assert verify_code(code).status_code == expected_status


def test_new_code_supersedes_the_previous_one(request_code, verify_code):
    first_code, second_code = request_code(), request_code()

    assert verify_code(first_code).status_code == 400
    assert verify_code(second_code).status_code == 200


def test_code_and_session_ignore_the_injected_clock(client, clock, request_code, verify_code):
    code = request_code()
    clock.advance(days=200)
    response = verify_code(code)
    clock.advance(days=200)

    assert get_me(client, response)["email"] == EMAIL


def test_code_is_stored_as_a_hash(factory, request_code):
    code = request_code()

    [row] = factory.list_rows(SignInCodeRow)
    assert len(row.code_hash) == 64
    assert code not in row.model_dump().values()


def test_concurrent_requests_for_one_address_are_limited(client):
    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(lambda _: client.post("/auth/code", json={"email": EMAIL}), range(8))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_address_limit_ends_with_its_window(client, request_code, backdate_codes):
    for _ in range(codes.MAX_UNUSED_CODES_PER_EMAIL):
        request_code()
    backdate_codes(minutes=15)

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204


def test_successful_sign_ins_do_not_count_towards_the_limit(request_code, verify_code):
    assert [verify_code(request_code()).status_code for _ in range(7)] == [200] * 7


def test_requests_from_one_client_ip_are_limited(client, request_code, monkeypatch):
    monkeypatch.setattr(codes, "MAX_UNUSED_CODES_PER_CLIENT_IP", 2)
    request_code("first@example.com")
    request_code("second@example.com")

    response = client.post("/auth/code", json={"email": "third@example.com"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_undelivered_code_leaves_the_previous_one_valid(client, mailer, request_code, verify_code):
    code = request_code()
    mailer.is_available = False

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert verify_code(code).status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "uninvited@example.com"])
def test_refused_address_gets_the_same_reply_whether_invited_or_not(
    client, factory, organisation, mailer, monkeypatch, email
):
    factory.create_member(organisation, email=EMAIL)
    monkeypatch.setattr(mailer, "send", refuse_recipient)

    response = client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (422, "recipient_refused")


def test_refused_address_counts_towards_the_limit(client, mailer, monkeypatch):
    monkeypatch.setattr(codes, "MAX_UNUSED_CODES_PER_CLIENT_IP", 1)
    monkeypatch.setattr(mailer, "send", refuse_recipient)
    client.post("/auth/code", json={"email": "first@example.com"})

    assert client.post("/auth/code", json={"email": "second@example.com"}).status_code == 429


@pytest.mark.parametrize("email", ["", "ann", "ann@", "ann@example.com\nBcc: bob@example.com"])
def test_malformed_address_is_named(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert response.json()["fields"] == {"email": "invalid_email"}


def test_code_mail_is_in_the_requested_language(client, mailer):
    client.post("/auth/code", json={"email": EMAIL, "language": "de"})

    assert "Anmeldecode" in mailer.outbox[0].text


def test_job_prunes_only_codes_outside_the_rate_limit_window(
    factory, request_code, backdate_codes, run_jobs
):
    request_code("old@example.com")
    backdate_codes(minutes=16)
    request_code()

    run_jobs()

    assert [row.email for row in factory.list_rows(SignInCodeRow)] == [EMAIL]
