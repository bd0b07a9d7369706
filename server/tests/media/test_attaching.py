import asyncio
from uuid import uuid4

import pytest

from tests.media.parents import attach_to_dog, attach_to_note, attach_to_post

for_each_photo_field = pytest.mark.parametrize(
    ("attach_photo", "field"),
    [
        (attach_to_post, "image_url"),
        (attach_to_dog, "photo_url"),
        (attach_to_note, "screenshot_url"),
    ],
)


@for_each_photo_field
async def test_upload_of_another_user_is_refused(biscuit, scout, attach_photo, field):
    response = await attach_photo(biscuit, await scout.upload_photo())

    assert (response.status_code, response.json()["fields"]) == (422, [field])


@for_each_photo_field
async def test_absolute_url_is_refused(biscuit, attach_photo, field):
    absolute_url = biscuit.client.base_url.join(await biscuit.upload_photo())

    response = await attach_photo(biscuit, str(absolute_url))

    assert (response.status_code, response.json()["fields"]) == (422, [field])


@for_each_photo_field
async def test_attached_upload_cannot_be_attached_again(biscuit, attach_photo, field):
    post = await biscuit.create_post()

    response = await attach_photo(biscuit, post["image_url"])

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_unknown_upload_is_reported_as_invalid(biscuit):
    response = await attach_to_post(biscuit, f"/media/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_upload")


async def test_simultaneous_requests_attach_an_upload_once(biscuit):
    url = await biscuit.upload_photo()

    responses = await asyncio.gather(attach_to_post(biscuit, url), attach_to_note(biscuit, url))

    assert sorted(response.status_code for response in responses) == [201, 422]
