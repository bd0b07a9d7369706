from uuid import uuid4

import pytest

from tests.media.parents import attach_to_dog, attach_to_note, attach_to_post


async def get_status(owner, url, size="full"):
    return (await owner.client.get(url, params={"size": size})).status_code


async def test_reading_a_photo_requires_a_token(client, biscuit):
    post = await biscuit.create_post()

    assert (await client.get(post["image_url"])).status_code == 401


async def test_owner_without_a_dog_can_read_their_upload(create_owner):
    owner = await create_owner(None)

    assert await get_status(owner, await owner.upload_photo()) == 200


@pytest.mark.parametrize("size", ["full", "small"])
async def test_unattached_upload_is_private(biscuit, scout, size):
    assert await get_status(scout, await biscuit.upload_photo(), size) == 404


@pytest.mark.parametrize(
    ("attach_photo", "expected"),
    [(attach_to_dog, 200), (attach_to_post, 200), (attach_to_note, 404)],
)
async def test_attached_photo_has_the_access_of_its_parent(biscuit, scout, attach_photo, expected):
    url = await biscuit.upload_photo()
    (await attach_photo(biscuit, url)).raise_for_status()

    assert await get_status(scout, url) == expected


async def test_unknown_photo_is_not_found(biscuit):
    assert await get_status(biscuit, f"/media/{uuid4()}") == 404


async def test_shared_caches_may_not_store_a_photo(biscuit):
    response = await biscuit.client.get(await biscuit.upload_photo())

    assert "private" in response.headers["Cache-Control"]
