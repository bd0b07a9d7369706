import pytest

from tests.support.feedback import send_report
from tests.support.images import list_stored_files
from wagalong.media.service import delete_unattached_media
from wagalong.scheduler import run_job


@pytest.fixture
async def post(owner):
    return await owner.create_post("A rude caption")


async def test_only_the_removed_post_leaves_the_feed(run_script, owner, neighbour, post):
    other_post = await owner.create_post()

    run_script("remove_post", post_id=post["id"])

    assert [item["id"] for item in await neighbour.list_items("/feed")] == [other_post["id"]]


async def test_removed_photo_is_unreadable_even_by_its_author(run_script, owner, neighbour, post):
    run_script("remove_post", post_id=post["id"])

    assert (await neighbour.client.get(post["image_url"])).status_code == 404
    assert (await owner.client.get(post["image_url"])).status_code == 404


async def test_resending_the_post_does_not_restore_it(run_script, owner, post):
    run_script("remove_post", post_id=post["id"])

    body = {field: post[field] for field in ("client_id", "image_url", "caption")}

    assert (await owner.client.post("/posts", json=body)).status_code == 422


async def test_cleanup_job_deletes_the_removed_files(run_script, post, runtime, settings):
    run_script("remove_post", post_id=post["id"])
    assert list_stored_files(settings) != []

    await run_job(runtime, delete_unattached_media)

    assert list_stored_files(settings) == []


async def test_report_keeps_the_caption_of_a_removed_post(run_script, owner, neighbour, post):
    await send_report(neighbour, owner, "post", post_id=post["id"])

    run_script("remove_post", post_id=post["id"])

    assert run_script("list_open_feedback").list_values("reported_text") == ["A rude caption"]


async def test_removed_post_leaves_its_hashtag(run_script, owner, neighbour):
    tagged_post = await owner.create_post("A rude caption #rude")

    run_script("remove_post", post_id=tagged_post["id"])

    assert await neighbour.list_items("/feed", hashtag="rude") == []
