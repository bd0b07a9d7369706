import pytest

from tests.support.images import list_stored_files
from wagalong.geo import Position
from wagalong.models.base import Base

# Every text that the deleted owner writes contains it.
MARKER = "zephyr"
SAFETY_REPORT_BODY = "This owner followed me home"


async def send_note(owner, body, **fields):
    await owner.call_api("POST", "/feedback", json={"body": body, "app_version": "1"} | fields)


def build_report(owner, subject, **fields):
    return {"dog_id": owner.dog_id, "subject": subject, "reason": "other"} | fields


@pytest.fixture
async def member(create_owner):
    return await create_owner("Scout")


@pytest.fixture
async def deleted_owner(create_owner, member, connect_socket, client, database):
    """An owner who had a row in every table."""
    owner = await create_owner(MARKER, bio=MARKER)
    stranger = await create_owner("Luna")
    await owner.form_pack_with(member)
    await owner.call_api("PUT", f"/skips/{stranger.dog_id}")
    await owner.block_dog(stranger)
    await owner.start_wag(Position(51.501234, -0.1))
    await owner.call_api("POST", "/invites")
    await client.post("/auth/magic", json={"email": owner.email})
    conversation = await owner.open_conversation(member)
    for sender in (owner, member):
        socket = await connect_socket(sender.token)
        await socket.send_message(conversation["id"], MARKER, image_url=await sender.upload_photo())
    post = await owner.create_post(f"#{MARKER}")
    await send_note(owner, f"An idea from {MARKER}", screenshot_url=await owner.upload_photo())
    await send_note(owner, SAFETY_REPORT_BODY, report=build_report(stranger, "profile"))
    await send_note(member, "A rude message", report=build_report(owner, "conversation"))
    await send_note(
        member, "A rude caption", report=build_report(owner, "post", post_id=post["id"])
    )
    await owner.upload_photo()
    assert [name for name in Base.metadata.tables if not await database.count_rows(name)] == []

    await owner.call_api("DELETE", "/me")
    return owner


async def test_no_table_holds_anything_of_the_user(deleted_owner, database):
    identifiers = [
        deleted_owner.user_id,
        deleted_owner.dog_id,
        deleted_owner.email,
        MARKER,
        "51.501234",
    ]

    content = str([await database.fetch_rows(f"TABLE {name}") for name in Base.metadata.tables])

    assert [identifier for identifier in identifiers if identifier in content] == []


async def test_no_photo_file_remains(deleted_owner, settings):
    assert list_stored_files(settings) == []


async def test_safety_report_stays_without_its_author(deleted_owner, database):
    rows = await database.fetch_rows("SELECT body FROM feedback WHERE user_id IS NULL")

    assert rows == [{"body": SAFETY_REPORT_BODY}]


async def test_lists_of_a_former_member_are_empty(deleted_owner, member):
    paths = ["/pack", "/conversations", "/map/pins", "/feed", "/alerts"]

    assert [path for path in paths if await member.list_items(path)] == []


async def test_account_without_a_dog_can_be_deleted(create_owner, database):
    owner = await create_owner(None)

    await owner.call_api("DELETE", "/me")

    assert await database.count_rows("users") == 0
