from uuid import UUID

from sqlalchemy import select, update

from wagalong.context import Context
from wagalong.errors import ErrorCode
from wagalong.feedback.reports import attach_report, is_visible_to_reporter
from wagalong.feedback.schemas import FeedbackInput, FeedbackView
from wagalong.locks import lock_dogs
from wagalong.media.service import attach_media
from wagalong.models.dog import Dog
from wagalong.models.feedback import Feedback
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.rate_limiter import RateLimit

FEEDBACK_LIMIT = RateLimit("feedback", "20 per hour", ErrorCode.TOO_MANY_NOTES)


async def create_feedback(context: Context, dog: Dog, body: FeedbackInput) -> Feedback:
    """A repeated client_id returns the stored note."""
    # Serialises this with a resend of the same client_id.
    await lock_dogs(context, dog.id)
    stored_feedback = await context.session.scalar(
        select(Feedback).where(
            Feedback.user_id == dog.owner_id, Feedback.client_id == body.client_id
        )
    )
    if stored_feedback is not None:
        return stored_feedback

    await context.runtime.rate_limiter.record_hit(FEEDBACK_LIMIT, dog.owner_id)
    feedback = Feedback(
        user_id=dog.owner_id,
        client_id=body.client_id,
        topic=body.topic,
        body=body.body,
        screenshot_id=await attach_media(
            context, dog.owner_id, body.screenshot_url, field="screenshot_url"
        ),
        app_version=body.app_version,
        platform=body.platform,
        created_at=context.now,
    )
    if body.report is not None:
        await attach_report(context, feedback, dog, body.report)
    context.session.add(feedback)
    await context.session.commit()
    return feedback


async def list_feedback(context: Context, dog: Dog, paginator: Paginator) -> Page[FeedbackView]:
    statement = (
        select(Feedback, Dog.name)
        .outerjoin(Dog, (Dog.id == Feedback.reported_dog) & is_visible_to_reporter(dog))
        .where(Feedback.user_id == dog.owner_id)
    )
    result = await context.session.execute(
        select_newest_first(statement, Feedback.created_at, Feedback.id),
        paginator.build_newest_first_parameters(),
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.Feedback.created_at, row.Feedback.id),
        build_item=lambda row: build_feedback_view(row.Feedback, row.name),
    )


def build_feedback_view(feedback: Feedback, reported_dog_name: str | None) -> FeedbackView:
    view = FeedbackView.model_validate(feedback)
    view.reported_dog_name = reported_dog_name
    return view


async def mark_reply_read(context: Context, dog: Dog, feedback_id: UUID) -> None:
    await context.session.execute(
        update(Feedback)
        .where(Feedback.id == feedback_id, Feedback.user_id == dog.owner_id)
        .values(has_unread_reply=False)
    )
    await context.session.commit()
