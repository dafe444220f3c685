import re

import pytest
from fastapi.testclient import TestClient

from dev.openapi import OPENAPI_PATH, render_openapi
from tests.reports.factories import SPOT_KEY


def test_openapi_file_matches_routes() -> None:
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:openapi`."


def test_describes_every_websocket_message(client: TestClient) -> None:
    schemas = client.get("/openapi.json").json()["components"]["schemas"]

    names = [item["$ref"].rpartition("/")[2] for item in schemas["ServerMessage"]["anyOf"]]

    message_types = {schemas[name]["properties"]["type"]["const"] for name in names}
    assert message_types == {"subscribed", "heartbeat", "report", "removed"}
    assert schemas["ReportArea"]["required"] == ["spotKeys"]


@pytest.mark.parametrize(
    "spot_key",
    ["47.650_-2.760", "-90.000_180.000", "90.001_0.000", "0.000_-180.001", "-0.000_1.000", "1_2"],
)
def test_key_patterns_accept_what_the_server_accepts(client: TestClient, spot_key: str) -> None:
    document = client.get("/openapi.json").json()
    schemas = document["components"]["schemas"]
    spot_keys = f"{SPOT_KEY},{spot_key}"
    samples = [
        (schemas["ReportCreate"]["properties"]["spotKey"], spot_key),
        (schemas["ReportArea"]["properties"]["spotKeys"]["items"], spot_key),
        (document["paths"]["/reports"]["get"]["parameters"][0]["schema"], spot_keys),
    ]

    is_accepted = client.get("/reports", params={"spotKeys": spot_keys}).is_success

    assert {bool(re.search(schema["pattern"], text)) for schema, text in samples} == {is_accepted}
