from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel, Field

from wagalong.dogs.schemas import DogCard, DogSummary
from wagalong.models.pack import RequestStatus


class RequestDirection(StrEnum):
    INCOMING = auto()
    OUTGOING = auto()


class PackRequestInput(BaseModel):
    to_dog: UUID


class PackRequestView(BaseModel):
    id: UUID
    from_dog: UUID
    to_dog: UUID
    status: RequestStatus
    created_at: datetime
    dog: DogCard = Field(description="The other dog.")


class PackMember(DogSummary):
    is_wagging: bool
