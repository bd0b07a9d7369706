import asyncio

import pytest

from tests.support.owners import create_client
from wagalong.alerts.service import delete_expired_alerts
from wagalong.application import create_app
from wagalong.scheduler import run_job


@pytest.mark.parametrize(("seconds", "expected_count"), [(0, 1), (7199, 1), (7200, 2)])
async def test_a_dog_alerts_a_user_once_in_2_hours(
    scout, member, push_sender, clock, seconds, expected_count
):
    await scout.start_wag()
    await scout.stop_wag()
    clock.advance_time(seconds=seconds)

    await scout.start_wag()

    assert len(push_sender.list_pushes_to(member)) == expected_count


async def test_a_suppressed_alert_does_not_extend_the_interval(scout, member, push_sender, clock):
    for _ in range(3):
        await scout.start_wag()
        await scout.stop_wag()
        clock.advance_time(hours=1)

    assert len(push_sender.list_pushes_to(member)) == 2


async def test_the_interval_is_separate_for_each_recipient(scout, create_pack_member, push_sender):
    await create_pack_member()
    await scout.start_wag()
    await scout.stop_wag()
    new_member = await create_pack_member()

    await scout.start_wag()

    assert [push.user_id for push in push_sender.pushes] == [new_member.user_id]


async def test_the_interval_is_separate_for_each_dog(scout, create_pack_member, push_sender):
    members = [await create_pack_member() for _ in range(2)]

    for member in members:
        await member.start_wag()

    assert len(push_sender.list_pushes_to(scout)) == 2


async def test_concurrent_switches_alert_each_user_once(scout, create_pack_member, push_sender):
    members = [await create_pack_member() for _ in range(5)]

    await asyncio.gather(*(scout.start_wag() for _ in range(8)))

    assert [len(push_sender.list_pushes_to(member)) for member in members] == [1] * 5


async def test_the_interval_survives_a_restart(
    scout, member, settings, mail_sender, push_sender, clock
):
    await scout.start_wag()
    await scout.stop_wag()
    restarted_app = create_app(settings, mail_sender, push_sender, clock.get_time)
    scout.client = create_client(restarted_app, scout.token)

    await scout.start_wag()
    await restarted_app.state.runtime.engine.dispose()

    assert len(push_sender.list_pushes_to(member)) == 1


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize(("seconds", "expected_count"), [(7199, 1), (7200, 0)])
async def test_the_cleanup_job_deletes_an_alert_row_after_2_hours(
    scout, runtime, database, clock, seconds, expected_count
):
    await scout.start_wag()
    clock.advance_time(seconds=seconds)

    await run_job(runtime, delete_expired_alerts)

    assert await database.count_rows("wag_alerts") == expected_count
