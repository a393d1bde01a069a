from io import BytesIO

import pytest
from PIL import ExifTags, Image

from floorspot.faults.models import FaultRow
from floorspot.files.models import FilePurpose, FileRow
from floorspot.files.processing import MAX_UPLOAD_BODY_BYTES


def encode_photo(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "gray")).save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def upload_and_download(client, post_fault, housekeeper_headers):
    def run(photo):
        url = post_fault(photo=photo).json()["photoUrl"]
        return Image.open(BytesIO(client.get(url, headers=housekeeper_headers).content))

    return run


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_served_to_a_member(upload_and_download, image_format):
    assert upload_and_download(encode_photo(image_format=image_format)).size == (80, 60)


def test_photo_is_upright_and_has_no_exif_tags(upload_and_download):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 0.0)}

    photo = upload_and_download(encode_photo(exif=exif))

    assert (photo.size, dict(photo.getexif())) == ((60, 80), {})


def test_transparent_photo_gets_a_white_background(upload_and_download):
    photo = upload_and_download(encode_photo(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


def test_photo_is_not_served_to_another_organisation(client, post_fault, foreign_admin_headers):
    url = post_fault(photo=encode_photo()).json()["photoUrl"]

    assert client.get(url, headers=foreign_admin_headers).status_code == 404


def test_photo_is_not_served_without_a_session(client, post_fault):
    url = post_fault(photo=encode_photo()).json()["photoUrl"]

    assert client.get(url).status_code == 401


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"%PDF-1.7", "unsupported_image", id="pdf"),
        pytest.param(b"", "unsupported_image", id="empty"),
        pytest.param(encode_photo()[:-40], "corrupt_image", id="truncated"),
        pytest.param(bytes(MAX_UPLOAD_BODY_BYTES), "payload_too_large", id="oversized"),
    ],
)
def test_unusable_photo_creates_no_fault(post_fault, factory, content, expected_code):
    assert post_fault(photo=content).json()["code"] == expected_code
    assert factory.list_rows(FaultRow) == []


def test_refused_report_can_be_corrected_under_the_same_key(post_fault):
    post_fault(photo=b"%PDF-1.7", key="report-1")

    assert post_fault(photo=encode_photo(), key="report-1").status_code == 201


def test_resent_report_stores_one_photo(post_fault, factory):
    post_fault(photo=encode_photo(), key="report-1")
    post_fault(photo=encode_photo(), key="report-1")

    assert len(factory.list_rows(FileRow, FileRow.purpose == FilePurpose.FAULT_PHOTO)) == 1
