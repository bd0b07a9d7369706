from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from wagalong.models.base import Base, PrimaryKey, UserReference

MEDIA_URL_PREFIX = "/media/"


def build_media_url(media_id: UUID) -> str:
    return f"{MEDIA_URL_PREFIX}{media_id}"


def parse_media_url(url: str) -> UUID:
    return UUID(url.removeprefix(MEDIA_URL_PREFIX))


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unattached", "created_at", postgresql_where=text("NOT is_attached")),
        Index("ix_media_removed", "id", postgresql_where=text("is_removed")),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    is_attached: Mapped[bool] = mapped_column(default=False)
    # Set by sql/remove_post.sql, which cannot delete files; the cleanup job does.
    is_removed: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
