import asyncio

from tests.posts.helpers import list_captions


async def build_post_body(owner, **fields):
    return {"client_id": "first", "image_url": await owner.upload_photo()} | fields


async def test_published_post_is_in_the_feed(biscuit):
    post = await biscuit.create_post()

    assert await biscuit.list_items("/feed") == [post]


async def test_post_has_the_size_of_its_photo(biscuit):
    post = await biscuit.create_post()

    assert (post["image_width"], post["image_height"]) == (64, 48)


async def test_photo_is_required(biscuit):
    response = await biscuit.client.post("/posts", json={"caption": "Fun day"})

    assert (response.status_code, response.json()["fields"]) == (422, ["image_url"])


async def test_caption_is_optional(biscuit):
    await biscuit.call_api("POST", "/posts", json=await build_post_body(biscuit))

    assert await list_captions(biscuit) == [""]


async def test_caption_is_trimmed_and_otherwise_unchanged(biscuit):
    await biscuit.create_post("\u00a0 <b>Zoë</b> &  Rex\n100% mud \n")

    assert await list_captions(biscuit) == ["<b>Zoë</b> &  Rex\n100% mud"]


async def test_caption_length_counts_code_points_after_trimming(biscuit):
    post = await biscuit.create_post(f" {'🐶' * 500} ")

    assert post["caption"] == "🐶" * 500


async def test_longer_caption_is_refused(biscuit):
    body = await build_post_body(biscuit, caption="a" * 501)

    response = await biscuit.client.post("/posts", json=body)

    assert (response.status_code, response.json()["fields"]) == (422, ["caption"])


async def test_repeated_request_returns_the_stored_post(biscuit, clock):
    body = await build_post_body(biscuit)
    post = await biscuit.call_api("POST", "/posts", json=body)
    clock.advance_time(minutes=5)

    assert await biscuit.call_api("POST", "/posts", json=body) == post


async def test_simultaneous_repeats_store_one_post(biscuit):
    body = await build_post_body(biscuit, caption="Once")

    await asyncio.gather(*(biscuit.call_api("POST", "/posts", json=body) for _ in range(4)))

    assert await list_captions(biscuit) == ["Once"]


async def test_client_id_is_scoped_to_its_author(biscuit, scout):
    await biscuit.call_api("POST", "/posts", json=await build_post_body(biscuit))

    post = await scout.call_api("POST", "/posts", json=await build_post_body(scout))

    assert post["dog_id"] == scout.dog_id
