from tests.support.owners import create_client
from tests.support.sign_in import sign_in


async def test_sign_out_revokes_the_token(owner):
    await owner.call_api("POST", "/auth/logout")

    assert (await owner.client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(app, client, owner):
    other_client = create_client(app, (await sign_in(client, owner.email)).json()["token"])

    await owner.call_api("POST", "/auth/logout")

    assert (await other_client.get("/me")).status_code == 200


async def test_sign_out_erases_the_position(owner, database):
    await owner.start_wag()

    await owner.call_api("POST", "/auth/logout")

    rows = await database.fetch_rows("SELECT state, lat, lng FROM wag_statuses")
    assert rows == [{"state": "nap", "lat": None, "lng": None}]


async def test_sign_out_clears_the_push_token(owner, database):
    await owner.update_settings(push_token="device-token")

    await owner.call_api("POST", "/auth/logout")

    assert await database.fetch_rows("SELECT push_token FROM users") == [{"push_token": None}]
