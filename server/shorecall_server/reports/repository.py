"""The queries of reports and rate limits. They use Core, because ORM loading dominates a GET."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import (
    ColumnElement,
    Connection,
    Engine,
    Result,
    bindparam,
    delete,
    func,
    select,
    update,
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
_SELECT_REPORTS = select(*(_reports.c[name] for name in Report.model_fields))
_SELECT_IN_CELLS = _SELECT_REPORTS.where(_IS_IN_CELLS).limit(bindparam("limit"))


class PostCounter(NamedTuple):
    post_count: int
    expires_at: datetime


def insert_report(connection: Connection, draft: ReportCreate, created_at: datetime) -> Report:
    values = draft.model_dump(exclude={"device_tag"}) | {"created_at": created_at}
    cell = compute_cell(parse_spot_key(draft.spot_key))
    result = connection.execute(insert(ReportRecord), values | {"cell": cell})
    return Report.model_validate(values | {"id": result.lastrowid})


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


def lock_counter(connection: Connection, counter_key: str, now: datetime) -> PostCounter:
    """Lock the row of `counter_key` until the transaction ends. A new row expires at `now`."""
    # SELECT FOR UPDATE on a missing row takes a gap lock, and concurrent inserts then deadlock.
    connection.execute(
        insert(RateLimitRecord)
        .values(counter_key=counter_key, post_count=0, expires_at=now)
        .on_duplicate_key_update(post_count=RateLimitRecord.post_count)
    )
    statement = (
        select(RateLimitRecord.post_count, RateLimitRecord.expires_at)
        .where(RateLimitRecord.counter_key == counter_key)
        .with_for_update()
    )
    return PostCounter(*connection.execute(statement).one())


def update_counter(connection: Connection, counter_key: str, counter: PostCounter) -> None:
    connection.execute(
        update(RateLimitRecord)
        .where(RateLimitRecord.counter_key == counter_key)
        .values(counter._asdict())
    )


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
