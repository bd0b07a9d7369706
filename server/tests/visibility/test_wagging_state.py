"""The green dot, and the events that make open screens refetch."""

import pytest

from tests.support.positions import TOWN_CENTER, move_north


@pytest.mark.parametrize(
    ("visibility", "distance_km", "expected"),
    [("all", 9.999, True), ("all", 10.001, False), ("pack", 1, False)],
)
async def test_a_profile_shows_wagging_to_a_stranger_only_with_the_pin(
    viewer, scout, visibility, distance_km, expected
):
    await scout.update_settings(visibility=visibility)
    await scout.start_wag(move_north(TOWN_CENTER, distance_km))

    profile = await viewer.call_api("GET", f"/dogs/{scout.dog_id}")

    assert profile["is_wagging"] is expected


async def test_a_pack_member_without_a_pin_still_has_the_green_dot(viewer, scout):
    await scout.form_pack_with(viewer)
    await scout.start_wag(move_north(TOWN_CENTER, 50))

    [member] = await viewer.list_items("/pack")

    assert member["is_wagging"] is True


@pytest.mark.parametrize(
    "path",
    ["/alerts", "/conversations", "/deck", "/dogs?name=scout", "/feed", "/pack-requests"],
)
async def test_a_strangers_responses_do_not_change_when_a_pack_only_dog_wags(
    viewer, scout, connect_socket, path
):
    await viewer.update_settings(alert_scope="all")
    await scout.update_settings(visibility="pack")
    await scout.create_post()
    await scout.send_pack_request(viewer)
    conversation = await scout.open_conversation(viewer)
    await (await connect_socket(scout.token)).send_message(conversation["id"])
    response_on_nap = await viewer.call_api("GET", path)

    await scout.start_wag(move_north(TOWN_CENTER, 3))

    assert await viewer.call_api("GET", path) == response_on_nap


async def test_a_visibility_change_reaches_the_pack_without_a_position(
    viewer, scout, connect_socket
):
    await scout.form_pack_with(viewer)
    await scout.start_wag()
    socket = await connect_socket(viewer.token)

    await scout.update_settings(visibility="pack")

    assert await socket.wait_for_event("wag:changed") == {}


async def test_a_block_reaches_a_stranger_who_sees_the_pin(viewer, scout, connect_socket):
    await scout.start_wag()
    socket = await connect_socket(viewer.token)

    await scout.block_dog(viewer)

    assert await socket.wait_for_event("pack:changed") == {}
