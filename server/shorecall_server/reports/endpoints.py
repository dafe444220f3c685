from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Request
from fastapi.concurrency import run_in_threadpool
from pydantic import AwareDatetime

from shorecall_server.dependencies import EngineDependency, SettingsDependency
from shorecall_server.errors import ERROR_RESPONSES, RATE_LIMIT_RESPONSE
from shorecall_server.live.dependencies import ReportChannelDependency
from shorecall_server.reports import service
from shorecall_server.reports.geo import SearchArea
from shorecall_server.reports.schemas import RadiusKm, Report, ReportCreate, SpotKeyList

router = APIRouter(prefix="/reports", tags=["reports"], responses=ERROR_RESPONSES)


@router.post("", status_code=HTTPStatus.CREATED, responses=RATE_LIMIT_RESPONSE)
def create_report(
    draft: ReportCreate,
    request: Request,
    engine: EngineDependency,
    settings: SettingsDependency,
    channel: ReportChannelDependency,
    background_tasks: BackgroundTasks,
) -> Report:
    """Store a report. The server sets `createdAt`."""
    # uvicorn takes the address from X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    address = request.client.host if request.client else ""
    report = service.create_report(engine, draft, address, settings)
    background_tasks.add_task(channel.publish_report, report)
    return report


@router.get("")
async def list_reports(
    engine: EngineDependency,
    spot_keys: Annotated[
        SpotKeyList, Query(alias="spotKeys", description="1 to 100 comma-separated spot keys.")
    ],
    radius_km: Annotated[RadiusKm, Query(alias="radiusKm")] = 0,
    since: AwareDatetime | None = None,
) -> list[Report]:
    """List at most 200 reports of the last 3 hours, newest first."""
    area = SearchArea(spot_keys.split(","), radius_km)
    # A synchronous route would use the thread pool a second time, to validate the response.
    return await run_in_threadpool(service.list_reports, engine, area, since)
