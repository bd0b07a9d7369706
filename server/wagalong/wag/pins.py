from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, func, select, tuple_, union

from wagalong.context import Context
from wagalong.dogs.schemas import DogSummary
from wagalong.geo import build_distance_km
from wagalong.models.dog import Dog
from wagalong.models.user import User
from wagalong.models.wag import WagStatus
from wagalong.pagination import Page, Paginator
from wagalong.viewers import build_viewer, get_viewer_position
from wagalong.visibility import (
    PIN_POSITION,
    is_in_pack_of,
    is_pin_visible_to,
    select_pack_member_ids,
    select_wagging_ids_near,
)
from wagalong.wag.schemas import Pin

SORT_KEY = TypeAdapter(tuple[bool, float, UUID])


async def list_pins(
    context: Context, dog: Dog, paginator: Paginator, pin_dog_id: UUID | None
) -> Page[Pin]:
    """Pack members first, then the nearest. `pin_dog_id` restricts the list to that dog."""
    position = await get_viewer_position(context, dog.id)
    viewer = build_viewer(dog.id, position)
    candidate_ids = select_pack_member_ids(dog.id)
    if position is not None:
        candidate_ids = union(candidate_ids, select_wagging_ids_near(position))
    is_pack_member = is_in_pack_of(dog.id)
    distance_km = build_distance_km(viewer.position, PIN_POSITION)
    sort_key = (~is_pack_member, func.coalesce(distance_km, 0.0), Dog.id)
    statement = (
        select(
            Dog, WagStatus, is_pack_member.label("is_pack_member"), distance_km.label("distance_km")
        )
        .join_from(WagStatus, Dog)
        .join(User)
        .where(WagStatus.dog_id.in_(candidate_ids), is_pin_visible_to(viewer, context.now))
        .order_by(*sort_key)
        .limit(paginator.fetch_limit)
    )
    if pin_dog_id is not None:
        statement = statement.where(Dog.id == pin_dog_id)
    if last_key := paginator.decode_cursor(SORT_KEY):
        statement = statement.where(tuple_(*sort_key) > last_key)
    result = await context.session.execute(statement)
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (not row.is_pack_member, row.distance_km or 0.0, row.Dog.id),
        build_item=build_pin,
    )


def build_pin(row: Row[*tuple[Any, ...]]) -> Pin:
    status = row.WagStatus
    return Pin(
        dog=DogSummary.model_validate(row.Dog),
        is_pack_member=row.is_pack_member,
        lat=status.lat,
        lng=status.lng,
        accuracy_m=status.accuracy_m,
        distance_m=None if row.distance_km is None else round(row.distance_km * 1000),
        note=status.note,
        started_at=status.started_at,
        updated_at=status.updated_at,
    )
