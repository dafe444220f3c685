"""Local logins for development and tests. An environment variable overrides each default."""

from pydantic import MySQLDsn, RedisDsn, SecretStr
from sqlalchemy import URL

from shorecall_server.settings import Settings


class DevSettings(Settings):
    database_url: MySQLDsn = MySQLDsn("mysql+pymysql://root@127.0.0.1:3306/shorecall_dev")
    redis_url: RedisDsn = RedisDsn("redis://127.0.0.1:6379/0")
    hash_secret: SecretStr = SecretStr("development-hash-secret")
    server_port: int = 8000


def build_environment(database_url: URL) -> dict[str, str]:
    """Return the variables that a server process requires to run on `database_url`."""
    settings = DevSettings()
    return {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": str(settings.redis_url),
        "HASH_SECRET": settings.hash_secret.get_secret_value(),
    }
