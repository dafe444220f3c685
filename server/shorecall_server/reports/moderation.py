"""Riders' flags and the operator's removal of reports."""

from sqlalchemy import Engine

from shorecall_server.database import retry_on_deadlock
from shorecall_server.errors import NotFoundError
from shorecall_server.reports import flag_repository, rate_limits, repository, service
from shorecall_server.reports.flag_repository import FlaggedReport
from shorecall_server.reports.identifiers import SITE_PREFIX_LENGTH, compute_hash, normalize_address
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings

DISPUTE_FLAG_COUNT = 3


class ReportNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("No report of the last 3 hours has this id.")


@retry_on_deadlock
def flag_report(engine: Engine, report_id: str, address: str, settings: Settings) -> Report | None:
    """Store one flag per network. Return the report only if this flag made it disputed."""
    row_id = _parse_report_id(report_id)
    network = normalize_address(address, SITE_PREFIX_LENGTH)
    # With the id in the hash, the flags of one network on two reports cannot be linked.
    network_hash = compute_hash(settings, str(row_id), network)
    now = service.get_current_time()
    with engine.begin() as connection:
        # The lock serializes the flags of a report. It precedes the first snapshot read.
        report = repository.lock_report(connection, row_id, now - service.MAX_REPORT_AGE)
        if report is None:
            raise ReportNotFoundError
        if flag_repository.has_flag(connection, row_id, network_hash):
            return None
        rate_limits.count_flag(connection, network, settings, now)
        flag_repository.insert_flag(connection, row_id, network_hash)
        if flag_repository.count_flags(connection, row_id) != DISPUTE_FLAG_COUNT:
            return None
        flag_repository.mark_disputed(connection, row_id)
        return repository.lock_report(connection, row_id, report.created_at)


def list_flagged_reports(engine: Engine) -> list[FlaggedReport]:
    since = service.get_current_time() - service.MAX_REPORT_AGE
    with engine.connect() as connection:
        return flag_repository.list_flagged_reports(connection, since)


def remove_report(engine: Engine, report_id: str) -> Report:
    """Delete a report and its flags. Its counters stay, so that a retried post is refused."""
    row_id = _parse_report_id(report_id)
    since = service.get_current_time() - service.MAX_REPORT_AGE
    with engine.begin() as connection:
        report = repository.lock_report(connection, row_id, since)
        if report is None:
            raise ReportNotFoundError
        repository.delete_report(connection, row_id)
    return report


def _parse_report_id(report_id: str) -> int:
    """Ids are opaque strings in the API, so a malformed one is unknown and not invalid."""
    try:
        return int(report_id)
    except ValueError:
        raise ReportNotFoundError from None
