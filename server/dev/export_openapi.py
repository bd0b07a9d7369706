import json

from dev.application import build_dev_settings
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.mail import PrintingMailSender
from wagalong.application import create_app
from wagalong.openapi import build_openapi_document


def export_openapi() -> None:
    settings = build_dev_settings(DEFAULT_DATABASE_URL, SERVER_DIRECTORY, "http://localhost")
    document = build_openapi_document(create_app(settings, PrintingMailSender()))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
