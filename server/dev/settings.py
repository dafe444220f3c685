"""Local logins for development and tests. An environment variable overrides each default."""

from pydantic import MySQLDsn, RedisDsn

from shorecall_server.settings import Settings


class DevSettings(Settings):
    database_url: MySQLDsn = MySQLDsn("mysql+pymysql://root@127.0.0.1:3306/shorecall_dev")
    redis_url: RedisDsn = RedisDsn("redis://127.0.0.1:6379/0")
    server_port: int = 8000
