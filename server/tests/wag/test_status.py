from datetime import datetime, timedelta

import pytest

from tests.support.positions import TOWN_CENTER
from tests.support.wag_statuses import NAP_ROW, fetch_status_row


async def test_a_new_dog_is_on_nap(owner):
    status = await owner.call_api("GET", "/wag")

    assert (status["state"], status["lat"], status["lng"]) == ("nap", None, None)


async def test_starting_stores_the_position(owner):
    await owner.start_wag(TOWN_CENTER, accuracy_m=12)

    status = await owner.call_api("GET", "/wag")

    assert status["state"] == "wag"
    assert (status["lat"], status["lng"], status["accuracy_m"]) == (*TOWN_CENTER, 12)


async def test_wag_ends_after_two_hours_by_default(owner, clock):
    status = await owner.start_wag()

    assert datetime.fromisoformat(status["ends_at"]) == clock.now + timedelta(hours=2)


async def test_starting_does_not_set_the_home_area(create_owner):
    owner = await create_owner(home=None)

    await owner.start_wag()

    assert (await owner.call_api("GET", "/me"))["home_area"] is None


async def test_starting_requires_a_dog(create_owner):
    owner = await create_owner(None)

    response = await owner.client.put("/wag", json=TOWN_CENTER._asdict())

    assert response.json()["code"] == "dog_required"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.01),
        ("lat", None),
        ("lng", -180.01),
        ("lng", "0.1"),
        ("accuracy_m", -1),
        ("duration_minutes", 45),
    ],
)
async def test_an_invalid_start_names_the_field(owner, field, value):
    response = await owner.client.put("/wag", json=TOWN_CENTER._asdict() | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_a_validation_error_does_not_echo_the_position(owner):
    response = await owner.client.put("/wag", json={"lat": 51.98765})

    assert response.status_code == 422
    assert "51.98" not in response.text


@pytest.mark.parametrize("minutes", [30, 60, 120])
async def test_a_new_duration_counts_from_now(owner, clock, minutes):
    await owner.start_wag()
    clock.advance_time(minutes=10)

    status = await owner.call_api("PATCH", "/wag", json={"duration_minutes": minutes})

    assert datetime.fromisoformat(status["ends_at"]) == clock.now + timedelta(minutes=minutes)


async def test_a_null_duration_removes_the_end_time(owner):
    await owner.start_wag()

    status = await owner.call_api("PATCH", "/wag", json={"duration_minutes": None})

    assert status["ends_at"] is None


async def test_changing_the_note_keeps_the_end_time(owner):
    started_status = await owner.start_wag()

    status = await owner.call_api("PATCH", "/wag", json={"note": "By the pond"})

    assert status["ends_at"] == started_status["ends_at"]


async def test_changing_the_duration_keeps_the_note(owner):
    await owner.start_wag()
    await owner.call_api("PATCH", "/wag", json={"note": "By the pond"})

    status = await owner.call_api("PATCH", "/wag", json={"duration_minutes": 30})

    assert status["note"] == "By the pond"


@pytest.mark.parametrize(
    ("note", "expected"),
    [("  By the pond ", "By the pond"), ("🐶" * 60, "🐶" * 60), ("   ", None), (None, None)],
    ids=["trimmed", "60 code points", "blank", "null"],
)
async def test_a_note_replaces_the_previous_one(owner, note, expected):
    await owner.start_wag()
    await owner.call_api("PATCH", "/wag", json={"note": "At the gate"})

    status = await owner.call_api("PATCH", "/wag", json={"note": note})

    assert status["note"] == expected


async def test_a_note_of_61_characters_is_rejected(owner):
    await owner.start_wag()

    response = await owner.client.patch("/wag", json={"note": "a" * 61})

    assert (response.status_code, response.json()["fields"]) == (422, ["note"])


async def test_an_update_on_nap_is_a_conflict(owner):
    response = await owner.client.patch("/wag", json={"note": "By the pond"})

    assert (response.status_code, response.json()["code"]) == (409, "not_wagging")


async def test_stopping_erases_the_position_and_the_note(owner, database):
    await owner.start_wag(accuracy_m=12)
    await owner.call_api("PATCH", "/wag", json={"note": "By the pond"})

    await owner.stop_wag()

    assert await fetch_status_row(database, owner) == NAP_ROW


async def test_stopping_on_nap_succeeds(owner):
    response = await owner.client.delete("/wag")

    assert response.status_code == 204


async def test_stopping_leaves_other_dogs_wagging(owner, create_owner):
    other_owner = await create_owner("Scout")
    await other_owner.start_wag()

    await owner.stop_wag()

    assert (await other_owner.call_api("GET", "/wag"))["state"] == "wag"


async def test_signing_out_switches_to_nap(owner, database):
    await owner.start_wag()

    await owner.call_api("POST", "/auth/logout")

    assert await fetch_status_row(database, owner) == NAP_ROW


async def test_only_the_starting_session_is_reported_as_such(owner, second_session):
    await owner.start_wag()

    assert (await owner.call_api("GET", "/wag"))["is_started_by_this_session"]
    assert not (await second_session.call_api("GET", "/wag"))["is_started_by_this_session"]


async def test_another_session_can_stop_wag(owner, second_session, database):
    await owner.start_wag()

    await second_session.stop_wag()

    assert await fetch_status_row(database, owner) == NAP_ROW
