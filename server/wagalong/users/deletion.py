from uuid import UUID

from sqlalchemy import delete, select, union, update

from wagalong.auth.sessions import Account, revoke_sessions
from wagalong.chat.queries import has_member
from wagalong.context import Context
from wagalong.locks import lock_dogs
from wagalong.media.service import delete_media_files, delete_media_rows
from wagalong.models.auth import AuthSession, SignInCode
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.feedback import Feedback, FeedbackTopic
from wagalong.models.media import Media
from wagalong.models.pack import PackRequest
from wagalong.models.user import User
from wagalong.realtime import Event
from wagalong.visibility import select_pack_member_ids


async def delete_account(context: Context, account: Account) -> None:
    """Foreign keys cascade from the user row; this removes what they do not reach."""
    session, user, dog = context.session, account.user, account.dog
    socket_ids = await revoke_sessions(context, AuthSession.user_id == user.id)
    contact_user_ids: list[UUID] = []
    media_ids: list[UUID] = []
    if dog is not None:
        await lock_dogs(context, dog.id)
        contact_user_ids = await list_contact_user_ids(context, dog)
        conversation_photos = select(Message.image_id).join(Conversation).where(has_member(dog.id))
        media_ids += await delete_media_rows(context, Media.id.in_(conversation_photos))
        await session.execute(
            update(Feedback).where(Feedback.reported_dog == dog.id).values(reported_text=None)
        )
    await session.execute(
        delete(Feedback).where(
            Feedback.user_id == user.id, Feedback.topic.is_distinct_from(FeedbackTopic.SAFETY)
        )
    )
    media_ids += await delete_media_rows(context, Media.owner_id == user.id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.auth_id))
    await session.execute(delete(User).where(User.id == user.id))
    await session.commit()

    await delete_media_files(context, media_ids)
    await context.runtime.realtime.disconnect_sockets(socket_ids)
    await context.runtime.realtime.emit_to_users(contact_user_ids, Event.PACK_CHANGED)


async def list_contact_user_ids(context: Context, dog: Dog) -> list[UUID]:
    """The owners whose Pack, requests or conversations show `dog`."""
    contact_ids = union(
        select_pack_member_ids(dog.id),
        select(PackRequest.to_dog).where(PackRequest.from_dog == dog.id),
        select(PackRequest.from_dog).where(PackRequest.to_dog == dog.id),
        select(Conversation.dog_b).where(Conversation.dog_a == dog.id),
        select(Conversation.dog_a).where(Conversation.dog_b == dog.id),
    )
    return list(await context.session.scalars(select(Dog.owner_id).where(Dog.id.in_(contact_ids))))
