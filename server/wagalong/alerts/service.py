import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Executable,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    or_,
    select,
    true,
    union,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from wagalong.alerts.schemas import WagAlertView
from wagalong.context import Context, Runtime, open_context
from wagalong.geo import (
    NEARBY_CELLS,
    Position,
    build_center_parameters,
    build_distance_km,
    list_cells_near_position,
)
from wagalong.models.dog import Dog
from wagalong.models.user import AlertScope, User, Visibility
from wagalong.models.wag import WagAlert, WagStatus
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.push import PushNotification, notify_user
from wagalong.statements import NOW, VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import (
    PIN_POSITION,
    DogId,
    Viewer,
    ViewerDog,
    ViewerStatus,
    build_viewer_position,
    is_in_pack_of,
    is_pin_visible_to,
    is_wagging,
    select_pack_member_ids,
    select_wagging_ids_near_center,
)

ALERT_INTERVAL = timedelta(hours=2)
# The sends of a batch overlap, and other requests run between batches.
SEND_BATCH_SIZE = 10

Recipient = aliased(User, name="recipient")


def build_notification(dog: Dog, sent_at: datetime) -> PushNotification:
    """`sent_at` makes the route unique, so the app can recognise an alert that it has shown."""
    return PushNotification(
        title=f"{dog.name} is Wagging!",
        body="Out and ready to play.",
        route=f"/map?dogId={dog.id}&sentAt={int(sent_at.timestamp())}",
    )


def select_alert_pairs() -> Select[UUID, UUID]:
    """Each (Wagging dog id, recipient id) that visibility, scope and radius allow."""
    viewer = Viewer(ViewerDog.id, build_viewer_position(NOW))
    is_in_scope = or_(
        Recipient.alert_scope == AlertScope.ALL,
        and_(Recipient.alert_scope == AlertScope.PACK, is_in_pack_of(ViewerDog.id)),
    )
    # NULL for a recipient without a position, to whom the radius does not apply.
    is_in_radius = build_distance_km(viewer.position, PIN_POSITION) <= Recipient.alert_radius_km
    # Reads the small index of the Wagging dogs instead of a row for every recipient.
    is_live_viewer_status = and_(ViewerStatus.dog_id == ViewerDog.id, is_wagging(NOW, ViewerStatus))
    return (
        select(Dog.id, Recipient.id)
        .join_from(Dog, User)
        .join_from(Dog, WagStatus)
        .join(ViewerDog, true())
        .outerjoin(ViewerStatus, is_live_viewer_status)
        .join(Recipient, Recipient.id == ViewerDog.owner_id)
        .where(
            is_pin_visible_to(viewer, NOW),
            is_in_scope,
            is_in_radius.is_not(False),
            Recipient.suspended_at.is_(None),
        )
    )


async def send_wag_alerts(runtime: Runtime, dog: Dog, position: Position) -> None:
    """Runs after the response, so it opens its own context."""
    async with open_context(runtime) as context:
        user_ids = await claim_recipients(context, dog, position)
        await context.session.commit()
    notification = build_notification(dog, context.now)
    for start_index in range(0, len(user_ids), SEND_BATCH_SIZE):
        batch = user_ids[start_index : start_index + SEND_BATCH_SIZE]
        await asyncio.gather(
            *(notify_user(runtime.push_sender, user_id, notification) for user_id in batch)
        )


def select_candidate_ids(dog_id: DogId) -> CompoundSelect[UUID]:
    """An indexed superset of the recipients' dogs; select_alert_pairs makes the decision."""
    can_alert_strangers = (
        select(User.id)
        .join(Dog)
        .where(Dog.id == dog_id, User.visibility == Visibility.ALL)
        .correlate(None)
        .exists()
    )
    return union(
        select_pack_member_ids(dog_id),
        select_wagging_ids_near_center().where(can_alert_strangers),
        select(Dog.id)
        .where(Dog.home_cell == any_(NEARBY_CELLS), can_alert_strangers)
        .correlate(None),
    )


@cache
def build_alert_upsert() -> Executable:
    """One upsert enforces ALERT_INTERVAL under concurrent switches and across processes."""
    dog_id = bindparam("wagging_dog_id", type_=Uuid())
    alerts = (
        select_alert_pairs()
        .add_columns(NOW)
        .where(Dog.id == dog_id, ViewerDog.id.in_(select_candidate_ids(dog_id)))
        # Concurrent upserts lock their rows in the same order.
        .order_by(Recipient.id)
    )
    return (
        insert(WagAlert)
        .from_select(["dog_id", "user_id", "sent_at"], alerts)
        .on_conflict_do_update(
            index_elements=[WagAlert.dog_id, WagAlert.user_id],
            set_={"sent_at": NOW},
            where=WagAlert.sent_at <= NOW - ALERT_INTERVAL,
        )
        .returning(WagAlert.user_id)
        # By default the session takes the parameters of an INSERT for column values.
        .execution_options(dml_strategy="raw")
    )


async def claim_recipients(context: Context, dog: Dog, position: Position) -> Sequence[UUID]:
    parameters = {
        "now": context.now,
        "wagging_dog_id": dog.id,
        "nearby_cells": list_cells_near_position(position),
        **build_center_parameters(position),
    }
    user_ids = await context.session.scalars(build_alert_upsert(), parameters)
    return user_ids.all()


@cache
def select_alert_page() -> AnySelect:
    statement = (
        select_alert_pairs()
        .add_columns(Dog, WagAlert.sent_at)
        .join(WagAlert, and_(WagAlert.dog_id == Dog.id, WagAlert.user_id == Recipient.id))
        .where(ViewerDog.id == VIEWER_ID, WagAlert.sent_at > NOW - ALERT_INTERVAL)
    )
    return select_newest_first(statement, WagAlert.sent_at, WagAlert.dog_id)


async def list_alerts(context: Context, dog: Dog, paginator: Paginator) -> Page[WagAlertView]:
    """The recent alerts whose conditions still hold."""
    result = await execute_for_viewer(
        context, dog, select_alert_page(), **paginator.build_newest_first_parameters()
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.sent_at, row.Dog.id),
        build_item=lambda row: WagAlertView(
            **vars(build_notification(row.Dog, row.sent_at)), dog_id=row.Dog.id, sent_at=row.sent_at
        ),
    )


async def delete_expired_alerts(context: Context) -> None:
    await context.session.execute(
        delete(WagAlert).where(WagAlert.sent_at <= context.now - ALERT_INTERVAL)
    )
    await context.session.commit()
