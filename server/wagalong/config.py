from pathlib import Path
from typing import Annotated

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    NameEmail,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    public_url: HttpUrl
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"])]
    mail_from: NameEmail
    media_directory: Path
    redis_url: RedisDsn | None = None
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_SECRET_LENGTH} random characters;"
                " generate one with `openssl rand -hex 32`"
            )
        return secret

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
