from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Request
from pydantic import AwareDatetime

from shorecall_server.address_limits import get_client_address
from shorecall_server.dependencies import EngineDependency, ReadEngineDependency, SettingsDependency
from shorecall_server.errors import ERROR_RESPONSES, RATE_LIMIT_RESPONSE, ErrorBody
from shorecall_server.live.dependencies import ReportChannelDependency
from shorecall_server.read_database import run_read
from shorecall_server.reports import moderation, service
from shorecall_server.reports.geo import SearchArea
from shorecall_server.reports.schemas import RadiusKm, Report, ReportCreate, SpotKeyList

router = APIRouter(prefix="/reports", tags=["reports"], responses=ERROR_RESPONSES)


async def get_request_address(request: Request) -> str:
    """FastAPI would run the synchronous `get_client_address` in its thread pool."""
    return get_client_address(request)


AddressDependency = Annotated[str, Depends(get_request_address)]


@router.post("", status_code=HTTPStatus.CREATED, responses=RATE_LIMIT_RESPONSE)
def create_report(
    draft: ReportCreate,
    address: AddressDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
    channel: ReportChannelDependency,
) -> Report:
    """Store a report. The server sets `createdAt`."""
    report, is_new = service.create_report(engine, draft, address, settings)
    if is_new:
        channel.publish_report(report)
    return report


@router.post(
    "/{reportId}/flags",
    status_code=HTTPStatus.NO_CONTENT,
    responses=RATE_LIMIT_RESPONSE
    | {404: {"model": ErrorBody, "description": "The report is unknown or expired."}},
)
def flag_report(
    report_id: Annotated[str, Path(alias="reportId", max_length=64)],
    address: AddressDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
    channel: ReportChannelDependency,
) -> None:
    """Flag a report. Flags from 3 client addresses make it disputed."""
    if disputed_report := moderation.flag_report(engine, report_id, address, settings):
        channel.publish_report(disputed_report)


@router.get("", responses=RATE_LIMIT_RESPONSE)
async def list_reports(
    engine: ReadEngineDependency,
    spot_keys: Annotated[
        SpotKeyList, Query(alias="spotKeys", description="1 to 100 comma-separated spot keys.")
    ],
    radius_km: Annotated[RadiusKm, Query(alias="radiusKm")] = 0,
    since: AwareDatetime | None = None,
) -> list[Report]:
    """List at most 200 reports of the last 3 hours, newest first."""
    area = SearchArea(spot_keys.split(","), radius_km)
    return await run_read(engine, lambda connection: service.list_reports(connection, area, since))
