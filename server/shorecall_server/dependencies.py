"""Route dependencies for the resources that the application's lifespan owns."""

from typing import Annotated

from fastapi import Depends, Request
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.ext.asyncio import AsyncEngine

from shorecall_server.settings import Settings


async def get_engine(request: Request) -> Engine:
    engine: Engine = request.state.engine
    return engine


async def get_read_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.state.read_engine
    return engine


async def get_redis_client(request: Request) -> Redis:
    redis_client: Redis = request.state.redis_client
    return redis_client


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
EngineDependency = Annotated[Engine, Depends(get_engine)]
ReadEngineDependency = Annotated[AsyncEngine, Depends(get_read_engine)]
RedisDependency = Annotated[Redis, Depends(get_redis_client)]
