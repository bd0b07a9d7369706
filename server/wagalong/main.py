"""The production entry point: `uvicorn wagalong.main:app`."""

from wagalong.application import create_app
from wagalong.config import Settings
from wagalong.log_redaction import configure_logging
from wagalong.mail import SmtpMailSender

configure_logging()
settings = Settings()
app = create_app(settings, SmtpMailSender(settings.smtp_url))
