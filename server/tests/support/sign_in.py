import re

from tests.support.owners import PASSWORD, create_client


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


class MailSignIn:
    """The steps of signing in by mail."""

    def __init__(self, app, mail_sender):
        self.app = app
        self.client = create_client(app)
        self.mail_sender = mail_sender

    async def request_code(self, email):
        (await self.client.post("/auth/magic", json={"email": email})).raise_for_status()
        return parse_code(self.mail_sender.get_newest_text(email))

    async def verify_code(self, email, code):
        return await self.client.post("/auth/magic/verify", json={"email": email, "code": code})

    async def create_signed_in_client(self, email):
        response = await self.verify_code(email, await self.request_code(email))
        return create_client(self.app, response.json()["token"])


def parse_code(mail_text):
    return re.search(r"\d{8}", mail_text).group()
