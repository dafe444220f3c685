import logging
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, Response
from pydantic import BaseModel
from redis import Redis, RedisError
from sqlalchemy import Engine, select
from sqlalchemy.exc import SQLAlchemyError

from shorecall_server.dependencies import EngineDependency, RedisDependency

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])

ServiceStatus = Literal["ok", "unavailable"]


class Health(BaseModel):
    database: ServiceStatus
    redis: ServiceStatus


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": Health}})
def get_health(
    engine: EngineDependency, redis_client: RedisDependency, response: Response
) -> Health:
    """Report the status of MySQL and Redis. Only a MySQL failure results in status 503."""
    health = Health(database=check_database(engine), redis=check_redis(redis_client))
    if health.database == "unavailable":
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return health


def check_database(engine: Engine) -> ServiceStatus:
    try:
        with engine.connect() as connection:
            connection.execute(select(1))
    except SQLAlchemyError as error:
        logger.warning("MySQL health check failed: %s", error)
        return "unavailable"
    return "ok"


def check_redis(redis_client: Redis) -> ServiceStatus:
    try:
        redis_client.ping()
    except RedisError as error:
        logger.warning("Redis health check failed: %s", error)
        return "unavailable"
    return "ok"
