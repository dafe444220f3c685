"""Riders' flags and the operator's removal of reports."""

from sqlalchemy import Connection, Engine

from shorecall_server.database import retry_on_deadlock
from shorecall_server.errors import NotFoundError
from shorecall_server.reports import flag_repository, rate_limits, repository, service
from shorecall_server.reports.flag_repository import FlaggedReport
from shorecall_server.reports.identifiers import SITE_PREFIX_LENGTH, compute_hash, normalize_address
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings

DISPUTE_FLAG_COUNT = 3


@retry_on_deadlock
def flag_report(engine: Engine, report_id: str, address: str, settings: Settings) -> Report | None:
    """Store one flag per network. Return the report only if this flag made it disputed."""
    network = normalize_address(address, SITE_PREFIX_LENGTH)
    with engine.begin() as connection:
        # The lock serializes the flags of a report. It precedes the first snapshot read.
        row_id = _lock_report(connection, report_id)
        # With the id in the hash, the flags of one network on two reports cannot be linked.
        network_hash = compute_hash(settings, str(row_id), network)
        if flag_repository.has_flag(connection, row_id, network_hash):
            return None
        rate_limits.count_flag(connection, network, settings, service.get_current_time())
        flag_repository.insert_flag(connection, row_id, network_hash)
        if flag_repository.count_flags(connection, row_id) != DISPUTE_FLAG_COUNT:
            return None
        flag_repository.mark_disputed(connection, row_id)
        return repository.list_reports_by_id(connection, [row_id])[0]


def list_flagged_reports(engine: Engine) -> list[FlaggedReport]:
    since = service.get_current_time() - service.MAX_REPORT_AGE
    with engine.connect() as connection:
        return flag_repository.list_flagged_reports(connection, since)


def remove_report(engine: Engine, report_id: str) -> Report:
    """Delete a report and its flags. Its counters stay, so that a retried post is refused."""
    with engine.begin() as connection:
        row_id = _lock_report(connection, report_id)
        [report] = repository.list_reports_by_id(connection, [row_id])
        repository.delete_report(connection, row_id)
    return report


def _lock_report(connection: Connection, report_id: str) -> int:
    """Return the primary key. Ids are opaque in the API, so a malformed one is only unknown."""
    since = service.get_current_time() - service.MAX_REPORT_AGE
    if not (report_id.isdecimal() and repository.lock_report(connection, int(report_id), since)):
        raise NotFoundError("No report of the last 3 hours has this id.")
    return int(report_id)
