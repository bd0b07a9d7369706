from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select, tuple_

from wagalong.context import Context
from wagalong.dogs.schemas import DogSummary
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership
from wagalong.models.wag import WagStatus
from wagalong.pack.queries import is_membership_between
from wagalong.pack.requests import emit_pack_changed
from wagalong.pack.schemas import PackMember
from wagalong.pagination import Page, Paginator
from wagalong.visibility import is_hidden_from, is_in_pack_of, is_wagging, select_pack_member_ids

SORT_KEY = TypeAdapter(tuple[bool, str, UUID])


async def list_members(context: Context, dog: Dog, paginator: Paginator) -> Page[PackMember]:
    """Wagging members first, then by name."""
    is_napping = (~is_wagging(context.now)).label("is_napping")
    sort_name = func.lower(Dog.name).label("sort_name")
    statement = (
        select(Dog, is_napping, sort_name)
        .join_from(Dog, WagStatus)
        .where(Dog.id.in_(select_pack_member_ids(dog.id)), ~is_hidden_from(dog.id))
        .order_by(is_napping, sort_name, Dog.id)
        .limit(paginator.fetch_limit)
    )
    if last_key := paginator.decode_cursor(SORT_KEY):
        statement = statement.where(tuple_(is_napping, sort_name, Dog.id) > last_key)
    result = await context.session.execute(statement)
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.is_napping, row.sort_name, row.Dog.id),
        build_item=lambda row: PackMember(
            **vars(DogSummary.model_validate(row.Dog)), is_wagging=not row.is_napping
        ),
    )


async def remove_member(context: Context, dog: Dog, member_id: UUID) -> None:
    member = await context.session.scalar(
        select(Dog).where(Dog.id == member_id, is_in_pack_of(dog.id))
    )
    if member is None:
        return
    await context.session.execute(
        delete(PackMembership).where(is_membership_between(dog.id, member_id))
    )
    await context.session.commit()
    await emit_pack_changed(context, dog, member)
