from uuid import UUID

from fastapi import APIRouter

from wagalong.dependencies import CurrentDog, Paging, RequestContext
from wagalong.feedback import service
from wagalong.feedback.schemas import FeedbackInput, FeedbackView
from wagalong.pagination import Page

router = APIRouter(prefix="/feedback", tags=["feedback"])


@router.get("")
async def list_feedback(
    context: RequestContext, dog: CurrentDog, paginator: Paging
) -> Page[FeedbackView]:
    return await service.list_feedback(context, dog, paginator)


@router.post("", status_code=201)
async def create_feedback(
    context: RequestContext, dog: CurrentDog, body: FeedbackInput
) -> FeedbackView:
    return FeedbackView.model_validate(await service.create_feedback(context, dog, body))


@router.post("/{feedback_id}/read", status_code=204)
async def mark_reply_read(context: RequestContext, dog: CurrentDog, feedback_id: UUID) -> None:
    await service.mark_reply_read(context, dog, feedback_id)
