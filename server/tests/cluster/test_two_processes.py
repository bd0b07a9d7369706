"""Two production processes on one database and one Redis."""

import os

import pytest

from dev.application import build_dev_settings
from tests.support.owners import PASSWORD
from tests.support.positions import TOWN_CENTER
from tests.support.processes import run_server_process
from tests.support.sockets import SocketClient

pytestmark = pytest.mark.redis


@pytest.fixture(scope="module")
async def servers(database_url, tmp_path_factory):
    settings = build_dev_settings(
        database_url, tmp_path_factory.mktemp("media"), "https://example.com"
    )
    redis_url = os.environ.get("REDIS_URL") or "redis://localhost"
    async with (
        run_server_process(settings, REDIS_URL=redis_url) as first_server,
        run_server_process(settings, REDIS_URL=redis_url) as second_server,
    ):
        yield first_server, second_server


@pytest.fixture
async def owners(create_owner):
    owner, member = await create_owner("Biscuit"), await create_owner("Scout")
    await owner.form_pack_with(member)
    return owner, member


@pytest.fixture
async def sockets(servers, owners):
    """Each owner's socket, on the server with the same index."""
    sockets = [SocketClient(), SocketClient()]
    for socket, server, owner in zip(sockets, servers, owners, strict=True):
        await socket.connect(server.url, owner.token)
    yield sockets
    for socket in sockets:
        await socket.disconnect()


async def test_message_reaches_a_socket_on_the_other_process(owners, sockets):
    conversation = await owners[0].open_conversation(owners[1])

    await sockets[0].send_message(conversation["id"], "Park at 5?")

    assert (await sockets[1].wait_for_event("message:new"))["text"] == "Park at 5?"


async def test_alert_reaches_a_socket_on_the_other_process(servers, owners, sockets):
    await servers[0].send_request("PUT", "/wag", owners[0].token, json=TOWN_CENTER._asdict())

    assert (await sockets[1].wait_for_event("notification"))["title"] == "Biscuit is Wagging!"


async def test_sign_out_closes_a_socket_on_the_other_process(servers, owners, sockets):
    await servers[0].send_request("POST", "/auth/logout", owners[1].token)

    assert await sockets[1].wait_for_event("disconnect") == "server disconnect"


async def test_processes_share_a_rate_limit(servers, owners):
    email = owners[0].email
    for _ in range(10):
        await servers[0].send_request("POST", "/auth/login", json={"email": email, "password": "x"})

    response = await servers[1].send_request(
        "POST", "/auth/login", json={"email": email, "password": PASSWORD}
    )

    assert response.status_code == 429
