import pytest

from tests.support.positions import TOWN_CENTER, move_north
from wagalong.geo import Position


async def get_home_area(owner):
    return (await owner.call_api("GET", "/me"))["home_area"]


@pytest.fixture
async def owner_at_daily_limit(create_owner):
    owner = await create_owner(home=None)
    for index in range(20):
        await owner.set_home_area(Position(index, 0))
    return owner


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (Position(51.50347, -0.12762), {"lat": 51.5, "lng": -0.13}),
        (Position(-33.8688, 151.2093), {"lat": -33.87, "lng": 151.21}),
        (Position(-16.8, 179.999), {"lat": -16.8, "lng": -180}),
    ],
)
async def test_home_area_is_rounded_to_its_cell(create_owner, position, expected):
    owner = await create_owner(home=position)

    assert await get_home_area(owner) == expected


async def test_wagging_elsewhere_keeps_the_home_area(create_owner):
    owner = await create_owner()

    await owner.start_wag(move_north(TOWN_CENTER, 50))

    assert await get_home_area(owner) == TOWN_CENTER._asdict()


async def test_polar_home_area_is_refused(create_owner):
    owner = await create_owner()

    response = await owner.client.put("/me/home-area", json={"lat": 89.9, "lng": 0})

    assert (response.status_code, response.json()["fields"]) == (422, ["lat"])


async def test_twenty_first_change_in_a_day_is_refused(owner_at_daily_limit):
    response = await owner_at_daily_limit.client.put("/me/home-area", json=TOWN_CENTER._asdict())

    assert response.status_code == 429


async def test_home_area_can_be_removed_at_the_daily_limit(owner_at_daily_limit):
    await owner_at_daily_limit.call_api("DELETE", "/me/home-area")

    assert await get_home_area(owner_at_daily_limit) is None
