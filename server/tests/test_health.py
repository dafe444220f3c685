from fastapi.testclient import TestClient
from pydantic import MySQLDsn, RedisDsn

from shorecall_server.app import create_app
from shorecall_server.settings import Settings


def test_returns_200_when_mysql_and_redis_respond(settings: Settings) -> None:
    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "ok"}


def test_returns_503_when_mysql_is_unavailable(settings: Settings, closed_port: int) -> None:
    settings.database_url = MySQLDsn(f"mysql+pymysql://root@127.0.0.1:{closed_port}/shorecall")

    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert response.status_code == 503
    assert response.json() == {"database": "unavailable", "redis": "ok"}


def test_returns_200_when_only_redis_is_unavailable(settings: Settings, closed_port: int) -> None:
    settings.redis_url = RedisDsn(f"redis://127.0.0.1:{closed_port}")

    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "unavailable"}
