import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import AnyUrl

from dev.mail import get_plain_text
from tests.support.sign_in import parse_code
from wagalong.mail import SmtpMailSender

EMAIL = "sam@example.com"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def receive_message(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def mail_sender(mailbox):
    handler = SimpleNamespace(handle_DATA=mailbox.receive_message)
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1"
    ) as server:
        _, port = server.sockets[0].getsockname()
        yield SmtpMailSender(AnyUrl(f"smtp://127.0.0.1:{port}"))


async def request_mail(client):
    return await client.post("/auth/magic", json={"email": EMAIL})


async def test_delivered_code_signs_in(client, mailbox, mail_sign_in):
    await request_mail(client)

    code = parse_code(get_plain_text(mailbox.messages[0]))

    assert (await mail_sign_in.verify_code(EMAIL, code)).status_code == 200


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_each_mail_part_holds_the_link(client, mailbox, subtype):
    await request_mail(client)

    content = mailbox.messages[0].get_body([subtype]).get_content()

    assert "https://wagalong.example.com/sign-in?" in content


async def test_smtp_failure_is_a_503(client, mailbox):
    mailbox.reply = "451 Try again later"

    response = await request_mail(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_smtp_failures_do_not_exhaust_the_mail_limit(client, mailbox):
    mailbox.reply = "451 Try again later"
    for _ in range(5):
        await request_mail(client)

    mailbox.reply = "250 OK"

    assert (await request_mail(client)).status_code == 204


async def test_smtp_failure_stores_no_code(client, mailbox, database):
    mailbox.reply = "451 Try again later"

    await request_mail(client)

    assert await database.count_rows("sign_in_codes") == 0
