from enum import IntEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from wagalong.dogs.schemas import DogDetails
from wagalong.fields import Longitude, Trimmed
from wagalong.geo import MAX_HOME_LATITUDE
from wagalong.models.user import AlertScope, Visibility


class AlertRadiusKm(IntEnum):
    ONE = 1
    THREE = 3
    FIVE = 5
    TEN = 10


class HomeArea(BaseModel):
    lat: float = Field(ge=-MAX_HOME_LATITUDE, le=MAX_HOME_LATITUDE, strict=True)
    lng: Longitude


class Me(BaseModel):
    id: UUID
    email: str
    has_password: bool
    visibility: Visibility
    alert_scope: AlertScope
    alert_radius_km: AlertRadiusKm
    home_area: HomeArea | None
    dog: DogDetails | None


class MeInput(BaseModel):
    """An omitted or null field keeps its value."""

    visibility: Visibility | None = None
    alert_scope: AlertScope | None = None
    alert_radius_km: AlertRadiusKm | None = None
    push_token: Annotated[str, Field(min_length=1, max_length=4096), Trimmed] | None = None


class Badges(BaseModel):
    pack_request_count: int
    unread_message_count: int
    unread_reply_count: int
