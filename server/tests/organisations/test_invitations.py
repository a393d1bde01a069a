import asyncio

import pytest

from floorspot.organisations import invitation_mail, invitations
from floorspot.organisations.models import MembershipRow, Role
from tests.support.mail import refuse_recipient
from tests.support.sign_in import extract_code


@pytest.fixture
def invite(client, admin_headers):
    return lambda email, **fields: client.post(
        "/admin/members", json={"email": email, "role": "employee", **fields}, headers=admin_headers
    )


@pytest.fixture
def invite_list(client, admin_headers):
    return lambda text, **fields: client.post(
        "/admin/members/bulk",
        json={"text": text, "role": "employee", **fields},
        headers=admin_headers,
    )


def get_statuses(response):
    return [(result["input"], result["status"]) for result in response.json()["results"]]


def find_membership(factory, email):
    [membership] = factory.list_rows(MembershipRow, MembershipRow.email == email)
    return membership


def test_invited_person_is_a_member_under_the_normalised_address(client, invite, factory):
    member = invite(" Ann@Example.com", role="housekeeper").json()

    token = factory.create_token(factory.create_user("ann@example.com").id)
    [membership] = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()[
        "memberships"
    ]
    assert (membership["id"], membership["role"]) == (member["id"], "housekeeper")


def test_invitation_names_the_inviter_and_the_organisation(invite, mailer, admin):
    assert invite("ann@example.com").json()["emailSent"] is True

    [mail] = mailer.outbox
    assert mail.to == "ann@example.com"
    assert f"{admin.display_name} has invited you to Northwind" in mail.text


def test_invitation_does_not_reveal_a_sign_in_elsewhere(client, invite, factory, mailer):
    email = factory.create_member(factory.create_organisation()).email
    client.post("/auth/code", json={"email": email})
    client.post("/auth/verify", json={"email": email, "code": extract_code(mailer.outbox[0].text)})

    assert invite(email).json()["hasSignedIn"] is False


def test_member_invited_again_has_not_signed_in(invite, factory, clock, employee):
    factory.save(employee, deleted_at=clock.now())

    assert invite(employee.email).json()["hasSignedIn"] is False


def test_current_member_is_not_invited_again(invite, factory, employee):
    response = invite(employee.email.upper(), role="admin")

    assert (response.status_code, response.json()["code"]) == (409, "already_member")
    assert factory.reload(employee).role == Role.EMPLOYEE


def test_smtp_failure_keeps_the_membership(invite, factory, mailer):
    mailer.is_available = False

    member = invite("ann@example.com").json()

    assert member["emailSent"] is False
    assert str(find_membership(factory, "ann@example.com").id) == member["id"]


def test_stalled_smtp_server_times_out(invite, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send", lambda _mail: asyncio.Event().wait())
    monkeypatch.setattr(invitation_mail, "SEND_TIMEOUT_SECONDS", 0.01)

    assert invite("ann@example.com").json()["emailSent"] is False


def test_resend_mails_the_member(client, mailer, employee, admin_headers):
    client.post(f"/admin/members/{employee.id}/resend", headers=admin_headers)

    assert [mail.to for mail in mailer.outbox] == [employee.email]


def test_resend_reports_an_smtp_failure(client, mailer, employee, admin_headers):
    mailer.is_available = False

    response = client.post(f"/admin/members/{employee.id}/resend", headers=admin_headers)

    assert response.json()["code"] == "mail_unavailable"


def test_list_gets_a_result_for_each_entry(invite_list, employee):
    response = invite_list(f"ann@example.com; bo.example.com\nANN@example.com, {employee.email}")

    assert get_statuses(response) == [
        ("ann@example.com", "invited"),
        ("bo.example.com", "invalid"),
        ("ANN@example.com", "duplicate"),
        (employee.email, "alreadyMember"),
    ]


def test_list_mails_each_new_member_once(invite_list, mailer, employee):
    invite_list(f"ann@example.com, ann@example.com, bo@example.com, {employee.email}")

    assert sorted(mail.to for mail in mailer.outbox) == ["ann@example.com", "bo@example.com"]


def test_list_stores_name_role_and_team(invite_list, factory):
    invite_list("Ann Díaz <ann@example.com>", role="admin", team="Design")

    member = find_membership(factory, "ann@example.com")
    assert (member.display_name, member.role, member.team) == ("Ann Díaz", Role.ADMIN, "Design")


def test_list_reports_an_smtp_failure_with_the_kept_membership(invite_list, factory, mailer):
    mailer.is_available = False

    [result] = invite_list("ann@example.com").json()["results"]

    assert result["status"] == "emailNotSent"
    assert result["membershipId"] == str(find_membership(factory, "ann@example.com").id)


def test_list_reports_a_refused_address(invite_list, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send", refuse_recipient)

    assert get_statuses(invite_list("ann@example.com")) == [("ann@example.com", "recipientRefused")]


def test_list_above_the_limit_invites_nobody(invite_list, mailer):
    error = invite_list("\n".join(f"p{number}@example.com" for number in range(201))).json()

    assert (error["code"], error["maxCount"]) == ("too_many_addresses", 200)
    assert mailer.outbox == []


def test_only_addresses_count_towards_the_limit(invite_list, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_ADDRESS_COUNT", 1)

    response = invite_list("Name;Address;Team\nAnn Lee;ann@example.com;Design")

    assert [status for _, status in get_statuses(response)] == ["invalid", "invited"]


def test_row_with_two_addresses_invites_neither(invite_list):
    row = "Ann Lee\tann@example.com\tboss@example.com"

    assert get_statuses(invite_list(row)) == [(row, "invalid")]


def test_nul_character_makes_only_its_entry_invalid(invite_list):
    response = invite_list("a\x00@example.com, bo@example.com")

    assert [status for _, status in get_statuses(response)] == ["invalid", "invited"]
