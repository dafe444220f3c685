"""The periodic jobs, which Celery beat schedules through Redis."""

import logging
from datetime import UTC, datetime

from celery import Celery

from shorecall_server.database import create_database_engine
from shorecall_server.reports import service
from shorecall_server.settings import Settings

CLEANUP_TASK_NAME = "delete_expired_rows"
CLEANUP_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("shorecall", broker=str(settings.redis_url), set_as_current=False)
    app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        # The job is idempotent, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            CLEANUP_TASK_NAME: {
                "task": CLEANUP_TASK_NAME,
                "schedule": CLEANUP_INTERVAL_SECONDS,
                # Makes the job due at startup, so that a restart does not postpone it.
                "last_run_at": datetime.fromtimestamp(0, UTC),
                "options": {"expires": CLEANUP_INTERVAL_SECONDS},
            }
        },
    )

    @app.task(name=CLEANUP_TASK_NAME, shared=False)
    def delete_expired_rows() -> None:
        engine = create_database_engine(str(settings.database_url))
        try:
            logger.info("Deleted %d expired rows.", service.delete_expired_rows(engine))
        finally:
            engine.dispose()

    return app
