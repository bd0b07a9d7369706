"""Streams messages, posts and feedback as the app's outbox does, through an injected fault."""

import asyncio
from contextlib import suppress

import httpx
import pytest
import socketio
from socketio.exceptions import SocketIOError

from tests.support.outages import terminate_connections
from tests.support.processes import run_server_process

CLIENT_IDS = [f"item-{index:02}" for index in range(12)]
ITEMS_BEFORE_FAULT = 4
ACK_TIMEOUT_SECONDS = 3
STREAM_TIMEOUT_SECONDS = 180


class Outbox:
    def __init__(self, server, owner, conversation_id, photo_urls):
        self.server = server
        self.token = owner.token
        self.conversation_id = conversation_id
        self.photo_urls = photo_urls
        self.is_midway = asyncio.Event()

    async def send_all_items(self):
        senders = [self.send_message, self.send_post, self.send_feedback]
        await asyncio.gather(*(self.send_until_acknowledged(sender) for sender in senders))

    async def send_until_acknowledged(self, send_item):
        for index, client_id in enumerate(CLIENT_IDS):
            if index == ITEMS_BEFORE_FAULT:
                self.is_midway.set()
            is_acknowledged = False
            while not is_acknowledged:
                with suppress(httpx.TransportError, SocketIOError):
                    is_acknowledged = await send_item(client_id)

    async def send_message(self, client_id):
        payload = {"client_id": client_id, "conversation_id": self.conversation_id, "text": "Hi"}
        async with socketio.AsyncSimpleClient(reconnection=False, handle_sigint=False) as socket:
            await socket.connect(
                self.server.url, auth={"token": self.token}, transports=["websocket"]
            )
            await socket.emit("message:send", payload)
            event = "message:new"
            while event == "message:new":
                event, _ = await socket.receive(timeout=ACK_TIMEOUT_SECONDS)
            return event == "message:ack"

    async def send_post(self, client_id):
        body = {"client_id": client_id, "image_url": self.photo_urls[client_id]}
        return await self.post_json("/posts", body)

    async def send_feedback(self, client_id):
        body = {"client_id": client_id, "body": "A note to the team", "app_version": "1"}
        return await self.post_json("/feedback", body)

    async def post_json(self, path, body):
        response = await self.server.send_request("POST", path, self.token, json=body)
        assert response.status_code in (201, 503), response.text
        return response.is_success


async def restart_server(server):
    await server.kill()
    await server.start()


async def terminate_server_connections(server):
    await terminate_connections(server.environment["DATABASE_URL"])


@pytest.fixture
async def outbox(settings, create_owner):
    owner = await create_owner()
    conversation = await owner.open_conversation(await create_owner())
    photo_urls = {client_id: await owner.upload_photo() for client_id in CLIENT_IDS}
    async with run_server_process(settings) as server:
        yield Outbox(server, owner, conversation["id"], photo_urls)


@pytest.mark.parametrize("inject_fault", [restart_server, terminate_server_connections])
async def test_every_acknowledged_item_is_stored_exactly_once(outbox, database, inject_fault):
    # Keeps this process's own pooled connections out of the fault.
    await database.engine.dispose()

    async with asyncio.timeout(STREAM_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        tasks.create_task(outbox.send_all_items())
        await outbox.is_midway.wait()
        await inject_fault(outbox.server)

    for table_name in ("messages", "posts", "feedback"):
        rows = await database.fetch_rows(f"SELECT client_id FROM {table_name} ORDER BY client_id")
        assert [row["client_id"] for row in rows] == CLIENT_IDS
