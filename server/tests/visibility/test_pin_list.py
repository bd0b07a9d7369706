import pytest

from tests.support.positions import TOWN_CENTER, move_north


@pytest.fixture
def create_wagging_owner(create_owner):
    async def create_at_distance(name, distance_km, visibility="all"):
        owner = await create_owner(name)
        await owner.update_settings(visibility=visibility)
        await owner.start_wag(move_north(TOWN_CENTER, distance_km))
        return owner

    return create_at_distance


async def test_a_pin_holds_the_newest_position(viewer, create_wagging_owner, clock):
    scout = await create_wagging_owner("Scout", 1)
    position = move_north(TOWN_CENTER, 2)
    clock.advance_time(minutes=5)
    await scout.call_api("PUT", "/wag/location", json=position._asdict())

    [pin] = await viewer.list_items("/map/pins")

    assert (pin["lat"], pin["lng"], pin["distance_m"]) == (*position, 2000)
    assert pin["updated_at"] == "2027-06-15T12:05:00Z"


async def test_a_pin_holds_the_note(viewer, create_wagging_owner):
    scout = await create_wagging_owner("Scout", 1)
    await scout.call_api("PATCH", "/wag", json={"note": "By the pond"})

    [pin] = await viewer.list_items("/map/pins")

    assert pin["note"] == "By the pond"


async def test_pack_members_come_first_and_then_the_nearest(viewer, create_wagging_owner):
    await create_wagging_owner("Luna", 5)
    await create_wagging_owner("Mochi", 1)
    await viewer.form_pack_with(await create_wagging_owner("Scout", 9))

    pins = await viewer.list_items("/map/pins")

    assert [(pin["dog"]["name"], pin["is_pack_member"]) for pin in pins] == [
        ("Scout", True),
        ("Mochi", False),
        ("Luna", False),
    ]


async def test_pages_neither_repeat_nor_skip_pins_at_equal_distances(viewer, create_wagging_owner):
    owners = [await create_wagging_owner("Scout", distance_km) for distance_km in (1, 1, 1, 2, 2)]
    await viewer.form_pack_with(owners[-1])

    pins = await viewer.list_all_items("/map/pins", limit=2)

    assert sorted(pin["dog"]["id"] for pin in pins) == sorted(owner.dog_id for owner in owners)


async def test_a_viewer_without_a_position_pages_through_pins_without_distances(
    create_owner, create_wagging_owner
):
    viewer = await create_owner(home=None)
    for distance_km in (1, 2, 3):
        await viewer.form_pack_with(await create_wagging_owner("Scout", distance_km, "pack"))

    pins = await viewer.list_all_items("/map/pins", limit=1)

    assert [pin["distance_m"] for pin in pins] == [None, None, None]


async def test_dog_id_finds_a_pin_beyond_the_first_page(viewer, create_wagging_owner):
    await create_wagging_owner("Luna", 1)
    await create_wagging_owner("Mochi", 2)
    scout = await create_wagging_owner("Scout", 9)

    pins = await viewer.list_all_items("/map/pins", dog_id=scout.dog_id, limit=1)

    assert [pin["dog"]["name"] for pin in pins] == ["Scout"]


@pytest.mark.parametrize(("distance_km", "visibility"), [(1, "pack"), (11, "all")])
async def test_dog_id_does_not_bypass_visibility(
    viewer, create_wagging_owner, distance_km, visibility
):
    scout = await create_wagging_owner("Scout", distance_km, visibility)

    assert await viewer.list_items("/map/pins", dog_id=scout.dog_id) == []
