from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, model_validator

from wagalong.fields import IdempotentInput, MediaUrl, Trimmed
from wagalong.models.feedback import FeedbackStatus, FeedbackTopic, ReportReason, ReportSubject


class ReportInput(BaseModel):
    dog_id: UUID
    subject: ReportSubject
    reason: ReportReason
    post_id: UUID | None = None

    @model_validator(mode="after")
    def require_post_id_for_post(self) -> Self:
        if (self.subject == ReportSubject.POST) != (self.post_id is not None):
            raise ValueError("post_id must be given exactly when subject is post")
        return self


class FeedbackInput(IdempotentInput):
    body: Annotated[str, Field(min_length=10, max_length=2000), Trimmed]
    topic: FeedbackTopic | None = None
    screenshot_url: MediaUrl | None = None
    app_version: Annotated[str, Field(min_length=1, max_length=50), Trimmed]
    platform: Annotated[str, Field(max_length=50), Trimmed] | None = None
    report: ReportInput | None = None


class FeedbackView(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    client_id: str
    topic: FeedbackTopic | None
    body: str
    screenshot_url: str | None
    report_subject: ReportSubject | None
    report_reason: ReportReason | None
    reported_dog_name: str | None = None
    status: FeedbackStatus
    reply: str | None
    replied_at: datetime | None
    has_unread_reply: bool
    created_at: datetime
