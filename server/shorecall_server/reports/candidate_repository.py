"""Bounded index reads that find the candidates for a response in a busy area."""

import json
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Literal, NamedTuple

from sqlalchemy import Connection

from shorecall_server.database import convert_to_naive_utc

# For a long list of cells, the optimizer could choose a scan of the whole table.
_BY_PRIORITY = "reports FORCE INDEX (ix_reports_cell_priority_created_at)"
_COLUMNS = "id, spot_key, cell, priority, created_at"
# MySQL plans a range for every listed cell, although LIMIT can end the scan in the first few.
CELL_BATCH_SIZE = 100


class Candidate(NamedTuple):
    id: int
    spot_key: str
    cell: int
    priority: int
    # MySQL's fixed-width text, which sorts in time order.
    created_at: str


def list_newest(
    connection: Connection,
    column: Literal["cell", "spot_key"],
    values: Sequence[int | str],
    since: datetime,
) -> list[Candidate]:
    """Return the newest report for each of the `values` of `column`, by a loose index scan."""
    query = f"""
        SELECT {_COLUMNS} FROM reports JOIN (
            SELECT MAX(id) AS id FROM (
                SELECT {column}, MAX(created_at) AS created_at FROM reports
                WHERE {column} IN %(values)s GROUP BY {column}
            ) AS newest_times
            JOIN reports USING ({column}, created_at)
            WHERE created_at >= %(since)s GROUP BY {column}
        ) AS newest_ids USING (id)
    """
    return _fetch_candidates(connection, query, since, values=tuple(values))


def list_by_min_priority(
    connection: Connection, cells: Sequence[int], since: datetime, min_priority: int, limit: int
) -> list[Candidate]:
    """Return at most `limit` reports in `cells` that have at least `min_priority`."""
    query = f"""
        SELECT {_COLUMNS} FROM {_BY_PRIORITY}
        WHERE cell IN %(cells)s AND priority >= %(min_priority)s AND created_at >= %(since)s
        ORDER BY cell DESC, priority DESC, created_at DESC LIMIT %(limit)s
    """
    descending_cells = sorted(cells, reverse=True)
    candidates: list[Candidate] = []
    for start in range(0, len(cells), CELL_BATCH_SIZE):
        candidates += _fetch_candidates(
            connection,
            query,
            since,
            cells=tuple(descending_cells[start : start + CELL_BATCH_SIZE]),
            min_priority=min_priority,
            limit=limit - len(candidates),
        )
        if len(candidates) == limit:
            break
    return candidates


def list_top_per_cell(
    connection: Connection, cells: Iterable[int], since: datetime, limit: int
) -> list[Candidate]:
    """Return at most `limit` reports of each cell: highest priority first, then newest."""
    query = " UNION ALL ".join(
        f"(SELECT {_COLUMNS} FROM {_BY_PRIORITY} WHERE cell = {cell:d} AND created_at >= %(since)s "
        f"ORDER BY priority DESC, created_at DESC LIMIT {limit:d})"
        for cell in cells
    )
    return _fetch_candidates(connection, query, since)


def _fetch_candidates(
    connection: Connection, query: str, since: datetime, **parameters: object
) -> list[Candidate]:
    statement = f"SELECT JSON_ARRAYAGG(JSON_ARRAY({_COLUMNS})) FROM ({query}) AS candidates"
    parameters["since"] = convert_to_naive_utc(since)
    rows = json.loads(connection.exec_driver_sql(statement, parameters).scalar() or "[]")
    return [Candidate._make(row) for row in rows]
