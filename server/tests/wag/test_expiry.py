import pytest

from tests.support.positions import TOWN_CENTER
from tests.support.wag_statuses import NAP_ROW, fetch_status_row
from wagalong.scheduler import create_scheduler, run_job
from wagalong.wag.service import expire_wags


async def get_state(owner):
    return (await owner.call_api("GET", "/wag"))["state"]


@pytest.mark.parametrize(("seconds", "expected"), [(1799, "wag"), (1800, "nap")])
async def test_wag_expires_30_minutes_after_the_last_upload(owner, clock, seconds, expected):
    await owner.start_wag(duration_minutes=None)
    clock.advance_time(minutes=20)
    await owner.call_api("PUT", "/wag/location", json=TOWN_CENTER._asdict())

    clock.advance_time(seconds=seconds)

    assert await get_state(owner) == expected


@pytest.mark.parametrize(("seconds", "expected"), [(599, "wag"), (600, "nap")])
async def test_wag_ends_at_its_end_time_despite_uploads(owner, clock, seconds, expected):
    await owner.start_wag(duration_minutes=30)
    clock.advance_time(minutes=20)
    await owner.call_api("PUT", "/wag/location", json=TOWN_CENTER._asdict())

    clock.advance_time(seconds=seconds)

    assert await get_state(owner) == expected


async def test_an_update_without_a_position_does_not_postpone_expiry(owner, clock):
    await owner.start_wag()
    clock.advance_time(minutes=20)
    await owner.call_api("PATCH", "/wag", json={"note": "By the pond", "duration_minutes": 120})

    clock.advance_time(minutes=10)

    assert await get_state(owner) == "nap"


async def test_an_expired_wag_cannot_be_extended(owner, clock):
    await owner.start_wag(duration_minutes=30)
    clock.advance_time(minutes=30)

    response = await owner.client.patch("/wag", json={"duration_minutes": 120})

    assert response.status_code == 409


async def test_an_expired_pin_is_hidden_before_the_job_runs(owner, create_owner, clock):
    member = await create_owner("Scout")
    await owner.form_pack_with(member)
    await owner.start_wag()

    clock.advance_time(minutes=30)

    assert await member.list_items("/map/pins") == []


async def test_the_job_erases_an_inactive_wag(owner, clock, runtime, database):
    await owner.start_wag(duration_minutes=None, accuracy_m=12)
    await owner.call_api("PATCH", "/wag", json={"note": "By the pond"})
    clock.advance_time(minutes=30)

    await run_job(runtime, expire_wags)

    assert await fetch_status_row(database, owner) == NAP_ROW


async def test_the_job_erases_a_wag_at_its_end_time(owner, clock, runtime, database):
    await owner.start_wag(duration_minutes=30)
    clock.advance_time(minutes=29)
    await owner.call_api("PUT", "/wag/location", json=TOWN_CENTER._asdict())
    clock.advance_time(minutes=1)

    await run_job(runtime, expire_wags)

    assert await fetch_status_row(database, owner) == NAP_ROW


@pytest.mark.parametrize("duration_minutes", [30, None])
async def test_the_job_keeps_an_active_wag(owner, clock, runtime, duration_minutes):
    await owner.start_wag(duration_minutes=duration_minutes)
    clock.advance_time(minutes=29, seconds=59)

    await run_job(runtime, expire_wags)

    assert await get_state(owner) == "wag"


async def test_the_job_is_scheduled_every_15_seconds(runtime):
    jobs = {job.name: job for job in create_scheduler(runtime).get_jobs()}

    assert jobs["expire_wags"].trigger.interval.total_seconds() == 15
