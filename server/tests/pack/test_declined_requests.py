import pytest

from tests.support.pack import list_member_names, list_request_names, post_request


@pytest.fixture(autouse=True)
async def declined_request(biscuit, scout):
    """Scout has declined Biscuit's request."""
    request = await biscuit.send_pack_request(scout)
    await scout.call_api("POST", f"/pack-requests/{request['id']}/decline")
    return request


async def test_a_declined_request_leaves_its_receivers_list(scout):
    assert await list_request_names(scout, "incoming") == []


async def test_declining_creates_no_membership(biscuit):
    assert await list_member_names(biscuit) == []


async def test_the_sender_is_not_notified(biscuit, push_sender):
    assert push_sender.list_pushes_to(biscuit) == []


async def test_the_sender_sees_the_request_unchanged(biscuit, declined_request):
    assert await biscuit.list_items("/pack-requests", direction="outgoing") == [declined_request]


async def test_the_receivers_profile_still_shows_the_request_as_sent(biscuit, scout):
    profile = await biscuit.call_api("GET", f"/dogs/{scout.dog_id}")

    assert profile["relation"] == "request_sent"


async def test_the_request_leaves_its_senders_list_after_30_days(biscuit, clock):
    clock.advance_time(days=30)

    assert await list_request_names(biscuit, "outgoing") == []


async def test_a_repeat_within_30_days_is_a_duplicate(biscuit, scout, clock):
    clock.advance_time(days=30, seconds=-1)

    response = await post_request(biscuit, scout.dog_id)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_request")


async def test_a_repeat_after_30_days_reaches_the_receiver(biscuit, scout, clock):
    clock.advance_time(days=30)

    await biscuit.send_pack_request(scout)

    assert await list_request_names(scout, "incoming") == ["Biscuit"]


async def test_cancelling_does_not_shorten_the_30_days(biscuit, scout, declined_request):
    await biscuit.call_api("POST", f"/pack-requests/{declined_request['id']}/cancel")

    assert (await post_request(biscuit, scout.dog_id)).status_code == 409


async def test_a_block_removes_the_request_as_it_does_a_pending_one(biscuit, scout):
    await biscuit.block_dog(scout)
    await biscuit.call_api("DELETE", f"/blocks/{scout.dog_id}")

    assert await list_request_names(biscuit, "outgoing") == []


async def test_blocking_and_unblocking_does_not_shorten_the_30_days(biscuit, scout):
    await biscuit.block_dog(scout)
    await biscuit.call_api("DELETE", f"/blocks/{scout.dog_id}")

    assert (await post_request(biscuit, scout.dog_id)).status_code == 409


async def test_the_receiver_can_still_form_the_pack_with_a_request_of_its_own(biscuit, scout):
    await scout.form_pack_with(biscuit)

    assert await list_member_names(biscuit) == ["Scout"]
    assert await list_request_names(biscuit, "outgoing") == []
