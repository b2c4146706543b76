from typing import Annotated

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings

Secret = Annotated[SecretStr, Field(min_length=32)]


class EncryptionSettings(BaseSettings):
    encryption_key: Secret


class Settings(EncryptionSettings):
    """Settings of the API and the worker, each read from the upper-case environment variable."""

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    token_secret: Secret
    # Without a relay, notifications reach only the in-app list.
    push_relay_url: str | None = None
    # The iOS bundle identifier.
    apns_topic: str = "app.dawam.staff"


class MediaSettings(BaseSettings):
    """Settings of the production media gateway."""

    media_directory: DirectoryPath


class OwnerSettings(BaseSettings):
    """Settings of migrations and the operator CLI."""

    migration_database_url: str
