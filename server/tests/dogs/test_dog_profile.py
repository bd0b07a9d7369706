from uuid import uuid4

from tests.support.positions import TOWN_CENTER, move_north


async def get_profile(viewer, other):
    return await viewer.call_api("GET", f"/dogs/{other.dog_id}")


async def test_a_profile_has_the_details_and_only_a_rough_distance(biscuit, create_owner):
    details = {
        "breed": "Siberian Husky",
        "birth_date": "2024-03-14",
        "size": "large",
        "temperament": ["energetic", "chatty"],
        "bio": "Will sing for snacks.",
    }
    luna = await create_owner("Luna", home=move_north(TOWN_CENTER, 3), **details)

    assert await get_profile(biscuit, luna) == details | {
        "id": luna.dog_id,
        "name": "Luna",
        "photo_url": None,
        "age_group": "adult",
        "distance_km": 3,
        "relation": "none",
        "request_id": None,
        "is_wagging": False,
    }


async def test_ones_own_profile_has_the_self_relation(biscuit):
    assert (await get_profile(biscuit, biscuit))["relation"] == "self"


async def test_a_senders_profile_holds_the_request_to_answer(biscuit, scout):
    request = await scout.send_pack_request(biscuit)

    profile = await get_profile(biscuit, scout)

    assert (profile["relation"], profile["request_id"]) == ("request_received", request["id"])


async def test_the_distance_ignores_a_wagging_position(biscuit, scout):
    await scout.start_wag(move_north(TOWN_CENTER, 8))

    assert (await get_profile(biscuit, scout))["distance_km"] == 1


async def test_a_member_shows_as_wagging_at_any_distance(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await scout.update_settings(visibility="all")
    await scout.start_wag(move_north(TOWN_CENTER, 50))

    assert (await get_profile(biscuit, scout))["is_wagging"] is True


async def test_an_unknown_dog_is_not_found(biscuit):
    response = await biscuit.client.get(f"/dogs/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")


async def test_a_suspended_owners_dog_is_not_found(biscuit, scout, database):
    await database.suspend_owner(scout)

    assert (await biscuit.client.get(f"/dogs/{scout.dog_id}")).status_code == 404
