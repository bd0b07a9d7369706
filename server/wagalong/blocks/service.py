from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from wagalong.context import Context
from wagalong.dogs.schemas import DogSummary
from wagalong.dogs.views import build_blocked_dog_summary
from wagalong.errors import InvalidFieldError
from wagalong.locks import lock_dogs
from wagalong.models.block import Block
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership, PackRequest, RequestStatus
from wagalong.pack.events import emit_to_owners
from wagalong.pack.queries import is_membership_between, is_request_between
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.realtime import Event
from wagalong.visibility import has_blocked, is_suspended


async def list_blocked_dogs(context: Context, dog: Dog, paginator: Paginator) -> Page[DogSummary]:
    statement = (
        select(Dog, Block.created_at)
        .join(Block, Block.blocked_dog == Dog.id)
        .where(Block.blocker_dog == dog.id, ~is_suspended())
    )
    result = await context.session.execute(
        select_newest_first(statement, Block.created_at, Block.blocked_dog),
        paginator.build_newest_first_parameters(),
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.created_at, row.Dog.id),
        build_item=lambda row: build_blocked_dog_summary(row.Dog),
    )


async def block_dog(context: Context, dog: Dog, other_dog_id: UUID) -> None:
    if other_dog_id == dog.id:
        raise InvalidFieldError("dog_id", "must be another dog")
    session = context.session
    await lock_dogs(context, dog.id, other_dog_id)
    other_dog = await session.get_one(Dog, other_dog_id)
    await session.execute(
        insert(Block)
        .values(blocker_dog=dog.id, blocked_dog=other_dog_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    await session.execute(delete(PackMembership).where(is_membership_between(dog.id, other_dog_id)))
    await session.execute(
        delete(PackRequest).where(
            is_request_between(dog.id, other_dog_id), PackRequest.status == RequestStatus.PENDING
        )
    )
    # A declined request looks pending to its sender, so it must disappear as a pending one does.
    await session.execute(
        update(PackRequest)
        .where(
            is_request_between(dog.id, other_dog_id), PackRequest.status == RequestStatus.DECLINED
        )
        .values(status=RequestStatus.CANCELLED)
    )
    await session.commit()
    # A removal from the Pack emits the same event, so it does not reveal the block.
    await emit_to_owners(context, Event.PACK_CHANGED, dog, other_dog)


async def unblock_dog(context: Context, dog: Dog, other_dog_id: UUID) -> None:
    other_dog = await context.session.scalar(
        select(Dog).where(Dog.id == other_dog_id, has_blocked(dog.id, Dog.id))
    )
    if other_dog is None:
        return
    await context.session.execute(
        delete(Block).where(Block.blocker_dog == dog.id, Block.blocked_dog == other_dog_id)
    )
    await context.session.commit()
    await emit_to_owners(context, Event.PACK_CHANGED, dog, other_dog)
