"""The server of the Playwright tests: an empty database that is dropped on exit."""

import asyncio
import signal
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import FastAPI
from fastapi.responses import PlainTextResponse

from dev.application import build_dev_settings, create_dev_app, get_port
from dev.databases import create_temporary_database
from dev.mail import RecordingMailSender
from wagalong.auth.passwords import password_context


def create_e2e_app(database_url: str, media_directory: Path, port: int) -> FastAPI:
    mail_sender = RecordingMailSender()
    settings = build_dev_settings(database_url, media_directory, f"http://127.0.0.1:{port}")
    app = create_dev_app(settings, mail_sender)
    app.add_api_route("/e2e/mail", mail_sender.get_newest_text, response_class=PlainTextResponse)
    return app


async def run_e2e_server(port: int) -> None:
    with TemporaryDirectory() as media_directory:
        async with create_temporary_database(f"wagalong_e2e_{port}") as database_url:
            app = create_e2e_app(database_url, Path(media_directory), port)
            config = uvicorn.Config(app, port=port, log_level="warning", timeout_keep_alive=120)
            await uvicorn.Server(config).serve()


if __name__ == "__main__":
    # The tests create hundreds of accounts.
    password_context.update(bcrypt_sha256__rounds=4)
    # uvicorn handles SIGTERM and then raises it again, which would skip the cleanup.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    asyncio.run(run_e2e_server(get_port()))
