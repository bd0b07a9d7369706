from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, PrimaryKey, UserReference


class SignInMethod(StrEnum):
    PASSWORD = auto()
    MAIL = auto()


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    method: Mapped[SignInMethod]
    created_at: Mapped[datetime]


class SocketConnection(Base):
    """An open socket. Another process can disconnect it only by its id, not by its room."""

    __tablename__ = "socket_connections"

    id: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class SignInCode(Base):
    """One row per address, so a newer code voids the older one."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
