from sqlalchemy import ColumnElement, and_, case, or_

from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.visibility import DogId, is_suspended


def has_member(dog_id: DogId) -> ColumnElement[bool]:
    return or_(Conversation.dog_a == dog_id, Conversation.dog_b == dog_id)


def is_conversation_between(dog_id: DogId, other_dog_id: DogId) -> ColumnElement[bool]:
    pair = [dog_id, other_dog_id]
    return and_(Conversation.dog_a.in_(pair), Conversation.dog_b.in_(pair))


def is_other_member(dog_id: DogId) -> ColumnElement[bool]:
    """The join condition from a Conversation of `dog_id` to the other Dog."""
    other_id = case((Conversation.dog_a == dog_id, Conversation.dog_b), else_=Conversation.dog_a)
    return Dog.id == other_id


def is_listed_for(dog_id: DogId) -> ColumnElement[bool]:
    """A block leaves the conversation listed as read-only; a suspension hides it."""
    return and_(has_member(dog_id), Conversation.last_message_at.is_not(None), ~is_suspended())


def is_unread_by(dog_id: DogId) -> ColumnElement[bool]:
    return and_(Message.sender_dog != dog_id, ~Message.is_read)
