import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager
from uuid import uuid4

import socketio
import uvicorn

EVENT_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, without its scheduled jobs."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class SocketClient:
    """A real Socket.IO client that queues the events that it receives."""

    def __init__(self):
        self.events = defaultdict(asyncio.Queue)
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda event, payload: self.events[event].put_nowait(payload))
        for event in ("connect_error", "disconnect"):
            self.client.on(event, self.events[event].put_nowait)

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def disconnect(self):
        await self.client.disconnect()

    async def wait_for_event(self, event):
        return await asyncio.wait_for(self.events[event].get(), EVENT_TIMEOUT_SECONDS)

    async def emit_message(self, conversation_id, text="Park at 5?", **fields):
        payload = {"client_id": str(uuid4()), "conversation_id": conversation_id, "text": text}
        await self.client.emit("message:send", payload | fields)

    async def send_message(self, conversation_id, text="Park at 5?", **fields):
        """Emit a message and return its acknowledgement."""
        await self.emit_message(conversation_id, text, **fields)
        return await self.wait_for_event("message:ack")
