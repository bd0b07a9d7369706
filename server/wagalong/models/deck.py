from datetime import datetime

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference


class Skip(Base):
    __tablename__ = "skips"
    __table_args__ = (PrimaryKeyConstraint("dog_id", "skipped_dog", postgresql_include=["until"]),)

    dog_id: Mapped[DogReference]
    skipped_dog: Mapped[DogReference] = mapped_column(index=True)
    until: Mapped[datetime] = mapped_column(index=True)
