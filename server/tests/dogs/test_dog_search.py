import pytest

from tests.support.positions import TOWN_CENTER, move_north

MATCHES = [
    ("Scout", "sc"),
    ("Scout", "SCOUT"),
    ("Scout", "  scout\u00a0"),
    ("Scout", "scout!"),
    ("Scout", "\uff53\uff43"),
    ("Scout", "\u200bsco"),
    ("Scout", "scout sc"),
    ("Sir Biscuit", "bis"),
    ("Sir Biscuit", "sir   b"),
    ("Sir Biscuit", "biscuit sir"),
    ("Mary-Jane", "jane"),
    ("Mary-Jane", "mary jane"),
    ("Mr. Pickles", "mr pick"),
    ("Salt&Pepper", "pep"),
    ("O'Malley", "omal"),
    ("O'Malley", "o\u2019mal"),
    ("Rex “Rocket” Jr", "rock"),
    ("🐾Max🐾", "max"),
    ("🐶🐶", "🐶🐶"),
    ("R2D2", "r2"),
    ("100% Good", "100%"),
    ("100% Goodness", "goodness 100%"),
    ("Mr_Bean", "mr_"),
    ("Zoë", "zoe"),
    ("Zoe", "ZOË"),
    ("Zoë", "zoe\u0308"),
    ("Søren", "sor"),
    ("Łatek", "lat"),
    ("Straße", "STRASSE"),
    ("İnci", "inci"),
    ("F\u0131nd\u0131k", "FINDIK"),
    ("Đậu Phộng", "dau ph"),
    ("Шарик", "шар"),
    ("Шарик", "shar"),
    ("Тёма", "тема"),
    ("Άργος", "ΑΡΓΟΣ"),
    ("Οδυσσέας", "οδυς"),
    ("小白兔", "小白"),
    ("小白", "xiao"),
    ("ポチ", "ぽち"),
    ("ポチ", "ﾎﾟﾁ"),
    ("チャーリー", "チャー"),
    ("초코파이", "초코"),
    ("عنتر", "عن"),
    ("لُولُو", "لولو"),
    ("أسد", "اسد"),
    ("שׁוֹקוֹ", "שוקו"),
    ("मोती", "मो"),
    ("ข้าวปั้น", "ข้าว"),
    ("ბიმი", "ბი"),
]

MISMATCHES = [
    ("Scout", "cout"),
    ("Scout", "scouts"),
    ("Sir Biscuit", "sir z"),
    ("Scout", "%%"),
    ("Scout", "s%"),
    ("Scout", "__"),
    ("Scout", "s_out"),
    ("Scout", "scout %"),
    ("Scout", "scout _"),
    ("Sir Biscuit", "biscuit ir"),
    ("Scout", "..."),
    ("小白", "小黑"),
    ("Шарик", "жу"),
]


async def search_ids(owner, name, **params):
    return [dog["id"] for dog in await owner.list_all_items("/dogs", name=name, **params)]


@pytest.mark.parametrize(("name", "text"), MATCHES)
async def test_the_start_of_any_word_finds_the_dog(biscuit, create_owner, name, text):
    other = await create_owner(name)

    assert await search_ids(biscuit, text) == [other.dog_id]


@pytest.mark.parametrize(("name", "text"), MISMATCHES)
async def test_other_text_does_not_find_the_dog(biscuit, create_owner, name, text):
    await create_owner(name)

    assert await search_ids(biscuit, text) == []


@pytest.mark.parametrize("text", ["", "s", " s ", "s" * 61, "sc\0"])
async def test_invalid_text_is_refused(biscuit, text):
    response = await biscuit.client.get("/dogs", params={"name": text})

    assert (response.status_code, response.json()["fields"]) == (422, ["name"])


async def test_ones_own_dog_is_left_out(biscuit):
    assert await search_ids(biscuit, "biscuit") == []


@pytest.mark.parametrize(("name", "text"), [("Sir Biscuit", "bis sir"), ("Scout", "scout sc")])
async def test_several_words_find_a_dog_that_is_not_nearby(biscuit, create_owner, name, text):
    other = await create_owner(name, home=None)

    assert await search_ids(biscuit, text) == [other.dog_id]


async def test_a_dog_with_two_matching_words_is_listed_once(biscuit, create_owner):
    other = await create_owner("Bella Belle")

    assert await search_ids(biscuit, "bel", limit=1) == [other.dog_id]


async def test_a_renamed_dog_is_found_by_its_new_name_only(biscuit, scout):
    await scout.call_api("PUT", "/me/dog", json={"name": "Ranger", "size": "medium"})

    assert await search_ids(biscuit, "ranger") == [scout.dog_id]
    assert await search_ids(biscuit, "scout") == []


async def test_the_nearest_dogs_come_first_with_their_rough_distance(biscuit, create_owner):
    for distance_km in [50, 8, 0, 3]:
        await create_owner("Bella", home=move_north(TOWN_CENTER, distance_km))

    results = await biscuit.list_items("/dogs", name="bella")

    assert [dog["distance_km"] for dog in results] == [1, 3, 8, None]


async def test_a_dog_that_moves_nearby_moves_up(biscuit, create_owner):
    resident = await create_owner("Bella", home=move_north(TOWN_CENTER, 5))
    newcomer = await create_owner("Bella", home=move_north(TOWN_CENTER, 50))

    await newcomer.set_home_area(TOWN_CENTER)

    assert await search_ids(biscuit, "bella") == [newcomer.dog_id, resident.dog_id]


async def test_paging_lists_nearby_and_distant_dogs_once_each(biscuit, create_owner):
    homes = [TOWN_CENTER, move_north(TOWN_CENTER, 4), move_north(TOWN_CENTER, 50), None] * 2
    bellas = [await create_owner("Bella", home=home) for home in homes]

    found_ids = await search_ids(biscuit, "bella", limit=3)

    assert sorted(found_ids) == sorted(bella.dog_id for bella in bellas)


async def test_an_owner_without_a_home_area_gets_results_without_a_distance(scout, create_owner):
    viewer = await create_owner(home=None)

    [result] = await viewer.list_items("/dogs", name="scout")

    assert (result["id"], result["distance_km"]) == (scout.dog_id, None)


async def test_each_result_has_its_pack_relation(biscuit, create_owner):
    await create_owner("Bella Stranger")
    await biscuit.form_pack_with(await create_owner("Bella Member"))
    sent = await biscuit.send_pack_request(await create_owner("Bella Receiver"))
    received = await (await create_owner("Bella Sender")).send_pack_request(biscuit)

    results = await biscuit.list_items("/dogs", name="bella")

    assert {dog["name"]: (dog["relation"], dog["request_id"]) for dog in results} == {
        "Bella Stranger": ("none", None),
        "Bella Member": ("member", None),
        "Bella Receiver": ("request_sent", sent["id"]),
        "Bella Sender": ("request_received", received["id"]),
    }
