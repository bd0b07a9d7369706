from uuid import UUID

from fastapi import APIRouter

from wagalong.chat import conversations, messages
from wagalong.chat.schemas import (
    ConversationInput,
    ConversationLookup,
    ConversationView,
    MessageView,
)
from wagalong.dependencies import CurrentDog, Paging, RequestContext
from wagalong.pagination import Page

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    context: RequestContext, dog: CurrentDog, paginator: Paging
) -> Page[ConversationView]:
    return await conversations.list_conversations(context, dog, paginator)


@router.post("/conversations")
async def open_conversation(
    context: RequestContext, dog: CurrentDog, body: ConversationInput
) -> ConversationView:
    """Return the pair's conversation, creating it when there is none."""
    return await conversations.open_conversation(context, dog, body.dog_id)


@router.get("/dogs/{dog_id}/conversation")
async def find_conversation(
    context: RequestContext, dog: CurrentDog, dog_id: UUID
) -> ConversationLookup:
    """Creates nothing, so opening a thread does not count toward the daily limit."""
    conversation = await conversations.find_conversation(context, dog, dog_id)
    return ConversationLookup(conversation=conversation)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    context: RequestContext, dog: CurrentDog, paginator: Paging, conversation_id: UUID
) -> Page[MessageView]:
    """Newest first."""
    return await messages.list_messages(context, dog, conversation_id, paginator)


@router.post("/conversations/{conversation_id}/read", status_code=204)
async def mark_messages_read(
    context: RequestContext, dog: CurrentDog, conversation_id: UUID
) -> None:
    await messages.mark_messages_read(context, dog, conversation_id)
