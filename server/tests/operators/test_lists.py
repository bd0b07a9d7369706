import pytest

from tests.support.feedback import send_note, send_report


async def test_open_feedback_lists_safety_first_then_oldest(run_script, owner, clock):
    note_ids = {}
    for topic in (None, "idea", "safety"):
        note_ids[topic] = (await send_note(owner, topic=topic))["id"]
        clock.advance_time(minutes=1)

    listed_ids = run_script("list_open_feedback").list_values("feedback_id")

    assert listed_ids == [note_ids["safety"], note_ids[None], note_ids["idea"]]


async def test_open_feedback_lists_unanswered_notes_before_replied_ones(run_script, owner, clock):
    replied_note = await send_note(owner)
    clock.advance_time(minutes=1)
    await send_note(owner)
    run_script("reply_to_feedback", feedback_id=replied_note["id"], reply="Thanks!")

    assert run_script("list_open_feedback").list_values("state") == ["sent", "replied"]


async def test_open_feedback_omits_closed_notes(run_script, owner):
    run_script("close_feedback", feedback_id=(await send_note(owner))["id"])

    assert run_script("list_open_feedback").list_values("feedback_id") == []


async def test_open_feedback_takes_a_limit(run_script, owner):
    await send_note(owner)
    await send_note(owner)

    assert len(run_script("list_open_feedback", limit=1).list_values("feedback_id")) == 1


async def test_open_feedback_shows_what_a_report_is_about(run_script, owner, neighbour):
    post = await owner.create_post("A rude caption")
    await send_report(neighbour, owner, "post", post_id=post["id"])

    result = run_script("list_open_feedback")

    assert result.list_values("dog_id") == [owner.dog_id]
    assert result.list_values("post_id") == [post["id"]]
    assert result.list_values("reported_text") == ["A rude caption"]


async def test_open_feedback_includes_reports_from_deleted_accounts(run_script, owner, neighbour):
    await send_report(neighbour, owner)
    await neighbour.call_api("DELETE", "/me")

    assert run_script("list_open_feedback").list_values("author") == ["(deleted account)"]


async def test_open_feedback_gives_the_path_of_the_screenshot(run_script, owner, settings):
    await send_note(owner, screenshot_url=await owner.upload_photo())

    [path] = run_script("list_open_feedback").list_values("screenshot")

    assert (settings.media_directory / path).is_file()


@pytest.mark.parametrize("separator", ["\n", "\r", "\u2028", " " * 54])
async def test_note_cannot_imitate_a_field_of_the_output(run_script, owner, separator):
    note = await send_note(owner, f"Hello all{separator}feedback_id | forged")

    assert run_script("list_open_feedback").list_values("feedback_id") == [note["id"]]


async def test_dogs_are_ranked_by_reporters_and_blocks(run_script, owner, neighbour, create_owner):
    third_owner = await create_owner("Luna")
    await send_report(neighbour, owner)
    await third_owner.block_dog(owner)
    await third_owner.block_dog(neighbour)

    result = run_script("list_reported_dogs")

    assert result.list_values("name") == ["Rex", "Biscuit"]
    assert result.list_values("reporter_count") == ["1", "0"]
    assert result.list_values("block_count") == ["1", "1"]


async def test_repeated_reports_count_as_one_reporter(run_script, owner, neighbour):
    await send_report(neighbour, owner)
    await send_report(neighbour, owner)

    result = run_script("list_reported_dogs")

    assert result.list_values("reporter_count") == ["1"]
    assert result.list_values("open_report_count") == ["2"]
