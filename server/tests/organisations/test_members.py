from concurrent.futures import ThreadPoolExecutor

import pytest

from floorspot.bookings.models import BookingState
from floorspot.organisations.models import MembershipRow, Role
from floorspot.realtime.publishing import CloseCode
from tests.support.times import parse_local_time


@pytest.fixture
def list_members(client, admin_headers):
    return lambda **params: client.get(
        "/admin/members", params=params, headers=admin_headers
    ).json()


@pytest.fixture
def update_member(client, admin_headers):
    return lambda member, **body: client.patch(
        f"/admin/members/{member.id}", json=body, headers=admin_headers
    )


@pytest.fixture
def remove_member(client, admin_headers):
    return lambda member: client.delete(f"/admin/members/{member.id}", headers=admin_headers)


def list_disconnected_user_ids(event_recorder):
    envelopes = event_recorder.read_envelopes()
    return [item.user_id for item in envelopes if item.message == CloseCode.MEMBERSHIP_CHANGED]


@pytest.mark.parametrize("query", ["DIAZ", "design", "ld@exa"])
def test_search_matches_name_team_and_address(list_members, factory, organisation, query):
    factory.create_member(organisation, "ld@example.com", display_name="Lucía Díaz", team="Design")

    assert [member["email"] for member in list_members(q=query)["items"]] == ["ld@example.com"]


def test_search_matches_an_address_with_an_apostrophe(list_members, factory, organisation):
    member = factory.create_member(organisation, "o'brien@example.com")

    assert [item["email"] for item in list_members(q=member.email)["items"]] == [member.email]


def test_pages_are_sorted_by_name_and_carry_the_total(list_members, factory, organisation, admin):
    for name in ("Zoe", "Émile"):
        factory.create_member(organisation, display_name=name)

    first = list_members(limit=2)
    second = list_members(limit=2, cursor=first["nextCursor"])

    names = [member["displayName"] for member in first["items"] + second["items"]]
    assert names == ["Émile", admin.display_name, "Zoe"]
    assert (first["totalCount"], second["totalCount"]) == (3, 3)


def test_update_changes_only_the_given_fields(update_member, employee):
    member = update_member(employee, team="Sales", displayName=None).json()

    assert (member["team"], member["displayName"]) == ("Sales", employee.display_name)


@pytest.mark.parametrize("blank", [None, " "])
def test_blank_phone_is_cleared(update_member, factory, employee, blank):
    factory.save(employee, phone="+49 30 23125 101")

    assert update_member(employee, phone=blank).json()["phone"] is None


def test_new_role_applies_to_the_next_request(client, update_member, employee, employee_headers):
    update_member(employee, role="admin")

    assert client.get("/admin/members", headers=employee_headers).status_code == 200


@pytest.mark.parametrize(("role", "is_disconnected"), [("housekeeper", True), ("employee", False)])
def test_only_a_changed_role_closes_websockets(
    update_member, employee, event_recorder, role, is_disconnected
):
    update_member(employee, role=role)

    assert (employee.user_id in list_disconnected_user_ids(event_recorder)) == is_disconnected


def test_last_admin_cannot_be_demoted(update_member, admin):
    assert update_member(admin, role="employee").json()["code"] == "last_admin"


def test_last_admin_cannot_be_removed(remove_member, factory, organisation, clock, admin):
    factory.create_member(organisation, role=Role.ADMIN, deleted_at=clock.now())

    assert remove_member(admin).json()["code"] == "last_admin"


def test_admin_who_has_not_signed_in_is_no_successor(update_member, factory, organisation, admin):
    factory.create_member(organisation, role=Role.ADMIN, has_signed_in=False)

    assert update_member(admin, role="employee").json()["code"] == "last_admin"


def test_admin_who_has_not_signed_in_can_be_removed(remove_member, factory, organisation):
    invitee = factory.create_member(organisation, role=Role.ADMIN, has_signed_in=False)

    assert remove_member(invitee).status_code == 204


def test_one_admin_remains_when_all_step_down_at_once(client, factory, organisation):
    admins = [factory.create_member(organisation, role=Role.ADMIN) for _ in range(5)]
    headers_by_id = {admin.id: factory.create_headers(admin) for admin in admins}

    def step_down(admin):
        url = f"/admin/members/{admin.id}"
        return client.patch(
            url, json={"role": "employee"}, headers=headers_by_id[admin.id]
        ).status_code

    with ThreadPoolExecutor(len(admins)) as executor:
        status_codes = sorted(executor.map(step_down, admins))

    assert status_codes == [200, 200, 200, 200, 409]
    assert len(factory.list_rows(MembershipRow, MembershipRow.role == Role.ADMIN)) == 1


def test_removed_member_loses_access(
    client, remove_member, employee, employee_headers, event_recorder
):
    remove_member(employee)

    assert client.get("/buildings", headers=employee_headers).json()["code"] == "no_membership"
    assert list_disconnected_user_ids(event_recorder) == [employee.user_id]


def test_removed_member_is_not_listed(list_members, remove_member, employee, admin):
    remove_member(employee)

    assert [member["id"] for member in list_members()["items"]] == [str(admin.id)]


def test_removal_releases_future_bookings(remove_member, factory, employee, desk):
    booking = factory.create_booking(
        employee, desk, parse_local_time("09:00"), parse_local_time("10:00")
    )

    remove_member(employee)

    assert factory.reload(booking).state == BookingState.RELEASED


def test_member_invited_again_starts_without_location_sharing(
    client, remove_member, factory, employee, admin_headers
):
    remove_member(factory.save(employee, share_location=True))

    client.post(
        "/admin/members",
        json={"email": employee.email, "role": "housekeeper"},
        headers=admin_headers,
    )

    member = factory.reload(employee)
    assert (member.deleted_at, member.role, member.share_location) == (
        None,
        Role.HOUSEKEEPER,
        False,
    )
