"""The server of the Playwright tests: an empty database that is dropped on exit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import APIRouter, FastAPI
from fastapi.responses import PlainTextResponse

from dev.application import build_dev_settings, create_dev_app, get_port
from dev.databases import build_sibling_url, create_temporary_database
from dev.mail import RecordingMailSender
from wagalong.auth.passwords import password_context


def run_e2e_server(port: int) -> None:
    database_name = f"wagalong_e2e_{port}"
    media_directory = TemporaryDirectory()

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        with media_directory:
            async with create_temporary_database(database_name):
                yield

    # The tests create hundreds of accounts.
    password_context.update(bcrypt_sha256__rounds=4)
    mail_sender = RecordingMailSender()
    settings = build_dev_settings(
        build_sibling_url(database_name), Path(media_directory.name), f"http://127.0.0.1:{port}"
    )
    router = APIRouter(lifespan=run_lifespan)
    router.add_api_route("/e2e/mail", mail_sender.get_newest_text, response_class=PlainTextResponse)
    app = create_dev_app(settings, mail_sender)
    app.include_router(router)
    uvicorn.run(app, port=port, log_level="warning", timeout_keep_alive=120)


if __name__ == "__main__":
    run_e2e_server(get_port())
