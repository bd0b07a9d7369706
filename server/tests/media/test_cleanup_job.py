import pytest

from tests.media.parents import attach_to_dog, attach_to_note, attach_to_post
from tests.support.images import list_stored_files
from wagalong.media.service import delete_unattached_media
from wagalong.scheduler import create_scheduler, run_job


async def test_unattached_upload_is_deleted_after_seven_days(
    biscuit, clock, database, runtime, settings
):
    await biscuit.upload_photo()
    clock.advance_time(days=7)

    await run_job(runtime, delete_unattached_media)

    assert await database.count_rows("media") == 0
    assert list_stored_files(settings) == []


async def test_younger_upload_is_kept(biscuit, clock, runtime):
    url = await biscuit.upload_photo()
    clock.advance_time(days=7, seconds=-1)

    await run_job(runtime, delete_unattached_media)

    assert (await biscuit.client.get(url)).status_code == 200


@pytest.mark.parametrize("attach_photo", [attach_to_dog, attach_to_note, attach_to_post])
async def test_attached_upload_is_kept(biscuit, clock, runtime, attach_photo):
    url = await biscuit.upload_photo()
    await attach_photo(biscuit, url)
    clock.advance_time(days=8)

    await run_job(runtime, delete_unattached_media)

    assert (await biscuit.client.get(url)).status_code == 200


def test_job_is_scheduled(runtime):
    assert "delete_unattached_media" in [job.name for job in create_scheduler(runtime).get_jobs()]
