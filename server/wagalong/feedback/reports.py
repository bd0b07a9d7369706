"""Copies reported text, so that deleting the content does not erase the evidence."""

from sqlalchemy import ColumnElement, exists, select

from wagalong.chat.queries import is_conversation_between
from wagalong.context import Context
from wagalong.errors import ErrorCode, InvalidFieldError, NotFoundError
from wagalong.feedback.schemas import ReportInput
from wagalong.models.block import Block
from wagalong.models.chat import Conversation, Message
from wagalong.models.dog import Dog
from wagalong.models.feedback import Feedback, FeedbackTopic, ReportSubject
from wagalong.models.post import Post
from wagalong.models.user import User
from wagalong.models.wag import WagStatus
from wagalong.statements import NOW, execute_for_viewer
from wagalong.viewers import VIEWER, get_position_parameters
from wagalong.visibility import has_blocked, is_pin_visible_to, is_suspended

COPIED_MESSAGE_COUNT = 50


async def attach_report(
    context: Context, feedback: Feedback, reporter: Dog, report: ReportInput
) -> None:
    """A dog or post that has been deleted meanwhile leaves the report without a copy."""
    if report.dog_id == reporter.id:
        raise InvalidFieldError("report", "dog_id must be another dog")
    feedback.topic = FeedbackTopic.SAFETY
    feedback.report_subject = report.subject
    feedback.report_reason = report.reason
    dog = await context.session.get(Dog, report.dog_id)
    if dog is None:
        return
    feedback.reported_dog = dog.id
    match report.subject:
        case ReportSubject.PROFILE:
            feedback.reported_text = await copy_profile(context, reporter, dog)
        case ReportSubject.PIN:
            feedback.reported_text = join_lines(
                await copy_profile(context, reporter, dog),
                await get_visible_note(context, reporter, dog),
            )
        case ReportSubject.CONVERSATION:
            feedback.reported_text = await copy_messages(context, reporter, dog)
        case ReportSubject.POST:
            if post := await context.session.get(Post, report.post_id):
                await reject_unseen_post(context, reporter, dog, post)
                feedback.reported_post = post.id
                feedback.reported_text = post.caption


def join_lines(*lines: str | None) -> str | None:
    return "\n".join(line for line in lines if line) or None


def is_visible_to_reporter(reporter: Dog) -> ColumnElement[bool]:
    """Ignores the reporter's own block, which usually comes with the report."""
    return ~has_blocked(Dog.id, reporter.id) & ~is_suspended()


async def copy_profile(context: Context, reporter: Dog, dog: Dog) -> str | None:
    is_visible = await context.session.scalar(
        select(exists().where(Dog.id == dog.id, is_visible_to_reporter(reporter)))
    )
    return join_lines(dog.name, dog.breed, dog.bio) if is_visible else None


async def get_visible_note(context: Context, reporter: Dog, dog: Dog) -> str | None:
    statement = (
        select(WagStatus.note)
        .join(Dog)
        .join(User)
        .where(Dog.id == dog.id, is_pin_visible_to(VIEWER, NOW))
    )
    result = await execute_for_viewer(
        context, reporter, statement, **await get_position_parameters(context, reporter)
    )
    return result.scalar()


async def copy_messages(context: Context, reporter: Dog, dog: Dog) -> str:
    """The newest messages from `dog` to `reporter`, oldest first."""
    texts = await context.session.scalars(
        select(Message.text)
        .join(Conversation)
        .where(is_conversation_between(reporter.id, dog.id), Message.sender_dog == dog.id)
        .order_by(Message.sequence_number.desc())
        .limit(COPIED_MESSAGE_COUNT)
    )
    return "\n".join(text or "[photo]" for text in reversed(texts.all()))


async def reject_unseen_post(context: Context, reporter: Dog, dog: Dog, post: Post) -> None:
    """A post from before a block was once visible, so it can still be reported."""
    pair = [reporter.id, dog.id]
    was_blocked = await context.session.scalar(
        select(
            exists().where(
                Block.blocker_dog.in_(pair),
                Block.blocked_dog.in_(pair),
                Block.created_at < post.created_at,
            )
        )
    )
    if was_blocked or post.dog_id != dog.id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Post {post.id} not found")
