import pytest

from tests.deck.helpers import list_deck_names


@pytest.fixture
async def neighbours(create_owner):
    await create_owner("Frankie", size="small", temperament=["calm"], birth_date="2017-01-01")
    await create_owner("Zoë", size="small", temperament=["playful", "shy"], birth_date="2027-01-01")
    await create_owner("Bruno", size="large", temperament=["calm"], birth_date="2023-01-01")
    await create_owner("Noodle", size="medium")


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"size": ["small"]}, {"Frankie", "Zoë"}),
        ({"size": ["medium", "large"]}, {"Noodle", "Bruno"}),
        ({"temperament": ["calm", "shy"]}, {"Frankie", "Zoë", "Bruno"}),
        ({"age_group": ["puppy", "senior"]}, {"Zoë", "Frankie"}),
    ],
)
async def test_filter_matches_any_of_its_values(viewer, neighbours, filters, expected_names):
    assert set(await list_deck_names(viewer, **filters)) == expected_names


async def test_dog_must_match_every_filter(viewer, neighbours):
    assert await list_deck_names(viewer, size="small", temperament="calm") == ["Frankie"]


async def test_dog_without_a_birth_date_matches_no_age_group(viewer, scout):
    assert await list_deck_names(viewer, age_group=["puppy", "adult", "senior"]) == []


async def test_filters_apply_to_requesters(viewer, scout):
    await scout.send_pack_request(viewer)

    assert await list_deck_names(viewer, size="small") == []


# The clock's date is 2027-06-15.
@pytest.mark.parametrize(
    ("birth_date", "age_group"),
    [
        ("2026-06-16", "puppy"),
        ("2026-06-15", "adult"),
        ("2019-06-16", "adult"),
        ("2019-06-15", "senior"),
    ],
)
async def test_age_group_changes_on_the_first_and_eighth_birthday(
    viewer, create_owner, birth_date, age_group
):
    await create_owner("Scout", birth_date=birth_date)

    [card] = await viewer.list_items("/deck", age_group=age_group)

    assert card["age_group"] == age_group


@pytest.mark.parametrize("field", ["size", "age_group", "temperament"])
async def test_unknown_filter_value_is_rejected(viewer, field):
    response = await viewer.client.get("/deck", params={field: "enormous"})

    assert (response.status_code, response.json()["fields"]) == (422, [field])
