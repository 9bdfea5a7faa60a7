import logging
import time
from dataclasses import dataclass

from redis import RedisError

from core.errors import RateLimitedError
from core.redis import build_redis_key, get_redis

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


def enforce_rate_limit(limit: RateLimit, subject: object) -> None:
    """Counts one call by `subject` in the current fixed window, and raises past `max_count`.

    Calls pass while Redis is unavailable, so counts that guard credentials belong in PostgreSQL.
    """
    window_index = int(time.time()) // limit.window_seconds
    key = build_redis_key(f"rate:{limit.name}:{subject}:{window_index}")
    pipeline = get_redis().pipeline()
    pipeline.incr(key)
    pipeline.expire(key, limit.window_seconds)
    try:
        call_count, _ = pipeline.execute()
    except RedisError as error:
        logger.warning("Rate limit %s is not enforced: %s", limit.name, error)
        return
    if call_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} exceeds max_count={limit.max_count} "
            f"in window_seconds={limit.window_seconds}"
        )
