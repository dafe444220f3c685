"""Bounded index reads that find the candidates for a response in a busy area."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Literal, NamedTuple

from pydantic import TypeAdapter
from sqlalchemy import Connection, bindparam, text

from shorecall_server.database import UtcDateTime

# For a long list of cells, the optimizer could choose a scan of the whole table.
_BY_PRIORITY = "reports FORCE INDEX (ix_reports_cell_priority_created_at)"
_COLUMNS = "id, spot_key, cell, priority, created_at"


class Candidate(NamedTuple):
    id: int
    spot_key: str
    cell: int
    priority: int
    # Naive UTC. It is only compared.
    created_at: datetime


_CANDIDATE_LIST = TypeAdapter(list[Candidate])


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
                WHERE {column} IN :values GROUP BY {column}
            ) AS newest_times
            JOIN reports USING ({column}, created_at)
            WHERE created_at >= :since GROUP BY {column}
        ) AS newest_ids USING (id)
    """
    return _fetch_candidates(connection, query, since, values=tuple(values))


def list_by_min_priority(
    connection: Connection, cells: Sequence[int], since: datetime, min_priority: int, limit: int
) -> list[Candidate]:
    """Return at most `limit` reports in `cells` that have at least `min_priority`."""
    query = f"""
        SELECT {_COLUMNS} FROM {_BY_PRIORITY}
        WHERE cell IN :cells AND priority >= :min_priority AND created_at >= :since
        ORDER BY cell DESC, priority DESC, created_at DESC LIMIT :limit
    """
    return _fetch_candidates(
        connection, query, since, cells=tuple(cells), min_priority=min_priority, limit=limit
    )


def list_top_per_cell(
    connection: Connection, cells: Iterable[int], since: datetime, limit: int
) -> list[Candidate]:
    """Return at most `limit` reports of each cell: highest priority first, then newest."""
    query = " UNION ALL ".join(
        f"(SELECT {_COLUMNS} FROM {_BY_PRIORITY} WHERE cell = {cell:d} AND created_at >= :since "
        f"ORDER BY priority DESC, created_at DESC LIMIT {limit:d})"
        for cell in cells
    )
    return _fetch_candidates(connection, query, since)


def _fetch_candidates(
    connection: Connection, query: str, since: datetime, **parameters: object
) -> list[Candidate]:
    statement = text(f"SELECT JSON_ARRAYAGG(JSON_ARRAY({_COLUMNS})) FROM ({query}) AS candidates")
    statement = statement.bindparams(bindparam("since", since, UtcDateTime))
    return _CANDIDATE_LIST.validate_json(connection.scalar(statement, parameters) or "[]")
