"""The forms in which a dog appears in responses."""

from datetime import datetime

from wagalong.dogs.age import get_age_group
from wagalong.dogs.schemas import DogCard, DogDetails, DogSummary
from wagalong.geo import calculate_rough_distance_km
from wagalong.models.dog import Dog
from wagalong.models.media import build_media_url
from wagalong.statements import AnyRow

# Long lists select these instead of Dog, whose instances are slow to create.
DOG_SUMMARY_COLUMNS = (Dog.id, Dog.name, Dog.breed, Dog.photo_id)


def build_dog_summary(row: AnyRow) -> DogSummary:
    photo_url = build_media_url(row.photo_id) if row.photo_id else None
    return DogSummary(id=row.id, name=row.name, breed=row.breed, photo_url=photo_url)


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
