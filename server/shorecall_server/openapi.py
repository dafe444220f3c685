from typing import Any

from fastapi import FastAPI
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from shorecall_server.live.messages import ServerMessage
from shorecall_server.reports.schemas import ReportArea


class ShorecallApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket's messages to the components. FastAPI describes only HTTP routes."""
        if self.openapi_schema:
            return self.openapi_schema
        document = super().openapi()
        _, message_schemas = models_json_schema(
            [(ReportArea, "validation"), (ServerMessage, "serialization")],
            ref_template=REF_TEMPLATE,
        )
        components = document["components"]
        components["schemas"] = message_schemas["$defs"] | components["schemas"]
        return document
