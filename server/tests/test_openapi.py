from fastapi.testclient import TestClient

from dev.openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_matches_routes() -> None:
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:openapi`."


def test_describes_every_websocket_message(client: TestClient) -> None:
    schemas = client.get("/openapi.json").json()["components"]["schemas"]

    names = [item["$ref"].rpartition("/")[2] for item in schemas["ServerMessage"]["anyOf"]]

    message_types = {schemas[name]["properties"]["type"]["const"] for name in names}
    assert message_types == {"subscribed", "heartbeat", "report", "removed"}
    assert schemas["ReportArea"]["required"] == ["spotKeys"]
