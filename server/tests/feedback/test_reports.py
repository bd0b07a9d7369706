import pytest

from tests.support.feedback import build_report, send_note, send_report

PROFILE_TEXT = "Rex\nBoxer\nCheap puppies for sale"


@pytest.fixture
async def reporter(create_owner):
    return await create_owner()


@pytest.fixture
async def reported_owner(create_owner):
    return await create_owner("Rex", breed="Boxer", bio="Cheap puppies for sale")


async def get_reported_text(database):
    [row] = await database.fetch_rows("SELECT reported_text FROM feedback")
    return row["reported_text"]


async def start_wag_with_note(owner, visibility):
    await owner.update_settings(visibility=visibility)
    await owner.start_wag()
    await owner.call_api("PATCH", "/wag", json={"note": "A rude note"})


async def test_report_is_listed_under_safety_with_its_subject(reporter, reported_owner):
    await send_report(reporter, reported_owner)

    [note] = await reporter.list_items("/feedback")

    assert (note["topic"], note["report_subject"]) == ("safety", "profile")
    assert note["reported_dog_name"] == "Rex"


async def test_reported_owner_is_not_told(reporter, reported_owner, push_sender):
    await send_report(reporter, reported_owner)

    assert await reported_owner.list_items("/feedback") == []
    assert push_sender.pushes == []


async def test_own_dog_cannot_be_reported(reporter):
    response = await reporter.client.post("/feedback", json=build_report(reporter))

    assert response.status_code == 422


async def test_profile_copy_survives_an_edit(reporter, reported_owner, database):
    await send_report(reporter, reported_owner)

    await reported_owner.call_api("PUT", "/me/dog", json={"name": "Angel", "size": "small"})

    assert await get_reported_text(database) == PROFILE_TEXT


async def test_profile_is_copied_after_the_reporter_blocks(reporter, reported_owner, database):
    await reporter.block_dog(reported_owner)

    await send_report(reporter, reported_owner)

    assert await get_reported_text(database) == PROFILE_TEXT


async def test_profile_hidden_from_the_reporter_is_not_copied(reporter, reported_owner, database):
    await reported_owner.block_dog(reporter)

    await send_report(reporter, reported_owner)

    assert await get_reported_text(database) is None


async def test_report_does_not_reveal_the_name_of_a_hidden_dog(reporter, reported_owner):
    await reported_owner.block_dog(reporter)
    await send_report(reporter, reported_owner)

    [note] = await reporter.list_items("/feedback")

    assert note["reported_dog_name"] is None


async def test_note_of_a_visible_pin_is_copied(reporter, reported_owner, database):
    await start_wag_with_note(reported_owner, visibility="all")

    await send_report(reporter, reported_owner, "pin")

    assert await get_reported_text(database) == f"{PROFILE_TEXT}\nA rude note"


async def test_note_of_a_hidden_pin_is_not_copied(reporter, reported_owner, database):
    await start_wag_with_note(reported_owner, visibility="pack")

    await send_report(reporter, reported_owner, "pin")

    assert await get_reported_text(database) == PROFILE_TEXT


async def test_caption_copy_survives_deletion_of_the_post(reporter, reported_owner, database):
    post = await reported_owner.create_post("A rude caption")
    await send_report(reporter, reported_owner, "post", post_id=post["id"])

    await reported_owner.call_api("DELETE", f"/posts/{post['id']}")

    assert await get_reported_text(database) == "A rude caption"


async def test_queued_report_of_a_deleted_post_is_accepted(reporter, reported_owner):
    post = await reported_owner.create_post()
    await reported_owner.call_api("DELETE", f"/posts/{post['id']}")

    note = await send_report(reporter, reported_owner, "post", post_id=post["id"])

    assert note["status"] == "sent"


async def test_post_from_before_a_block_is_copied(reporter, reported_owner, database, clock):
    post = await reported_owner.create_post("A rude caption")
    clock.advance_time(minutes=1)
    await reporter.block_dog(reported_owner)

    await send_report(reporter, reported_owner, "post", post_id=post["id"])

    assert await get_reported_text(database) == "A rude caption"


async def test_post_from_after_a_block_cannot_be_attached(reporter, reported_owner, clock):
    await reported_owner.block_dog(reporter)
    clock.advance_time(minutes=1)
    post = await reported_owner.create_post()

    report = build_report(reported_owner, "post", post_id=post["id"])

    assert (await reporter.client.post("/feedback", json=report)).status_code == 404


async def test_post_of_another_dog_cannot_be_attached(reporter, reported_owner):
    post = await reporter.create_post()

    report = build_report(reported_owner, "post", post_id=post["id"])

    assert (await reporter.client.post("/feedback", json=report)).status_code == 404


async def test_post_report_requires_post_id(reporter, reported_owner):
    response = await reporter.client.post("/feedback", json=build_report(reported_owner, "post"))

    assert response.status_code == 422


async def test_conversation_report_copies_received_messages_in_order(
    reporter, reported_owner, database, connect_socket
):
    conversation = await reported_owner.open_conversation(reporter)
    socket = await connect_socket(reported_owner.token)
    await socket.send_message(conversation["id"], "First insult")
    await socket.send_message(conversation["id"], "Second insult")

    await send_report(reporter, reported_owner, "conversation")

    assert await get_reported_text(database) == "First insult\nSecond insult"


async def test_messages_to_someone_else_are_not_copied(
    reporter, reported_owner, create_owner, database, connect_socket
):
    conversation = await reported_owner.open_conversation(await create_owner("Luna"))
    socket = await connect_socket(reported_owner.token)
    await socket.send_message(conversation["id"], "A private message")

    await send_report(reporter, reported_owner, "conversation")

    assert await get_reported_text(database) == ""


async def test_deleting_the_reported_account_erases_the_copy(reporter, reported_owner, database):
    await send_report(reporter, reported_owner)

    await reported_owner.call_api("DELETE", "/me")

    assert await get_reported_text(database) is None


async def test_deleting_the_author_keeps_only_anonymous_safety_reports(
    reporter, reported_owner, database
):
    await send_note(reporter, topic="idea")
    await send_note(reporter)
    await send_report(reporter, reported_owner)

    await reporter.call_api("DELETE", "/me")

    rows = await database.fetch_rows("SELECT user_id, reported_text FROM feedback")
    assert rows == [{"user_id": None, "reported_text": PROFILE_TEXT}]
