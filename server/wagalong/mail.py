from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 8


class MailDeliveryError(Exception):
    pass


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailDeliveryError."""


class SmtpMailSender:
    def __init__(self, smtp_url: AnyUrl) -> None:
        self._url = smtp_url

    async def send(self, message: EmailMessage) -> None:
        try:
            await aiosmtplib.send(
                message,
                hostname=self._url.host,
                port=self._url.port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=self._url.scheme == "smtps",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, so only the error type is passed on.
            raise MailDeliveryError(type(error).__name__) from error
