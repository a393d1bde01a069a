import pytest

from floorspot.notifications.models import NotificationRow


@pytest.fixture
def printer(factory, floor):
    return factory.create_equipment(floor, name="Printer 4A")


@pytest.fixture
def fault(factory, employee, printer):
    return factory.create_fault(employee, printer)


@pytest.fixture
def post_fault(client, employee_headers, printer):
    """Report a fault on the printer, by default as the employee."""

    def post(headers=employee_headers, photo=None, key=None, **fields):
        return client.post(
            "/faults",
            headers={**headers, "Idempotency-Key": key} if key else headers,
            data={"resourceId": str(printer.id), "category": "broken", **fields},
            files={"photo": ("photo.jpg", photo, "image/jpeg")} if photo is not None else None,
        )

    return post


@pytest.fixture
def patch_fault(client, housekeeper_headers, fault):
    """Change the fault's status, by default as the housekeeper."""

    def patch(status, headers=housekeeper_headers, **fields):
        return client.patch(
            f"/faults/{fault.id}", headers=headers, json={"status": status, **fields}
        )

    return patch


@pytest.fixture
def list_notifications(factory):
    return lambda member: factory.list_rows(
        NotificationRow, NotificationRow.user_id == member.user_id
    )


@pytest.fixture
def foreign_admin_headers(factory):
    """The headers of another organisation's admin."""
    return factory.create_headers(
        factory.create_member(factory.create_organisation(), role="admin")
    )
