import asyncio

from sqlalchemy import URL, Connection, Engine, text

from shorecall_server.read_database import create_read_engine, run_read


def is_encrypted(connection: Connection) -> bool:
    return bool(connection.execute(text("SHOW SESSION STATUS LIKE 'Ssl_cipher'")).one()[1])


async def check_encryption(database_url: URL) -> bool:
    engine = create_read_engine(database_url.render_as_string(hide_password=False))
    try:
        return await run_read(engine, is_encrypted)
    finally:
        await engine.dispose()


def test_uses_tls_if_transactions_do(database_url: URL, engine: Engine) -> None:
    with engine.connect() as connection:
        assert asyncio.run(check_encryption(database_url)) == is_encrypted(connection)
