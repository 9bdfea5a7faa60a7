"""Decides on the event loop, in memory, whether and when a call gets a thread."""

import asyncio
import time
from collections import Counter, OrderedDict
from collections.abc import AsyncIterator, Hashable, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from weakref import WeakValueDictionary

from django.conf import settings

from core import limits
from core.errors import RateLimitedError, ServiceUnavailableError

MAX_BUCKET_COUNT = 5000


class TokenBucket:
    __slots__ = ("capacity", "refill_rate", "refill_time", "token_count")

    def __init__(self, refill_rate: float, capacity: float) -> None:
        self.refill_rate = refill_rate
        self.capacity = capacity
        self.token_count = capacity
        self.refill_time = time.monotonic()

    def take_token(self) -> bool:
        now = time.monotonic()
        refill_count = (now - self.refill_time) * self.refill_rate
        self.token_count = min(self.capacity, self.token_count + refill_count)
        self.refill_time = now
        if self.token_count < 1:
            return False
        self.token_count -= 1
        return True


class CallRateLimiter:
    """Keeps a token bucket for each of the MAX_BUCKET_COUNT most recent callers."""

    def __init__(self) -> None:
        self.buckets: OrderedDict[Hashable, TokenBucket] = OrderedDict()

    def count_call(self, caller: Hashable) -> None:
        bucket = self.buckets.pop(caller, None)
        bucket = bucket or TokenBucket(limits.CALLS_PER_SECOND, limits.CALL_BURST_COUNT)
        self.buckets[caller] = bucket
        if len(self.buckets) > MAX_BUCKET_COUNT:
            self.buckets.popitem(last=False)
        if not bucket.take_token():
            raise RateLimitedError(f"caller exceeds CALLS_PER_SECOND={limits.CALLS_PER_SECOND}")


class ConcurrencyLimiter:
    """Refuses work past `max_caller_count` at a time for one caller, or `max_count` for all."""

    def __init__(self, name: str, max_caller_count: int, max_count: float = float("inf")) -> None:
        self.name = name
        self.max_caller_count = max_caller_count
        self.max_count = max_count
        self.counts: Counter[Hashable] = Counter()
        self.total_count = 0

    @contextmanager
    def reserve_capacity(self, caller: Hashable) -> Iterator[None]:
        if self.counts[caller] >= self.max_caller_count:
            raise RateLimitedError(f"{self.name} exceed max_caller_count={self.max_caller_count}")
        if self.total_count >= self.max_count:
            raise ServiceUnavailableError(f"{self.name} exceed max_count={self.max_count}")
        self.counts[caller] += 1
        self.total_count += 1
        try:
            yield
        finally:
            self.total_count -= 1
            self.counts[caller] -= 1
            if not self.counts[caller]:
                del self.counts[caller]


class ThreadScheduler:
    """Queues calls for a pool of `thread_count` threads.

    A caller gets at most half of the threads. Its other calls wait in a queue of its own.
    """

    def __init__(
        self, thread_count: int, timeout_seconds: float = settings.THREAD_WAIT_TIMEOUT_SECONDS
    ) -> None:
        self.timeout_seconds = timeout_seconds
        self.caller_thread_count = thread_count // 2
        self.pool_semaphore = asyncio.Semaphore(thread_count)
        self.caller_semaphores: WeakValueDictionary[Hashable, asyncio.Semaphore] = (
            WeakValueDictionary()
        )

    @asynccontextmanager
    async def reserve_thread(self, caller: Hashable) -> AsyncIterator[None]:
        caller_semaphore = self.caller_semaphores.setdefault(
            caller, asyncio.Semaphore(self.caller_thread_count)
        )
        async with AsyncExitStack() as reservations:
            try:
                async with asyncio.timeout(self.timeout_seconds):
                    await reservations.enter_async_context(caller_semaphore)
                    await reservations.enter_async_context(self.pool_semaphore)
            except TimeoutError as error:
                raise ServiceUnavailableError(
                    f"no thread was free within timeout_seconds={self.timeout_seconds}"
                ) from error
            yield
