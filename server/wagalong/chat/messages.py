from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, select, update

from wagalong.chat.queries import has_member, is_other_member, is_unread_by
from wagalong.chat.schemas import MessageInput, MessageView
from wagalong.context import Context
from wagalong.dogs.queries import select_visible_dog
from wagalong.errors import ErrorCode, ForbiddenError, NotFoundError
from wagalong.locks import lock_dogs
from wagalong.media.service import attach_media
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.pagination import Page, Paginator
from wagalong.push import PushNotification, notify_user
from wagalong.rate_limiter import RateLimit
from wagalong.realtime import Event
from wagalong.statements import VIEWER_ID, execute_for_viewer
from wagalong.visibility import is_suspended

MESSAGE_LIMIT = RateLimit("message", "120 per minute", ErrorCode.TOO_MANY_MESSAGES)
MAX_NOTIFICATION_LENGTH = 200
SORT_KEY = TypeAdapter(int)


@cache
def select_own_conversation() -> Select[Conversation]:
    return (
        select(Conversation)
        .join(Dog, is_other_member(VIEWER_ID))
        .where(
            Conversation.id == bindparam("conversation_id"), has_member(VIEWER_ID), ~is_suspended()
        )
    )


async def get_own_conversation(context: Context, dog: Dog, conversation_id: UUID) -> Conversation:
    result = await execute_for_viewer(
        context, dog, select_own_conversation(), conversation_id=conversation_id
    )
    conversation = result.scalar()
    if conversation is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Conversation {conversation_id} not found")
    return conversation


async def list_messages(
    context: Context, dog: Dog, conversation_id: UUID, paginator: Paginator
) -> Page[MessageView]:
    await get_own_conversation(context, dog, conversation_id)
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation_id)
        .order_by(Message.sequence_number.desc())
        .limit(paginator.fetch_limit)
    )
    if last_sequence_number := paginator.decode_cursor(SORT_KEY):
        statement = statement.where(Message.sequence_number < last_sequence_number)
    messages = await context.session.scalars(statement)
    return paginator.build_page(
        messages.all(),
        get_key=lambda message: message.sequence_number,
        build_item=MessageView.model_validate,
    )


async def mark_messages_read(context: Context, dog: Dog, conversation_id: UUID) -> None:
    await get_own_conversation(context, dog, conversation_id)
    await context.session.execute(
        update(Message)
        .where(Message.conversation_id == conversation_id, is_unread_by(dog.id))
        .values(is_read=True)
    )
    await context.session.commit()


async def send_message(context: Context, dog: Dog, body: MessageInput) -> MessageView:
    """Store and deliver the message. A repeated client_id returns the stored one."""
    conversation = await get_own_conversation(context, dog, body.conversation_id)
    # Serialises this send with a block and with a resend of the same client_id.
    await lock_dogs(context, *conversation.members)
    stored_message = await context.session.scalar(
        select(Message).where(Message.sender_dog == dog.id, Message.client_id == body.client_id)
    )
    if stored_message is not None:
        return MessageView.model_validate(stored_message)

    receiver_user_id = await get_receiver_user_id(context, dog, conversation)
    await context.runtime.rate_limiter.record_hit(MESSAGE_LIMIT, dog.id)
    message = Message(
        conversation_id=conversation.id,
        sender_dog=dog.id,
        client_id=body.client_id,
        text=body.text or None,
        image_id=await attach_media(context, dog.owner_id, body.image_url, field="image_url"),
        sent_at=context.now,
    )
    context.session.add(message)
    conversation.last_message_at = context.now
    await context.session.commit()

    view = MessageView.model_validate(message)
    await deliver_message(context, view, dog, receiver_user_id)
    return view


async def get_receiver_user_id(context: Context, dog: Dog, conversation: Conversation) -> UUID:
    receiver_id = conversation.get_other_member(dog.id)
    result = await execute_for_viewer(context, dog, select_visible_dog(), dog_id=receiver_id)
    receiver = result.scalar()
    if receiver is None:
        raise ForbiddenError(
            ErrorCode.CONVERSATION_READ_ONLY, f"Conversation {conversation.id} is read-only"
        )
    return receiver.owner_id


async def deliver_message(
    context: Context, message: MessageView, sender: Dog, receiver_user_id: UUID
) -> None:
    user_ids = [sender.owner_id, receiver_user_id]
    await context.runtime.realtime.emit_to_users(user_ids, Event.MESSAGE_NEW, message)
    notification = PushNotification(
        title=sender.name,
        body=message.text[:MAX_NOTIFICATION_LENGTH] if message.text else "Sent a photo",
        route=f"/chat/{sender.id}",
    )
    await notify_user(context.runtime.push_sender, receiver_user_id, notification)
