import asyncio

from tests.deck.helpers import list_deck_names, skip_dog


async def test_removing_a_skip_returns_the_dog(viewer, scout):
    await skip_dog(viewer, scout)
    await viewer.call_api("DELETE", f"/skips/{scout.dog_id}")

    assert await list_deck_names(viewer) == ["Scout"]


async def test_removing_a_skip_keeps_the_skips_of_other_owners(viewer, scout, create_owner):
    luna = await create_owner("Luna")
    await skip_dog(luna, scout)

    await viewer.call_api("DELETE", f"/skips/{scout.dog_id}")

    assert await list_deck_names(luna) == ["Biscuit"]


async def test_skipping_again_restarts_the_30_days(viewer, scout, clock):
    await skip_dog(viewer, scout)
    clock.advance_time(days=30)
    await skip_dog(viewer, scout)
    clock.advance_time(days=29)

    assert await list_deck_names(viewer) == []


async def test_skipping_a_requester_leaves_the_request_pending(viewer, scout):
    await scout.send_pack_request(viewer)
    await skip_dog(viewer, scout)

    [request] = await viewer.list_items("/pack-requests")

    assert request["from_dog"] == scout.dog_id


async def test_skipping_a_deleted_dog_is_not_found(viewer, scout):
    await scout.call_api("DELETE", "/me")

    response = await viewer.client.put(f"/skips/{scout.dog_id}")

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")


async def test_skipping_a_dog_that_blocked_the_viewer_is_not_found(viewer, scout):
    await scout.block_dog(viewer)

    response = await viewer.client.put(f"/skips/{scout.dog_id}")

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")


async def test_cancelling_a_request_returns_the_dog(viewer, scout):
    request = await viewer.send_pack_request(scout)
    await viewer.call_api("POST", f"/pack-requests/{request['id']}/cancel")

    assert await list_deck_names(viewer) == ["Scout"]


async def test_adding_again_after_an_undo_notifies_once(viewer, scout, push_sender):
    request = await viewer.send_pack_request(scout)
    await viewer.call_api("POST", f"/pack-requests/{request['id']}/cancel")
    await viewer.send_pack_request(scout)

    assert len(push_sender.list_pushes_to(scout)) == 1


async def test_simultaneous_adds_create_one_membership(viewer, scout, database):
    requests = await asyncio.gather(
        viewer.send_pack_request(scout), scout.send_pack_request(viewer)
    )

    assert sorted(request["status"] for request in requests) == ["accepted", "pending"]
    assert await database.count_rows("pack_memberships") == 1
