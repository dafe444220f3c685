"""Fixed-window write limits. The counters are in MySQL, so they do not depend on Redis."""

import math
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Connection

from shorecall_server.errors import LimitSubject, RateLimitError
from shorecall_server.reports import counter_repository
from shorecall_server.reports.counter_repository import Counter
from shorecall_server.reports.geo import compute_area_key, parse_spot_key
from shorecall_server.reports.identifiers import SITE_PREFIX_LENGTH, compute_hash, normalize_address
from shorecall_server.reports.schemas import ReportCreate
from shorecall_server.settings import Settings

DEVICE_WINDOW = timedelta(minutes=15)
ADDRESS_WINDOW = timedelta(hours=1)
# Past this multiple of ADDRESS_POSTS_PER_HOUR over all areas, each area accepts only
# RESERVED_AREA_POST_COUNT. The total itself refuses no post: riders share addresses.
TOTAL_FACTOR = 5
RESERVED_AREA_POST_COUNT = 5
ADDRESS_FLAGS_PER_HOUR = 120


class RateLimit(NamedTuple):
    counter_key: str
    max_count: int
    description: str
    window: timedelta = ADDRESS_WINDOW
    subject: LimitSubject = "address"


def count_post(
    connection: Connection, draft: ReportCreate, address: str, settings: Settings, now: datetime
) -> int:
    """Return the number of earlier posts of `address` in its window.

    Increment the address, area and device counters, or raise RateLimitError and increment none.
    That is ascending key order, which is the lock order.
    """
    area_max_count = settings.address_posts_per_hour
    total_key = f"address:{compute_hash(settings, normalize_address(address, SITE_PREFIX_LENGTH))}"
    total_counter = _lock_counter(connection, total_key, ADDRESS_WINDOW, now)

    if total_counter.post_count >= TOTAL_FACTOR * area_max_count:
        area_max_count = min(area_max_count, RESERVED_AREA_POST_COUNT)
    area_key = compute_area_key(parse_spot_key(draft.spot_key))
    area_limit = RateLimit(
        f"area:{compute_hash(settings, area_key, normalize_address(address))}",
        area_max_count,
        f"{area_max_count} reports per hour per client address and area",
    )
    area_counter = _enforce_limit(connection, area_limit, now)

    device_limit = RateLimit(
        f"device:{compute_hash(settings, draft.spot_key, draft.device_tag)}",
        max_count=1,
        description="1 report per 15 minutes per deviceTag and spotKey",
        window=DEVICE_WINDOW,
        subject="device",
    )
    device_counter = _enforce_limit(connection, device_limit, now)

    for counter in (total_counter, area_counter, device_counter):
        counter_repository.increment_counter(connection, counter)
    return total_counter.post_count


def count_flag(connection: Connection, network: str, settings: Settings, now: datetime) -> None:
    """Increment the flag counter of `network`, or raise RateLimitError."""
    limit = RateLimit(
        f"flag:{compute_hash(settings, 'flag', network)}",
        ADDRESS_FLAGS_PER_HOUR,
        f"{ADDRESS_FLAGS_PER_HOUR} flags per hour per client address",
    )
    counter_repository.increment_counter(connection, _enforce_limit(connection, limit, now))


def _lock_counter(
    connection: Connection, counter_key: str, window: timedelta, now: datetime
) -> Counter:
    """Return the counter of the current window."""
    counter = counter_repository.lock_counter(connection, counter_key, now)
    if counter.post_count == 0 or counter.expires_at <= now:
        return Counter(counter_key, post_count=0, expires_at=now + window)
    return counter


def _enforce_limit(connection: Connection, limit: RateLimit, now: datetime) -> Counter:
    """Return the locked counter of `limit`. If it is full, commit and raise RateLimitError."""
    counter = _lock_counter(connection, limit.counter_key, limit.window, now)
    if counter.post_count >= limit.max_count:
        # Rolling back a new counter row would deadlock the transactions that wait for it.
        connection.commit()
        remaining_seconds = min(counter.expires_at - now, limit.window).total_seconds()
        raise RateLimitError(limit.description, math.ceil(remaining_seconds), limit.subject)
    return counter
