from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from wagalong.context import Context
from wagalong.dogs.schemas import DogSearchResult, PackRelation
from wagalong.dogs.views import build_dog_card
from wagalong.errors import ErrorCode, NotFoundError
from wagalong.models.dog import Dog
from wagalong.models.pack import PackRequest
from wagalong.pack.queries import is_incoming_request, is_outgoing_request
from wagalong.statements import NOW, VIEWER_ID, AnyRow, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from, is_in_pack_of


@cache
def select_visible_dog() -> Select[Dog]:
    return select(Dog).where(Dog.id == bindparam("dog_id"), ~is_hidden_from(VIEWER_ID))


async def get_visible_dog(context: Context, viewer: Dog, dog_id: UUID) -> Dog:
    """A hidden dog raises the same error as one that does not exist."""
    result = await execute_for_viewer(context, viewer, select_visible_dog(), dog_id=dog_id)
    dog = result.scalar()
    if dog is None:
        raise NotFoundError(ErrorCode.DOG_NOT_FOUND, f"Dog {dog_id} not found")
    return dog


def select_dogs_with_relation() -> AnySelect:
    """The rows that build_search_result reads."""
    received_request = select(PackRequest.id).where(
        is_incoming_request(VIEWER_ID), PackRequest.from_dog == Dog.id
    )
    sent_request = select(PackRequest.id).where(
        is_outgoing_request(VIEWER_ID, NOW), PackRequest.to_dog == Dog.id
    )
    return select(
        Dog,
        is_in_pack_of(VIEWER_ID).label("is_pack_member"),
        received_request.label("received_request_id"),
        sent_request.label("sent_request_id"),
    )


def build_search_result(row: AnyRow, viewer: Dog, now: datetime) -> DogSearchResult:
    if row.Dog.id == viewer.id:
        relation = PackRelation.SELF
    elif row.is_pack_member:
        relation = PackRelation.MEMBER
    elif row.received_request_id:
        relation = PackRelation.REQUEST_RECEIVED
    elif row.sent_request_id:
        relation = PackRelation.REQUEST_SENT
    else:
        relation = PackRelation.NONE
    return DogSearchResult(
        **vars(build_dog_card(row.Dog, viewer, now)),
        relation=relation,
        request_id=row.received_request_id or row.sent_request_id,
    )
