import logging
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel

from wagalong.realtime import Event, Realtime

logger = logging.getLogger(__name__)


class PushNotification(BaseModel):
    title: str
    body: str
    route: str | None


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, route: str | None = None) -> None:
        """Notify the user's devices. `route` is the app route that a tap opens."""


class SocketPushSender:
    """Emits to the user's open sockets; the app raises a local notification."""

    def __init__(self, realtime: Realtime) -> None:
        self._realtime = realtime

    async def send(self, user_id: UUID, title: str, body: str, route: str | None = None) -> None:
        notification = PushNotification(title=title, body=body, route=route)
        await self._realtime.emit_to_users([user_id], Event.NOTIFICATION, notification)


async def notify_user(sender: PushSender, user_id: UUID, notification: PushNotification) -> None:
    """Log a failure of `sender` instead of raising it: the change is already committed."""
    try:
        await sender.send(user_id, notification.title, notification.body, notification.route)
    except Exception:
        logger.exception("PushSender.send failed for user_id=%s", user_id)
