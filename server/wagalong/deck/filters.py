from datetime import date

from sqlalchemy import ARRAY, ColumnElement, and_, any_, bindparam, or_
from sqlalchemy.dialects.postgresql import DATEMULTIRANGE, Range

from wagalong.deck.schemas import DeckFilters
from wagalong.dogs.age import get_birth_date_ranges
from wagalong.models.dog import Dog

# Each parameter is NULL when its filter is not set.
SIZES = bindparam("sizes", type_=ARRAY(Dog.size.type))
BIRTH_DATES = bindparam("birth_dates", type_=DATEMULTIRANGE())
TEMPERAMENTS = bindparam("temperaments", type_=Dog.temperament.type)


def matches_filters() -> ColumnElement[bool]:
    return and_(
        or_(SIZES.is_(None), Dog.size == any_(SIZES)),
        or_(BIRTH_DATES.is_(None), BIRTH_DATES.contains(Dog.birth_date)),
        or_(TEMPERAMENTS.is_(None), Dog.temperament.overlap(TEMPERAMENTS)),
    )


def build_filter_parameters(filters: DeckFilters, today: date) -> dict[str, object]:
    ranges = get_birth_date_ranges(today)
    birth_dates = [Range(*ranges[group], bounds="[]") for group in set(filters.age_groups)]
    return {
        "sizes": filters.sizes or None,
        "birth_dates": birth_dates or None,
        "temperaments": filters.temperaments or None,
    }
