from concurrent.futures import ThreadPoolExecutor

import pytest

from floorspot.faults.models import FaultRow


def test_report_creates_an_open_fault(post_fault, printer, employee):
    response = post_fault(category="dirty", description="  Toner on the tray\n")

    assert response.status_code == 201
    expected = {
        "resourceId": str(printer.id),
        "reporterId": str(employee.user_id),
        "category": "dirty",
        "description": "Toner on the tray",
        "photoUrl": None,
        "status": "open",
        "history": [],
    }
    assert {name: response.json()[name] for name in expected} == expected


@pytest.mark.parametrize("character", ["a", "ü", "🖨"])
def test_description_accepts_500_code_points(post_fault, character):
    assert post_fault(description=character * 500).json()["description"] == character * 500


def test_description_of_501_characters_is_refused(post_fault):
    assert post_fault(description="a" * 501).json()["fields"] == {"description": "too_long"}


def test_crlf_counts_as_one_character(post_fault):
    response = post_fault(description="a" * 498 + "\r\nb")

    assert response.json()["description"] == "a" * 498 + "\nb"


@pytest.mark.parametrize(
    ("field", "value"), [("category", "haunted"), ("resourceId", "4A"), ("description", "a\x00b")]
)
def test_invalid_field_is_named(post_fault, field, value):
    response = post_fault(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: "invalid"})


def test_deleted_resource_is_not_found(post_fault, factory, printer, clock):
    factory.save(printer, deleted_at=clock.now())

    assert post_fault().status_code == 404


def test_other_organisations_resource_is_not_found(post_fault, foreign_admin_headers):
    assert post_fault(headers=foreign_admin_headers).status_code == 404


def test_report_requires_a_session(post_fault):
    assert post_fault(headers={}).status_code == 401


def test_report_publishes_a_fault_event(post_fault, printer, event_recorder):
    fault_id = post_fault().json()["id"]

    assert event_recorder.read_events("fault") == [
        {
            "type": "fault",
            "floorId": str(printer.floor_id),
            "resourceId": str(printer.id),
            "faultId": fault_id,
        }
    ]


def test_report_notifies_housekeepers(post_fault, housekeeper, list_notifications):
    post_fault()

    [notification] = list_notifications(housekeeper)
    assert notification.kind == "faultReported"
    assert notification.values == {"resourceName": "Printer 4A", "category": "broken"}


@pytest.mark.usefixtures("housekeeper")
def test_admin_is_not_notified_if_there_is_a_housekeeper(post_fault, admin, list_notifications):
    post_fault()

    assert list_notifications(admin) == []


def test_admin_is_notified_if_the_only_housekeeper_was_removed(
    post_fault, factory, clock, admin, housekeeper, list_notifications
):
    factory.save(housekeeper, deleted_at=clock.now())

    post_fault()

    assert (len(list_notifications(admin)), len(list_notifications(housekeeper))) == (1, 0)


def test_housekeeper_is_not_notified_of_their_own_report(
    post_fault, housekeeper, housekeeper_headers, list_notifications
):
    post_fault(headers=housekeeper_headers)

    assert list_notifications(housekeeper) == []


def test_report_resent_a_year_later_creates_one_fault(
    post_fault, factory, employee, clock, run_jobs
):
    first_response = post_fault(key="report-1")
    clock.advance(days=365)
    # The jobs delete expired keys and sessions, so the reporter signs in again.
    run_jobs()

    second_response = post_fault(key="report-1", headers=factory.create_headers(employee))

    assert second_response.json() == first_response.json()
    assert len(factory.list_rows(FaultRow)) == 1


def test_concurrent_resends_create_one_fault(post_fault, factory):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: post_fault(key="report-1"), range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert len(factory.list_rows(FaultRow)) == 1


def test_resend_after_the_resource_was_deleted_returns_the_first_result(
    post_fault, factory, printer, clock
):
    fault_id = post_fault(key="report-1").json()["id"]
    factory.save(printer, deleted_at=clock.now())

    assert post_fault(key="report-1").json()["id"] == fault_id


def test_reports_racing_a_deletion_leave_no_unresolved_fault(
    client, post_fault, factory, printer, admin_headers
):
    with ThreadPoolExecutor(4) as executor:
        reports = [executor.submit(post_fault) for _ in range(3)]
        deletion = executor.submit(
            client.delete, f"/admin/resources/{printer.id}", headers=admin_headers
        )

    assert deletion.result().status_code == 204
    assert {report.result().status_code for report in reports} <= {201, 404}
    assert factory.list_rows(FaultRow, FaultRow.status == "open") == []
