from email.message import EmailMessage


def get_plain_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=["plain"])
    return str(body.get_content()) if body else ""


class PrintingMailSender:
    async def send(self, message: EmailMessage) -> None:
        print(f"\nMail to {message['To']}:\n{get_plain_text(message)}", flush=True)


class RecordingMailSender:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send(self, message: EmailMessage) -> None:
        self.messages.append(message)

    def get_newest_text(self, to: str) -> str:
        texts = [get_plain_text(message) for message in self.messages if message["To"] == to]
        return texts[-1] if texts else ""
