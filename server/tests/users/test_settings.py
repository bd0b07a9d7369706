import asyncio

import pytest

DEFAULT_SETTINGS = {"visibility": "pack", "alert_scope": "pack", "alert_radius_km": 5}


async def get_settings(owner):
    me = await owner.call_api("GET", "/me")
    return {field: me[field] for field in DEFAULT_SETTINGS}


async def test_a_new_account_shares_with_its_pack_only(owner):
    assert await get_settings(owner) == DEFAULT_SETTINGS


@pytest.mark.parametrize(
    "change",
    [
        {"visibility": "all"},
        {"alert_scope": "all"},
        {"alert_scope": "off"},
        {"alert_radius_km": 1},
        {"alert_radius_km": 3},
        {"alert_radius_km": 10},
    ],
    ids=str,
)
async def test_a_change_leaves_the_other_settings_alone(owner, change):
    await owner.update_settings(**change)

    assert await get_settings(owner) == DEFAULT_SETTINGS | change


async def test_the_response_is_the_stored_account(owner):
    me = await owner.call_api("PATCH", "/me", json={"visibility": "all"})

    assert me == await owner.call_api("GET", "/me")


async def test_null_keeps_a_setting(owner):
    await owner.update_settings(visibility=None, alert_scope=None, alert_radius_km=None)

    assert await get_settings(owner) == DEFAULT_SETTINGS


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("visibility", "off"),
        ("alert_scope", "everyone"),
        ("alert_radius_km", 0),
        ("alert_radius_km", 2),
        ("alert_radius_km", 11),
        ("push_token", " "),
        pytest.param("push_token", "x" * 4097, id="push_token-too-long"),
    ],
)
async def test_an_invalid_value_is_a_422_that_names_the_field(owner, field, value):
    response = await owner.client.patch("/me", json={field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_a_request_with_one_invalid_value_stores_nothing(owner):
    await owner.client.patch("/me", json={"visibility": "all", "alert_radius_km": 2})

    assert await get_settings(owner) == DEFAULT_SETTINGS


async def test_concurrent_changes_to_different_settings_are_all_stored(owner):
    changes = {"visibility": "all", "alert_scope": "off", "alert_radius_km": 1}

    await asyncio.gather(
        *(owner.update_settings(**{field: value}) for field, value in changes.items())
    )

    assert await get_settings(owner) == changes


async def test_a_change_does_not_affect_another_account(owner, create_owner):
    other_owner = await create_owner()

    await owner.update_settings(visibility="all")

    assert await get_settings(other_owner) == DEFAULT_SETTINGS


async def test_the_push_token_is_stored(owner, database):
    await owner.update_settings(push_token="device-1")

    assert await database.fetch_rows("SELECT push_token FROM users") == [{"push_token": "device-1"}]
