from functools import cache

from sqlalchemy import Select, bindparam, func, select

from wagalong.chat.queries import is_listed_for, is_other_member, is_unread_by
from wagalong.context import Context
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.feedback import Feedback
from wagalong.models.pack import PackRequest
from wagalong.pack.queries import is_incoming_request
from wagalong.statements import VIEWER_ID, execute_for_viewer
from wagalong.users.schemas import Badges
from wagalong.visibility import is_hidden_from


@cache
def select_badges() -> Select[int, int, int]:
    pack_request_count = (
        select(func.count())
        .join_from(PackRequest, Dog, Dog.id == PackRequest.from_dog)
        .where(is_incoming_request(VIEWER_ID), ~is_hidden_from(VIEWER_ID))
    )
    unread_message_count = (
        select(func.count())
        .join_from(Conversation, Message)
        .join(Dog, is_other_member(VIEWER_ID))
        .where(is_listed_for(VIEWER_ID), is_unread_by(VIEWER_ID))
    )
    unread_reply_count = select(func.count()).where(
        Feedback.user_id == bindparam("user_id"), Feedback.has_unread_reply
    )
    return select(
        pack_request_count.label("pack_request_count"),
        unread_message_count.label("unread_message_count"),
        unread_reply_count.label("unread_reply_count"),
    )


async def get_badges(context: Context, dog: Dog) -> Badges:
    result = await execute_for_viewer(context, dog, select_badges(), user_id=dog.owner_id)
    return Badges.model_validate(result.mappings().one())
