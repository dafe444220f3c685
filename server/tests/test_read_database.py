import asyncio

import pytest
from sqlalchemy import URL, Connection, text
from sqlalchemy.exc import OperationalError

from shorecall_server.database import create_database_engine
from shorecall_server.read_database import create_read_engine, run_read


def is_encrypted(connection: Connection) -> bool:
    return bool(connection.execute(text("SHOW SESSION STATUS LIKE 'Ssl_cipher'")).one()[1])


async def check_encryption(database_url: URL) -> bool:
    engine = create_read_engine(database_url.render_as_string(hide_password=False))
    try:
        return await run_read(engine, is_encrypted)
    finally:
        await engine.dispose()


@pytest.mark.parametrize("query", ["", "ssl_disabled=true", "write_timeout=5"])
def test_uses_tls_if_transactions_do(database_url: URL, query: str) -> None:
    url = database_url.update_query_string(query)
    engine = create_database_engine(url.render_as_string(hide_password=False))
    with engine.connect() as connection:
        expected = is_encrypted(connection)
    engine.dispose()

    assert asyncio.run(check_encryption(url)) == expected


@pytest.mark.parametrize("query", ["ssl_check_hostname=false", "ssl_verify_cert=false"])
def test_accepts_self_signed_certificate_without_ca(database_url: URL, query: str) -> None:
    if not asyncio.run(check_encryption(database_url)):
        pytest.skip("The database server has no TLS.")

    assert asyncio.run(check_encryption(database_url.update_query_string(query)))


@pytest.mark.parametrize("query", ["ssl_verify_cert=true", "ssl_verify_identity=true"])
def test_refuses_unverified_server(database_url: URL, query: str) -> None:
    with pytest.raises(OperationalError):
        asyncio.run(check_encryption(database_url.update_query_string(query)))
