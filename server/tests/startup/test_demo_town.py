import pytest

from dev.seed import seed_town
from dev.town import load_town
from dev.walks import advance_walks
from wagalong.context import open_context
from wagalong.geo import Position


@pytest.fixture
async def town(runtime, monkeypatch):
    monkeypatch.setenv("DEMO_CENTER", "40.78, -73.97")
    town = load_town()
    async with open_context(runtime) as context:
        await seed_town(context, town)
    return town


async def test_town_surrounds_the_configured_center(town, create_owner):
    owner = await create_owner(home=Position(40.78, -73.97))

    assert len(await owner.list_items("/deck")) == len(town.dogs)


async def test_walking_dogs_move(town, runtime, clock, create_owner):
    owner = await create_owner(home=town.center)
    await advance_walks(runtime, town)
    earlier_latitudes = {pin["lat"] for pin in await owner.list_items("/map/pins")}

    clock.advance_time(seconds=10)
    await advance_walks(runtime, town)

    assert {pin["lat"] for pin in await owner.list_items("/map/pins")} - earlier_latitudes
