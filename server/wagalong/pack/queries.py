from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from wagalong.models.pack import PackMembership, PackRequest, RequestStatus
from wagalong.visibility import DogId, Time

DECLINE_COOLDOWN = timedelta(days=30)


def is_membership_between(dog_id: UUID, other_dog_id: UUID) -> ColumnElement[bool]:
    dog_a, dog_b = sorted([dog_id, other_dog_id])
    return and_(PackMembership.dog_a == dog_a, PackMembership.dog_b == dog_b)


def is_request_between(dog_id: UUID, other_dog_id: UUID) -> ColumnElement[bool]:
    pair = [dog_id, other_dog_id]
    return and_(PackRequest.from_dog.in_(pair), PackRequest.to_dog.in_(pair))


def is_incoming_request(dog_id: DogId) -> ColumnElement[bool]:
    return and_(PackRequest.to_dog == dog_id, PackRequest.status == RequestStatus.PENDING)


def is_unrepeatable_request(dog_id: DogId, now: Time) -> ColumnElement[bool]:
    """A request from `dog_id` that is pending or was recently declined."""
    return and_(
        PackRequest.from_dog == dog_id,
        or_(
            PackRequest.status == RequestStatus.PENDING,
            PackRequest.declined_at > now - DECLINE_COOLDOWN,
        ),
    )


def is_outgoing_request(dog_id: DogId, now: Time) -> ColumnElement[bool]:
    """The sender is not told of a decline, so during the cooldown it looks unanswered."""
    return and_(is_unrepeatable_request(dog_id, now), PackRequest.status != RequestStatus.CANCELLED)
