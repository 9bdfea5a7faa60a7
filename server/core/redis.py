import logging
import time
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from django.conf import settings
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

CIRCUIT_OPEN_SECONDS = 3


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        socket_timeout=settings.REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=settings.REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def build_redis_key(name: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}{name}"


class RedisCircuitBreaker:
    """Skips Redis after a failure, so that an outage does not cost every call a timeout."""

    def __init__(self) -> None:
        self.retry_time = 0.0

    def run_command(self, command: Callable[[Redis], ResultT]) -> ResultT | None:
        """Returns None if Redis is unavailable."""
        if time.monotonic() < self.retry_time:
            return None
        try:
            return command(get_redis())
        except RedisError as error:
            logger.warning("Redis is unavailable: %s", type(error).__name__)
            self.retry_time = time.monotonic() + CIRCUIT_OPEN_SECONDS
            # The idle connections may be broken too, and each would cost another timeout.
            get_redis().connection_pool.disconnect(inuse_connections=False)
            return None


redis_breaker = RedisCircuitBreaker()
