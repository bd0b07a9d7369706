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
        Index(None, "home_cell", "created_at", "id"),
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
