import time
from dataclasses import dataclass

from redis import Redis

from core.errors import RateLimitedError
from core.redis import build_redis_key, redis_breaker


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

    def increment_count(redis: Redis) -> int:
        pipeline = redis.pipeline(transaction=False)
        pipeline.incr(key)
        pipeline.expire(key, limit.window_seconds)
        return int(pipeline.execute()[0])

    call_count = redis_breaker.run_command(increment_count) or 0
    if call_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} exceeds max_count={limit.max_count} "
            f"in window_seconds={limit.window_seconds}"
        )
