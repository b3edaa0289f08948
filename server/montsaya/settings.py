"""Settings, read from the environment variables of the same name in upper case."""

from typing import Annotated, cast

from flask import current_app
from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

EmailAddress = Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Signs tokens and keys the hashes of sign-in codes.
    secret_key: SecretStr = Field(min_length=32)
    # Prefixes every Redis key, queue and channel, so that deployments can share one Redis.
    redis_prefix: str = "montsaya"
    # The number of reverse proxies whose X-Forwarded-For and X-Forwarded-Proto are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)

    # Comma-separated recipients of the review digest. While it is empty, no mail is sent.
    editor_emails: Annotated[list[EmailAddress], NoDecode] = []
    mail_sender: EmailAddress | None = None
    mail_server: str = "localhost"
    mail_port: int = 587
    # STARTTLS, with the server's certificate verified.
    mail_use_tls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_timeout_seconds: float = 15

    @field_validator("editor_emails", mode="before")
    @classmethod
    def split_addresses(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("mail_sender")
    @classmethod
    def require_sender_with_recipients(cls, sender: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("editor_emails") and not sender:
            raise ValueError("required when EDITOR_EMAILS is set")
        return sender

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        return "postgresql+psycopg://" + database_url.partition("://")[2]


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
