import asyncio
from uuid import uuid4

import pytest

from tests.support.pack import list_member_names, list_request_names, post_request


async def test_a_request_is_listed_as_incoming_for_its_receiver(biscuit, scout):
    await biscuit.send_pack_request(scout)

    assert await list_request_names(scout, "incoming") == ["Biscuit"]
    assert await list_request_names(scout, "outgoing") == []


async def test_a_request_is_listed_as_outgoing_for_its_sender(biscuit, scout):
    await biscuit.send_pack_request(scout)

    assert await list_request_names(biscuit, "outgoing") == ["Scout"]
    assert await list_request_names(biscuit, "incoming") == []


async def test_requests_are_paged_newest_first(biscuit, create_owner, clock):
    for name in ["Luna", "Otis", "Mochi"]:
        clock.advance_time(minutes=1)
        await (await create_owner(name)).send_pack_request(biscuit)

    requests = await biscuit.list_all_items("/pack-requests", limit=2)

    assert [request["dog"]["name"] for request in requests] == ["Mochi", "Otis", "Luna"]


async def test_a_request_counts_in_its_receivers_badge(biscuit, scout):
    await biscuit.send_pack_request(scout)

    assert (await scout.call_api("GET", "/me/badges"))["pack_request_count"] == 1


async def test_a_pending_request_creates_no_membership(biscuit, scout):
    await biscuit.send_pack_request(scout)

    assert await list_member_names(biscuit) == []


async def test_accepting_puts_each_dog_in_the_others_pack(biscuit, scout):
    request = await biscuit.send_pack_request(scout)

    await scout.call_api("POST", f"/pack-requests/{request['id']}/accept")

    assert await list_member_names(biscuit) == ["Scout"]
    assert await list_member_names(scout) == ["Biscuit"]


async def test_an_accepted_request_leaves_both_lists(biscuit, scout):
    await biscuit.form_pack_with(scout)

    assert await list_request_names(biscuit, "outgoing") == []
    assert await list_request_names(scout, "incoming") == []


async def test_a_reverse_request_accepts_the_pending_one(biscuit, scout):
    await biscuit.send_pack_request(scout)

    request = await scout.send_pack_request(biscuit)

    assert request["status"] == "accepted"
    assert await list_member_names(biscuit) == ["Scout"]


async def test_a_duplicate_request_is_a_conflict(biscuit, scout):
    await biscuit.send_pack_request(scout)

    response = await post_request(biscuit, scout.dog_id)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_request")


async def test_simultaneous_duplicates_create_one_request(biscuit, scout):
    responses = await asyncio.gather(*(post_request(biscuit, scout.dog_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_a_request_to_a_member_is_a_conflict(biscuit, scout):
    await biscuit.form_pack_with(scout)

    response = await post_request(biscuit, scout.dog_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_in_pack")


async def test_a_request_to_ones_own_dog_is_invalid(biscuit):
    response = await post_request(biscuit, biscuit.dog_id)

    assert (response.status_code, response.json()["fields"]) == (422, ["to_dog"])


async def test_a_request_to_an_unknown_dog_is_not_found(biscuit):
    response = await post_request(biscuit, str(uuid4()))

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_the_sender_cannot_answer_a_request(biscuit, scout, action):
    request = await biscuit.send_pack_request(scout)

    response = await biscuit.client.post(f"/pack-requests/{request['id']}/{action}")

    assert response.status_code == 404
    assert await list_request_names(scout, "incoming") == ["Biscuit"]


async def test_the_receiver_cannot_cancel_a_request(biscuit, scout):
    request = await biscuit.send_pack_request(scout)

    response = await scout.client.post(f"/pack-requests/{request['id']}/cancel")

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
async def test_a_third_dog_cannot_act_on_a_request(biscuit, scout, create_owner, action):
    request = await biscuit.send_pack_request(scout)
    luna = await create_owner("Luna")

    response = await luna.client.post(f"/pack-requests/{request['id']}/{action}")

    assert (response.status_code, response.json()["code"]) == (404, "request_not_found")


async def test_a_cancelled_request_leaves_both_lists(biscuit, scout):
    request = await biscuit.send_pack_request(scout)

    await biscuit.call_api("POST", f"/pack-requests/{request['id']}/cancel")

    assert await list_request_names(biscuit, "outgoing") == []
    assert await list_request_names(scout, "incoming") == []


async def test_a_cancelled_request_cannot_be_accepted(biscuit, scout):
    request = await biscuit.send_pack_request(scout)
    await biscuit.call_api("POST", f"/pack-requests/{request['id']}/cancel")

    response = await scout.client.post(f"/pack-requests/{request['id']}/accept")

    assert (response.status_code, response.json()["code"]) == (409, "request_not_pending")


async def test_only_one_of_a_simultaneous_accept_and_cancel_succeeds(biscuit, scout):
    request = await biscuit.send_pack_request(scout)

    responses = await asyncio.gather(
        scout.client.post(f"/pack-requests/{request['id']}/accept"),
        biscuit.client.post(f"/pack-requests/{request['id']}/cancel"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
