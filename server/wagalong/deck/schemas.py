from dataclasses import dataclass

from pydantic import Field

from wagalong.dogs.age import AgeGroup
from wagalong.dogs.schemas import DogCard, Temperament
from wagalong.models.dog import DogSize


@dataclass(frozen=True)
class DeckFilters:
    """A dog matches when it has one of the values of each non-empty list."""

    sizes: list[DogSize]
    age_groups: list[AgeGroup]
    temperaments: list[Temperament]


class DeckCard(DogCard):
    has_requested: bool = Field(description="This dog has asked to join the viewer's Pack.")
