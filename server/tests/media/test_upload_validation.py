import pytest
from PIL import Image

from tests.support.images import create_jpeg, encode_image, list_stored_files

TEN_MEGABYTES = 10 * 1024 * 1024
GRADIENT = Image.radial_gradient("L").convert("RGB")

UNSUPPORTED_FILES = {
    "empty": b"",
    "text": b"Not a photo",
    "SVG": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "GIF": encode_image(GRADIENT, "GIF"),
    "TIFF": encode_image(GRADIENT, "TIFF"),
    "WebP": encode_image(GRADIENT, "WEBP"),
}


async def upload_as_jpeg(client, content):
    return await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


def summarize_error(response):
    return response.status_code, response.json()["code"], response.json()["fields"]


async def test_photo_is_accepted_whatever_its_name_and_declared_type(biscuit):
    file = ("notes.txt", create_jpeg(), "text/plain")

    response = await biscuit.client.post("/media", files={"file": file})

    assert response.status_code == 201


@pytest.mark.parametrize("file_type", UNSUPPORTED_FILES)
async def test_other_content_is_refused_although_declared_as_jpeg(biscuit, file_type):
    response = await upload_as_jpeg(biscuit.client, UNSUPPORTED_FILES[file_type])

    assert summarize_error(response) == (415, "invalid_image", ["file"])


@pytest.mark.parametrize(
    ("image_format", "options"), [("JPEG", {}), ("JPEG", {"progressive": True}), ("PNG", {})]
)
async def test_truncated_photo_is_refused(biscuit, image_format, options):
    content = encode_image(GRADIENT, image_format, **options)

    response = await upload_as_jpeg(biscuit.client, content[: len(content) * 9 // 10])

    assert summarize_error(response) == (422, "invalid_image", ["file"])


async def test_fifty_megapixels_are_accepted(biscuit):
    response = await upload_as_jpeg(biscuit.client, encode_image(Image.new("L", (10_000, 5000))))

    assert response.status_code == 201


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_more_than_fifty_megapixels_are_refused(biscuit, image_format):
    content = encode_image(Image.new("1", (10_000, 5001)), image_format)

    response = await upload_as_jpeg(biscuit.client, content)

    assert summarize_error(response) == (422, "invalid_image", ["file"])


async def test_ten_megabytes_are_accepted(biscuit):
    response = await upload_as_jpeg(biscuit.client, create_jpeg().ljust(TEN_MEGABYTES, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("byte_count", [TEN_MEGABYTES + 1, 2 * TEN_MEGABYTES])
async def test_more_than_ten_megabytes_are_refused(biscuit, byte_count):
    response = await upload_as_jpeg(biscuit.client, create_jpeg().ljust(byte_count, b"\0"))

    assert response.status_code == 413


async def test_missing_file_is_refused_with_its_field_name(biscuit):
    response = await biscuit.client.post("/media", files={"photo": create_jpeg()})

    assert summarize_error(response) == (422, "invalid_input", ["file"])


async def test_refused_upload_stores_nothing(biscuit, database, settings):
    await upload_as_jpeg(biscuit.client, b"Not a photo")

    assert await database.count_rows("media") == 0
    assert list_stored_files(settings) == []


async def test_upload_requires_a_token(client):
    assert (await upload_as_jpeg(client, create_jpeg())).status_code == 401
