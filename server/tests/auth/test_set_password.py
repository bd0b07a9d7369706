import pytest

from tests.support.owners import PASSWORD, create_client
from tests.support.sign_in import sign_in

NEW_PASSWORD = "a new password"


@pytest.fixture
async def other_client(app, client, owner):
    return create_client(app, (await sign_in(client, owner.email)).json()["token"])


async def set_password(client, current_password=None):
    body = {"new_password": NEW_PASSWORD, "current_password": current_password}
    return await client.put("/me/password", json=body)


async def test_new_password_replaces_the_current_one(owner, client):
    await set_password(owner.client, PASSWORD)

    assert (await sign_in(client, owner.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, owner.email, PASSWORD)).status_code == 400


@pytest.mark.parametrize(
    ("current_password", "expected_code"),
    [("wrong", "wrong_password"), (None, "reauthentication_required")],
)
async def test_change_needs_the_current_password(owner, current_password, expected_code):
    response = await set_password(owner.client, current_password)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 204), (15, 403)])
async def test_only_a_fresh_mail_sign_in_replaces_the_current_password(
    mail_sign_in, clock, elapsed_minutes, expected_status
):
    client = await mail_sign_in.create_signed_in_client("sam@example.com")

    clock.advance_time(minutes=elapsed_minutes)

    assert (await set_password(client)).status_code == expected_status


async def test_change_revokes_only_the_other_sessions(owner, other_client):
    await set_password(owner.client, PASSWORD)

    assert (await other_client.get("/me")).status_code == 401
    assert (await owner.client.get("/me")).status_code == 200


async def test_change_stops_a_wag_that_a_revoked_session_started(owner, other_client):
    await owner.start_wag()

    await set_password(other_client, PASSWORD)

    assert (await other_client.get("/wag")).json()["state"] == "nap"
