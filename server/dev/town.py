"""The demo town's data file."""

import math
import os
from datetime import datetime, timedelta

from anyascii import anyascii
from pydantic import BaseModel

from dev.databases import SERVER_DIRECTORY
from wagalong.dogs.schemas import Temperament
from wagalong.geo import EARTH_RADIUS_KM, Position
from wagalong.models.dog import DogSize
from wagalong.models.feedback import FeedbackTopic
from wagalong.models.user import Visibility

DEMO_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo"

# Kilometres north and east of the town's centre.
Offset = tuple[float, float]


class DemoWalk(BaseModel):
    offset_km: Offset
    visibility: Visibility
    note: str | None = None


class DemoDog(BaseModel):
    name: str
    breed: str
    age_months: int
    size: DogSize
    temperament: list[Temperament]
    bio: str
    photo: str | None = None
    home_offset_km: Offset
    walk: DemoWalk | None = None

    @property
    def email(self) -> str:
        return f"{anyascii(self.name).lower()}@example.com"


class DemoEvent(BaseModel):
    minutes_ago: int

    def get_time(self, now: datetime) -> datetime:
        return now - timedelta(minutes=self.minutes_ago)


class DemoPost(DemoEvent):
    author: str
    photo: str
    caption: str


class DemoMessage(DemoEvent):
    sender: str
    receiver: str
    text: str | None = None
    photo: str | None = None


class DemoNote(DemoEvent):
    author: str
    topic: FeedbackTopic
    body: str
    reply: str | None = None


class Town(BaseModel):
    center: Position
    password: str
    dogs: list[DemoDog]
    memberships: list[tuple[str, str]]
    requests: list[tuple[str, str]]
    posts: list[DemoPost]
    messages: list[DemoMessage]
    notes: list[DemoNote]

    def get_position(self, offset_km: Offset) -> Position:
        north, east = (math.degrees(distance / EARTH_RADIUS_KM) for distance in offset_km)
        lat, lng = self.center
        return Position(lat + north, lng + east / math.cos(math.radians(lat)))


def load_town() -> Town:
    town = Town.model_validate_json((DEMO_DIRECTORY / "town.json").read_bytes())
    if center := os.environ.get("DEMO_CENTER"):
        lat, lng = center.split(",")
        town.center = Position(float(lat), float(lng))
    return town
