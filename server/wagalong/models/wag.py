from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, DogReference, UserReference


class WagState(StrEnum):
    WAG = auto()
    NAP = auto()


class WagStatus(Base):
    """One row per dog, created with the dog and overwritten: there is no position history."""

    __tablename__ = "wag_statuses"
    __table_args__ = (
        CheckConstraint(
            "state = 'wag' OR num_nonnulls(lat, lng, accuracy_m, note) = 0", name="nap_is_empty"
        ),
        CheckConstraint(
            "state = 'nap' OR num_nulls(lat, lng, started_at) = 0", name="wag_has_position"
        ),
        Index(None, "lat", "lng", postgresql_where=text("lat IS NOT NULL")),
        Index(None, "dog_id", postgresql_where=text("lat IS NOT NULL")),
    )

    dog_id: Mapped[DogReference] = mapped_column(primary_key=True)
    state: Mapped[WagState] = mapped_column(default=WagState.NAP)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    note: Mapped[str | None]
    # The session that started WAG; no other one may upload positions.
    auth_session_id: Mapped[UUID | None]
    started_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class WagAlert(Base):
    """The time of the last alert about a dog to a user."""

    __tablename__ = "wag_alerts"

    dog_id: Mapped[DogReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    sent_at: Mapped[datetime]
