from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Connection, Engine

from shorecall_server.database import retry_on_deadlock
from shorecall_server.errors import RateLimitError
from shorecall_server.reports import rate_limits, repository, selection
from shorecall_server.reports.geo import SearchArea
from shorecall_server.reports.identifiers import compute_hash
from shorecall_server.reports.schemas import Report, ReportCreate
from shorecall_server.settings import Settings

MAX_REPORT_AGE = timedelta(hours=3)
MAX_REPORT_COUNT = 200
# With fewer spot keys, the probe's round trip would cost more than the read that it can avoid.
MIN_PROBED_KEY_COUNT = 25


def get_current_time() -> datetime:
    """Return the time truncated to milliseconds, the precision of MySQL columns and clients."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


class PostResult(NamedTuple):
    report: Report
    is_new: bool


@retry_on_deadlock
def create_report(
    engine: Engine, draft: ReportCreate, address: str, settings: Settings
) -> PostResult:
    """Commit the report and its counters in one transaction, unless the post is a retry."""
    idempotency_hash = draft.idempotency_key and compute_hash(
        settings, draft.spot_key, compute_hash(settings, draft.device_tag), draft.idempotency_key
    )
    with engine.connect() as connection:
        if idempotency_hash and (report := repository.find_report(connection, idempotency_hash)):
            return PostResult(report, is_new=False)
        now = get_current_time()
        try:
            earlier_post_count = rate_limits.count_post(connection, draft, address, settings, now)
        except RateLimitError:
            # A concurrent copy of the post may have committed while this one waited for a lock.
            if idempotency_hash and (
                report := repository.find_report(connection, idempotency_hash)
            ):
                return PostResult(report, is_new=False)
            raise
        report = repository.insert_report(
            connection, draft, now, priority=-earlier_post_count, idempotency_hash=idempotency_hash
        )
        connection.commit()
    return PostResult(report, is_new=True)


def list_reports(connection: Connection, area: SearchArea, since: datetime | None) -> list[Report]:
    """Return at most MAX_REPORT_COUNT unexpired reports in `area`, newest first."""
    now = get_current_time()
    oldest_time = now - MAX_REPORT_AGE
    # The upper bound prevents an overflow when a time in year 9999 is converted to UTC.
    since = min(max(since or oldest_time, oldest_time), now + MAX_REPORT_AGE)
    reports = _list_all_in_cells(connection, area, since)
    if reports is None:
        ids = selection.select_report_ids(connection, area, since, MAX_REPORT_COUNT)
        return _sort_newest_first(repository.list_reports_by_id(connection, ids))
    return _sort_newest_first(report for report in reports if area.contains(report.spot_key))


def delete_expired_rows(engine: Engine) -> int:
    """Delete expired reports and rate-limit counters. Return the row count."""
    now = get_current_time()
    return repository.delete_expired_rows(engine, report_cutoff=now - MAX_REPORT_AGE, now=now)


def _list_all_in_cells(
    connection: Connection, area: SearchArea, since: datetime
) -> list[Report] | None:
    """Return the reports in the cells of `area`, or None if they exceed MAX_REPORT_COUNT."""
    limit = MAX_REPORT_COUNT + 1
    if len(area.spot_keys) >= MIN_PROBED_KEY_COUNT:
        # Reports concentrate at spots, so the probe counts only the cells of the spot keys.
        center_cells = area.compute_center_cells()
        if repository.count_reports_in_cells(connection, center_cells, since, limit) == limit:
            return None
    reports = repository.list_reports_in_cells(connection, area.cells, since, limit)
    return reports if len(reports) < limit else None


def _sort_newest_first(reports: Iterable[Report]) -> list[Report]:
    return sorted(reports, key=lambda report: (report.created_at, int(report.id)), reverse=True)
