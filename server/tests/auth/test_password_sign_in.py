import asyncio

import jwt
import pytest

from tests.support.owners import PASSWORD, create_client
from tests.support.sign_in import sign_in

EMAIL = "sam@example.com"


async def sign_up(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def test_new_account_is_visible_to_its_pack_only(owner):
    me = await owner.call_api("GET", "/me")

    assert (me["visibility"], me["alert_scope"], me["alert_radius_km"]) == ("pack", "pack", 5)


async def test_email_is_trimmed_and_case_insensitive(client):
    await sign_up(client, " Sam@Example.COM ")

    assert (await sign_in(client, "sAM@example.com\u00a0")).status_code == 200


async def test_simultaneous_sign_ups_create_one_account(client):
    responses = await asyncio.gather(sign_up(client), sign_up(client, EMAIL.upper()))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field", "value"), [("email", "sam"), ("password", "x" * 7), ("password", "x" * 129)]
)
async def test_invalid_credential_is_refused_with_its_field_name(client, field, value):
    response = await sign_up(client, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_every_character_of_a_long_password_counts(client):
    await sign_up(client, password="x" * 127 + "a")

    assert (await sign_in(client, EMAIL, "x" * 127 + "b")).status_code == 400


async def test_composed_and_decomposed_accents_are_the_same_password(client):
    await sign_up(client, password="Zo\u00eb the dog")

    assert (await sign_in(client, EMAIL, "Zoe\u0308 the dog")).status_code == 200


async def test_unknown_email_is_answered_like_a_wrong_password(client, owner):
    wrong_password = await sign_in(client, owner.email, "wrong")
    unknown_email = await sign_in(client, EMAIL)

    assert wrong_password.json() == unknown_email.json()


async def test_token_with_another_signature_is_refused(app, owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-" * 4, "HS256"))

    assert (await create_client(app, token).get("/me")).status_code == 401
