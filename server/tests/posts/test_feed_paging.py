import pytest

from tests.posts.helpers import OTHER_TOWN, list_captions
from tests.support.positions import TOWN_CENTER, move_north


@pytest.fixture
def publish_in_order(clock):
    async def publish_one_post_each(authors):
        """The captions are "0", "1" and so on, oldest first."""
        for index, author in enumerate(authors):
            await author.create_post(str(index))
            clock.advance_time(minutes=1)

    return publish_one_post_each


@pytest.mark.parametrize("limit", [1, 3, 20])
async def test_pages_merge_every_source_newest_first(
    biscuit, create_owner, publish_in_order, limit
):
    member = await create_owner("Luna", home=OTHER_TOWN)
    await biscuit.form_pack_with(member)
    neighbours = [await create_owner(home=move_north(TOWN_CENTER, km)) for km in (2, 4, 6)]
    await publish_in_order([member, *neighbours, biscuit, member, member, *neighbours])

    assert await list_captions(biscuit, limit=limit) == list("9876543210")


async def test_newer_posts_of_blocked_dogs_displace_no_visible_post(
    biscuit, scout, create_owner, publish_in_order
):
    blocked_owners = [await create_owner(home=move_north(TOWN_CENTER, km)) for km in (2, 4)]
    await publish_in_order([scout, scout, *blocked_owners])
    for owner in blocked_owners:
        await biscuit.block_dog(owner)

    assert await list_captions(biscuit, limit=1) == ["1", "0"]


async def test_posts_with_the_same_time_are_each_listed_once(biscuit, scout):
    for index, author in enumerate([biscuit, scout, biscuit, scout, scout]):
        await author.create_post(str(index))

    assert sorted(await list_captions(biscuit, limit=2)) == list("01234")


async def test_new_post_repeats_nothing_on_the_next_page(biscuit, scout, publish_in_order):
    await publish_in_order([scout] * 4)
    first_page = await biscuit.call_api("GET", "/feed", params={"limit": 2})

    await scout.create_post("Newer")

    assert await list_captions(biscuit, cursor=first_page["next_cursor"]) == ["1", "0"]


async def test_deleted_post_skips_nothing_on_the_next_page(biscuit, scout, publish_in_order):
    await publish_in_order([scout] * 4)
    first_page = await biscuit.call_api("GET", "/feed", params={"limit": 2})

    await scout.call_api("DELETE", f"/posts/{first_page['items'][-1]['id']}")

    assert await list_captions(biscuit, cursor=first_page["next_cursor"]) == ["1", "0"]


async def test_profile_posts_are_paged_newest_first(biscuit, scout, publish_in_order):
    await publish_in_order([scout] * 3)

    assert await list_captions(biscuit, f"/dogs/{scout.dog_id}/posts", limit=2) == ["2", "1", "0"]
