from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Boolean, Text, and_, bindparam, delete, func, select, tuple_

from wagalong.context import Context
from wagalong.dogs.views import DOG_SUMMARY_COLUMNS, build_dog_summary
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership
from wagalong.models.wag import WagStatus
from wagalong.pack.events import emit_to_owners
from wagalong.pack.queries import is_membership_between
from wagalong.pack.schemas import PackMember
from wagalong.pagination import FETCH_LIMIT, LAST_ID, Page, Paginator
from wagalong.realtime import Event
from wagalong.statements import NOW, VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from, is_in_pack_of, is_wagging, select_pack_member_ids

SORT_KEY = TypeAdapter(tuple[bool, str, UUID])
FIRST_KEY = (False, "", UUID(int=0))
LAST_KEY = tuple_(
    bindparam("last_is_napping", type_=Boolean), bindparam("last_name", type_=Text), LAST_ID
)


@cache
def select_member_page() -> AnySelect:
    is_napping = WagStatus.dog_id.is_(None).label("is_napping")
    sort_name = func.lower(Dog.name).label("sort_name")
    sort_key = (is_napping, sort_name, Dog.id)
    return (
        select(*DOG_SUMMARY_COLUMNS, is_napping, sort_name)
        .outerjoin_from(Dog, WagStatus, and_(WagStatus.dog_id == Dog.id, is_wagging(NOW)))
        .where(
            Dog.id.in_(select_pack_member_ids(VIEWER_ID)),
            ~is_hidden_from(VIEWER_ID),
            tuple_(*sort_key) > LAST_KEY,
        )
        .order_by(*sort_key)
        .limit(FETCH_LIMIT)
    )


async def list_members(context: Context, dog: Dog, paginator: Paginator) -> Page[PackMember]:
    """Wagging members first, then by name."""
    last_is_napping, last_name, last_id = paginator.decode_cursor(SORT_KEY) or FIRST_KEY
    result = await execute_for_viewer(
        context,
        dog,
        select_member_page(),
        last_is_napping=last_is_napping,
        last_name=last_name,
        last_id=last_id,
        fetch_limit=paginator.fetch_limit,
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.is_napping, row.sort_name, row.id),
        build_item=lambda row: PackMember(
            **vars(build_dog_summary(row)), is_wagging=not row.is_napping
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
    await emit_to_owners(context, Event.PACK_CHANGED, dog, member)
