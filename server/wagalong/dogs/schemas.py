from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from wagalong.dogs.age import AgeGroup
from wagalong.fields import MediaUrl, Trimmed
from wagalong.models.dog import DogSize


class Temperament(StrEnum):
    PLAYFUL = auto()
    FRIENDLY = auto()
    CALM = auto()
    GENTLE = auto()
    LOVES_FETCH = auto()
    ENERGETIC = auto()
    SHY = auto()
    CHATTY = auto()
    CURIOUS = auto()


class PackRelation(StrEnum):
    NONE = auto()
    REQUEST_SENT = auto()
    REQUEST_RECEIVED = auto()
    MEMBER = auto()
    SELF = auto()


class DogInput(BaseModel):
    name: Annotated[str, Field(min_length=1, max_length=30), Trimmed]
    breed: Annotated[str, Field(max_length=50), Trimmed] | None = None
    birth_date: date | None = None
    size: DogSize
    temperament: list[Temperament] = []
    bio: Annotated[str, Field(max_length=300), Trimmed] | None = None
    photo_url: MediaUrl | None = None


class DogSummary(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    name: str
    breed: str | None
    photo_url: str | None


class DogDetails(DogSummary):
    birth_date: date | None
    age_group: AgeGroup | None
    size: DogSize
    temperament: list[Temperament]
    bio: str | None


class DogCard(DogDetails):
    distance_km: int | None = Field(
        description="Whole kilometres between the home areas. 1 means under 2; null, not nearby."
    )


class DogSearchResult(DogCard):
    relation: PackRelation
    request_id: UUID | None = Field(description="The sent or received Pack request.")


class DogProfile(DogSearchResult):
    is_wagging: bool
