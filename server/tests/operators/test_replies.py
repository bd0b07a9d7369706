import pytest

from tests.support.feedback import send_note

REPLY = "Thanks! It's fixed; see C:\\dogs, :name and 100% of 🐕."


@pytest.fixture
async def replied_note_id(run_script, owner):
    note = await send_note(owner)
    run_script("reply_to_feedback", feedback_id=note["id"], reply=REPLY)
    return note["id"]


async def count_unread_replies(owner):
    return (await owner.call_api("GET", "/me/badges"))["unread_reply_count"]


async def test_reply_reaches_its_author_as_typed(owner, replied_note_id):
    [note] = await owner.list_items("/feedback")

    assert (note["id"], note["status"], note["reply"]) == (replied_note_id, "replied", REPLY)


async def test_reply_reaches_nobody_else(run_script, owner, neighbour):
    await send_note(neighbour)

    run_script("reply_to_feedback", feedback_id=(await send_note(owner))["id"], reply=REPLY)

    assert [note["reply"] for note in await neighbour.list_items("/feedback")] == [None]
    assert await count_unread_replies(neighbour) == 0


async def test_reply_is_unread_until_its_author_marks_it(owner, replied_note_id):
    assert await count_unread_replies(owner) == 1

    await owner.call_api("POST", f"/feedback/{replied_note_id}/read")

    assert await count_unread_replies(owner) == 0


async def test_another_user_cannot_mark_a_reply_read(owner, neighbour, replied_note_id):
    await neighbour.client.post(f"/feedback/{replied_note_id}/read")

    assert await count_unread_replies(owner) == 1


async def test_second_reply_is_unread_again(run_script, owner, replied_note_id):
    await owner.call_api("POST", f"/feedback/{replied_note_id}/read")

    run_script("reply_to_feedback", feedback_id=replied_note_id, reply="One more thing.")

    assert await count_unread_replies(owner) == 1


async def test_blank_reply_is_refused(run_script, owner):
    note = await send_note(owner)

    result = run_script("reply_to_feedback", check=False, feedback_id=note["id"], reply=" ")

    assert "reply must not be blank" in result.stderr
    assert await owner.list_items("/feedback") == [note]


async def test_closed_note_keeps_its_unread_reply(run_script, owner, replied_note_id):
    run_script("close_feedback", feedback_id=replied_note_id)

    [note] = await owner.list_items("/feedback")

    assert (note["status"], note["reply"], note["has_unread_reply"]) == ("closed", REPLY, True)
