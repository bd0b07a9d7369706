import asyncio
import time

from tests.support.sign_in import sign_in
from wagalong.dependencies import CLIENT_ADDRESS_LIMIT


async def request_mails(client, mail_count):
    body = {"email": "sam@example.com"}
    return [(await client.post("/auth/magic", json=body)).status_code for _ in range(mail_count)]


async def test_ten_failed_sign_ins_lock_the_address(client, owner):
    for _ in range(10):
        await sign_in(client, owner.email, "wrong")

    response = await sign_in(client, owner.email.upper())

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_parallel_guesses_stay_within_the_limit(client, owner):
    responses = await asyncio.gather(*(sign_in(client, owner.email, "wrong") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [400] * 10 + [429] * 2


async def test_successful_sign_ins_are_not_counted(client, owner):
    responses = [await sign_in(client, owner.email) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_sixth_mail_in_an_hour_is_refused(client):
    assert await request_mails(client, 6) == [204] * 5 + [429]


async def test_eleventh_mail_in_a_day_is_refused(client, monkeypatch):
    start_time = time.time()
    await request_mails(client, 5)
    monkeypatch.setattr(time, "time", lambda: start_time + 2 * 3600)
    assert await request_mails(client, 5) == [204] * 5

    monkeypatch.setattr(time, "time", lambda: start_time + 4 * 3600)

    assert await request_mails(client, 1) == [429]


async def test_client_address_is_limited_after_a_thousand_requests(client, runtime):
    for _ in range(999):
        await runtime.rate_limiter.record_hit(CLIENT_ADDRESS_LIMIT, "127.0.0.1")

    assert await request_mails(client, 2) == [204, 429]
