"""Fixed-window post limits. The counters are in MySQL, so they do not depend on Redis."""

import hmac
import ipaddress
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Connection

from shorecall_server.errors import LimitSubject, RateLimitError
from shorecall_server.reports import repository
from shorecall_server.reports.repository import PostCounter
from shorecall_server.reports.schemas import ReportCreate
from shorecall_server.settings import Settings

DEVICE_WINDOW = timedelta(minutes=15)
ADDRESS_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    counter_key: str
    max_post_count: int
    window: timedelta
    description: str
    subject: LimitSubject


def list_rate_limits(draft: ReportCreate, address: str, settings: Settings) -> list[RateLimit]:
    """Return the limits of a post in ascending key order, which is the lock order."""
    secret = settings.hash_secret.get_secret_value()
    return [
        RateLimit(
            counter_key=f"address:{_compute_hash(normalize_address(address), secret)}",
            max_post_count=settings.address_posts_per_hour,
            window=ADDRESS_WINDOW,
            description=f"{settings.address_posts_per_hour} reports per hour per client address",
            subject="address",
        ),
        RateLimit(
            counter_key=f"device:{_compute_hash(f'{draft.spot_key} {draft.device_tag}', secret)}",
            max_post_count=1,
            window=DEVICE_WINDOW,
            description="1 report per 15 minutes per deviceTag and spotKey",
            subject="device",
        ),
    ]


def count_post(connection: Connection, limits: Sequence[RateLimit], now: datetime) -> None:
    """Increment the counter of every limit, or raise RateLimitError and increment none."""
    counters = []
    for limit in limits:
        counter = repository.lock_counter(connection, limit.counter_key, now)
        if counter.post_count == 0 or counter.expires_at <= now:
            counter = PostCounter(post_count=0, expires_at=now + limit.window)
        if counter.post_count >= limit.max_post_count:
            # Rolling back a new counter row would deadlock the transactions that wait for it.
            connection.commit()
            remaining_time = min(counter.expires_at - now, limit.window)
            raise RateLimitError(
                limit.description, math.ceil(remaining_time.total_seconds()), limit.subject
            )
        counters.append(PostCounter(counter.post_count + 1, counter.expires_at))

    for limit, counter in zip(limits, counters, strict=True):
        repository.update_counter(connection, limit.counter_key, counter)


def normalize_address(address: str) -> str:
    """Reduce an IPv6 address to its /64 network, because one subscriber controls all of it."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((int(ipv6_address), 64), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


def _compute_hash(value: str, secret: str) -> str:
    return hmac.digest(secret.encode(), value.encode(), "sha256").hex()
