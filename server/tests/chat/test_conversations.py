import asyncio

import pytest

from tests.chat.helpers import post_conversation


async def list_field(owner, field):
    return [conversation[field] for conversation in await owner.list_items("/conversations")]


async def get_unread_total(owner):
    return (await owner.call_api("GET", "/me/badges"))["unread_message_count"]


@pytest.fixture
async def owner_at_limit(biscuit, conversation_id, create_owner):
    """Has started 20 conversations outside the Pack today, the first with Scout."""
    for _ in range(19):
        await biscuit.open_conversation(await create_owner(home=None))
    return biscuit


async def test_both_dogs_starting_at_once_get_one_conversation(biscuit, scout):
    first, second = await asyncio.gather(
        biscuit.open_conversation(scout), scout.open_conversation(biscuit)
    )

    assert first["id"] == second["id"]


async def test_looking_up_a_conversation_creates_none(biscuit, scout, database):
    lookup = await biscuit.call_api("GET", f"/dogs/{scout.dog_id}/conversation")

    assert lookup == {"conversation": None}
    assert await database.count_rows("conversations") == 0


async def test_conversation_is_found_by_the_id_of_the_other_dog(biscuit, scout, conversation_id):
    lookup = await scout.call_api("GET", f"/dogs/{biscuit.dog_id}/conversation")

    assert lookup["conversation"]["id"] == conversation_id


async def test_dog_cannot_start_a_conversation_with_itself(biscuit):
    assert (await post_conversation(biscuit, biscuit.dog_id)).status_code == 422


async def test_conversation_without_a_message_is_not_listed(biscuit, scout, conversation_id):
    assert await list_field(biscuit, "id") == []
    assert await list_field(scout, "id") == []


async def test_list_is_sorted_by_last_message_across_pages(
    biscuit, luna, conversation_id, biscuit_socket, clock
):
    luna_conversation = await biscuit.open_conversation(luna)
    await biscuit_socket.send_message(conversation_id, "First to Scout")
    await biscuit_socket.send_message(luna_conversation["id"], "To Luna")
    clock.advance_time(minutes=1)
    await biscuit_socket.send_message(conversation_id, "Second to Scout")

    items = await biscuit.list_all_items("/conversations", limit=1)

    assert [item["last_message"]["text"] for item in items] == ["Second to Scout", "To Luna"]


async def test_only_received_messages_count_as_unread(
    biscuit, scout, conversation_id, biscuit_socket
):
    await biscuit_socket.send_message(conversation_id)
    await biscuit_socket.send_message(conversation_id)

    assert await list_field(biscuit, "unread_count") == [0]
    assert await list_field(scout, "unread_count") == [2]


async def test_reading_a_thread_subtracts_only_its_messages_from_the_total(
    scout, luna, conversation_id, biscuit_socket, connect_socket
):
    luna_socket = await connect_socket(luna.token)
    await luna_socket.send_message((await luna.open_conversation(scout))["id"])
    await biscuit_socket.send_message(conversation_id)
    assert await get_unread_total(scout) == 2

    await scout.call_api("POST", f"/conversations/{conversation_id}/read")

    assert await get_unread_total(scout) == 1


async def test_reading_does_not_mark_the_thread_for_the_other_member(
    biscuit, scout, conversation_id, biscuit_socket
):
    await biscuit_socket.send_message(conversation_id)

    await biscuit.call_api("POST", f"/conversations/{conversation_id}/read")

    assert await get_unread_total(scout) == 1


async def test_wagging_pack_member_is_marked(biscuit, scout, conversation_id, biscuit_socket):
    await biscuit_socket.send_message(conversation_id)
    await biscuit.form_pack_with(scout)

    await scout.start_wag()

    assert await list_field(biscuit, "is_wagging") == [True]


async def test_wagging_dog_outside_the_pack_is_not_marked(
    biscuit, scout, conversation_id, biscuit_socket
):
    await biscuit_socket.send_message(conversation_id)

    await scout.start_wag()

    assert await list_field(biscuit, "is_wagging") == [False]


async def test_conversation_leaves_the_list_when_the_other_account_is_deleted(
    biscuit, scout, conversation_id, biscuit_socket
):
    await biscuit_socket.send_message(conversation_id)

    await scout.call_api("DELETE", "/me")

    await biscuit_socket.wait_for_event("pack:changed")
    assert await list_field(biscuit, "id") == []


async def test_conversation_21_of_a_day_outside_the_pack_is_refused(owner_at_limit, luna):
    response = await post_conversation(owner_at_limit, luna.dog_id)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_conversations")


async def test_daily_limit_does_not_apply_to_pack_members(owner_at_limit, luna):
    await owner_at_limit.form_pack_with(luna)

    assert (await post_conversation(owner_at_limit, luna.dog_id)).status_code == 200


async def test_daily_limit_does_not_apply_to_existing_conversations(owner_at_limit, scout):
    assert (await post_conversation(owner_at_limit, scout.dog_id)).status_code == 200
