from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wagalong.dependencies import CurrentAccount, CurrentDog, Paging, RequestContext
from wagalong.dogs import search, service
from wagalong.dogs.schemas import DogDetails, DogInput, DogProfile, DogSearchResult
from wagalong.dogs.views import build_dog_details
from wagalong.fields import Trimmed
from wagalong.pagination import Page

router = APIRouter(tags=["dogs"])


@router.put("/me/dog")
async def save_dog(context: RequestContext, account: CurrentAccount, body: DogInput) -> DogDetails:
    return build_dog_details(await service.save_dog(context, account.user, body), context.now)


@router.get("/dogs")
async def search_dogs(
    context: RequestContext,
    viewer: CurrentDog,
    paginator: Paging,
    name: Annotated[str, Query(min_length=2, max_length=60), Trimmed],
) -> Page[DogSearchResult]:
    return await search.search_dogs(context, viewer, name, paginator)


@router.get("/dogs/{dog_id}")
async def get_dog(context: RequestContext, viewer: CurrentDog, dog_id: UUID) -> DogProfile:
    return await service.get_dog_profile(context, viewer, dog_id)
