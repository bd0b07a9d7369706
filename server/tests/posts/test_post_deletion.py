from tests.posts.helpers import list_captions
from tests.support.images import list_stored_files


async def test_only_the_deleted_post_leaves_the_feed(biscuit, scout):
    await biscuit.create_post("Kept")
    post = await biscuit.create_post("Deleted")

    await biscuit.call_api("DELETE", f"/posts/{post['id']}")

    assert await list_captions(scout) == ["Kept"]


async def test_photo_files_are_deleted_with_the_post(biscuit, settings):
    post = await biscuit.create_post()

    await biscuit.call_api("DELETE", f"/posts/{post['id']}")

    assert list_stored_files(settings) == []


async def test_post_of_another_dog_cannot_be_deleted(biscuit, scout):
    post = await scout.create_post("Kept")

    response = await biscuit.client.delete(f"/posts/{post['id']}")

    assert response.status_code == 404
    assert await list_captions(biscuit) == ["Kept"]


async def test_repeated_request_does_not_restore_a_deleted_post(biscuit):
    body = {"client_id": "first", "image_url": await biscuit.upload_photo()}
    post = await biscuit.call_api("POST", "/posts", json=body)
    await biscuit.call_api("DELETE", f"/posts/{post['id']}")

    await biscuit.client.post("/posts", json=body)

    assert await list_captions(biscuit) == []
