from typing import Literal

from pydantic import BaseModel

from shorecall_server.reports.schemas import Report

SUBSCRIBED_MESSAGE = '{"type":"subscribed"}'
HEARTBEAT_MESSAGE = '{"type":"heartbeat"}'


class ReportMessage(BaseModel):
    type: Literal["report"] = "report"
    report: Report
