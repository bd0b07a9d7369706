from datetime import UTC, datetime, timedelta
from typing import NamedTuple


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 6, 15, 12, tzinfo=UTC)

    def get_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class SentPush(NamedTuple):
    user_id: str
    title: str
    body: str
    route: str | None


class RecordingPushSender:
    def __init__(self):
        self.pushes = []

    async def send(self, user_id, title, body, route=None):
        self.pushes.append(SentPush(str(user_id), title, body, route))

    def list_pushes_to(self, owner):
        return [push for push in self.pushes if push.user_id == owner.user_id]
