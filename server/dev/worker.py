"""Run the job worker and its scheduler on the development services."""

import signal
import sys
from threading import Thread

from celery.beat import Service
from celery.signals import worker_ready
from redis import RedisError

from dev.settings import DevSettings
from shorecall_server.jobs import create_celery_app
from shorecall_server.redis_client import create_redis_client


def install_hangup_handler(**_signal_arguments: object) -> None:
    """Stop on SIGHUP. If stdout is not a terminal, Celery's own handler restarts the worker."""
    signal.signal(signal.SIGHUP, signal.getsignal(signal.SIGTERM))
    signal.pthread_sigmask(signal.SIG_UNBLOCK, {signal.SIGHUP})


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

    # A SIGHUP during startup stays pending until Celery's handler has been replaced.
    signal.pthread_sigmask(signal.SIG_BLOCK, {signal.SIGHUP})
    worker_ready.connect(install_hangup_handler)
    app = create_celery_app(settings)
    # With `--beat`, the scheduler runs in a forked process, whose first publication can fail.
    scheduler = Service(app, scheduler_cls=app.conf.beat_scheduler)
    Thread(target=scheduler.start, daemon=True).start()
    app.worker_main(["--quiet", "worker", "--pool=solo"])


if __name__ == "__main__":
    main()
