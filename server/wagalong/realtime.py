import asyncio
from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

import socketio
from pydantic import BaseModel

MAX_EVENT_BYTES = 64 * 1024
# Thousands of sockets can close at once; their cleanup must not occupy the database pool.
MAX_CONCURRENT_DISCONNECTS = 3


class Event(StrEnum):
    MESSAGE_SEND = "message:send"
    MESSAGE_NEW = "message:new"
    MESSAGE_ACK = "message:ack"
    MESSAGE_ERROR = "message:error"
    NOTIFICATION = "notification"
    # These carry no data. The app refetches, so the HTTP access rules always apply.
    PACK_CHANGED = "pack:changed"
    REQUESTS_CHANGED = "requests:changed"
    WAG_CHANGED = "wag:changed"


class Realtime:
    """The Socket.IO server. Each socket is in the room named by its user's id."""

    def __init__(self, redis_url: str | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
            # Handles one client's events in the order of their arrival.
            async_handlers=False,
            # Without long polling, several processes need no sticky sessions.
            transports=["websocket"],
            # The handshake authenticates with a token, never a cookie, so Origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_EVENT_BYTES,
        )
        self.disconnect_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DISCONNECTS)

    async def join_user_room(self, socket_id: str, user_id: UUID) -> None:
        await self.server.enter_room(socket_id, str(user_id))

    async def emit_to_socket(self, socket_id: str, event: Event, payload: BaseModel) -> None:
        data = payload.model_dump(mode="json")
        await self.server.emit(event.value, data, to=socket_id, ignore_queue=True)

    async def emit_to_users(
        self, user_ids: Iterable[UUID], event: Event, payload: BaseModel | None = None
    ) -> None:
        rooms = [str(user_id) for user_id in user_ids]
        # Socket.IO treats an empty room list as a broadcast.
        if rooms:
            data = payload.model_dump(mode="json") if payload else {}
            await self.server.emit(event.value, data, to=rooms)

    async def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id)
