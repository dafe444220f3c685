"""Publish to the Redis channel directly, as another worker does."""

from datetime import UTC, datetime

from shorecall_server.live.messages import ReportMessage
from shorecall_server.redis_client import create_redis_client
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings
from tests.reports.factories import SPOT_KEY, build_body


def publish_payload(settings: Settings, payload: str) -> None:
    with create_redis_client(str(settings.redis_url)) as redis_client:
        redis_client.publish(f"{settings.redis_namespace}:reports", payload)


def serialize_report(report_id: int, comment: str = "") -> str:
    fields = {"id": report_id, "comment": comment, "createdAt": datetime.now(UTC)}
    report = Report.model_validate(build_body(spotKey=SPOT_KEY, isDisputed=False) | fields)
    return ReportMessage(report=report).model_dump_json()
