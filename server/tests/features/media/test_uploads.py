from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.media import PDF, build_image, send_upload


def upload_and_open(user, content, kind="image"):
    key = send_upload(user, content, kind).json()["key"]
    return Image.open(BytesIO(user.get(f"/media/{key}").content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_is_stored_as_jpeg(school, image_format):
    assert upload_and_open(school.teacher, build_image(image_format=image_format)).format == "JPEG"


def test_orientation_is_applied(school):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_open(school.teacher, build_image((60, 40), exif=exif)).size == (40, 60)


def test_metadata_is_removed(school):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "secret"
    content = build_image(exif=exif, comment="secret", xmp=b"secret")
    key = send_upload(school.teacher, content).json()["key"]

    assert b"secret" not in school.teacher.get(f"/media/{key}").content


def test_transparency_becomes_white(school):
    image = upload_and_open(school.teacher, build_image(image_format="PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_portrait_is_scaled_down(school):
    assert upload_and_open(school.teacher, build_image((1280, 960)), "portrait").size == (640, 480)


def test_pdf_is_stored_unchanged(school):
    key = send_upload(school.teacher, PDF, "pdf").json()["key"]

    response = school.teacher.get(f"/media/{key}")

    assert (response.content, response.headers["content-type"]) == (PDF, "application/pdf")


@pytest.mark.parametrize(
    ("kind", "build_content", "expected_code"),
    [
        ("image", lambda: b"", "invalid_image"),
        ("image", lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", "invalid_image"),
        ("image", lambda: PDF, "invalid_image"),
        ("image", lambda: build_image((600, 400))[:-900], "invalid_image"),
        ("image", lambda: build_image((8000, 5001), "PNG", "1"), "image_too_large"),
        ("image", lambda: build_image((14000, 14000), "PNG", "1"), "image_too_large"),
        ("image", lambda: bytes(10 * 1024 * 1024 + 1), "body_too_large"),
        ("image", lambda: bytes(11 * 1024 * 1024), "body_too_large"),
        ("pdf", build_image, "invalid_pdf"),
        ("pdf", lambda: PDF[:20], "invalid_pdf"),
    ],
)
def test_bad_upload_is_refused_and_leaves_nothing(
    school, gateways, kind, build_content, expected_code
):
    key = uuid4()

    response = send_upload(school.teacher, build_content(), kind, key)

    assert response.json()["code"] == expected_code
    assert key not in gateways.media.files
    assert school.teacher.run_sql("SELECT id FROM media") == []


def test_retry_stores_one_file(school):
    key = uuid4()
    send_upload(school.teacher, build_image(), key=key)

    response = send_upload(school.teacher, build_image(), key=key)

    assert response.json() == {"key": str(key)}
    assert school.teacher.run_sql("SELECT id FROM media") == [(key,)]


def test_upload_cannot_replace_the_file_of_another_user(school, other_school, gateways):
    key = uuid4()
    send_upload(school.teacher, PDF, "pdf", key)

    response = send_upload(other_school.teacher, build_image(), key=key)

    assert response.status_code == 409
    assert gateways.media.files[key] == PDF


def test_failed_write_leaves_no_row(school, gateways, monkeypatch):
    async def fail_write(key, content):
        raise OSError("No space left on device")

    monkeypatch.setattr(gateways.media, "write_file", fail_write)

    response = send_upload(school.teacher, build_image())

    assert response.json()["code"] == "service_unavailable"
    assert school.teacher.run_sql("SELECT id FROM media") == []


def test_upload_needs_a_token(client):
    assert client.post("/media", files={"file": ("upload", build_image())}).status_code == 401
