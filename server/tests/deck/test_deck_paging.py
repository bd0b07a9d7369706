import pytest

from tests.deck.helpers import list_deck_names, skip_dog
from tests.support.positions import TOWN_CENTER, move_north


@pytest.fixture
async def neighbours(create_owner):
    distances_km = {"Far": 8, "Near": 1, "Middle": 4}
    return {
        name: await create_owner(name, home=move_north(TOWN_CENTER, distance_km))
        for name, distance_km in distances_km.items()
    }


async def test_nearest_dog_comes_first(viewer, neighbours):
    assert await list_deck_names(viewer) == ["Near", "Middle", "Far"]


async def test_requester_is_marked_and_precedes_nearer_dogs(viewer, neighbours):
    await neighbours["Far"].send_pack_request(viewer)

    cards = await viewer.list_items("/deck")

    assert [(card["name"], card["has_requested"]) for card in cards] == [
        ("Far", True),
        ("Near", False),
        ("Middle", False),
    ]


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_hold_each_dog_once_and_in_order(viewer, neighbours, create_owner, limit):
    for name in ["Scout", "Luna", "Mochi"]:
        await create_owner(name)
    await neighbours["Far"].send_pack_request(viewer)
    await neighbours["Middle"].send_pack_request(viewer)

    paged_names = await list_deck_names(viewer, limit=limit)

    assert len(paged_names) == 6
    assert paged_names == await list_deck_names(viewer)


async def test_decisions_on_one_page_do_not_shift_the_next(viewer, neighbours):
    first_page = await viewer.call_api("GET", "/deck", params={"limit": 2})
    await skip_dog(viewer, neighbours["Near"])
    await viewer.send_pack_request(neighbours["Middle"])

    assert await list_deck_names(viewer, cursor=first_page["next_cursor"]) == ["Far"]


async def test_malformed_cursor_is_rejected(viewer):
    response = await viewer.client.get("/deck", params={"cursor": "page-two"})

    assert (response.status_code, response.json()["fields"]) == (422, ["cursor"])
