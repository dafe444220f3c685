from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from shorecall_server import health
from shorecall_server.address_limits import AddressLimits, RequestLimitMiddleware
from shorecall_server.database import create_database_engine
from shorecall_server.errors import add_error_handler
from shorecall_server.live import endpoints as live_endpoints
from shorecall_server.live.channel import open_report_channel
from shorecall_server.live.hub import LiveHub
from shorecall_server.log_redaction import configure_log_redaction
from shorecall_server.openapi import ShorecallApi
from shorecall_server.read_database import create_read_engine
from shorecall_server.redis_client import create_redis_client
from shorecall_server.reports import endpoints as report_endpoints
from shorecall_server.settings import Settings

MAX_BODY_BYTES = 4096


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application. If `settings` is None, read them from the environment."""
    settings = settings or Settings()
    configure_log_redaction()

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(str(settings.database_url))
        read_engine = create_read_engine(str(settings.database_url))
        live_hub = LiveHub()
        with create_redis_client(str(settings.redis_url)) as redis_client:
            async with open_report_channel(settings, live_hub) as report_channel:
                yield {
                    "engine": engine,
                    "read_engine": read_engine,
                    "redis_client": redis_client,
                    "live_hub": live_hub,
                    "report_channel": report_channel,
                }
        engine.dispose()
        await read_engine.dispose()

    app = ShorecallApi(
        title="Shorecall API", version=version("shorecall-server"), lifespan=manage_connections
    )
    app.state.settings = settings
    app.state.address_limits = AddressLimits(settings)
    add_error_handler(app)
    app.add_middleware(RequestLimitMiddleware, limits=app.state.address_limits)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST"],
            expose_headers=["Date", "Retry-After"],
        )
    app.include_router(report_endpoints.router)
    app.include_router(live_endpoints.router)
    app.include_router(health.router)
    return app
