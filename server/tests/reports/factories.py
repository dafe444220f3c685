from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient
from httpx2 import Client
from sqlalchemy import Engine

from shorecall_server.reports import repository
from shorecall_server.reports.schemas import ReportCreate
from shorecall_server.reports.service import get_current_time

SPOT_KEY = "47.650_-2.760"
JSON_HEADERS = {"Content-Type": "application/json"}


def build_body(**overrides: object) -> dict[str, object]:
    """Return a valid POST body with a unique deviceTag."""
    return {
        "spotKey": SPOT_KEY,
        "windKt": 18,
        "gustKt": 24.5,
        "dirDeg": 270,
        "seaState": "chop",
        "currentFeel": 2,
        "deviceTag": str(uuid4()),
    } | overrides


def insert_reports(engine: Engine, spot_keys: Iterable[str], age_minutes: float = 0) -> list[str]:
    """Insert one report per item of `spot_keys`, and return the ids."""
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    drafts = [ReportCreate.model_validate(build_body(spotKey=key)) for key in spot_keys]
    with engine.begin() as connection:
        return [repository.insert_report(connection, draft, created_at).id for draft in drafts]


def fetch_reports(
    client: Client, *spot_keys: str, **parameters: str | float
) -> list[dict[str, Any]]:
    response = client.get("/reports", params={"spotKeys": ",".join(spot_keys), **parameters})
    reports: list[dict[str, Any]] = response.raise_for_status().json()
    return reports


def fetch_ids(client: Client, *spot_keys: str, **parameters: str | float) -> list[str]:
    return [report["id"] for report in fetch_reports(client, *spot_keys, **parameters)]


def create_client(client: TestClient, address: str) -> TestClient:
    """Return a client at `address` for the running application of `client`."""
    other_client = TestClient(client.app, client=(address, 50000))
    other_client.app_state.update(client.app_state)
    other_client.portal = client.portal
    return other_client


def post_report_id(client: Client, **overrides: object) -> str:
    response = client.post("/reports", json=build_body(**overrides))
    report_id: str = response.raise_for_status().json()["id"]
    return report_id


def flag_report(client: TestClient, report_id: str, *addresses: str) -> list[int]:
    """Flag a report once from each of `addresses`, and return the status codes."""
    path = f"/reports/{report_id}/flags"
    return [create_client(client, address).post(path).status_code for address in addresses]
