import pytest

from tests.support.positions import TOWN_CENTER, move_north
from wagalong.geo import Position

OTHER_TOWN = move_north(TOWN_CENTER, 200)


@pytest.fixture
async def stranger(create_owner, scout):
    """Outside Scout's Pack, but able to see Scout and alerted about all nearby dogs."""
    await scout.update_settings(visibility="all")
    owner = await create_owner("Luna")
    await owner.update_settings(alert_scope="all")
    return owner


@pytest.mark.parametrize(
    ("visibility", "alert_scope", "expected_member_count", "expected_stranger_count"),
    [
        ("all", "all", 1, 1),
        ("all", "pack", 1, 0),
        ("all", "off", 0, 0),
        ("pack", "all", 1, 0),
        ("pack", "pack", 1, 0),
        ("pack", "off", 0, 0),
    ],
)
async def test_visibility_and_scope_decide_who_is_alerted(
    scout,
    member,
    stranger,
    push_sender,
    visibility,
    alert_scope,
    expected_member_count,
    expected_stranger_count,
):
    await scout.update_settings(visibility=visibility)
    await member.update_settings(alert_scope=alert_scope)
    await stranger.update_settings(alert_scope=alert_scope)

    await scout.start_wag()

    assert len(push_sender.list_pushes_to(member)) == expected_member_count
    assert len(push_sender.list_pushes_to(stranger)) == expected_stranger_count


@pytest.mark.parametrize("radius_km", [1, 3, 5, 10])
@pytest.mark.parametrize(("offset_km", "expected_count"), [(-0.001, 1), (0.001, 0)])
async def test_alerts_end_at_the_recipients_radius(
    scout, member, stranger, push_sender, radius_km, offset_km, expected_count
):
    await member.update_settings(alert_radius_km=radius_km)
    await stranger.update_settings(alert_radius_km=radius_km)

    await scout.start_wag(move_north(TOWN_CENTER, radius_km + offset_km))

    assert len(push_sender.list_pushes_to(member)) == expected_count
    assert len(push_sender.list_pushes_to(stranger)) == expected_count


async def test_a_member_who_sees_a_distant_pin_is_not_alerted(scout, member, push_sender):
    await scout.start_wag(OTHER_TOWN)

    assert push_sender.list_pushes_to(member) == []


@pytest.mark.parametrize(
    ("home", "position"),
    [
        pytest.param((0, 179.98), (0, -179.98), id="antimeridian eastward"),
        pytest.param((0, -179.98), (0, 179.98), id="antimeridian westward"),
        pytest.param((78, 15), (78, 15.21), id="high latitude"),
    ],
)
async def test_a_home_area_is_found_anywhere_on_the_globe(
    scout, stranger, push_sender, home, position
):
    await stranger.set_home_area(Position(*home))

    await scout.start_wag(Position(*position))

    assert len(push_sender.list_pushes_to(stranger)) == 1


@pytest.mark.parametrize(("position", "expected_count"), [(OTHER_TOWN, 1), (TOWN_CENTER, 0)])
async def test_a_wagging_recipient_is_measured_from_the_live_position(
    scout, stranger, push_sender, position, expected_count
):
    await stranger.start_wag(OTHER_TOWN)

    await scout.start_wag(position)

    assert len(push_sender.list_pushes_to(stranger)) == expected_count


@pytest.mark.parametrize(("visibility", "expected_count"), [("pack", 1), ("all", 0)])
async def test_a_recipient_without_a_position_is_alerted_only_about_members_on_pack_only(
    scout, create_pack_member, push_sender, visibility, expected_count
):
    member = await create_pack_member(home=None)
    await scout.update_settings(visibility=visibility)

    await scout.start_wag()

    assert len(push_sender.list_pushes_to(member)) == expected_count


async def test_a_blocked_owner_is_not_alerted(scout, stranger, push_sender):
    await scout.block_dog(stranger)

    await scout.start_wag()

    assert push_sender.pushes == []


async def test_a_blocked_dog_causes_no_alert(scout, stranger, push_sender):
    await stranger.block_dog(scout)

    await scout.start_wag()

    assert push_sender.pushes == []


async def test_a_suspended_owner_is_not_alerted(scout, member, database, push_sender):
    await database.suspend_owner(member)

    await scout.start_wag()

    assert push_sender.pushes == []


async def test_an_owner_is_not_alerted_about_their_own_dog(scout, push_sender):
    await scout.update_settings(visibility="all", alert_scope="all")

    await scout.start_wag()

    assert push_sender.pushes == []


async def test_moving_into_the_radius_sends_no_alert(scout, member, push_sender):
    await scout.start_wag(OTHER_TOWN)

    await scout.call_api("PUT", "/wag/location", json=TOWN_CENTER._asdict())

    assert push_sender.list_pushes_to(member) == []


async def test_an_alert_names_the_dog_and_links_to_its_pin(scout, member, push_sender, clock):
    await scout.start_wag()

    [push] = push_sender.list_pushes_to(member)

    assert push.title == "Scout is Wagging!"
    assert push.route == f"/map?dogId={scout.dog_id}&sentAt={int(clock.now.timestamp())}"
