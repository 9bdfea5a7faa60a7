from datetime import UTC, datetime

import pytest

from core.errors import RateLimitedError
from core.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("example", max_count=1, window_seconds=60)


@pytest.fixture(autouse=True)
def reach_limit(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 9, 0, tzinfo=UTC), tick=False)
    enforce_rate_limit(LIMIT, "first")


def test_limit_applies_to_each_subject_separately():
    enforce_rate_limit(LIMIT, "second")

    with pytest.raises(RateLimitedError):
        enforce_rate_limit(LIMIT, "first")


def test_next_window_allows_max_count_again(time_machine):
    time_machine.shift(60)

    enforce_rate_limit(LIMIT, "first")
    with pytest.raises(RateLimitedError):
        enforce_rate_limit(LIMIT, "first")
