from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Boolean, Double, bindparam, func, select, tuple_, union

from wagalong.context import Context
from wagalong.dogs.views import DOG_SUMMARY_COLUMNS, build_dog_summary
from wagalong.geo import build_distance_km
from wagalong.models.dog import Dog
from wagalong.models.user import User
from wagalong.models.wag import WagStatus
from wagalong.pagination import FETCH_LIMIT, LAST_ID, Page, Paginator
from wagalong.statements import NOW, VIEWER_ID, AnyRow, AnySelect, execute_for_viewer
from wagalong.viewers import VIEWER, get_position_parameters
from wagalong.visibility import (
    PIN_POSITION,
    is_in_pack_of,
    is_pin_visible_to,
    select_pack_member_ids,
    select_wagging_ids_near_center,
)
from wagalong.wag.schemas import Pin

SORT_KEY = TypeAdapter(tuple[bool, float, UUID])
FIRST_KEY = (False, 0.0, UUID(int=0))
LAST_KEY = tuple_(
    bindparam("last_is_stranger", type_=Boolean),
    bindparam("last_distance_km", type_=Double),
    LAST_ID,
)


@cache
def select_pin_page() -> AnySelect:
    candidate_ids = union(select_pack_member_ids(VIEWER_ID), select_wagging_ids_near_center())
    is_pack_member = is_in_pack_of(VIEWER_ID)
    distance_km = build_distance_km(VIEWER.position, PIN_POSITION)
    sort_key = (~is_pack_member, func.coalesce(distance_km, 0.0), Dog.id)
    return (
        select(
            *DOG_SUMMARY_COLUMNS,
            *PIN_POSITION,
            WagStatus.accuracy_m,
            WagStatus.note,
            WagStatus.started_at,
            WagStatus.updated_at,
            is_pack_member.label("is_pack_member"),
            distance_km.label("distance_km"),
        )
        .join_from(WagStatus, Dog)
        .join(User)
        .where(
            WagStatus.dog_id.in_(candidate_ids),
            is_pin_visible_to(VIEWER, NOW),
            tuple_(*sort_key) > LAST_KEY,
        )
        .order_by(*sort_key)
        .limit(FETCH_LIMIT)
    )


async def list_pins(
    context: Context, dog: Dog, paginator: Paginator, pin_dog_id: UUID | None
) -> Page[Pin]:
    """Pack members first, then the nearest. `pin_dog_id` restricts the list to that dog."""
    statement = select_pin_page()
    if pin_dog_id is not None:
        statement = statement.where(Dog.id == pin_dog_id)
    last_is_stranger, last_distance_km, last_id = paginator.decode_cursor(SORT_KEY) or FIRST_KEY
    result = await execute_for_viewer(
        context,
        dog,
        statement,
        last_is_stranger=last_is_stranger,
        last_distance_km=last_distance_km,
        last_id=last_id,
        fetch_limit=paginator.fetch_limit,
        **await get_position_parameters(context, dog),
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (not row.is_pack_member, row.distance_km or 0.0, row.id),
        build_item=build_pin,
    )


def build_pin(row: AnyRow) -> Pin:
    return Pin(
        dog=build_dog_summary(row),
        is_pack_member=row.is_pack_member,
        lat=row.lat,
        lng=row.lng,
        accuracy_m=row.accuracy_m,
        distance_m=None if row.distance_km is None else round(row.distance_km * 1000),
        note=row.note,
        started_at=row.started_at,
        updated_at=row.updated_at,
    )
