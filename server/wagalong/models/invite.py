from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, PrimaryKey


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    from_dog: Mapped[DogReference] = mapped_column(index=True)
    code: Mapped[str] = mapped_column(unique=True)
    redeemed_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("dogs.id", ondelete="SET NULL"), index=True
    )
    # Keeps the code used after the redeeming account is deleted.
    redeemed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
