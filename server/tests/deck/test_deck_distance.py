import pytest

from tests.deck.helpers import list_deck_names
from tests.support.positions import TOWN_CENTER, move_north
from wagalong.geo import Position


@pytest.mark.parametrize(
    ("home", "inside", "outside"),
    [
        pytest.param((0, 0), (0.08, 0.04), (0.09, 0), id="9.95 km and 10.01 km"),
        pytest.param((-16.8, 179.98), (-16.8, -179.93), (-16.8, -179.92), id="antimeridian east"),
        pytest.param((-16.8, -179.98), (-16.8, 179.93), (-16.8, 179.92), id="antimeridian west"),
        pytest.param((78.22, 15.63), (78.22, 16.07), (78.22, 16.08), id="high latitude"),
    ],
)
async def test_deck_ends_at_10_km(create_owner, home, inside, outside):
    viewer = await create_owner(home=Position(*home))
    await create_owner("Inside", home=Position(*inside))
    await create_owner("Outside", home=Position(*outside))

    assert await list_deck_names(viewer) == ["Inside"]


async def test_requester_beyond_10_km_is_excluded(viewer, create_owner):
    requester = await create_owner("Scout", home=move_north(TOWN_CENTER, 12))
    await requester.send_pack_request(viewer)

    assert await list_deck_names(viewer) == []


async def test_viewer_without_a_home_area_has_an_empty_deck(create_owner, scout):
    viewer = await create_owner(home=None)

    assert await list_deck_names(viewer) == []


async def test_dog_without_a_home_area_is_excluded(viewer, create_owner):
    await create_owner("Scout", home=None)

    assert await list_deck_names(viewer) == []


async def test_wagging_nearby_does_not_put_dogs_in_each_others_deck(viewer, create_owner):
    visitor = await create_owner("Scout", home=move_north(TOWN_CENTER, 50))
    await visitor.update_settings(visibility="all")
    await visitor.start_wag(TOWN_CENTER)

    assert await list_deck_names(viewer) == []
    assert await list_deck_names(visitor) == []


@pytest.mark.parametrize(("distance_km", "expected_km"), [(0, 1), (1.1, 1), (2.2, 2), (8.9, 9)])
async def test_card_has_a_rough_distance(viewer, create_owner, distance_km, expected_km):
    await create_owner("Scout", home=move_north(TOWN_CENTER, distance_km))

    [card] = await viewer.list_items("/deck")

    assert card["distance_km"] == expected_km
