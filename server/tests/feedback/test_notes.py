import asyncio

import pytest

from tests.support.feedback import NOTE_BODY, build_note, send_note

NOTES_PER_HOUR = 20


@pytest.fixture
async def author(create_owner):
    return await create_owner()


async def exhaust_rate_limit(author):
    for index in range(NOTES_PER_HOUR):
        await send_note(author, client_id=f"note-{index}")


async def test_text_alone_is_enough_to_send(author):
    response = await author.client.post("/feedback", json=build_note())

    assert response.status_code == 201
    assert (response.json()["body"], response.json()["status"]) == (NOTE_BODY, "sent")


async def test_note_is_stored_with_topic_app_version_and_platform(author, database):
    await send_note(author, topic="idea", app_version="1.2.3", platform="android")

    rows = await database.fetch_rows("SELECT topic, app_version, platform FROM feedback")

    assert rows == [{"topic": "idea", "app_version": "1.2.3", "platform": "android"}]


async def test_position_of_wagging_author_is_not_stored(author, database):
    await author.call_api("PUT", "/wag", json={"lat": 51.5123457, "lng": -0.1765433})

    await send_note(author, lat=51.5123457, lng=-0.1765433)

    assert "51.5123457" not in str(await database.fetch_rows("SELECT * FROM feedback"))


@pytest.mark.parametrize("character", ["a", "🐕"])
@pytest.mark.parametrize(
    ("length", "expected_status"), [(9, 422), (10, 201), (2000, 201), (2001, 422)]
)
async def test_body_has_10_to_2000_code_points(author, character, length, expected_status):
    response = await author.client.post("/feedback", json=build_note(character * length))

    assert response.status_code == expected_status


@pytest.mark.parametrize("padding", [" ", "\n", "\u00a0", "\u3000"])
async def test_padding_does_not_count_toward_the_minimum(author, padding):
    response = await author.client.post("/feedback", json=build_note("Hello".center(20, padding)))

    assert (response.status_code, response.json()["fields"]) == (422, ["body"])


async def test_body_is_stored_trimmed(author):
    note = await send_note(author, "  First line\n\nSecond line \n")

    assert note["body"] == "First line\n\nSecond line"


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud83d"])
async def test_body_that_postgresql_cannot_store_is_refused(author, escape):
    response = await author.client.post(
        "/feedback",
        content=f'{{"body": "A long enough note {escape}", "app_version": "1.0.0"}}',
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["fields"]) == (422, ["body"])


async def test_sending_requires_a_session(client):
    response = await client.post("/feedback", json=build_note())

    assert response.status_code == 401


async def test_repeated_client_id_returns_the_stored_note(author):
    fields = {"client_id": "note-1", "screenshot_url": await author.upload_photo()}
    stored_note = await send_note(author, **fields)

    assert await send_note(author, **fields) == stored_note


async def test_concurrent_resends_store_one_note(author, database):
    await asyncio.gather(*(send_note(author, client_id="note-1") for _ in range(5)))

    assert await database.count_rows("feedback") == 1


async def test_client_id_is_scoped_to_its_author(author, create_owner):
    await send_note(author, client_id="note-1")

    note = await send_note(await create_owner(), "A note of my own", client_id="note-1")

    assert note["body"] == "A note of my own"


async def test_21st_note_in_an_hour_is_refused_with_a_retry_time(author):
    await exhaust_rate_limit(author)

    response = await author.client.post("/feedback", json=build_note())

    assert (response.status_code, response.json()["code"]) == (429, "too_many_notes")
    assert int(response.headers["Retry-After"]) > 0


async def test_resend_is_answered_at_the_rate_limit(author):
    await exhaust_rate_limit(author)

    response = await author.client.post("/feedback", json=build_note(client_id="note-0"))

    assert response.status_code == 201


async def test_rate_limit_is_per_author(author, create_owner):
    other_owner = await create_owner()
    await exhaust_rate_limit(author)

    response = await other_owner.client.post("/feedback", json=build_note())

    assert response.status_code == 201


async def test_notes_are_paged_newest_first(author, clock):
    bodies = ["The first note", "The second note", "The third note"]
    for body in bodies:
        await send_note(author, body)
        clock.advance_time(minutes=1)

    notes = await author.list_all_items("/feedback", limit=2)

    assert [note["body"] for note in notes] == bodies[::-1]


async def test_list_omits_the_notes_of_others(author, create_owner):
    await send_note(await create_owner())

    assert await author.list_items("/feedback") == []


async def test_author_can_read_the_screenshot(author):
    note = await send_note(author, screenshot_url=await author.upload_photo())

    assert (await author.client.get(note["screenshot_url"])).status_code == 200


async def test_pack_member_cannot_read_the_screenshot(author, create_owner):
    pack_member = await create_owner()
    await author.form_pack_with(pack_member)

    note = await send_note(author, screenshot_url=await author.upload_photo())

    assert (await pack_member.client.get(note["screenshot_url"])).status_code == 404


async def test_upload_of_another_user_cannot_be_attached(author, create_owner):
    url = await (await create_owner()).upload_photo()

    response = await author.client.post("/feedback", json=build_note(screenshot_url=url))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_upload")
