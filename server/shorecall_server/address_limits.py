"""Per-address limits on requests and WebSockets, in each worker's memory, without Redis."""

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
QUEUE_TIMEOUT_SECONDS = 5
RETRY_AFTER_SECONDS = 5


class RequestQuota:
    """The concurrency and the optional rate limit of one address's reads or writes."""

    def __init__(
        self, operation_name: str, max_concurrency: int, limiter: AsyncLimiter | None = None
    ) -> None:
        self._operation_name = operation_name
        self._limiter = limiter
        self._max_concurrency = max_concurrency
        self._semaphore = asyncio.Semaphore(max_concurrency)

    async def start_request(self, byte_count: int) -> None:
        """Wait until the request may run, or raise RateLimitError."""
        if self._limiter:
            await acquire_capacity(self._limiter, byte_count, self._operation_name)
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            description = f"{self._max_concurrency} concurrent {self._operation_name}"
            raise create_limit_error(description) from None

    def finish_request(self) -> None:
        self._semaphore.release()


class AddressQuota:
    def __init__(self, settings: Settings) -> None:
        self.reads = RequestQuota(
            "reads",
            settings.address_concurrent_reads,
            create_limiter(settings.address_reads_per_minute),
        )
        # The writes of an address lock the same counter row, and each waiter holds a connection.
        # They have no limiter, which a flood would exhaust for the riders who share the address.
        self.writes = RequestQuota("writes", settings.address_concurrent_writes)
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


class RequestLimitMiddleware:
    """Refuse a read or a write before its parameters are parsed."""

    def __init__(self, app: ASGIApp, limits: AddressLimits) -> None:
        self._app = app
        self._limits = limits

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        quota = self._find_quota(scope)
        if quota is None:
            await self._app(scope, receive, send)
            return
        try:
            await quota.start_request(len(scope["query_string"]))
        except RateLimitError as error:
            await asyncio.sleep(REFUSAL_DELAY_SECONDS)
            response = await handle_error(Request(scope), error)
            await response(scope, receive, send)
            return
        try:
            await self._app(scope, receive, send)
        finally:
            quota.finish_request()

    def _find_quota(self, scope: Scope) -> RequestQuota | None:
        is_write = scope.get("method") == "POST"
        is_read = scope.get("method") == "GET" and get_route_path(scope) in READ_PATHS
        if not (is_write or is_read):
            return None
        quota = self._limits.get_quota(get_client_network(HTTPConnection(scope)))
        return quota.writes if is_write else quota.reads


def get_route_path(scope: Scope) -> str:
    path: str = scope["path"]
    return path.removeprefix(scope.get("root_path", ""))


def get_client_address(connection: HTTPConnection) -> str:
    """uvicorn takes the address from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS."""
    return connection.client.host if connection.client else ""


def get_client_network(connection: HTTPConnection) -> str:
    return normalize_address(get_client_address(connection))


def create_limiter(rate_per_minute: int) -> AsyncLimiter:
    return AsyncLimiter(rate_per_minute * BURST_SECONDS / 60, BURST_SECONDS)


async def acquire_capacity(limiter: AsyncLimiter, byte_count: int, operation_name: str) -> None:
    cost = min(1 + byte_count // BYTES_PER_COST_UNIT, MAX_COST)
    if not limiter.has_capacity(cost):
        raise create_limit_error(f"{limiter.max_rate:.0f} {operation_name} in {BURST_SECONDS} s")
    await limiter.acquire(cost)


def create_limit_error(description: str) -> RateLimitError:
    return RateLimitError(f"{description} per client address", RETRY_AFTER_SECONDS)
