import asyncio

import pytest

from tests.posts.helpers import OTHER_TOWN, list_captions
from tests.support.positions import TOWN_CENTER, move_north
from wagalong.geo import Position


async def test_own_posts_are_shown_without_a_home_area(create_owner):
    owner = await create_owner(home=None)
    await owner.create_post("Mine")

    assert await list_captions(owner) == ["Mine"]


@pytest.mark.parametrize("home", [OTHER_TOWN, None])
async def test_pack_posts_are_shown_wherever_the_member_lives(biscuit, create_owner, home):
    member = await create_owner("Luna", home=home)
    await member.create_post("From the Pack")
    await biscuit.form_pack_with(member)

    assert await list_captions(biscuit) == ["From the Pack"]


@pytest.mark.parametrize(("distance_km", "expected"), [(0, ["Hi"]), (9, ["Hi"]), (11, [])])
async def test_other_posts_are_shown_within_ten_km(biscuit, create_owner, distance_km, expected):
    author = await create_owner("Luna", home=move_north(TOWN_CENTER, distance_km))
    await author.create_post("Hi")

    assert await list_captions(biscuit) == expected


async def test_nearby_posts_cross_the_antimeridian(create_owner):
    viewer = await create_owner(home=Position(-16.8, 179.99))
    author = await create_owner("Luna", home=Position(-16.8, -179.99))
    await author.create_post("Bula")

    assert await list_captions(viewer) == ["Bula"]


async def test_dogs_without_a_home_area_are_not_near_each_other(create_owner):
    viewer = await create_owner(home=None)
    author = await create_owner("Luna", home=None)
    await author.create_post()

    assert await list_captions(viewer) == []


async def test_live_positions_do_not_make_a_dog_nearby(biscuit, create_owner):
    visitor = await create_owner("Luna", home=OTHER_TOWN)
    await visitor.start_wag(TOWN_CENTER)
    await visitor.create_post("Visiting")
    await biscuit.create_post("At home")

    assert await list_captions(biscuit) == ["At home"]
    assert await list_captions(visitor) == ["Visiting"]


async def test_post_of_a_nearby_member_is_listed_once(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await scout.create_post("Once")

    assert await list_captions(biscuit) == ["Once"]


async def test_only_posts_of_members_are_marked(biscuit, scout, create_owner):
    await biscuit.form_pack_with(scout)
    for author in [biscuit, scout, await create_owner("Luna")]:
        await author.create_post()

    posts = await biscuit.list_items("/feed")

    assert [post["dog"]["name"] for post in posts if post["is_pack_member"]] == ["Scout"]


async def test_posts_of_a_removed_distant_member_leave_the_feed(biscuit, create_owner):
    member = await create_owner("Luna", home=OTHER_TOWN)
    await biscuit.form_pack_with(member)
    await member.create_post()

    await biscuit.call_api("DELETE", f"/pack/{member.dog_id}")

    assert await list_captions(biscuit) == []


async def test_changing_the_home_area_moves_the_posts(biscuit, scout, create_owner):
    new_neighbour = await create_owner("Luna", home=OTHER_TOWN)
    await biscuit.create_post("Before the move")

    await biscuit.set_home_area(OTHER_TOWN)

    assert await list_captions(scout) == []
    assert await list_captions(new_neighbour) == ["Before the move"]


async def test_removing_the_home_area_withdraws_the_posts(biscuit, scout):
    await biscuit.create_post()

    await biscuit.call_api("DELETE", "/me/home-area")

    assert await list_captions(scout) == []


async def test_post_published_during_a_home_area_removal_is_withdrawn(biscuit, scout):
    body = {"image_url": await biscuit.upload_photo()}

    await asyncio.gather(
        biscuit.call_api("DELETE", "/me/home-area"), biscuit.call_api("POST", "/posts", json=body)
    )

    assert await list_captions(scout) == []


async def test_profile_lists_only_the_posts_of_its_dog(biscuit, create_owner):
    author = await create_owner("Luna", home=OTHER_TOWN)
    await author.create_post("By Luna")
    await biscuit.create_post("By Biscuit")

    assert await list_captions(biscuit, f"/dogs/{author.dog_id}/posts") == ["By Luna"]
