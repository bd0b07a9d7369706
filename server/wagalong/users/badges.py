from sqlalchemy import func, select

from wagalong.chat.queries import is_listed_for, is_other_member, is_unread_by
from wagalong.context import Context
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.feedback import Feedback
from wagalong.models.pack import PackRequest
from wagalong.pack.queries import is_incoming_request
from wagalong.users.schemas import Badges
from wagalong.visibility import is_hidden_from


async def get_badges(context: Context, dog: Dog) -> Badges:
    pack_request_count = (
        select(func.count())
        .join_from(PackRequest, Dog, Dog.id == PackRequest.from_dog)
        .where(is_incoming_request(dog.id), ~is_hidden_from(dog.id))
    )
    unread_message_count = (
        select(func.count())
        .join_from(Conversation, Message)
        .join(Dog, is_other_member(dog.id))
        .where(is_listed_for(dog.id), is_unread_by(dog.id))
    )
    unread_reply_count = select(func.count()).where(
        Feedback.user_id == dog.owner_id, Feedback.has_unread_reply
    )
    result = await context.session.execute(
        select(
            pack_request_count.label("pack_request_count"),
            unread_message_count.label("unread_message_count"),
            unread_reply_count.label("unread_reply_count"),
        )
    )
    return Badges.model_validate(result.mappings().one())
