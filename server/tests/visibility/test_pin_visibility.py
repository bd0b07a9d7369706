import pytest

from tests.support.positions import TOWN_CENTER, move_north
from wagalong.geo import Position

OTHER_TOWN = move_north(TOWN_CENTER, 200)


async def list_pin_names(viewer):
    return [pin["dog"]["name"] for pin in await viewer.list_items("/map/pins")]


@pytest.mark.parametrize(
    ("visibility", "is_pack_member", "distance_km", "expected"),
    [
        ("all", False, 0, ["Scout"]),
        ("all", False, 9.999, ["Scout"]),
        ("all", False, 10.001, []),
        ("all", True, 9.999, ["Scout"]),
        ("all", True, 10.001, []),
        ("pack", False, 0, []),
        ("pack", True, 0, ["Scout"]),
        ("pack", True, 2000, ["Scout"]),
    ],
)
async def test_visibility_membership_and_distance_decide_who_sees_a_pin(
    viewer, scout, visibility, is_pack_member, distance_km, expected
):
    await scout.update_settings(visibility=visibility)
    if is_pack_member:
        await scout.form_pack_with(viewer)
    await scout.start_wag(move_north(TOWN_CENTER, distance_km))

    assert await list_pin_names(viewer) == expected


@pytest.mark.parametrize(
    ("home", "position", "expected"),
    [
        pytest.param((0, 179.96), (0, -179.96), ["Scout"], id="antimeridian eastward, 8.9 km"),
        pytest.param((0, -179.96), (0, 179.96), ["Scout"], id="antimeridian westward, 8.9 km"),
        pytest.param((0, 179.96), (0, -179.94), [], id="antimeridian, 11.1 km"),
        pytest.param((0, 180), (0, -180), ["Scout"], id="antimeridian, 0 km"),
        pytest.param((-0.03, -0.03), (0.03, 0.03), ["Scout"], id="equator and meridian, 9.4 km"),
        pytest.param((0, 0), (0.08, 0.08), [], id="corner of the bounding box, 12.6 km"),
        pytest.param((78, 15), (78, 15.43), ["Scout"], id="high latitude, 9.9 km"),
        pytest.param((78, 15), (78, 15.44), [], id="high latitude, 10.2 km"),
    ],
)
async def test_the_distance_is_the_haversine_distance(viewer, scout, home, position, expected):
    await viewer.set_home_area(Position(*home))
    await scout.start_wag(Position(*position))

    assert await list_pin_names(viewer) == expected


async def test_a_pin_is_visible_across_the_pole(viewer, scout):
    await viewer.start_wag(Position(89.97, 0))
    await scout.start_wag(Position(89.97, 180))

    assert await list_pin_names(viewer) == ["Scout"]


@pytest.mark.parametrize(("seconds", "expected"), [(1799, ["Scout"]), (1800, [])])
async def test_a_pin_lasts_30_minutes_without_an_upload(viewer, scout, clock, seconds, expected):
    await scout.start_wag(duration_minutes=None)
    clock.advance_time(seconds=seconds)

    assert await list_pin_names(viewer) == expected


@pytest.mark.parametrize(("seconds", "expected"), [(599, ["Scout"]), (600, [])])
async def test_an_uploading_dogs_pin_lasts_until_its_end_time(
    viewer, scout, clock, seconds, expected
):
    await scout.start_wag(duration_minutes=30)
    clock.advance_time(minutes=20)
    await scout.call_api("PUT", "/wag/location", json=TOWN_CENTER._asdict())
    clock.advance_time(seconds=seconds)

    assert await list_pin_names(viewer) == expected


async def test_nap_removes_the_pin(viewer, scout):
    await scout.start_wag()
    await scout.stop_wag()

    assert await list_pin_names(viewer) == []


async def test_a_dog_is_not_among_its_own_pins(scout):
    await scout.start_wag()

    assert await list_pin_names(scout) == []


async def test_a_blocked_viewer_sees_no_pin(viewer, scout):
    await scout.start_wag()
    await scout.block_dog(viewer)

    assert await list_pin_names(viewer) == []


async def test_a_blocked_dog_has_no_pin(viewer, scout):
    await scout.start_wag()
    await viewer.block_dog(scout)

    assert await list_pin_names(viewer) == []


async def test_a_suspended_dog_has_no_pin(viewer, scout, database):
    await scout.start_wag()
    await database.suspend_owner(scout)

    assert await list_pin_names(viewer) == []


async def test_changing_to_pack_only_hides_a_pin_from_strangers(viewer, scout):
    await scout.start_wag()
    await scout.update_settings(visibility="pack")

    assert await list_pin_names(viewer) == []


async def test_a_pending_pack_request_reveals_no_pin(viewer, scout):
    await scout.update_settings(visibility="pack")
    await viewer.send_pack_request(scout)
    await scout.start_wag()

    assert await list_pin_names(viewer) == []


async def test_a_removed_pack_member_loses_the_pin(viewer, scout):
    await scout.update_settings(visibility="pack")
    await scout.form_pack_with(viewer)
    await scout.start_wag()
    await scout.call_api("DELETE", f"/pack/{viewer.dog_id}")

    assert await list_pin_names(viewer) == []


@pytest.mark.parametrize(("position", "expected"), [(OTHER_TOWN, ["Scout"]), (TOWN_CENTER, [])])
async def test_a_wagging_viewer_is_measured_from_the_live_position(
    viewer, scout, position, expected
):
    await viewer.start_wag(OTHER_TOWN)
    await scout.start_wag(position)

    assert await list_pin_names(viewer) == expected


async def test_a_viewer_whose_wag_expired_is_measured_from_the_home_area(viewer, scout, clock):
    await viewer.start_wag(OTHER_TOWN)
    clock.advance_time(minutes=30)
    await scout.start_wag(TOWN_CENTER)

    assert await list_pin_names(viewer) == ["Scout"]


@pytest.mark.parametrize(("visibility", "expected"), [("pack", ["Scout"]), ("all", [])])
async def test_a_viewer_without_a_position_sees_only_members_on_pack_only(
    create_owner, scout, visibility, expected
):
    viewer = await create_owner(home=None)
    await scout.form_pack_with(viewer)
    await scout.update_settings(visibility=visibility)
    await scout.start_wag()

    assert await list_pin_names(viewer) == expected
