from pathlib import Path
from typing import Literal

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    """The server's settings. Each is read from the environment variable of its name, or `.env`."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    secret_key: str = Field(min_length=32, repr=False)
    chat_keys: str = Field(min_length=44, repr=False)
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

    @property
    def files_directory(self) -> Path:
        return self.data_directory.resolve() / "files"

    @property
    def sqlalchemy_url(self) -> str:
        return self.database_url or f"sqlite:///{self.data_directory.resolve() / 'watchpost.db'}"
