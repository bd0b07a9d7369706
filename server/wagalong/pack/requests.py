from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, select

from wagalong.context import Context
from wagalong.dogs.queries import get_visible_dog
from wagalong.dogs.views import build_dog_card
from wagalong.errors import ConflictError, ErrorCode, InvalidFieldError, NotFoundError
from wagalong.locks import lock_dogs
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership, PackRequest, RequestStatus
from wagalong.pack.events import emit_to_owners
from wagalong.pack.queries import (
    is_incoming_request,
    is_membership_between,
    is_outgoing_request,
    is_request_between,
    is_unrepeatable_request,
)
from wagalong.pack.schemas import PackRequestView, RequestDirection
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.push import PushNotification, notify_user
from wagalong.realtime import Event
from wagalong.statements import NOW, VIEWER_ID, execute_for_viewer
from wagalong.visibility import is_hidden_from

# A request that is cancelled and sent again within this interval notifies only once.
NOTIFICATION_INTERVAL = timedelta(days=1)


@cache
def select_request_page(direction: RequestDirection) -> Select[PackRequest, Dog]:
    if direction == RequestDirection.INCOMING:
        other_dog_id, condition = PackRequest.from_dog, is_incoming_request(VIEWER_ID)
    else:
        other_dog_id, condition = PackRequest.to_dog, is_outgoing_request(VIEWER_ID, NOW)
    statement = (
        select(PackRequest, Dog)
        .join(Dog, Dog.id == other_dog_id)
        .where(condition, ~is_hidden_from(VIEWER_ID))
    )
    return select_newest_first(statement, PackRequest.created_at, PackRequest.id)


async def list_requests(
    context: Context, dog: Dog, direction: RequestDirection, paginator: Paginator
) -> Page[PackRequestView]:
    result = await execute_for_viewer(
        context, dog, select_request_page(direction), **paginator.build_newest_first_parameters()
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.PackRequest.created_at, row.PackRequest.id),
        build_item=lambda row: build_request_view(context, row.PackRequest, dog, row.Dog),
    )


def build_request_view(
    context: Context, request: PackRequest, viewer: Dog, other_dog: Dog
) -> PackRequestView:
    # The sender is not told of a decline.
    status = RequestStatus.PENDING if request.status == RequestStatus.DECLINED else request.status
    return PackRequestView(
        id=request.id,
        from_dog=request.from_dog,
        to_dog=request.to_dog,
        status=status,
        created_at=request.created_at,
        dog=build_dog_card(other_dog, viewer, context.now),
    )


async def send_request(context: Context, dog: Dog, to_dog_id: UUID) -> PackRequestView:
    """Create a request, or accept the pending reverse request."""
    if to_dog_id == dog.id:
        raise InvalidFieldError("to_dog", "must be another dog")
    await lock_dogs(context, dog.id, to_dog_id)
    other_dog = await get_visible_dog(context, dog, to_dog_id)
    request = await context.session.scalar(
        select(PackRequest).where(is_incoming_request(dog.id), PackRequest.from_dog == to_dog_id)
    )
    if request is None:
        request = await create_request(context, sender=dog, receiver=other_dog)
    else:
        await create_membership(context, request, sender=other_dog, receiver=dog)
    return build_request_view(context, request, dog, other_dog)


async def create_request(context: Context, *, sender: Dog, receiver: Dog) -> PackRequest:
    earlier_request = exists().where(
        PackRequest.from_dog == sender.id, PackRequest.to_dog == receiver.id
    )
    result = await context.session.execute(
        select(
            exists().where(is_membership_between(sender.id, receiver.id)),
            earlier_request.where(is_unrepeatable_request(sender.id, context.now)),
            earlier_request.where(PackRequest.created_at > context.now - NOTIFICATION_INTERVAL),
        )
    )
    is_member, is_duplicate, was_notified = result.one()
    if is_member:
        raise ConflictError(ErrorCode.ALREADY_IN_PACK, f"Dog {receiver.id} is already a member")
    if is_duplicate:
        raise ConflictError(ErrorCode.DUPLICATE_REQUEST, f"Dog {receiver.id} is already requested")
    request = PackRequest(from_dog=sender.id, to_dog=receiver.id, created_at=context.now)
    context.session.add(request)
    await context.session.commit()
    await emit_to_owners(context, Event.REQUESTS_CHANGED, sender, receiver)
    if not was_notified:
        notification = PushNotification(
            title="New Pack request",
            body=f"{sender.name} would like to join your Pack.",
            route="/messages",
        )
        await notify_user(context.runtime.push_sender, receiver.owner_id, notification)
    return request


async def create_membership(
    context: Context, request: PackRequest, *, sender: Dog, receiver: Dog
) -> None:
    request.status = RequestStatus.ACCEPTED
    dog_a, dog_b = sorted([sender.id, receiver.id])
    context.session.add(PackMembership(dog_a=dog_a, dog_b=dog_b, since=context.now))
    # Ends the cooldown of an earlier decline.
    await context.session.execute(
        delete(PackRequest).where(is_request_between(dog_a, dog_b), PackRequest.id != request.id)
    )
    await context.session.commit()
    await emit_to_owners(context, Event.PACK_CHANGED, sender, receiver)
    notification = PushNotification(
        title=f"{receiver.name} is in your Pack!",
        body="Time to plan your first play date.",
        route=f"/dog/{receiver.id}",
    )
    await notify_user(context.runtime.push_sender, sender.owner_id, notification)


async def accept_request(context: Context, dog: Dog, request_id: UUID) -> None:
    request = await lock_incoming_request(context, dog, request_id)
    sender = await get_visible_dog(context, dog, request.from_dog)
    await create_membership(context, request, sender=sender, receiver=dog)


async def decline_request(context: Context, dog: Dog, request_id: UUID) -> None:
    request = await lock_incoming_request(context, dog, request_id)
    request.status = RequestStatus.DECLINED
    request.declined_at = context.now
    await context.session.commit()
    await emit_to_owners(context, Event.REQUESTS_CHANGED, dog)


async def cancel_request(context: Context, dog: Dog, request_id: UUID) -> None:
    request = await lock_request(
        context,
        request_id,
        is_permitted=PackRequest.from_dog == dog.id,
        is_open=is_outgoing_request(dog.id, context.now),
    )
    request.status = RequestStatus.CANCELLED
    receiver = await context.session.get_one(Dog, request.to_dog)
    await context.session.commit()
    await emit_to_owners(context, Event.REQUESTS_CHANGED, dog, receiver)


async def lock_incoming_request(context: Context, dog: Dog, request_id: UUID) -> PackRequest:
    return await lock_request(
        context,
        request_id,
        is_permitted=PackRequest.to_dog == dog.id,
        is_open=is_incoming_request(dog.id),
    )


async def lock_request(
    context: Context,
    request_id: UUID,
    *,
    is_permitted: ColumnElement[bool],
    is_open: ColumnElement[bool],
) -> PackRequest:
    """Lock both dogs of a request, then require that it still `is_open`."""
    request = await context.session.scalar(
        select(PackRequest).where(PackRequest.id == request_id, is_permitted)
    )
    if request is None:
        raise NotFoundError(ErrorCode.REQUEST_NOT_FOUND, f"Pack request {request_id} not found")
    await lock_dogs(context, request.from_dog, request.to_dog)
    if not await context.session.scalar(select(is_open).where(PackRequest.id == request_id)):
        raise ConflictError(
            ErrorCode.REQUEST_NOT_PENDING, f"Pack request {request_id} is no longer pending"
        )
    return request
