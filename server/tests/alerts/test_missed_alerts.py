import pytest

from tests.support.positions import TOWN_CENTER, move_north


@pytest.fixture(autouse=True)
async def alert_member(scout, member):
    await scout.start_wag()


async def test_a_listed_alert_equals_the_push(member, push_sender, clock):
    clock.advance_time(minutes=10)

    [alert] = await member.list_items("/alerts")

    [push] = push_sender.list_pushes_to(member)
    assert (alert["title"], alert["body"], alert["route"]) == (push.title, push.body, push.route)


async def test_an_alert_is_listed_only_for_its_recipient(create_pack_member):
    new_member = await create_pack_member()

    assert await new_member.list_items("/alerts") == []


async def test_nap_withdraws_the_alert(scout, member):
    await scout.stop_wag()

    assert await member.list_items("/alerts") == []


async def test_an_expired_wag_withdraws_the_alert(member, clock):
    clock.advance_time(minutes=30)

    assert await member.list_items("/alerts") == []


async def test_a_block_withdraws_the_alert(scout, member):
    await scout.block_dog(member)

    assert await member.list_items("/alerts") == []


async def test_leaving_the_radius_withdraws_the_alert(scout, member):
    await scout.call_api("PUT", "/wag/location", json=move_north(TOWN_CENTER, 6)._asdict())

    assert await member.list_items("/alerts") == []


async def test_switching_alerts_off_withdraws_the_alert(member):
    await member.update_settings(alert_scope="off")

    assert await member.list_items("/alerts") == []


async def test_wagging_again_within_2_hours_lists_the_same_alert(scout, member, clock):
    [first_alert] = await member.list_items("/alerts")
    clock.advance_time(hours=1)

    await scout.start_wag()

    assert await member.list_items("/alerts") == [first_alert]


async def test_the_next_alert_about_a_dog_has_another_route(scout, member, clock):
    [first_alert] = await member.list_items("/alerts")
    clock.advance_time(hours=2)

    await scout.start_wag()

    [second_alert] = await member.list_items("/alerts")
    assert second_alert["route"] != first_alert["route"]


async def test_alerts_are_paged_newest_first(scout, create_pack_member, clock):
    members = [await create_pack_member() for _ in range(3)]
    for member in members:
        clock.advance_time(minutes=1)
        await member.start_wag()

    alerts = await scout.list_all_items("/alerts", limit=2)

    assert [alert["dog_id"] for alert in alerts] == [member.dog_id for member in reversed(members)]
