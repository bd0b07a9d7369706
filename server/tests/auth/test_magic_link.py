import asyncio
import re

import pytest

EMAIL = "sam+dog@example.com"


def build_wrong_code(code):
    return "11111111" if code == "00000000" else "00000000"


async def test_code_signs_up_an_unknown_address(mail_sign_in):
    client = await mail_sign_in.create_signed_in_client(EMAIL)

    assert (await client.get("/me")).json()["email"] == EMAIL


async def test_code_signs_in_to_the_existing_account(mail_sign_in, owner):
    client = await mail_sign_in.create_signed_in_client(owner.email)

    assert (await client.get("/me")).json()["id"] == owner.user_id


async def test_known_and_unknown_addresses_are_answered_alike(client, owner):
    responses = [
        await client.post("/auth/magic", json={"email": email}) for email in (owner.email, EMAIL)
    ]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_address_with_a_line_break_is_refused(client):
    response = await client.post("/auth/magic", json={"email": f"{EMAIL}\r\nBcc: x@example.com"})

    assert response.status_code == 422


async def test_opening_the_link_consumes_nothing(mail_sign_in, mail_sender, client):
    code = await mail_sign_in.request_code(EMAIL)
    link = re.search(r"https://\S+", mail_sender.get_newest_text(EMAIL)).group()

    (await client.get(link)).raise_for_status()

    assert (await mail_sign_in.verify_code(EMAIL, code)).status_code == 200


async def test_simultaneous_uses_of_a_code_give_one_session(mail_sign_in, database):
    code = await mail_sign_in.request_code(EMAIL)

    await asyncio.gather(*(mail_sign_in.verify_code(EMAIL, code) for _ in range(2)))

    assert await database.count_rows("auth_sessions") == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 400)])
async def test_code_lasts_fifteen_minutes(mail_sign_in, clock, elapsed_seconds, expected_status):
    code = await mail_sign_in.request_code(EMAIL)

    clock.advance_time(seconds=elapsed_seconds)

    assert (await mail_sign_in.verify_code(EMAIL, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(mail_sign_in, failure_count, expected_status):
    code = await mail_sign_in.request_code(EMAIL)
    wrong_code = build_wrong_code(code)

    await asyncio.gather(
        *(mail_sign_in.verify_code(EMAIL, wrong_code) for _ in range(failure_count))
    )

    assert (await mail_sign_in.verify_code(EMAIL, code)).status_code == expected_status


async def test_newer_code_voids_the_older_one(mail_sign_in):
    older_code = await mail_sign_in.request_code(EMAIL)
    await mail_sign_in.request_code(EMAIL)

    assert (await mail_sign_in.verify_code(EMAIL, older_code)).json()["code"] == "invalid_code"


async def test_code_is_bound_to_its_address(mail_sign_in, owner):
    await mail_sign_in.request_code(owner.email)
    code = await mail_sign_in.request_code(EMAIL)

    assert (await mail_sign_in.verify_code(owner.email, code)).status_code == 400


async def test_code_is_stored_hashed(mail_sign_in, database):
    code = await mail_sign_in.request_code(EMAIL)

    [row] = await database.fetch_rows("SELECT * FROM sign_in_codes")
    assert code not in str(row)
