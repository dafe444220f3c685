"""Run the job worker and its scheduler on the development services."""

import sys

from redis import RedisError

from dev.settings import DevSettings
from shorecall_server.jobs import create_celery_app
from shorecall_server.redis_client import create_redis_client


def main() -> None:
    settings = DevSettings()
    try:
        with create_redis_client(str(settings.redis_url)) as redis_client:
            redis_client.ping()
    except RedisError:
        address = f"{settings.redis_url.host}:{settings.redis_url.port}"
        sys.exit(
            f"Job worker not started. Redis is unavailable at {address}. Start it or set REDIS_URL."
        )

    create_celery_app(settings).worker_main(["--quiet", "worker", "--beat", "--pool=solo"])


if __name__ == "__main__":
    main()
