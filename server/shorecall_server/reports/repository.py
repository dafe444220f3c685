"""The queries of reports and rate limits. They use Core, because ORM loading dominates a GET."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    Connection,
    Engine,
    Result,
    bindparam,
    case,
    delete,
    func,
    select,
)
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import InstrumentedAttribute

from shorecall_server.reports.geo import compute_cell, parse_spot_key
from shorecall_server.reports.models import RateLimitRecord, ReportRecord
from shorecall_server.reports.schemas import Report, ReportCreate

DELETE_BATCH_SIZE = 1000

_reports = ReportRecord.__table__
_IS_IN_CELLS = _reports.c.cell.in_(bindparam("cells")) & (
    _reports.c.created_at >= bindparam("since")
)
_PUBLIC_COLUMNS = {name: _reports.c[name] for name in Report.model_fields} | {
    "comment": case((_reports.c.is_disputed, ""), else_=_reports.c.comment).label("comment")
}
_SELECT_REPORTS = select(*_PUBLIC_COLUMNS.values())
_SELECT_IN_CELLS = _SELECT_REPORTS.where(_IS_IN_CELLS).limit(bindparam("limit"))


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
    statement = _SELECT_REPORTS.where(_reports.c.idempotency_hash == idempotency_hash)
    return next(iter(_to_reports(connection.execute(statement))), None)


def lock_report(connection: Connection, report_id: int, since: datetime) -> Report | None:
    """Lock a report until the transaction ends. Return None if it is older than `since`."""
    statement = _SELECT_REPORTS.where(_reports.c.id == report_id, _reports.c.created_at >= since)
    return next(iter(_to_reports(connection.execute(statement.with_for_update()))), None)


def delete_report(connection: Connection, report_id: int) -> None:
    connection.execute(delete(ReportRecord).filter_by(id=report_id))


def list_reports_in_cells(
    connection: Connection, cells: Sequence[int], since: datetime, limit: int
) -> list[Report]:
    """Return at most `limit` reports, in no particular order."""
    parameters = {"cells": cells, "since": since, "limit": limit}
    return _to_reports(connection.execute(_SELECT_IN_CELLS, parameters))


def list_newest_report_per_key(
    connection: Connection, cells: Sequence[int], since: datetime
) -> list[Report]:
    """Return the newest report of each spot key in `cells`, in no particular order."""
    newest = (
        select(_reports.c.cell, _reports.c.spot_key, func.max(_reports.c.created_at).label("time"))
        .where(_IS_IN_CELLS)
        .group_by(_reports.c.cell, _reports.c.spot_key)
        .subquery()
    )
    statement = _SELECT_REPORTS.join(
        newest,
        (_reports.c.cell == newest.c.cell)
        & (_reports.c.created_at == newest.c.time)
        & (_reports.c.spot_key == newest.c.spot_key),
    )
    return _to_reports(connection.execute(statement, {"cells": cells, "since": since}))


def list_newest_reports(
    connection: Connection, spot_keys: Iterable[str], since: datetime, limit: int
) -> list[Report]:
    """Return the `limit` newest reports that have one of `spot_keys`."""
    cells_by_key = {key: compute_cell(parse_spot_key(key)) for key in spot_keys}
    statement = (
        _SELECT_IN_CELLS.where(_reports.c.spot_key.in_(cells_by_key))
        .order_by(_reports.c.created_at.desc(), _reports.c.id.desc())
        # To avoid the sort, the optimizer could scan the created_at index of the whole table.
        .with_hint(_reports, "FORCE INDEX (ix_reports_cell_created_at_spot_key)")
    )
    parameters = {"cells": list(set(cells_by_key.values())), "since": since, "limit": limit}
    return _to_reports(connection.execute(statement, parameters))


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


def _to_reports(result: Result[*tuple[object, ...]]) -> list[Report]:
    names = list(result.keys())
    return [Report.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]
