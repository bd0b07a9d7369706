from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, PrimaryKey
from wagalong.models.media import build_media_url


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("dog_a < dog_b", name="sorted_pair"),
        UniqueConstraint("dog_a", "dog_b"),
    )

    id: Mapped[PrimaryKey]
    dog_a: Mapped[DogReference]
    dog_b: Mapped[DogReference] = mapped_column(index=True)
    last_message_at: Mapped[datetime | None]

    @property
    def members(self) -> list[UUID]:
        return [self.dog_a, self.dog_b]

    def get_other_member(self, dog_id: UUID) -> UUID:
        return self.dog_b if dog_id == self.dog_a else self.dog_a


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("num_nonnulls(text, image_id) > 0", name="has_content"),
        UniqueConstraint("sender_dog", "client_id"),
        Index(None, "conversation_id", "sequence_number"),
        Index(
            "ix_messages_unread", "conversation_id", "sender_dog", postgresql_where="NOT is_read"
        ),
    )

    id: Mapped[PrimaryKey]
    # Orders a thread; sent_at cannot, because the clocks of several processes differ.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_dog: Mapped[DogReference]
    client_id: Mapped[str]
    text: Mapped[str | None]
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), unique=True
    )
    is_read: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]

    @property
    def image_url(self) -> str | None:
        return build_media_url(self.image_id) if self.image_id else None
