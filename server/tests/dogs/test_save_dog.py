import asyncio

import pytest

from tests.support.images import list_stored_files

VALID_DOG = {"name": "Biscuit", "size": "large"}


@pytest.fixture
async def owner(create_owner):
    return await create_owner(None)


async def save_dog(owner, **fields):
    return await owner.client.put("/me/dog", json=VALID_DOG | fields)


async def test_every_field_is_stored(owner):
    fields = {
        "breed": "Golden Retriever",
        "birth_date": "2024-03-14",
        "temperament": ["calm", "shy"],
        "bio": "Tennis ball collector.",
        "photo_url": await owner.upload_photo(),
    }

    await save_dog(owner, **fields)

    dog = (await owner.call_api("GET", "/me"))["dog"]
    assert dog.items() >= (VALID_DOG | fields).items()


async def test_stray_spaces_in_the_name_are_removed(owner):
    response = await save_dog(owner, name="  Sir   Biscuit\u00a0")

    assert response.json()["name"] == "Sir Biscuit"


async def test_name_length_counts_code_points(owner):
    response = await save_dog(owner, name="🐶" * 30)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 31),
        ("size", "huge"),
        ("temperament", ["bitey"]),
        ("bio", "x" * 301),
        ("birth_date", "2027-06-17"),
        ("birth_date", "2024-02-30"),
        ("photo_url", "https://example.com/dog.jpg"),
    ],
)
async def test_invalid_value_is_refused_with_its_field_name(owner, field, value):
    response = await save_dog(owner, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_birth_date_may_be_today_in_a_time_zone_ahead_of_utc(owner):
    response = await save_dog(owner, birth_date="2027-06-16")

    assert response.status_code == 200


async def test_simultaneous_saves_create_one_dog(owner):
    responses = await asyncio.gather(save_dog(owner), save_dog(owner))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_edit_keeps_the_unchanged_photo(owner):
    photo_url = await owner.upload_photo()
    await save_dog(owner, photo_url=photo_url)

    response = await save_dog(owner, name="Scout", photo_url=photo_url)

    assert response.json()["photo_url"] == photo_url


async def test_removing_the_photo_deletes_its_files(owner, settings):
    await save_dog(owner, photo_url=await owner.upload_photo())

    await save_dog(owner, photo_url=None)

    assert list_stored_files(settings) == []


async def test_account_without_a_dog_cannot_read_the_deck(owner):
    response = await owner.client.get("/deck")

    assert (response.status_code, response.json()["code"]) == (403, "dog_required")
