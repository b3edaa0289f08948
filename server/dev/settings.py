from pydantic import SecretStr

from montsaya.settings import Settings


class DevelopmentSettings(Settings):
    """Defaults for local servers; environment variables still override them."""

    database_url: str = "postgresql://localhost/montsaya_dev"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-key-that-protects-nothing")
    redis_prefix: str = "montsaya-dev"
