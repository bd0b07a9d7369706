import pytest

from tests.posts.helpers import OTHER_TOWN, list_captions


@pytest.mark.parametrize(
    ("caption", "expected"),
    [
        ("Fun day #so_pupular", ["so_pupular"]),
        ("#So_Pupular", ["so_pupular"]),
        ("#mud #MUD #Mud", ["mud"]),
        ("#park#ball2", ["park", "ball2"]),
        ("Wet! (#pond), #muddy-paws.", ["pond", "muddy"]),
        ("#café", ["caf"]),
        ("#ParkİYİ", ["park"]),
        ("# ## #🐶", []),
    ],
)
async def test_hashtags_are_parsed_from_the_caption(biscuit, caption, expected):
    assert (await biscuit.create_post(caption))["hashtags"] == expected


async def test_filter_ignores_case(biscuit):
    await biscuit.create_post("#So_Pupular")

    assert await list_captions(biscuit, hashtag="SO_pupular") == ["#So_Pupular"]


async def test_filter_matches_whole_hashtags(biscuit):
    for caption in ["#park", "#parkour", "park"]:
        await biscuit.create_post(caption)

    assert await list_captions(biscuit, hashtag="park") == ["#park"]


async def test_filter_finds_only_posts_of_the_feed(biscuit, scout, create_owner):
    stranger = await create_owner("Ranger", home=OTHER_TOWN)
    await stranger.create_post("Far #park")
    await scout.create_post("Near #park")

    assert await list_captions(biscuit, hashtag="park") == ["Near #park"]


async def test_filter_drops_a_post_whose_author_removed_the_home_area(biscuit, scout):
    await scout.create_post("Near #park")

    await scout.call_api("DELETE", "/me/home-area")

    assert await list_captions(biscuit, hashtag="park") == []


async def test_filter_drops_the_posts_of_a_blocked_dog(biscuit, scout):
    await scout.create_post("Near #park")

    await scout.block_dog(biscuit)

    assert await list_captions(biscuit, hashtag="park") == []


async def test_filter_pages_past_untagged_posts(biscuit, scout, clock):
    for caption in ["Old #park", "One", "Two", "Three", "New #park", "Four", "Five"]:
        await scout.create_post(caption)
        clock.advance_time(minutes=1)

    assert await list_captions(biscuit, hashtag="park", limit=1) == ["New #park", "Old #park"]


async def test_malformed_filter_is_refused(biscuit):
    response = await biscuit.client.get("/feed", params={"hashtag": "two words"})

    assert (response.status_code, response.json()["fields"]) == (422, ["hashtag"])
