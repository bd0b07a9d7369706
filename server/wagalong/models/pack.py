from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, PrimaryKey


class RequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()


class PackRequest(Base):
    __tablename__ = "pack_requests"
    __table_args__ = (
        CheckConstraint("from_dog <> to_dog", name="distinct_dogs"),
        Index(None, "from_dog", "to_dog"),
        Index(None, "to_dog", "status"),
        Index(
            "uq_pack_requests_pending_pair",
            text("LEAST(from_dog, to_dog)"),
            text("GREATEST(from_dog, to_dog)"),
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    from_dog: Mapped[DogReference]
    to_dog: Mapped[DogReference]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    # Outlives a later cancellation, so cancelling does not shorten the decline's cooldown.
    declined_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class PackMembership(Base):
    __tablename__ = "pack_memberships"
    __table_args__ = (
        CheckConstraint("dog_a < dog_b", name="sorted_pair"),
        Index(None, "dog_b", "dog_a"),
    )

    dog_a: Mapped[DogReference] = mapped_column(primary_key=True)
    dog_b: Mapped[DogReference] = mapped_column(primary_key=True)
    since: Mapped[datetime]
