"""Per-address limits on reads and WebSockets, in each worker's memory and independent of Redis."""

import asyncio
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache

from aiolimiter import AsyncLimiter
from starlette.requests import HTTPConnection, Request
from starlette.types import ASGIApp, Receive, Scope, Send

from shorecall_server.errors import RateLimitError, handle_error
from shorecall_server.reports.identifiers import normalize_address
from shorecall_server.settings import Settings

READ_PATHS = frozenset({"/reports", "/health"})
MAX_ADDRESS_COUNT = 10_000
BURST_SECONDS = 15
# The work grows with the key count, and the size of the input bounds that without parsing it.
BYTES_PER_COST_UNIT = 250
MAX_COST = 15
# An immediate refusal would let a client's retry loop saturate the worker.
REFUSAL_DELAY_SECONDS = 1
READ_QUEUE_TIMEOUT_SECONDS = 5
RETRY_AFTER_SECONDS = 5


class AddressQuota:
    def __init__(self, settings: Settings) -> None:
        self.reads = create_limiter(settings.address_reads_per_minute)
        self.concurrent_reads = asyncio.Semaphore(settings.address_concurrent_reads)
        self.subscriptions = create_limiter(settings.address_subscriptions_per_minute)


class AddressLimits:
    """The quotas of the MAX_ADDRESS_COUNT most recent addresses, and the open socket counts."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.get_quota = lru_cache(MAX_ADDRESS_COUNT)(lambda _address: AddressQuota(settings))
        self._socket_counts: Counter[str] = Counter()

    @contextmanager
    def count_socket(self, address: str) -> Iterator[None]:
        """Count an open socket until the context exits, or raise RateLimitError."""
        if self._socket_counts[address] >= self.settings.address_sockets:
            raise create_limit_error(f"{self.settings.address_sockets} sockets")
        self._socket_counts[address] += 1
        try:
            yield
        finally:
            self._socket_counts[address] -= 1
            if not self._socket_counts[address]:
                del self._socket_counts[address]

    async def count_subscription(self, address: str, byte_count: int) -> None:
        """Count a handshake or a subscription of `byte_count` bytes, or raise RateLimitError."""
        await acquire_capacity(self.get_quota(address).subscriptions, byte_count, "subscriptions")

    async def start_read(self, address: str, byte_count: int) -> asyncio.Semaphore:
        """Return the semaphore to release after the read, or raise RateLimitError."""
        quota = self.get_quota(address)
        await acquire_capacity(quota.reads, byte_count, "reads")
        try:
            async with asyncio.timeout(READ_QUEUE_TIMEOUT_SECONDS):
                await quota.concurrent_reads.acquire()
        except TimeoutError:
            read_count = self.settings.address_concurrent_reads
            raise create_limit_error(f"{read_count} concurrent reads") from None
        return quota.concurrent_reads


class ReadLimitMiddleware:
    """Refuse a read before its parameters are parsed."""

    def __init__(self, app: ASGIApp, limits: AddressLimits) -> None:
        self._app = app
        self._limits = limits

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or get_route_path(scope) not in READ_PATHS:
            await self._app(scope, receive, send)
            return
        request = Request(scope)
        try:
            address = get_client_address(request)
            semaphore = await self._limits.start_read(address, len(scope["query_string"]))
        except RateLimitError as error:
            await asyncio.sleep(REFUSAL_DELAY_SECONDS)
            response = await handle_error(request, error)
            await response(scope, receive, send)
            return
        try:
            await self._app(scope, receive, send)
        finally:
            semaphore.release()


def get_route_path(scope: Scope) -> str:
    path: str = scope["path"]
    return path.removeprefix(scope.get("root_path", ""))


def get_client_address(connection: HTTPConnection) -> str:
    """uvicorn takes the address from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS."""
    return normalize_address(connection.client.host if connection.client else "")


def create_limiter(rate_per_minute: int) -> AsyncLimiter:
    return AsyncLimiter(rate_per_minute * BURST_SECONDS / 60, BURST_SECONDS)


async def acquire_capacity(limiter: AsyncLimiter, byte_count: int, operation_name: str) -> None:
    cost = min(1 + byte_count // BYTES_PER_COST_UNIT, MAX_COST)
    if not limiter.has_capacity(cost):
        raise create_limit_error(f"{limiter.max_rate:.0f} {operation_name} in {BURST_SECONDS} s")
    await limiter.acquire(cost)


def create_limit_error(description: str) -> RateLimitError:
    return RateLimitError(f"{description} per client address", RETRY_AFTER_SECONDS)
