"""What the dev server and the Playwright server share."""

import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from wagalong.application import create_app
from wagalong.config import Settings
from wagalong.mail import MailSender


def get_port() -> int:
    return int(os.environ.get("PORT", "8000"))


def build_dev_settings(database_url: str, media_directory: Path, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret="development-only-0123456789-abcdefghij",
        public_url=public_url,
        smtp_url="smtp://localhost",
        mail_from="Wagalong <hello@example.com>",
        media_directory=media_directory,
        redis_url=None,
    )


def create_dev_app(settings: Settings, mail_sender: MailSender) -> FastAPI:
    app = create_app(settings, mail_sender)
    # Only the browser preview is subject to CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
