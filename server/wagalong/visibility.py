"""The SQL predicates that decide who sees a dog and its position.

Each predicate describes the enclosing query's Dog row, with its User and WagStatus rows.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    case,
    exists,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from wagalong.geo import (
    NEARBY_RADIUS_KM,
    SqlPosition,
    build_cell_center,
    build_distance_km,
    is_in_nearby_box,
)
from wagalong.models.block import Block
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership
from wagalong.models.user import User, Visibility
from wagalong.models.wag import WagState, WagStatus

WAG_EXPIRY = timedelta(minutes=30)

DogId = UUID | SQLColumnExpression[UUID]
Time = datetime | SQLColumnExpression[datetime]

ViewerDog = aliased(Dog, name="viewer_dog")
ViewerStatus = aliased(WagStatus, name="viewer_status")
SuspendedUser = aliased(User, name="suspended_user")

PIN_POSITION = SqlPosition(WagStatus.lat, WagStatus.lng)


class Viewer(NamedTuple):
    dog_id: DogId
    position: SqlPosition


def is_suspended() -> ColumnElement[bool]:
    return (
        exists()
        .where(SuspendedUser.id == Dog.owner_id, SuspendedUser.suspended_at.is_not(None))
        .correlate_except(SuspendedUser)
    )


def has_blocked(blocker_id: DogId, blocked_id: DogId) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_dog == blocker_id, Block.blocked_dog == blocked_id)
        .correlate_except(Block)
    )


def is_hidden_from(viewer_id: DogId) -> ColumnElement[bool]:
    return or_(has_blocked(viewer_id, Dog.id), has_blocked(Dog.id, viewer_id), is_suspended())


def has_membership(dog_a: DogId, dog_b: DogId) -> ColumnElement[bool]:
    return (
        exists()
        .where(PackMembership.dog_a == dog_a, PackMembership.dog_b == dog_b)
        .correlate_except(PackMembership)
    )


def is_in_pack_of(viewer_id: DogId) -> ColumnElement[bool]:
    """Plain equalities let PostgreSQL read the viewer's Pack once instead of once per row."""
    return or_(has_membership(viewer_id, Dog.id), has_membership(Dog.id, viewer_id))


def is_wagging(now: Time, status: type[WagStatus] = WagStatus) -> ColumnElement[bool]:
    """False for an expired row too, so no read depends on the expiry job being punctual."""
    return and_(
        status.state == WagState.WAG,
        # Implied by the state. It lets the planner use the partial indexes.
        status.lat.is_not(None),
        status.updated_at > now - WAG_EXPIRY,
        or_(status.ends_at.is_(None), status.ends_at > now),
    )


def is_pin_visible_to(viewer: Viewer, now: Time) -> ColumnElement[bool]:
    is_nearby = build_distance_km(viewer.position, PIN_POSITION) <= NEARBY_RADIUS_KM
    return and_(
        Dog.id != viewer.dog_id,
        is_wagging(now),
        or_(
            and_(User.visibility == Visibility.ALL, is_nearby),
            and_(User.visibility == Visibility.PACK, is_in_pack_of(viewer.dog_id)),
        ),
        ~is_hidden_from(viewer.dog_id),
    )


def is_wagging_in_pack_of(viewer_id: DogId, now: Time) -> ColumnElement[bool]:
    """The green dot: Pack members see the state even when they may not see the pin."""
    return and_(is_wagging(now), is_in_pack_of(viewer_id))


def build_viewer_position(now: Time) -> SqlPosition:
    """ViewerDog's live position while Wagging, else its home area's centre, else NULL."""
    is_live = is_wagging(now, ViewerStatus)
    home = build_cell_center(ViewerDog.home_cell)
    return SqlPosition(
        case((is_live, ViewerStatus.lat), else_=home.lat),
        case((is_live, ViewerStatus.lng), else_=home.lng),
    )


def select_pack_member_ids(dog_id: DogId) -> CompoundSelect[UUID]:
    return union_all(
        select(PackMembership.dog_b.label("dog_id")).where(PackMembership.dog_a == dog_id),
        select(PackMembership.dog_a).where(PackMembership.dog_b == dog_id),
    )


def select_wagging_ids_near_center() -> Select[UUID]:
    """Candidates from the position index; is_pin_visible_to makes the decision."""
    return select(WagStatus.dog_id).where(is_in_nearby_box(PIN_POSITION)).correlate(None)
