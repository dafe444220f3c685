"""The messages that the server sends on the WebSocket."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, RootModel
from pydantic.alias_generators import to_camel

from shorecall_server.reports.schemas import Report


class MessageSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class SubscribedMessage(MessageSchema):
    """The subscription is active."""

    type: Literal["subscribed"] = "subscribed"


class HeartbeatMessage(MessageSchema):
    """The connection is alive."""

    type: Literal["heartbeat"] = "heartbeat"


class ReportMessage(MessageSchema):
    """A new report, or a changed one that replaces the report with the same id."""

    type: Literal["report"] = "report"
    report: Report

    @property
    def spot_key(self) -> str:
        return self.report.spot_key


class RemovedMessage(MessageSchema):
    """The operator has removed a report."""

    type: Literal["removed"] = "removed"
    id: str
    spot_key: str


# A message for the subscriptions that contain its spot_key.
SpotMessage = ReportMessage | RemovedMessage


class ServerMessage(RootModel[SubscribedMessage | HeartbeatMessage | SpotMessage]):
    """A message from the server on the WebSocket /reports/live."""


SUBSCRIBED_MESSAGE = SubscribedMessage().model_dump_json()
HEARTBEAT_MESSAGE = HeartbeatMessage().model_dump_json()
