import time

from core import admission
from core.admission import CallRateLimiter, TokenBucket


def drain_bucket(bucket):
    return sum(bucket.take_token() for _ in range(100))


def test_bucket_refills_at_its_rate_up_to_its_capacity(monkeypatch):
    monkeypatch.setattr(time, "monotonic", lambda: 0)
    bucket = TokenBucket(refill_rate=2, capacity=10)
    token_counts = []

    for now in (0, 3, 1000):
        monkeypatch.setattr(time, "monotonic", lambda now=now: now)
        token_counts.append(drain_bucket(bucket))

    assert token_counts == [10, 6, 10]


def test_limiter_evicts_the_least_recent_caller(monkeypatch):
    monkeypatch.setattr(admission, "MAX_BUCKET_COUNT", 2)
    limiter = CallRateLimiter()

    for caller in "abac":
        limiter.count_call(caller)

    assert list(limiter.buckets) == ["a", "c"]
