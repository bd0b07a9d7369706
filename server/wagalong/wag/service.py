from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, literal, select, union_all, update

from wagalong.context import Context
from wagalong.errors import ConflictError, ErrorCode, UnauthorizedError
from wagalong.models.auth import AuthSession
from wagalong.models.dog import Dog
from wagalong.models.wag import WagState, WagStatus
from wagalong.realtime import Event
from wagalong.statements import NOW
from wagalong.visibility import is_wagging, select_pack_member_ids
from wagalong.wag.schemas import LocationInput, WagStartInput, WagStatusView, WagUpdateInput


def build_status_view(status: WagStatus | None, auth_session_id: UUID) -> WagStatusView:
    if status is None:
        return WagStatusView(state=WagState.NAP)
    view = WagStatusView.model_validate(status)
    view.is_started_by_this_session = status.auth_session_id == auth_session_id
    return view


def calculate_end_time(now: datetime, duration_minutes: int | None) -> datetime | None:
    return None if duration_minutes is None else now + timedelta(minutes=duration_minutes)


async def get_active_status(context: Context, dog: Dog) -> WagStatus | None:
    return await context.session.scalar(
        select(WagStatus).where(WagStatus.dog_id == dog.id, is_wagging(context.now))
    )


async def start_wag(
    context: Context, dog: Dog, auth_session_id: UUID, body: WagStartInput
) -> WagStatus:
    # A concurrent sign-out must wait for this lock, so its switch to NAP is the later write.
    if not await context.session.get(AuthSession, auth_session_id, with_for_update={"read": True}):
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The token's session has been revoked")
    statuses = await context.session.scalars(
        update(WagStatus)
        .where(WagStatus.dog_id == dog.id)
        .values(
            state=WagState.WAG,
            lat=body.lat,
            lng=body.lng,
            accuracy_m=body.accuracy_m,
            note=None,
            auth_session_id=auth_session_id,
            started_at=context.now,
            ends_at=calculate_end_time(context.now, body.duration_minutes),
            updated_at=context.now,
        )
        .returning(WagStatus)
    )
    status = statuses.one()
    await context.session.commit()
    await emit_wag_changed(context, [dog.id])
    return status


@cache
def build_location_update() -> Executable:
    """One conditional update, so a late upload cannot restore a pin."""
    return (
        update(WagStatus)
        .where(
            WagStatus.dog_id == bindparam("own_dog_id"),
            WagStatus.auth_session_id == bindparam("own_session_id"),
            is_wagging(NOW),
        )
        .values(
            lat=bindparam("lat"),
            lng=bindparam("lng"),
            accuracy_m=bindparam("accuracy_m"),
            updated_at=NOW,
        )
        .returning(WagStatus)
        .execution_options(synchronize_session=False, populate_existing=True)
    )


async def update_location(
    context: Context, dog: Dog, auth_session_id: UUID, body: LocationInput
) -> WagStatus:
    parameters = {"now": context.now, "own_dog_id": dog.id, "own_session_id": auth_session_id}
    status: WagStatus | None = await context.session.scalar(
        build_location_update(), parameters | body.model_dump()
    )
    if status is None:
        raise ConflictError(ErrorCode.NOT_WAGGING, "This session has no active WAG")
    await context.session.commit()
    return status


async def update_wag(context: Context, dog: Dog, body: WagUpdateInput) -> WagStatus:
    status = await context.session.scalar(
        select(WagStatus)
        .where(WagStatus.dog_id == dog.id, is_wagging(context.now))
        .with_for_update()
    )
    if status is None:
        raise ConflictError(ErrorCode.NOT_WAGGING, "The dog is not Wagging")
    if "duration_minutes" in body.model_fields_set:
        status.ends_at = calculate_end_time(context.now, body.duration_minutes)
    if "note" in body.model_fields_set:
        status.note = body.note or None
    await context.session.commit()
    await emit_wag_changed(context, [dog.id])
    return status


async def stop_wag(context: Context, dog: Dog) -> None:
    stopped_dog_ids = await clear_wag_status(context, dog.owner_id)
    await context.session.commit()
    await emit_wag_changed(context, stopped_dog_ids)


async def expire_wags(context: Context) -> None:
    stopped_dog_ids = await switch_to_nap(context, ~is_wagging(context.now))
    await context.session.commit()
    await emit_wag_changed(context, stopped_dog_ids)


async def clear_wag_status(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Switch the user's dog, if there is one, to NAP."""
    dog_id = select(Dog.id).where(Dog.owner_id == user_id).scalar_subquery()
    return await switch_to_nap(context, WagStatus.dog_id == dog_id, *conditions)


async def switch_to_nap(context: Context, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Return the ids of the changed dogs, to pass to emit_wag_changed after the commit."""
    dog_ids = await context.session.scalars(
        update(WagStatus)
        .where(WagStatus.lat.is_not(None), *conditions)
        .values(
            state=WagState.NAP,
            lat=None,
            lng=None,
            accuracy_m=None,
            note=None,
            auth_session_id=None,
            started_at=None,
            ends_at=None,
            updated_at=context.now,
        )
        .returning(WagStatus.dog_id)
    )
    return dog_ids.all()


async def emit_wag_changed(context: Context, dog_ids: Sequence[UUID]) -> None:
    """Tell each dog's owner and Pack to refetch."""
    for dog_id in dog_ids:
        audience = union_all(select_pack_member_ids(dog_id), select(literal(dog_id)))
        user_ids = await context.session.scalars(select(Dog.owner_id).where(Dog.id.in_(audience)))
        await context.runtime.realtime.emit_to_users(user_ids, Event.WAG_CHANGED)
