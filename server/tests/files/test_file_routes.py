from io import BytesIO

import pytest
from PIL import Image

from floorspot.files.models import FilePurpose, FileRow
from floorspot.files.processing import MAX_UPLOAD_BODY_BYTES
from tests.support.uploads import upload_plan


def test_upload_reports_the_size_in_pixels(client, admin_headers):
    plan = upload_plan(client, admin_headers, size=(300, 200))

    assert (plan["widthPx"], plan["heightPx"]) == (300, 200)


@pytest.mark.parametrize(("url_field", "expected"), [("url", "#FFFFFF"), ("darkUrl", "#2B2133")])
def test_member_downloads_each_rendition(
    client, admin_headers, employee_headers, url_field, expected
):
    plan = upload_plan(client, admin_headers)

    response = client.get(plan[url_field], headers=employee_headers)

    pixel = Image.open(BytesIO(response.content)).getpixel((0, 0))
    assert pixel == pytest.approx(Image.new("RGB", (1, 1), expected).getpixel((0, 0)), abs=2)


def test_files_are_cached_privately(client, factory, organisation, employee_headers):
    file = factory.create_file(organisation.id)

    response = client.get(f"/files/{file.id}", headers=employee_headers)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_pdf_is_refused_whatever_its_name(client, factory, admin_headers):
    files = {"file": ("plan.png", b"%PDF-1.7\n", "image/png")}

    response = client.post("/admin/plan-images", files=files, headers=admin_headers)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_image")
    assert factory.list_rows(FileRow) == []


def test_declared_oversized_upload_is_refused_without_its_body(client, admin_headers):
    headers = {
        **admin_headers,
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(MAX_UPLOAD_BODY_BYTES + 1),
    }

    response = client.post("/admin/plan-images", content=b"", headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_oversized_upload_without_content_length_is_refused(client, admin_headers):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'
    headers = {**admin_headers, "Content-Type": "multipart/form-data; boundary=x"}
    chunks = iter([part_header, bytes(MAX_UPLOAD_BODY_BYTES)])

    response = client.post("/admin/plan-images", content=chunks, headers=headers)

    assert response.status_code == 413


def test_unused_upload_is_pruned_after_a_day(client, factory, clock, run_jobs, admin_headers):
    upload_plan(client, admin_headers)
    clock.advance(hours=25)

    run_jobs()

    assert factory.list_rows(FileRow) == []


def test_recent_upload_is_not_pruned(client, factory, clock, run_jobs, admin_headers):
    upload_plan(client, admin_headers)
    clock.advance(hours=23)

    run_jobs()

    assert len(factory.list_rows(FileRow)) == 2


def test_files_in_use_are_not_pruned(factory, clock, run_jobs, floor, desk, employee):
    photo = factory.create_file(floor.org_id, purpose=FilePurpose.FAULT_PHOTO)
    factory.create_fault(employee, desk, photo_file_id=photo.id)
    clock.advance(days=30)

    run_jobs()

    expected_ids = {floor.plan_file_id, floor.dark_plan_file_id, photo.id}
    assert {file.id for file in factory.list_rows(FileRow)} == expected_ids
