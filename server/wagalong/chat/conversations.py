from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, select, true
from sqlalchemy.orm import aliased

from wagalong.chat.queries import (
    is_conversation_between,
    is_listed_for,
    is_other_member,
    is_unread_by,
)
from wagalong.chat.schemas import ConversationView
from wagalong.context import Context
from wagalong.dogs.queries import get_visible_dog
from wagalong.dogs.views import build_blocked_dog_summary
from wagalong.errors import ErrorCode, InvalidFieldError
from wagalong.locks import lock_dogs
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.wag import WagStatus
from wagalong.pack.queries import is_membership_between
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.rate_limiter import RateLimit
from wagalong.statements import NOW, VIEWER_ID, AnyRow, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from, is_suspended, is_wagging_in_pack_of

NEW_CONVERSATION_LIMIT = RateLimit("conversation", "20 per day", ErrorCode.TOO_MANY_CONVERSATIONS)


def select_conversations() -> AnySelect:
    """The rows that build_conversation_view reads."""
    is_in_conversation = Message.conversation_id == Conversation.id
    newest_message = (
        select(Message)
        .where(is_in_conversation)
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(
            Conversation,
            Dog,
            aliased(Message, newest_message, name="last_message"),
            is_wagging_in_pack_of(VIEWER_ID, NOW).label("is_wagging"),
            is_hidden_from(VIEWER_ID).label("is_read_only"),
            select(func.count())
            .where(is_in_conversation, is_unread_by(VIEWER_ID))
            .label("unread_count"),
        )
        .join_from(Conversation, Dog, is_other_member(VIEWER_ID))
        .join_from(Dog, WagStatus)
        .outerjoin(newest_message, true())
    )


@cache
def select_pair_conversation() -> AnySelect:
    other_dog_id = bindparam("other_dog_id", type_=Uuid())
    return select_conversations().where(
        is_conversation_between(VIEWER_ID, other_dog_id), ~is_suspended()
    )


@cache
def select_conversation_page() -> AnySelect:
    """Chooses the page first, so that messages are read only for its conversations."""
    listed_ids = (
        select(Conversation.id)
        .join(Dog, is_other_member(VIEWER_ID))
        .where(is_listed_for(VIEWER_ID))
    )
    page = select_newest_first(listed_ids, Conversation.last_message_at, Conversation.id).subquery()
    return (
        select_conversations()
        .join(page, page.c.id == Conversation.id)
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    )


def build_conversation_view(row: AnyRow) -> ConversationView:
    return ConversationView(
        id=row.Conversation.id,
        members=row.Conversation.members,
        dog=build_blocked_dog_summary(row.Dog) if row.is_read_only else row.Dog,
        is_wagging=row.is_wagging,
        is_read_only=row.is_read_only,
        last_message=row.last_message,
        last_message_at=row.Conversation.last_message_at,
        unread_count=row.unread_count,
    )


async def list_conversations(
    context: Context, dog: Dog, paginator: Paginator
) -> Page[ConversationView]:
    result = await execute_for_viewer(
        context, dog, select_conversation_page(), **paginator.build_newest_first_parameters()
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.Conversation.last_message_at, row.Conversation.id),
        build_item=build_conversation_view,
    )


async def find_conversation(
    context: Context, dog: Dog, other_dog_id: UUID
) -> ConversationView | None:
    result = await execute_for_viewer(
        context, dog, select_pair_conversation(), other_dog_id=other_dog_id
    )
    row = result.one_or_none()
    return None if row is None else build_conversation_view(row)


async def open_conversation(context: Context, dog: Dog, other_dog_id: UUID) -> ConversationView:
    if other_dog_id == dog.id:
        raise InvalidFieldError("dog_id", "must be another dog")
    await lock_dogs(context, dog.id, other_dog_id)
    if conversation := await find_conversation(context, dog, other_dog_id):
        return conversation
    await get_visible_dog(context, dog, other_dog_id)
    is_pack_member = await context.session.scalar(
        select(exists().where(is_membership_between(dog.id, other_dog_id)))
    )
    if not is_pack_member:
        await context.runtime.rate_limiter.record_hit(NEW_CONVERSATION_LIMIT, dog.id)
    dog_a, dog_b = sorted([dog.id, other_dog_id])
    context.session.add(Conversation(dog_a=dog_a, dog_b=dog_b))
    result = await execute_for_viewer(
        context, dog, select_pair_conversation(), other_dog_id=other_dog_id
    )
    await context.session.commit()
    return build_conversation_view(result.one())
