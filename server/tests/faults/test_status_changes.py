from concurrent.futures import ThreadPoolExecutor
from itertools import product

import pytest

from floorspot.faults.models import FaultChangeRow, FaultStatus
from floorspot.faults.transitions import close_resource_faults

TARGET_STATUSES = ["inProgress", "resolved", "rejected"]
TRANSITIONS = [pair for pair in product(FaultStatus, TARGET_STATUSES) if pair[0] != pair[1]]


@pytest.mark.parametrize(("initial_status", "target_status"), TRANSITIONS)
def test_fault_moves_to_any_other_target_status(
    patch_fault, factory, fault, initial_status, target_status
):
    factory.save(fault, status=initial_status)

    response = patch_fault(target_status, note="Checked")

    assert (response.status_code, response.json()["status"]) == (200, target_status)


@pytest.mark.parametrize("status", TARGET_STATUSES)
def test_moving_to_the_current_status_is_a_conflict(patch_fault, factory, fault, status):
    factory.save(fault, status=status)

    assert patch_fault(status, note="Checked").json()["code"] == "fault_changed"


def test_fault_cannot_be_moved_to_open(patch_fault):
    assert patch_fault("open").json()["fields"] == {"status": "invalid"}


@pytest.mark.parametrize("note", [None, "", "  \n"])
def test_rejection_requires_a_note(patch_fault, note):
    assert patch_fault("rejected", note=note).json()["fields"] == {"note": "required"}


@pytest.mark.parametrize(
    ("headers_fixture", "expected_status_code"),
    [
        ("employee_headers", 403),
        ("housekeeper_headers", 200),
        ("admin_headers", 200),
        ("foreign_admin_headers", 404),
    ],
)
def test_only_the_organisations_staff_change_the_status(
    request, patch_fault, headers_fixture, expected_status_code
):
    response = patch_fault("resolved", headers=request.getfixturevalue(headers_fixture))

    assert response.status_code == expected_status_code


def test_history_keeps_every_change_with_its_note(patch_fault, housekeeper):
    patch_fault("inProgress", note="Part ordered")

    history = patch_fault("resolved").json()["history"]

    assert [(change["status"], change["note"], change["actorName"]) for change in history] == [
        ("inProgress", "Part ordered", housekeeper.display_name),
        ("resolved", None, housekeeper.display_name),
    ]


def test_change_notifies_the_reporter(patch_fault, employee, list_notifications):
    patch_fault("resolved", note="New roller")

    [notification] = list_notifications(employee)
    assert notification.kind == "faultStatusChanged"
    assert notification.values == {
        "resourceName": "Printer 4A",
        "status": "resolved",
        "note": "New roller",
    }


def test_removed_reporter_is_not_notified(
    patch_fault, factory, clock, employee, list_notifications
):
    factory.save(employee, deleted_at=clock.now())

    assert patch_fault("resolved").status_code == 200
    assert list_notifications(employee) == []


def test_change_publishes_a_fault_event(patch_fault, fault, event_recorder):
    patch_fault("resolved")

    assert [event["faultId"] for event in event_recorder.read_events("fault")] == [str(fault.id)]


def test_stale_change_is_refused_with_the_first_change(patch_fault, admin_headers):
    patch_fault("inProgress", expectedStatus="open", note="Part ordered")

    response = patch_fault("resolved", expectedStatus="open", headers=admin_headers)

    assert (response.status_code, response.json()["code"]) == (409, "fault_changed")
    assert response.json()["fault"]["note"] == "Part ordered"


def test_one_of_several_concurrent_changes_wins(patch_fault, factory):
    def send_change(status):
        return patch_fault(status, expectedStatus="open", note="Checked").status_code

    with ThreadPoolExecutor(3) as executor:
        status_codes = sorted(executor.map(send_change, TARGET_STATUSES))

    assert status_codes == [200, 409, 409]
    assert len(factory.list_rows(FaultChangeRow)) == 1


def test_retry_with_the_same_key_is_no_conflict(patch_fault, housekeeper_headers):
    headers = {**housekeeper_headers, "Idempotency-Key": "change-1"}
    first_response = patch_fault("resolved", headers=headers)

    assert patch_fault("resolved", headers=headers).json() == first_response.json()


def test_response_counts_the_resources_unresolved_faults(
    patch_fault, factory, employee, printer, desk
):
    factory.create_fault(employee, printer, status="inProgress")
    factory.create_fault(employee, desk)

    assert patch_fault("resolved").json()["unresolvedCount"] == 1


def test_fault_of_a_deleted_resource_cannot_be_reopened(patch_fault, factory, printer, clock):
    factory.save(printer, deleted_at=clock.now())

    assert patch_fault("inProgress").json()["code"] == "resource_deleted"


def test_closing_a_resource_resolves_only_its_unresolved_faults(
    run_in_transaction, factory, clock, employee, printer, desk
):
    faults = [factory.create_fault(employee, printer, status=status) for status in FaultStatus]
    faults.append(factory.create_fault(employee, desk))

    run_in_transaction(close_resource_faults, [printer.id], clock.now())

    statuses = [factory.reload(fault).status for fault in faults]
    assert statuses == ["resolved", "resolved", "resolved", "rejected", "open"]


def test_closing_a_resource_records_a_change_without_an_actor(
    run_in_transaction, client, clock, employee_headers, fault
):
    run_in_transaction(close_resource_faults, [fault.resource_id], clock.now())

    [change] = client.get(f"/faults/{fault.id}", headers=employee_headers).json()["history"]
    assert (change["status"], change["actorName"]) == ("resolved", None)
