"""The forms in which a dog appears in responses."""

from datetime import datetime

from wagalong.dogs.age import get_age_group
from wagalong.dogs.schemas import DogCard, DogDetails, DogSummary
from wagalong.geo import calculate_rough_distance_km
from wagalong.models.dog import Dog


def build_blocked_dog_summary(dog: Dog) -> DogSummary:
    """A block hides the photo; the name still labels the blocked list and an old thread."""
    return DogSummary(id=dog.id, name=dog.name, breed=dog.breed, photo_url=None)


def build_dog_details(dog: Dog, now: datetime) -> DogDetails:
    return DogDetails(
        id=dog.id,
        name=dog.name,
        breed=dog.breed,
        photo_url=dog.photo_url,
        birth_date=dog.birth_date,
        age_group=get_age_group(dog.birth_date, now.date()) if dog.birth_date else None,
        size=dog.size,
        temperament=dog.temperament,
        bio=dog.bio,
    )


def build_dog_card(dog: Dog, viewer: Dog, now: datetime) -> DogCard:
    return DogCard(
        **vars(build_dog_details(dog, now)),
        distance_km=calculate_rough_distance_km(viewer.home_cell, dog.home_cell),
    )
