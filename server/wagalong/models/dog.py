from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, PrimaryKey, UserReference
from wagalong.models.media import build_media_url

HAS_SEVERAL_WORDS = text("all_words <> (' ' || word)")


class DogSize(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


class Dog(Base):
    __tablename__ = "dogs"
    __table_args__ = (
        # Flip Pup rejects thousands of dogs from this index alone.
        Index(
            None,
            "home_cell",
            "id",
            postgresql_include=["owner_id", "size", "birth_date", "temperament"],
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(unique=True)
    name: Mapped[str]
    breed: Mapped[str | None]
    birth_date: Mapped[date | None]
    size: Mapped[DogSize]
    temperament: Mapped[list[str]] = mapped_column(ARRAY(Text))
    bio: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )
    home_cell: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def photo_url(self) -> str | None:
        return build_media_url(self.photo_id) if self.photo_id else None


class DogNameWord(Base):
    """The search index: one row per normalised word of a dog's name."""

    __tablename__ = "dog_name_words"
    __table_args__ = (
        Index(None, "word", "dog_id", postgresql_include=["all_words", "home_cell"]),
        Index(None, "home_cell", "word", "dog_id", postgresql_include=["all_words"]),
        Index(
            "ix_dog_name_words_several_words",
            "word",
            "dog_id",
            postgresql_include=["all_words", "home_cell"],
            postgresql_where=HAS_SEVERAL_WORDS,
        ),
    )

    dog_id: Mapped[DogReference] = mapped_column(primary_key=True)
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Every word of the name, so a search for several words reads one index range.
    all_words: Mapped[str]
    # A copy of Dog.home_cell.
    home_cell: Mapped[int | None]
