from fastapi.testclient import TestClient

from shorecall_server.app import create_app
from shorecall_server.settings import Settings

ORIGIN = "https://preview.invalid"


def test_allows_no_origin_by_default(settings: Settings) -> None:
    with TestClient(create_app(settings)) as client:
        response = client.get("/health", headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_exposes_retry_after_to_configured_origin(settings: Settings) -> None:
    settings.cors_origins = [ORIGIN]

    with TestClient(create_app(settings)) as client:
        response = client.get("/health", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Date, Retry-After"
