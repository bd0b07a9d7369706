import asyncio
from uuid import uuid4

import pytest

from tests.support.pack import list_member_names, post_request


async def list_blocked_names(owner):
    return [dog["name"] for dog in await owner.list_all_items("/blocks", limit=1)]


async def test_blocked_dogs_are_listed_newest_first(biscuit, scout, create_owner, clock):
    await biscuit.block_dog(scout)
    clock.advance_time(minutes=1)
    await biscuit.block_dog(await create_owner("Luna"))

    assert await list_blocked_names(biscuit) == ["Luna", "Scout"]


async def test_the_blocked_owners_list_does_not_reveal_the_block(biscuit, scout):
    await biscuit.block_dog(scout)

    assert await list_blocked_names(scout) == []


async def test_a_block_notifies_nobody(biscuit, scout, push_sender):
    await biscuit.block_dog(scout)

    assert push_sender.pushes == []


async def test_a_block_updates_both_open_apps(biscuit, scout, connect_socket):
    sockets = [await connect_socket(owner.token) for owner in (biscuit, scout)]

    await biscuit.block_dog(scout)

    for socket in sockets:
        assert await socket.wait_for_event("pack:changed") == {}


async def test_blocking_twice_stores_one_block(biscuit, scout):
    await biscuit.block_dog(scout)
    await biscuit.block_dog(scout)

    assert await list_blocked_names(biscuit) == ["Scout"]


async def test_a_block_deletes_the_membership(biscuit, scout, database):
    await biscuit.form_pack_with(scout)

    await biscuit.block_dog(scout)

    assert await database.count_rows("pack_memberships") == 0


async def test_a_block_keeps_other_memberships(biscuit, scout, create_owner):
    luna = await create_owner("Luna")
    await luna.form_pack_with(biscuit)
    await luna.form_pack_with(scout)

    await biscuit.block_dog(scout)

    assert await list_member_names(luna) == ["Biscuit", "Scout"]


async def test_a_block_deletes_a_pending_request(biscuit, scout, create_block, database):
    await biscuit.send_pack_request(scout)

    await create_block()

    assert await database.count_rows("pack_requests") == 0


async def test_a_request_across_a_block_is_not_found(biscuit, scout, create_block):
    await create_block()

    response = await post_request(biscuit, scout.dog_id)

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")


async def test_a_block_that_races_an_accept_leaves_no_membership(
    biscuit, scout, create_block, database
):
    request = await biscuit.send_pack_request(scout)

    await asyncio.gather(
        scout.client.post(f"/pack-requests/{request['id']}/accept"), create_block()
    )

    assert await database.count_rows("pack_memberships") == 0


async def test_a_block_that_races_a_request_leaves_no_request(
    biscuit, scout, create_block, database
):
    await asyncio.gather(post_request(biscuit, scout.dog_id), create_block())

    assert await database.count_rows("pack_requests") == 0


async def test_a_block_makes_the_existing_conversation_read_only(
    biscuit, scout, create_block, connect_socket
):
    conversation = await biscuit.open_conversation(scout)
    await (await connect_socket(biscuit.token)).send_message(conversation["id"])

    await create_block()

    [listed_conversation] = await biscuit.list_items("/conversations")
    assert listed_conversation["is_read_only"] is True


async def test_blocking_ones_own_dog_is_invalid(biscuit):
    response = await biscuit.client.put(f"/blocks/{biscuit.dog_id}")

    assert (response.status_code, response.json()["fields"]) == (422, ["dog_id"])


async def test_blocking_an_unknown_dog_is_not_found(biscuit):
    assert (await biscuit.client.put(f"/blocks/{uuid4()}")).status_code == 404


async def test_unblocking_shows_the_dog_again_without_the_membership(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await biscuit.block_dog(scout)

    await biscuit.call_api("DELETE", f"/blocks/{scout.dog_id}")

    assert (await biscuit.call_api("GET", f"/dogs/{scout.dog_id}"))["relation"] == "none"


@pytest.mark.parametrize("is_mutual", [False, True])
async def test_unblocking_does_not_remove_the_other_dogs_block(biscuit, scout, is_mutual):
    await scout.block_dog(biscuit)
    if is_mutual:
        await biscuit.block_dog(scout)

    await biscuit.call_api("DELETE", f"/blocks/{scout.dog_id}")

    assert (await biscuit.client.get(f"/dogs/{scout.dog_id}")).status_code == 404
