"""The first mail sign-in to a password account locks out whoever registered the address."""

from tests.support.sign_in import sign_in


async def test_response_reports_the_reset(mail_sign_in, owner):
    code = await mail_sign_in.request_code(owner.email)

    response = await mail_sign_in.verify_code(owner.email, code)

    assert response.json()["was_account_reset"] is True


async def test_other_sessions_are_revoked(mail_sign_in, owner):
    await mail_sign_in.create_signed_in_client(owner.email)

    assert (await owner.client.get("/me")).status_code == 401


async def test_password_is_revoked(mail_sign_in, owner, client):
    await mail_sign_in.create_signed_in_client(owner.email)

    assert (await sign_in(client, owner.email)).status_code == 400


async def test_sharing_returns_to_its_defaults(mail_sign_in, owner, database):
    await owner.update_settings(visibility="all", push_token="device-token")
    await owner.start_wag()

    await mail_sign_in.create_signed_in_client(owner.email)

    rows = await database.fetch_rows(
        "SELECT visibility, push_token, state FROM users, wag_statuses"
    )
    assert rows == [{"visibility": "pack", "push_token": None, "state": "nap"}]


async def test_request_sent_earlier_cannot_be_accepted_afterwards(mail_sign_in, owner, scout):
    request = await owner.send_pack_request(scout)
    await mail_sign_in.create_signed_in_client(owner.email)

    response = await scout.client.post(f"/pack-requests/{request['id']}/accept")

    assert response.status_code == 409


async def test_later_mail_sign_in_resets_nothing(mail_sign_in, owner):
    first_client = await mail_sign_in.create_signed_in_client(owner.email)
    await first_client.put("/me/password", json={"new_password": "a new password"})

    await mail_sign_in.create_signed_in_client(owner.email)

    assert (await first_client.get("/me")).json()["has_password"] is True
