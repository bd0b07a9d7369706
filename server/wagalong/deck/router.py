from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wagalong.deck import service
from wagalong.deck.schemas import DeckCard, DeckFilters
from wagalong.dependencies import CurrentDog, Paging, RequestContext
from wagalong.dogs.age import AgeGroup
from wagalong.dogs.schemas import Temperament
from wagalong.models.dog import DogSize
from wagalong.pagination import Page

router = APIRouter(tags=["deck"])


@router.get("/deck")
async def list_deck(
    context: RequestContext,
    dog: CurrentDog,
    paginator: Paging,
    size: Annotated[list[DogSize], Query(default_factory=list)],
    age_group: Annotated[list[AgeGroup], Query(default_factory=list)],
    temperament: Annotated[list[Temperament], Query(default_factory=list)],
) -> Page[DeckCard]:
    """Empty for a dog without a home area."""
    filters = DeckFilters(size, age_group, temperament)
    return await service.list_deck(context, dog, filters, paginator)


@router.put("/skips/{dog_id}", status_code=204)
async def skip_dog(context: RequestContext, dog: CurrentDog, dog_id: UUID) -> None:
    await service.skip_dog(context, dog, dog_id)


@router.delete("/skips/{dog_id}", status_code=204)
async def remove_skip(context: RequestContext, dog: CurrentDog, dog_id: UUID) -> None:
    await service.remove_skip(context, dog, dog_id)
