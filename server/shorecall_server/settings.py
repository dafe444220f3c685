from pydantic import MySQLDsn, RedisDsn
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The environment variables that migrations require."""

    # The URLs contain passwords, which must not appear in validation errors.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: MySQLDsn


class Settings(DatabaseSettings):
    """The environment variables that the API requires. None has a default."""

    redis_url: RedisDsn
