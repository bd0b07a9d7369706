from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from wagalong.dogs.schemas import DogSummary
from wagalong.fields import IdempotentInput, MediaUrl, Trimmed


class PostInput(IdempotentInput):
    image_url: MediaUrl
    caption: Annotated[str, Field(max_length=500), Trimmed] = ""


class PostView(BaseModel):
    id: UUID
    client_id: str
    dog_id: UUID
    dog: DogSummary
    is_pack_member: bool
    image_url: str
    image_width: int
    image_height: int
    caption: str
    hashtags: list[str]
    created_at: datetime
