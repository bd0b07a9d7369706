"""The production entry point: `uvicorn wagalong.main:app`."""

import gc

from wagalong.application import create_app
from wagalong.config import Settings
from wagalong.log_redaction import configure_logging
from wagalong.mail import SmtpMailSender

configure_logging()
settings = Settings()
app = create_app(settings, SmtpMailSender(settings.smtp_url))

# A full garbage collection stops the event loop while it visits the objects of every open socket.
# This excludes the objects created at startup, and makes collections rarer.
gc.freeze()
gc.set_threshold(10_000)
