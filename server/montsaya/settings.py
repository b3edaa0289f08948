"""Settings, read from the environment variables of the same name in upper case."""

from typing import cast

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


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

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        return "postgresql+psycopg://" + database_url.partition("://")[2]


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
