import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, delete, or_, select, update

from wagalong.auth.sessions import Account
from wagalong.chat.queries import is_listed_for, is_other_member
from wagalong.context import Context
from wagalong.errors import ErrorCode, InvalidFieldError, NotFoundError, PayloadTooLargeError
from wagalong.media import storage
from wagalong.media.images import process_image
from wagalong.media.schemas import PhotoSize, UploadedMedia
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.media import Media, build_media_url, parse_media_url
from wagalong.models.post import Post
from wagalong.rate_limiter import RateLimit
from wagalong.statements import VIEWER_ID
from wagalong.visibility import DogId, is_hidden_from

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UNATTACHED_RETENTION = timedelta(days=7)
UPLOAD_LIMIT = RateLimit("upload", "300 per hour")

# A decoded image can take several hundred megabytes, so few are processed at once.
image_executor = ThreadPoolExecutor(max_workers=2)


async def upload_media(context: Context, owner_id: UUID, content: bytes) -> UploadedMedia:
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file: exceeds {MAX_UPLOAD_BYTES} bytes", fields=["file"]
        )
    await context.runtime.rate_limiter.record_hit(UPLOAD_LIMIT, owner_id)
    # Returns the connection to the pool while the image waits for a worker.
    await context.session.reset()
    image = await asyncio.wrap_future(image_executor.submit(process_image, content))
    media = Media(owner_id=owner_id, width=image.width, height=image.height, created_at=context.now)
    context.session.add(media)
    # The row precedes the files, so the cleanup job finds whatever a crash leaves behind.
    await context.session.commit()
    media_directory = context.runtime.settings.media_directory
    await asyncio.to_thread(storage.write_files, media_directory, media.id, image.variants)
    return UploadedMedia(url=build_media_url(media.id), width=media.width, height=media.height)


async def attach_media(
    context: Context, owner_id: UUID, url: str | None, *, field: str
) -> UUID | None:
    """Claim the owner's upload at `url` for one parent row. `field` names it in the error."""
    if url is None:
        return None
    media_id = await context.session.scalar(
        update(Media)
        .where(Media.id == parse_media_url(url), Media.owner_id == owner_id, ~Media.is_attached)
        .values(is_attached=True)
        .returning(Media.id)
    )
    if media_id is None:
        message = "must be an unattached upload of the same user"
        raise InvalidFieldError(field, message, ErrorCode.INVALID_UPLOAD)
    return media_id


async def get_readable_path(
    context: Context, account: Account, media_id: UUID, size: PhotoSize
) -> Path:
    viewer_id = account.dog.id if account.dog else None
    readable_id = await context.session.scalar(
        select_readable_id(),
        {"media_id": media_id, "user_id": account.user.id, "viewer_id": viewer_id},
    )
    path = storage.get_file_path(context.runtime.settings.media_directory, media_id, size)
    if readable_id is None or not path.is_file():
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Media {media_id} not found")
    return path


@cache
def select_readable_id() -> Select[UUID]:
    """VIEWER_ID is NULL for a user without a dog, who can read only their own uploads."""
    is_readable = or_(
        Media.owner_id == bindparam("user_id"),
        and_(VIEWER_ID.is_not(None), has_parent_visible_to(VIEWER_ID)),
    )
    return select(Media.id).where(Media.id == bindparam("media_id"), ~Media.is_removed, is_readable)


def has_parent_visible_to(viewer_id: DogId) -> ColumnElement[bool]:
    visible_dogs = select(Dog.id).where(~is_hidden_from(viewer_id))
    messages = (
        select(Message.id)
        .join(Conversation)
        .join(Dog, is_other_member(viewer_id))
        .where(is_listed_for(viewer_id))
    )
    return or_(
        visible_dogs.where(Dog.photo_id == Media.id).exists(),
        visible_dogs.join(Post).where(Post.image_id == Media.id).exists(),
        messages.where(Message.image_id == Media.id).exists(),
    )


async def delete_media_rows(context: Context, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Return the ids to pass to delete_media_files after the commit."""
    return list(await context.session.scalars(delete(Media).where(*conditions).returning(Media.id)))


async def delete_media_files(context: Context, media_ids: list[UUID]) -> None:
    media_directory = context.runtime.settings.media_directory
    await asyncio.to_thread(storage.delete_files, media_directory, media_ids)


async def delete_unattached_media(context: Context) -> None:
    is_abandoned = ~Media.is_attached & (Media.created_at <= context.now - UNATTACHED_RETENTION)
    media_ids = await delete_media_rows(context, or_(is_abandoned, Media.is_removed))
    await context.session.commit()
    await delete_media_files(context, media_ids)
