from tests.deck.helpers import list_deck_names, skip_dog


async def test_deck_has_a_nearby_dog_but_not_the_viewer(viewer, scout):
    assert await list_deck_names(viewer) == ["Scout"]


async def test_pack_member_is_excluded_for_both_dogs(viewer, scout):
    await viewer.form_pack_with(scout)

    assert await list_deck_names(viewer) == []
    assert await list_deck_names(scout) == []


async def test_removed_pack_member_returns(viewer, scout):
    await viewer.form_pack_with(scout)
    await viewer.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert await list_deck_names(viewer) == ["Scout"]


async def test_requested_dog_is_excluded(viewer, scout):
    await viewer.send_pack_request(scout)

    assert await list_deck_names(viewer) == []


async def test_dog_that_declined_is_excluded_for_30_days(viewer, scout, clock):
    request = await viewer.send_pack_request(scout)
    await scout.call_api("POST", f"/pack-requests/{request['id']}/decline")

    clock.advance_time(days=30, seconds=-1)
    assert await list_deck_names(viewer) == []
    clock.advance_time(seconds=1)
    assert await list_deck_names(viewer) == ["Scout"]


async def test_blocked_dog_is_excluded(viewer, scout):
    await viewer.block_dog(scout)

    assert await list_deck_names(viewer) == []


async def test_dog_that_blocked_the_viewer_is_excluded(viewer, scout):
    await scout.block_dog(viewer)

    assert await list_deck_names(viewer) == []


async def test_suspended_dog_is_excluded(viewer, scout, database):
    await database.suspend_owner(scout)

    assert await list_deck_names(viewer) == []


async def test_skipped_dog_is_excluded_for_30_days(viewer, scout, clock):
    await skip_dog(viewer, scout)

    clock.advance_time(days=30, seconds=-1)
    assert await list_deck_names(viewer) == []
    clock.advance_time(seconds=1)
    assert await list_deck_names(viewer) == ["Scout"]


async def test_skipped_requester_is_excluded(viewer, scout):
    await scout.send_pack_request(viewer)
    await skip_dog(viewer, scout)

    assert await list_deck_names(viewer) == []


async def test_skipped_dog_still_sees_the_viewer(viewer, scout):
    await skip_dog(viewer, scout)

    assert await list_deck_names(scout) == ["Biscuit"]
