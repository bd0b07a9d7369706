from uuid import UUID

from fastapi import APIRouter

from wagalong.blocks import service
from wagalong.dependencies import CurrentDog, LargePaging, RequestContext
from wagalong.dogs.schemas import DogSummary
from wagalong.pagination import Page

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_dogs(
    context: RequestContext, dog: CurrentDog, paginator: LargePaging
) -> Page[DogSummary]:
    return await service.list_blocked_dogs(context, dog, paginator)


@router.put("/{dog_id}", status_code=204)
async def block_dog(context: RequestContext, dog: CurrentDog, dog_id: UUID) -> None:
    await service.block_dog(context, dog, dog_id)


@router.delete("/{dog_id}", status_code=204)
async def unblock_dog(context: RequestContext, dog: CurrentDog, dog_id: UUID) -> None:
    await service.unblock_dog(context, dog, dog_id)
