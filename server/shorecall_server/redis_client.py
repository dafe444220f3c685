from redis import Redis
from redis.asyncio import Redis as AsyncRedis
from redis.asyncio.retry import Retry as AsyncRetry
from redis.backoff import NoBackoff
from redis.retry import Retry

TIMEOUT_SECONDS = 0.5


def create_redis_client(redis_url: str) -> Redis:
    """Create a client that fails after TIMEOUT_SECONDS and does not retry."""
    return Redis.from_url(
        redis_url,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def create_async_redis_client(redis_url: str) -> AsyncRedis:
    """Create the asyncio equivalent of `create_redis_client`."""
    return AsyncRedis.from_url(
        redis_url,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        retry=AsyncRetry(NoBackoff(), retries=0),
    )
