import pytest

from floorspot.notifications.models import NotificationKind
from floorspot.notifications.schemas import NotificationValues
from floorspot.notifications.service import create_notification


@pytest.fixture
def notify(run_in_transaction, clock, desk):
    def create(member, *resource_names):
        for resource_name in resource_names:
            run_in_transaction(
                create_notification,
                org_id=member.org_id,
                user_id=member.user_id,
                kind=NotificationKind.RESOURCE_OUT_OF_SERVICE,
                values=NotificationValues(resource_name=resource_name),
                resource_id=desk.id,
                now=clock.now(),
            )

    return create


@pytest.fixture
def get_page(client, employee_headers):
    return lambda **params: client.get(
        "/notifications", params=params, headers=employee_headers
    ).json()


def get_names(page):
    return [item["values"]["resourceName"] for item in page["items"]]


def test_pages_run_from_newest_to_oldest(notify, employee, get_page):
    notify(employee, "A", "B", "C")

    first_page = get_page(limit=2)
    second_page = get_page(limit=2, cursor=first_page["nextCursor"])

    assert (get_names(first_page), get_names(second_page)) == (["C", "B"], ["A"])
    assert second_page["nextCursor"] is None


def test_unread_count_covers_all_pages(notify, employee, get_page):
    notify(employee, "A", "B", "C")

    assert get_page(limit=1)["unreadCount"] == 3


def test_list_omits_other_members_and_organisations(factory, notify, employee, admin, get_page):
    notify(admin, "A")
    notify(factory.create_member(factory.create_organisation(), email=employee.email), "B")

    assert get_page() == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_invalid_cursor_is_named(get_page):
    assert get_page(cursor="not a cursor")["fields"] == {"cursor": "invalid"}


def test_read_marks_the_given_ids(client, notify, employee, employee_headers, get_page):
    notify(employee, "A", "B")
    newest_id = get_page()["items"][0]["id"]

    client.post("/notifications/read", json={"ids": [newest_id]}, headers=employee_headers)

    assert [item["readAt"] for item in get_page()["items"]] == ["2027-01-11T07:00:00Z", None]


def test_read_without_ids_marks_all(client, notify, employee, employee_headers, get_page):
    notify(employee, "A", "B")

    client.post("/notifications/read", json={}, headers=employee_headers)

    assert get_page()["unreadCount"] == 0


def test_read_ignores_another_members_ids(client, notify, employee, admin_headers, get_page):
    notify(employee, "A")
    ids = [item["id"] for item in get_page()["items"]]

    client.post("/notifications/read", json={"ids": ids}, headers=admin_headers)

    assert get_page()["unreadCount"] == 1
