from pathlib import Path
from typing import Literal

from cryptography.fernet import Fernet
from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

_MIN_DISTINCT_CHARACTERS = 12


class Config(BaseSettings):
    """The server's settings. Each is read from the environment variable of its name, or `.env`."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", env_ignore_empty=True)

    secret_key: str = Field(min_length=32, repr=False)
    chat_keys: str = Field(repr=False)
    """Comma-separated Fernet keys. The first one encrypts."""
    public_url: str = Field(pattern=r"^https?://")

    data_directory: Path = Path("data")
    database_url: str | None = Field(default=None, repr=False)
    redis_url: str | None = Field(default=None, repr=False)
    redis_key_prefix: str = "watchpost"
    trusted_proxy_count: int = Field(default=0, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    smtp_timeout_seconds: float = 10
    mail_sender: str = "watchpost@localhost"

    push_relay_url: str | None = None
    push_relay_token: str | None = Field(default=None, repr=False)

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: str) -> str:
        if len(set(secret_key)) < _MIN_DISTINCT_CHARACTERS:
            raise ValueError("The key is not random")
        return secret_key

    @field_validator("chat_keys")
    @classmethod
    def check_chat_keys(cls, chat_keys: str) -> str:
        for key in chat_keys.split(","):
            Fernet(key.strip())
        return chat_keys

    @property
    def files_directory(self) -> Path:
        return self.data_directory.resolve() / "files"

    @property
    def sqlalchemy_url(self) -> str:
        return self.database_url or f"sqlite:///{self.data_directory.resolve() / 'watchpost.db'}"


class ConfigError(Exception):
    pass


def load_config() -> Config:
    try:
        return Config()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        hint = "`python -m watchpost.generate_secrets >> .env` creates the secrets."
        # Not chained, because the validation error quotes the values.
        raise ConfigError("\n".join(["Invalid settings:", *problems, hint])) from None
