from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, PrimaryKey


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("dog_id", "client_id"),
        Index(None, "dog_id", "created_at", "id"),
        Index(None, "home_cell", "created_at", "id", postgresql_include=["dog_id"]),
    )

    id: Mapped[PrimaryKey]
    dog_id: Mapped[DogReference]
    client_id: Mapped[str]
    image_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    caption: Mapped[str]
    hashtags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A copy of the author's current Dog.home_cell.
    home_cell: Mapped[int | None]
    created_at: Mapped[datetime]


class TaggedPost(Base):
    """The index of the hashtag feeds: one row per hashtag, with copies of the post's columns."""

    __tablename__ = "tagged_posts"
    __table_args__ = (
        Index(None, "dog_id", "hashtag", "created_at", "id"),
        Index(None, "hashtag", "home_cell", "created_at", "id", postgresql_include=["dog_id"]),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    hashtag: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    dog_id: Mapped[UUID]
    home_cell: Mapped[int | None]
    created_at: Mapped[datetime]
