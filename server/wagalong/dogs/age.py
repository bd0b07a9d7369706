from datetime import date, timedelta
from enum import StrEnum, auto


class AgeGroup(StrEnum):
    PUPPY = auto()
    ADULT = auto()
    SENIOR = auto()


ADULT_AGE_YEARS = 1
SENIOR_AGE_YEARS = 8


def subtract_years(day: date, years: int) -> date:
    is_leap_day = (day.month, day.day) == (2, 29)
    return date(day.year - years, day.month, 28 if is_leap_day else day.day)


def get_birth_date_ranges(today: date) -> dict[AgeGroup, tuple[date, date]]:
    """The earliest and latest birth date of each age group, both inclusive."""
    latest_adult = subtract_years(today, ADULT_AGE_YEARS)
    latest_senior = subtract_years(today, SENIOR_AGE_YEARS)
    return {
        AgeGroup.PUPPY: (latest_adult + timedelta(days=1), date.max),
        AgeGroup.ADULT: (latest_senior + timedelta(days=1), latest_adult),
        AgeGroup.SENIOR: (date.min, latest_senior),
    }


def get_age_group(birth_date: date, today: date) -> AgeGroup:
    return next(
        age_group
        for age_group, (earliest, latest) in get_birth_date_ranges(today).items()
        if earliest <= birth_date <= latest
    )
