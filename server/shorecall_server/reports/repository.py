"""The queries of reports. Reads use driver-level SQL, because ORM loading would dominate a GET."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Connection, Engine, delete, insert, select
from sqlalchemy.orm import InstrumentedAttribute

from shorecall_server.database import convert_to_naive_utc
from shorecall_server.reports.geo import compute_cell, parse_spot_key
from shorecall_server.reports.models import RateLimitRecord, ReportRecord
from shorecall_server.reports.schemas import Report, ReportCreate

DELETE_BATCH_SIZE = 1000

# MySQL returns one JSON array, which pydantic parses faster than it validates separate rows.
# The driver formats a tuple parameter as a parenthesized list.
_SELECT_REPORTS = """
    SELECT JSON_ARRAYAGG(JSON_OBJECT(
        'id', id, 'spotKey', spot_key, 'windKt', wind_kt, 'gustKt', gust_kt, 'dirDeg', dir_deg,
        'seaState', sea_state, 'currentFeel', current_feel, 'createdAt', CONCAT(created_at, 'Z'),
        'comment', IF(is_disputed, '', comment), 'isDisputed', is_disputed
    )) FROM (SELECT * FROM reports {}) AS selected
"""
_IN_CELLS = (
    "FORCE INDEX (ix_reports_cell_created_at_spot_key) "
    "WHERE cell IN %(cells)s AND created_at >= %(since)s LIMIT %(limit)s"
)
_SELECT_IN_CELLS = _SELECT_REPORTS.format(_IN_CELLS)
_COUNT_IN_CELLS = f"SELECT COUNT(*) FROM (SELECT 1 FROM reports {_IN_CELLS}) AS selected"
_SELECT_BY_IDS = _SELECT_REPORTS.format("WHERE id IN %(ids)s")
_SELECT_BY_HASH = _SELECT_REPORTS.format("WHERE idempotency_hash = %(idempotency_hash)s")
_REPORT_LIST = TypeAdapter(list[Report])


def insert_report(
    connection: Connection,
    draft: ReportCreate,
    created_at: datetime,
    priority: int = 0,
    idempotency_hash: str | None = None,
) -> Report:
    values = draft.model_dump(exclude={"device_tag", "idempotency_key"}) | {
        "created_at": created_at,
        "cell": compute_cell(parse_spot_key(draft.spot_key)),
        "is_disputed": False,
        "priority": priority,
        "idempotency_hash": idempotency_hash,
    }
    result = connection.execute(insert(ReportRecord), values)
    return Report.model_validate(values | {"id": result.lastrowid})


def find_report(connection: Connection, idempotency_hash: str) -> Report | None:
    reports = _fetch_reports(connection, _SELECT_BY_HASH, idempotency_hash=idempotency_hash)
    return reports[0] if reports else None


def lock_report(connection: Connection, report_id: int, since: datetime) -> bool:
    """Lock a report until the transaction ends. Return False if none exists since `since`."""
    statement = (
        select(ReportRecord.id).filter_by(id=report_id).where(ReportRecord.created_at >= since)
    )
    return connection.scalar(statement.with_for_update()) is not None


def delete_report(connection: Connection, report_id: int) -> None:
    connection.execute(delete(ReportRecord).filter_by(id=report_id))


def count_reports_in_cells(
    connection: Connection, cells: Iterable[int], since: datetime, limit: int
) -> int:
    """Count at most `limit` reports, reading only the index."""
    parameters = {"cells": tuple(cells), "since": convert_to_naive_utc(since), "limit": limit}
    return int(connection.exec_driver_sql(_COUNT_IN_CELLS, parameters).scalar_one())


def list_reports_in_cells(
    connection: Connection, cells: Sequence[int], since: datetime, limit: int
) -> list[Report]:
    """Return at most `limit` reports, in no particular order."""
    return _fetch_reports(
        connection,
        _SELECT_IN_CELLS,
        cells=tuple(cells),
        since=convert_to_naive_utc(since),
        limit=limit,
    )


def list_reports_by_id(connection: Connection, ids: Sequence[int]) -> list[Report]:
    """Return the reports that have one of `ids`, in no particular order."""
    return _fetch_reports(connection, _SELECT_BY_IDS, ids=tuple(ids)) if ids else []


def delete_expired_rows(
    engine: Engine, *, report_cutoff: datetime, now: datetime, batch_size: int = DELETE_BATCH_SIZE
) -> int:
    """Delete reports older than `report_cutoff` and expired counters. Return the row count."""
    report_count = _delete_in_batches(
        engine, ReportRecord.id, ReportRecord.created_at < report_cutoff, batch_size
    )
    counter_count = _delete_in_batches(
        engine, RateLimitRecord.counter_key, RateLimitRecord.expires_at <= now, batch_size
    )
    return report_count + counter_count


def _delete_in_batches(
    engine: Engine,
    primary_key: InstrumentedAttribute[int] | InstrumentedAttribute[str],
    is_expired: ColumnElement[bool],
    batch_size: int,
) -> int:
    """Use one short transaction per batch, so that concurrent posts do not time out on locks."""
    row_count = 0
    while True:
        with engine.begin() as connection:
            keys = connection.scalars(select(primary_key).where(is_expired).limit(batch_size)).all()
            if not keys:
                return row_count
            # A post can renew a counter after the SELECT, so the DELETE repeats the condition.
            statement = delete(primary_key.class_).where(primary_key.in_(keys), is_expired)
            row_count += connection.execute(statement).rowcount


def _fetch_reports(connection: Connection, query: str, **parameters: object) -> list[Report]:
    return _REPORT_LIST.validate_json(
        connection.exec_driver_sql(query, parameters).scalar() or "[]"
    )
