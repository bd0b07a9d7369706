import asyncio

import pytest

from tests.support.pack import list_member_names, list_request_names


async def redeem_code(owner, code):
    return await owner.client.post("/invites/redeem", json={"code": code})


async def test_the_link_is_on_the_public_address(invite):
    assert invite["url"] == f"https://wagalong.example.com/invite?code={invite['code']}"


async def test_each_invite_has_its_own_code(biscuit, invite):
    assert (await biscuit.call_api("POST", "/invites"))["code"] != invite["code"]


async def test_a_code_names_its_inviter_without_a_token(client, biscuit, invite):
    response = await client.get("/invites/inviter", params={"code": invite["code"]})

    assert response.json() == {"dog_id": biscuit.dog_id, "dog_name": "Biscuit"}


async def test_redeeming_sends_the_inviter_a_request_to_approve(biscuit, scout, invite):
    await redeem_code(scout, invite["code"])

    assert await list_request_names(biscuit, "incoming") == ["Scout"]
    assert await list_member_names(biscuit) == []


async def test_redeeming_records_the_new_dog(scout, invite, database):
    await redeem_code(scout, invite["code"])

    [row] = await database.fetch_rows("SELECT redeemed_by FROM invites")
    assert str(row["redeemed_by"]) == scout.dog_id


@pytest.mark.parametrize("text", ["abcd2345", " ABCD 2345\n", "abcd-2345", "ABCD\uff12\uff1345"])
async def test_a_code_works_however_it_is_typed(scout, invite, database, text):
    await database.execute_sql("UPDATE invites SET code = 'ABCD2345'")

    assert (await redeem_code(scout, text)).status_code == 200


async def test_an_account_without_a_dog_cannot_redeem(invite, create_owner):
    response = await redeem_code(await create_owner(None), invite["code"])

    assert response.json()["code"] == "dog_required"


async def test_an_unknown_code_is_not_found(scout):
    response = await redeem_code(scout, "ABCD2345")

    assert (response.status_code, response.json()["code"]) == (404, "invite_not_found")


async def test_a_code_works_once(scout, invite, create_owner):
    await redeem_code(scout, invite["code"])

    response = await redeem_code(await create_owner("Luna"), invite["code"])

    assert (response.status_code, response.json()["code"]) == (409, "invite_used")


async def test_only_one_of_two_simultaneous_redemptions_succeeds(scout, invite, create_owner):
    owners = [scout, await create_owner("Luna")]

    responses = await asyncio.gather(*(redeem_code(owner, invite["code"]) for owner in owners))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_a_code_stays_used_after_its_redeemer_is_deleted(scout, invite, create_owner):
    await redeem_code(scout, invite["code"])
    await scout.call_api("DELETE", "/me")

    response = await redeem_code(await create_owner("Luna"), invite["code"])

    assert response.json()["code"] == "invite_used"


async def test_a_code_works_until_30_days_have_passed(scout, invite, clock):
    clock.advance_time(days=30, seconds=-1)

    assert (await redeem_code(scout, invite["code"])).status_code == 200


async def test_a_code_expires_after_30_days(scout, invite, clock):
    clock.advance_time(days=30)

    response = await redeem_code(scout, invite["code"])

    assert (response.status_code, response.json()["code"]) == (409, "invite_expired")


async def test_the_inviter_cannot_redeem_its_own_code(biscuit, invite):
    response = await redeem_code(biscuit, invite["code"])

    assert (response.status_code, response.json()["code"]) == (409, "own_invite")


async def test_a_blocked_dog_cannot_redeem_a_code(biscuit, scout, invite):
    await biscuit.block_dog(scout)

    assert (await redeem_code(scout, invite["code"])).status_code == 404


async def test_a_refused_request_leaves_the_code_unused(biscuit, scout, invite, create_owner):
    await biscuit.form_pack_with(scout)
    assert (await redeem_code(scout, invite["code"])).json()["code"] == "already_in_pack"

    response = await redeem_code(await create_owner("Luna"), invite["code"])

    assert response.status_code == 200


async def test_a_suspended_owners_code_is_not_found(biscuit, scout, invite, database):
    await database.suspend_owner(biscuit)

    assert (await redeem_code(scout, invite["code"])).json()["code"] == "invite_not_found"


async def test_a_dog_creates_at_most_100_invites_a_day(biscuit):
    for _ in range(100):
        await biscuit.call_api("POST", "/invites")

    assert (await biscuit.client.post("/invites")).status_code == 429
