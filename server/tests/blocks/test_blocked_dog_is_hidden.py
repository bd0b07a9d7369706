import pytest


async def arrange_nothing(viewer, other):
    pass


async def arrange_membership(viewer, other):
    await viewer.form_pack_with(other)


async def arrange_incoming_request(viewer, other):
    await other.send_pack_request(viewer)


async def arrange_outgoing_request(viewer, other):
    await viewer.send_pack_request(other)


async def arrange_wagging_member(viewer, other):
    await viewer.form_pack_with(other)
    await other.start_wag()


async def arrange_wagging_nearby_dog(viewer, other):
    await viewer.update_settings(alert_scope="all")
    await other.update_settings(visibility="all")
    await other.start_wag()


async def arrange_post(viewer, other):
    await other.create_post("Fun day #so_pupular")


async def arrange_member_post(viewer, other):
    await viewer.form_pack_with(other)
    await other.create_post()


# The blocked list, an old conversation and one's own report name a blocked dog on purpose.
DOG_ENDPOINTS = [
    ("/alerts", arrange_wagging_member),
    ("/alerts", arrange_wagging_nearby_dog),
    ("/deck", arrange_nothing),
    ("/deck", arrange_incoming_request),
    ("/dogs?name=scout", arrange_nothing),
    ("/dogs/{dog_id}", arrange_nothing),
    ("/dogs/{dog_id}/posts", arrange_post),
    ("/feed", arrange_post),
    ("/feed", arrange_member_post),
    ("/feed?hashtag=so_pupular", arrange_post),
    ("/map/pins", arrange_wagging_member),
    ("/map/pins", arrange_wagging_nearby_dog),
    ("/map/pins?dog_id={dog_id}", arrange_wagging_nearby_dog),
    ("/pack", arrange_membership),
    ("/pack-requests?direction=incoming", arrange_incoming_request),
    ("/pack-requests?direction=outgoing", arrange_outgoing_request),
]


async def is_dog_returned(viewer, path, dog_id):
    response = await viewer.client.get(path.format(dog_id=dog_id))
    assert response.status_code in (200, 404)
    return response.is_success and dog_id in response.text


@pytest.mark.parametrize(("path", "arrange_state"), DOG_ENDPOINTS)
async def test_a_block_hides_the_dog(biscuit, scout, create_block, path, arrange_state):
    await arrange_state(biscuit, scout)
    assert await is_dog_returned(biscuit, path, scout.dog_id)

    await create_block()

    assert not await is_dog_returned(biscuit, path, scout.dog_id)


async def test_a_block_hides_the_profile_photo(biscuit, scout, create_block):
    photo_url = await scout.upload_photo()
    dog = {"name": "Scout", "size": "medium", "photo_url": photo_url}
    await scout.call_api("PUT", "/me/dog", json=dog)
    assert (await biscuit.client.get(photo_url)).status_code == 200

    await create_block()

    assert (await biscuit.client.get(photo_url)).status_code == 404


async def test_a_block_hides_a_posts_photo(biscuit, scout, create_block):
    post = await scout.create_post()
    assert (await biscuit.client.get(post["image_url"])).status_code == 200

    await create_block()

    assert (await biscuit.client.get(post["image_url"])).status_code == 404


async def test_a_blocked_profile_answers_as_a_deleted_one_does(biscuit, scout, create_block):
    await create_block()
    blocked_response = await biscuit.client.get(f"/dogs/{scout.dog_id}")

    await scout.call_api("DELETE", "/me")
    deleted_response = await biscuit.client.get(f"/dogs/{scout.dog_id}")

    assert blocked_response.json() == deleted_response.json()
