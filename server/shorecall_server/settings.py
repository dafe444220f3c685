from pydantic import Field, MySQLDsn, PositiveInt, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The environment variables that migrations require."""

    # The URLs contain passwords, which must not appear in validation errors.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: MySQLDsn


class Settings(DatabaseSettings):
    """The environment variables of the API. The URLs and the secret have no default."""

    redis_url: RedisDsn
    # Per client address and area. The total of an address is a multiple of it.
    address_posts_per_hour: PositiveInt = 120
    # These five apply in each worker. The minimum rate admits a request of the maximum cost.
    address_reads_per_minute: int = Field(default=1200, ge=60)
    address_concurrent_reads: PositiveInt = 2
    address_concurrent_writes: PositiveInt = 2
    address_subscriptions_per_minute: int = Field(default=1200, ge=60)
    address_sockets: PositiveInt = 200
    # The HMAC key for client addresses and device tags. All workers must have the same value.
    hash_secret: SecretStr = Field(min_length=16)
    # A JSON array of the browser origins that may call the API. Phones do not need CORS.
    cors_origins: list[str] = []

    @property
    def redis_namespace(self) -> str:
        """The prefix of Redis keys and channels. Pub/sub ignores the Redis database number."""
        return f"shorecall:{(self.database_url.path or '').lstrip('/')}"
