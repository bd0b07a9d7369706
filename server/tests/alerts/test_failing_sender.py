from unittest.mock import AsyncMock

from tests.support.positions import TOWN_CENTER


async def test_a_failing_sender_does_not_fail_the_switch(scout, member, push_sender):
    push_sender.send = AsyncMock(side_effect=ConnectionError)

    response = await scout.client.put("/wag", json=TOWN_CENTER._asdict())

    assert response.status_code == 200
    assert len(await member.list_items("/map/pins")) == 1


async def test_one_failed_push_does_not_stop_the_others(scout, create_pack_member, push_sender):
    for _ in range(3):
        await create_pack_member()
    push_sender.send = AsyncMock(side_effect=[ConnectionError, None, None])

    await scout.start_wag()

    assert push_sender.send.await_count == 3


async def test_an_alert_whose_push_failed_can_still_be_fetched(scout, member, push_sender):
    push_sender.send = AsyncMock(side_effect=ConnectionError)

    await scout.start_wag()

    assert len(await member.list_items("/alerts")) == 1
