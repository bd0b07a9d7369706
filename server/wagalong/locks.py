from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from wagalong.context import Context
from wagalong.errors import ErrorCode, NotFoundError
from wagalong.models.dog import Dog


@cache
def select_dogs_for_update() -> Select[Dog]:
    return (
        select(Dog)
        .where(Dog.id.in_(bindparam("dog_ids")))
        .order_by(Dog.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_dogs(context: Context, *dog_ids: UUID) -> None:
    """Lock and reload the dogs until the commit. The sorted order prevents deadlocks."""
    dogs = await context.session.scalars(select_dogs_for_update(), {"dog_ids": dog_ids})
    missing_ids = set(dog_ids) - {dog.id for dog in dogs}
    if missing_ids:
        raise NotFoundError(ErrorCode.DOG_NOT_FOUND, f"Dog {missing_ids.pop()} not found")
