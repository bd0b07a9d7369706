from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, PrimaryKey
from wagalong.models.media import build_media_url


class FeedbackTopic(StrEnum):
    IDEA = auto()
    PROBLEM = auto()
    SAFETY = auto()
    OTHER = auto()


class FeedbackStatus(StrEnum):
    SENT = auto()
    REPLIED = auto()
    CLOSED = auto()


class ReportSubject(StrEnum):
    PROFILE = auto()
    PIN = auto()
    POST = auto()
    CONVERSATION = auto()


class ReportReason(StrEnum):
    HARASSMENT = auto()
    UNSAFE_BEHAVIOR = auto()
    INAPPROPRIATE_CONTENT = auto()
    SPAM = auto()
    FAKE_PROFILE = auto()
    OTHER = auto()


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    # NULL in a safety report whose author has deleted the account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[str]
    topic: Mapped[FeedbackTopic | None]
    body: Mapped[str]
    screenshot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )
    app_version: Mapped[str]
    platform: Mapped[str | None]
    created_at: Mapped[datetime]

    report_subject: Mapped[ReportSubject | None]
    report_reason: Mapped[ReportReason | None]
    reported_dog: Mapped[UUID | None] = mapped_column(
        ForeignKey("dogs.id", ondelete="SET NULL"), index=True
    )
    reported_post: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    reported_text: Mapped[str | None]

    status: Mapped[FeedbackStatus] = mapped_column(default=FeedbackStatus.SENT)
    reply: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    has_unread_reply: Mapped[bool] = mapped_column(default=False)

    @property
    def screenshot_url(self) -> str | None:
        return build_media_url(self.screenshot_id) if self.screenshot_id else None
