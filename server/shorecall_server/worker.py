"""The entry point of `celery --app shorecall_server.worker`."""

from shorecall_server.jobs import create_celery_app
from shorecall_server.settings import Settings

app = create_celery_app(Settings())
