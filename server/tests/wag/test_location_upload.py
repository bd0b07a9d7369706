import asyncio

from tests.support.positions import TOWN_CENTER, move_north
from tests.support.wag_statuses import NAP_ROW, fetch_status_row

NEW_POSITION = move_north(TOWN_CENTER, 0.2)


async def upload_location(owner):
    return await owner.client.put("/wag/location", json=NEW_POSITION._asdict())


async def test_an_upload_overwrites_the_only_stored_position(owner, database):
    await owner.start_wag()

    await upload_location(owner)

    rows = await database.fetch_rows("SELECT lat, lng FROM wag_statuses")
    assert rows == [NEW_POSITION._asdict()]


async def test_an_upload_keeps_the_end_time(owner, clock):
    started_status = await owner.start_wag()
    clock.advance_time(minutes=10)

    response = await upload_location(owner)

    assert response.json()["ends_at"] == started_status["ends_at"]


async def test_an_upload_after_nap_is_a_conflict_and_stores_nothing(owner, database):
    await owner.start_wag()
    await owner.stop_wag()

    response = await upload_location(owner)

    assert (response.status_code, response.json()["code"]) == (409, "not_wagging")
    assert await fetch_status_row(database, owner) == NAP_ROW


async def test_an_upload_after_expiry_is_a_conflict_and_stores_nothing(owner, clock, database):
    await owner.start_wag()
    clock.advance_time(minutes=30)

    response = await upload_location(owner)

    assert response.status_code == 409
    assert (await fetch_status_row(database, owner))["lat"] == TOWN_CENTER.lat


async def test_uploads_concurrent_with_nap_leave_no_position(owner, database):
    await owner.start_wag()

    await asyncio.gather(upload_location(owner), owner.stop_wag(), upload_location(owner))

    assert await fetch_status_row(database, owner) == NAP_ROW


async def test_only_the_session_that_started_last_may_upload(owner, second_session):
    await owner.start_wag()

    await second_session.start_wag()

    assert (await upload_location(owner)).status_code == 409
    assert (await upload_location(second_session)).status_code == 200
