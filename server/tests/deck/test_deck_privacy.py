import base64

from tests.support.positions import TOWN_CENTER
from wagalong.geo import get_cell

PUBLIC_DOG_FIELDS = {
    "id",
    "name",
    "breed",
    "photo_url",
    "birth_date",
    "age_group",
    "size",
    "temperament",
    "bio",
    "distance_km",
}


async def test_card_of_a_wagging_dog_has_no_position_or_wag_state(viewer, scout):
    await scout.start_wag()

    [card] = await viewer.list_items("/deck")

    assert card.keys() == PUBLIC_DOG_FIELDS | {"has_requested"}


async def test_response_to_an_add_has_no_position(viewer, scout):
    request = await viewer.send_pack_request(scout)

    assert request["dog"].keys() == PUBLIC_DOG_FIELDS


async def test_cursor_does_not_reveal_its_sort_key(viewer, scout, create_owner):
    await create_owner("Luna")

    page = await viewer.call_api("GET", "/deck", params={"limit": 1})

    cursor_bytes = base64.urlsafe_b64decode(page["next_cursor"])
    assert page["items"][0]["id"].encode() not in cursor_bytes
    assert str(get_cell(TOWN_CENTER)).encode() not in cursor_bytes
