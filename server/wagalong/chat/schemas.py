from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, model_validator

from wagalong.dogs.schemas import DogSummary
from wagalong.errors import ErrorCode
from wagalong.fields import ClientId, MediaUrl, Trimmed


class ConversationInput(BaseModel):
    dog_id: UUID


class MessageEnvelope(BaseModel):
    client_id: ClientId


class MessageInput(MessageEnvelope):
    conversation_id: UUID
    text: Annotated[str, Field(max_length=2000), Trimmed] | None = None
    image_url: MediaUrl | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image_url:
            raise ValueError("text or image_url is required")
        return self


class MessageView(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    conversation_id: UUID
    sender_dog: UUID
    client_id: str
    text: str | None
    image_url: str | None
    sent_at: datetime


class MessageAck(BaseModel):
    client_id: str
    message: MessageView


class MessageError(BaseModel):
    client_id: str | None
    status: int = Field(description="The HTTP status that the same error would have.")
    code: ErrorCode
    detail: str
    retry_after_seconds: int | None


class ConversationView(BaseModel):
    id: UUID
    members: list[UUID]
    dog: DogSummary = Field(description="The other member.")
    is_wagging: bool = Field(description="True only for a Wagging Pack member.")
    is_read_only: bool
    last_message: MessageView | None
    last_message_at: datetime | None
    unread_count: int


# A wrapper, because the app's generated client replaces a null body with an empty object.
class ConversationLookup(BaseModel):
    conversation: ConversationView | None
