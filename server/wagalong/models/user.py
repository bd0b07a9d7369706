from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, PrimaryKey


class Visibility(StrEnum):
    ALL = auto()
    PACK = auto()


class AlertScope(StrEnum):
    ALL = auto()
    PACK = auto()
    OFF = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("alert_radius_km IN (1, 3, 5, 10)", name="alert_radius"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # The trimmed, lowercase email address.
    auth_id: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PACK)
    alert_scope: Mapped[AlertScope] = mapped_column(default=AlertScope.PACK)
    alert_radius_km: Mapped[int] = mapped_column(default=5)
    push_token: Mapped[str | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
