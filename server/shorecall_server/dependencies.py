"""Route dependencies for the resources that the application's lifespan owns."""

from typing import Annotated

from fastapi import Depends, Request
from redis import Redis
from sqlalchemy import Engine


async def get_engine(request: Request) -> Engine:
    engine: Engine = request.state.engine
    return engine


async def get_redis_client(request: Request) -> Redis:
    redis_client: Redis = request.state.redis_client
    return redis_client


EngineDependency = Annotated[Engine, Depends(get_engine)]
RedisDependency = Annotated[Redis, Depends(get_redis_client)]
