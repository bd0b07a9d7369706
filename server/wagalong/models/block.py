from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_dog <> blocked_dog", name="distinct_dogs"),
        Index(None, "blocked_dog", "blocker_dog"),
    )

    blocker_dog: Mapped[DogReference] = mapped_column(primary_key=True)
    blocked_dog: Mapped[DogReference] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
