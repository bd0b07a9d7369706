from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference


class Skip(Base):
    __tablename__ = "skips"
    __table_args__ = (Index(None, "dog_id", "until", postgresql_include=["skipped_dog"]),)

    dog_id: Mapped[DogReference] = mapped_column(primary_key=True)
    skipped_dog: Mapped[DogReference] = mapped_column(primary_key=True, index=True)
    until: Mapped[datetime] = mapped_column(index=True)
