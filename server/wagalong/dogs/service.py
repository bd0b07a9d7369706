from datetime import date, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, or_
from sqlalchemy.dialects.postgresql import insert

from wagalong.context import Context
from wagalong.dogs.queries import build_search_result, select_dogs_with_relation
from wagalong.dogs.schemas import DogInput, DogProfile
from wagalong.dogs.search import join_search_words, split_search_words
from wagalong.errors import ErrorCode, InvalidFieldError, NotFoundError
from wagalong.media.service import attach_media, delete_media_files, delete_media_rows
from wagalong.models.dog import Dog, DogNameWord
from wagalong.models.media import Media
from wagalong.models.user import User
from wagalong.models.wag import WagStatus
from wagalong.statements import NOW, VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.viewers import VIEWER, get_position_parameters
from wagalong.visibility import is_hidden_from, is_pin_visible_to, is_wagging, is_wagging_in_pack_of

EARLIEST_BIRTH_DATE = date(1990, 1, 1)
# The owner's calendar can be this far ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


async def save_dog(context: Context, user: User, body: DogInput) -> Dog:
    today = (context.now + MAX_UTC_OFFSET).date()
    if body.birth_date and not EARLIEST_BIRTH_DATE <= body.birth_date <= today:
        raise InvalidFieldError("birth_date", f"must be between {EARLIEST_BIRTH_DATE} and today")
    dog = await upsert_dog(context, user, body)
    await index_dog_name(context, dog)
    replaced_media_ids = await replace_photo(context, dog, body.photo_url)
    await context.session.commit()
    await delete_media_files(context, replaced_media_ids)
    return dog


async def upsert_dog(context: Context, user: User, body: DogInput) -> Dog:
    values = {
        "name": " ".join(body.name.split()) or body.name,
        "breed": body.breed or None,
        "birth_date": body.birth_date,
        "size": body.size,
        "temperament": list(dict.fromkeys(body.temperament)),
        "bio": body.bio or None,
    }
    dogs = await context.session.scalars(
        insert(Dog)
        .values(owner_id=user.id, created_at=context.now, **values)
        .on_conflict_do_update(index_elements=[Dog.owner_id], set_=values)
        .returning(Dog)
        .execution_options(populate_existing=True)
    )
    dog = dogs.one()
    await context.session.execute(
        insert(WagStatus).values(dog_id=dog.id, updated_at=context.now).on_conflict_do_nothing()
    )
    return dog


async def index_dog_name(context: Context, dog: Dog) -> None:
    await context.session.execute(delete(DogNameWord).where(DogNameWord.dog_id == dog.id))
    words = split_search_words(dog.name)
    all_words = join_search_words(words)
    context.session.add_all(
        DogNameWord(dog_id=dog.id, word=word, all_words=all_words, home_cell=dog.home_cell)
        for word in words
    )


async def replace_photo(context: Context, dog: Dog, photo_url: str | None) -> list[UUID]:
    """Return the ids of the media whose files are to be deleted after the commit."""
    if photo_url == dog.photo_url:
        return []
    previous_photo_id = dog.photo_id
    dog.photo_id = await attach_media(context, dog.owner_id, photo_url, field="photo_url")
    if previous_photo_id is None:
        return []
    return await delete_media_rows(context, Media.id == previous_photo_id)


@cache
def select_dog_profile() -> AnySelect:
    is_shown_wagging = or_(
        and_(Dog.id == VIEWER_ID, is_wagging(NOW)),
        is_wagging_in_pack_of(VIEWER_ID, NOW),
        is_pin_visible_to(VIEWER, NOW),
    )
    return (
        select_dogs_with_relation()
        .add_columns(is_shown_wagging.is_(True).label("is_wagging"))
        .join_from(Dog, User)
        .join_from(Dog, WagStatus)
        .where(Dog.id == bindparam("dog_id"), ~is_hidden_from(VIEWER_ID))
    )


async def get_dog_profile(context: Context, viewer: Dog, dog_id: UUID) -> DogProfile:
    result = await execute_for_viewer(
        context,
        viewer,
        select_dog_profile(),
        dog_id=dog_id,
        **await get_position_parameters(context, viewer),
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(ErrorCode.DOG_NOT_FOUND, f"Dog {dog_id} not found")
    return DogProfile(
        **vars(build_search_result(row, viewer, context.now)), is_wagging=row.is_wagging
    )
