import pytest

from tests.support.positions import TOWN_CENTER
from wagalong.scheduler import run_job
from wagalong.wag.service import expire_wags


@pytest.fixture
async def member_socket(owner, create_owner, connect_socket):
    """The socket of a Pack member, connected after `owner` has started Wagging."""
    member = await create_owner("Scout")
    await owner.form_pack_with(member)
    await owner.start_wag()
    return await connect_socket(member.token)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/wag", TOWN_CENTER._asdict()),
        ("PATCH", "/wag", {"note": "By the pond"}),
        ("DELETE", "/wag", None),
        ("POST", "/auth/logout", None),
    ],
)
async def test_a_change_reaches_the_pack_without_data(owner, member_socket, method, path, body):
    await owner.call_api(method, path, json=body)

    assert not await member_socket.wait_for_event("wag:changed")


async def test_expiry_reaches_the_pack_without_data(member_socket, clock, runtime):
    clock.advance_time(minutes=30)

    await run_job(runtime, expire_wags)

    assert not await member_socket.wait_for_event("wag:changed")


async def test_a_start_reaches_the_owners_other_session(owner, second_session, connect_socket):
    socket = await connect_socket(second_session.token)

    await owner.start_wag()

    assert not await socket.wait_for_event("wag:changed")


async def test_a_start_does_not_reach_a_dog_outside_the_pack(owner, create_owner, connect_socket):
    stranger = await create_owner("Luna")
    socket = await connect_socket(stranger.token)

    await owner.start_wag()
    # Events arrive in order, so a wag:changed event would precede this one.
    await owner.send_pack_request(stranger)
    await socket.wait_for_event("requests:changed")

    assert socket.events["wag:changed"].empty()
