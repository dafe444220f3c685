from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from shorecall_server import health
from shorecall_server.database import create_database_engine
from shorecall_server.redis_client import create_redis_client
from shorecall_server.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application. If `settings` is None, read them from the environment."""
    settings = settings or Settings()

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(str(settings.database_url))
        with create_redis_client(str(settings.redis_url)) as redis_client:
            yield {"engine": engine, "redis_client": redis_client}
        engine.dispose()

    app = FastAPI(
        title="Shorecall API", version=version("shorecall-server"), lifespan=manage_connections
    )
    app.include_router(health.router)
    return app
