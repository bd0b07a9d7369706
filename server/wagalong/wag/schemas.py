from datetime import datetime
from enum import IntEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from wagalong.dogs.schemas import DogSummary
from wagalong.fields import Latitude, Longitude, Trimmed
from wagalong.models.wag import WagState


class WagDurationMinutes(IntEnum):
    HALF_HOUR = 30
    ONE_HOUR = 60
    TWO_HOURS = 120


class LocationInput(BaseModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, le=1_000_000)] | None = None


class WagStartInput(LocationInput):
    duration_minutes: WagDurationMinutes | None = Field(
        default=WagDurationMinutes.TWO_HOURS, description="Null means no end time."
    )


class WagUpdateInput(BaseModel):
    """An omitted field keeps its value; null removes the end time or the note."""

    duration_minutes: WagDurationMinutes | None = None
    note: Annotated[str, Field(max_length=60), Trimmed] | None = None


class WagStatusView(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )

    state: WagState
    lat: float | None = None
    lng: float | None = None
    accuracy_m: float | None = None
    note: str | None = None
    started_at: datetime | None = None
    ends_at: datetime | None = None
    updated_at: datetime | None = None
    is_started_by_this_session: bool = False


class Pin(BaseModel):
    dog: DogSummary
    is_pack_member: bool
    lat: float
    lng: float
    accuracy_m: float | None
    distance_m: int | None = Field(description="From the viewer's live position or home area.")
    note: str | None
    started_at: datetime
    updated_at: datetime
