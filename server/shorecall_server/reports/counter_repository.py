"""The queries of rate-limit counters."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Connection, select, update
from sqlalchemy.dialects.mysql import insert

from shorecall_server.reports.models import RateLimitRecord


class Counter(NamedTuple):
    counter_key: str
    post_count: int
    expires_at: datetime


def lock_counter(connection: Connection, counter_key: str, now: datetime) -> Counter:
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
    return Counter(counter_key, *connection.execute(statement).one())


def increment_counter(connection: Connection, counter: Counter) -> None:
    """Store `counter` with one more post. Its row must be locked."""
    connection.execute(
        update(RateLimitRecord)
        .where(RateLimitRecord.counter_key == counter.counter_key)
        .values(post_count=counter.post_count + 1, expires_at=counter.expires_at)
    )
