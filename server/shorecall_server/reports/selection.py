"""Choose the reports of a response when the searched cells hold more than it can list."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import datetime
from operator import attrgetter

from sqlalchemy import Connection

from shorecall_server.reports import candidate_repository
from shorecall_server.reports.candidate_repository import Candidate
from shorecall_server.reports.geo import Position, SearchArea

# The first 10 posts of an address in its hour are regular. Its later ones are bulk.
MIN_REGULAR_PRIORITY = -9
# The number of spots whose newest report counts as regular although it is bulk.
PROMOTED_SPOT_COUNT = 10

# One address has at most 120 unexpired reports of this priority, which leaves 200 to the others.
MIN_SCANNED_PRIORITY = -29
PRIORITY_SCAN_LIMIT = 320
MAX_SAMPLED_CELL_COUNT = 16
SAMPLE_ROW_COUNT = 320


def select_report_ids(
    connection: Connection, area: SearchArea, since: datetime, limit: int
) -> list[int]:
    """Return the ids of at most `limit` reports in `area`, in the order of docs/api.md."""
    candidates = _read_candidates(connection, area, since)
    return _rank_candidates(candidates, area)[:limit]


def _read_candidates(connection: Connection, area: SearchArea, since: datetime) -> set[Candidate]:
    newest_per_cell = candidate_repository.list_newest(connection, "cell", area.cells, since)
    if not newest_per_cell:
        return set()
    center_cells = area.compute_center_cells()
    cells = [candidate.cell for candidate in _sort_newest_first(newest_per_cell)]
    cells.sort(key=lambda cell: cell not in center_cells)
    return {
        *newest_per_cell,
        *candidate_repository.list_newest(connection, "spot_key", area.spot_keys, since),
        *candidate_repository.list_by_min_priority(
            connection, cells, since, MIN_SCANNED_PRIORITY, PRIORITY_SCAN_LIMIT
        ),
        *_sample_cells(connection, cells[:MAX_SAMPLED_CELL_COUNT], since),
    }


def _sample_cells(connection: Connection, cells: list[int], since: datetime) -> list[Candidate]:
    """Divide SAMPLE_ROW_COUNT among `cells`, and again among the full ones if most are not."""
    limit = SAMPLE_ROW_COUNT // len(cells)
    sample = candidate_repository.list_top_per_cell(connection, cells, since, limit)
    row_counts = Counter(candidate.cell for candidate in sample)
    full_cells = [cell for cell in cells if row_counts[cell] == limit]
    if 0 < len(full_cells) <= len(cells) / 2:
        limit = SAMPLE_ROW_COUNT // len(full_cells)
        sample += candidate_repository.list_top_per_cell(connection, full_cells, since, limit)
    return sample


def _rank_candidates(candidates: Iterable[Candidate], area: SearchArea) -> list[int]:
    """Return the ordered ids within the radius. Sorts are stable, so ties stay newest first."""
    newest_first = _sort_newest_first(candidates)
    spots: dict[Position, list[Candidate]] = defaultdict(list)
    for candidate in newest_first:
        if center := area.find_nearest_center(candidate.spot_key):
            spots[center].append(candidate)

    bulk_heads = [spot[0] for spot in spots.values() if _is_bulk(spot[0])]
    bulk_heads.sort(key=lambda candidate: -candidate.priority)
    promoted_ids = {candidate.id for candidate in bulk_heads[:PROMOTED_SPOT_COUNT]}

    ranks: dict[int, tuple[int, int]] = {}
    for spot in spots.values():
        for index, candidate in enumerate(_order_spot(spot)):
            if candidate.id in promoted_ids or not _is_bulk(candidate):
                ranks[candidate.id] = (0, index)
            else:
                ranks[candidate.id] = (1 if index == 0 else 2, -candidate.priority)
    return sorted((item.id for item in newest_first if item.id in ranks), key=ranks.__getitem__)


def _order_spot(newest_first: list[Candidate]) -> list[Candidate]:
    """Return the newest report, then the newest of each other key, then the rest by priority."""
    newest_per_key = {candidate.spot_key: candidate for candidate in reversed(newest_first)}
    head, *rest = newest_first
    rest.sort(
        key=lambda item: (_is_bulk(item), item is not newest_per_key[item.spot_key], -item.priority)
    )
    return [head, *rest]


def _is_bulk(candidate: Candidate) -> bool:
    return candidate.priority < MIN_REGULAR_PRIORITY


def _sort_newest_first(candidates: Iterable[Candidate]) -> list[Candidate]:
    return sorted(candidates, key=attrgetter("created_at", "id"), reverse=True)
