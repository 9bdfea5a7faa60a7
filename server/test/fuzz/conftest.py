import pytest

from core.redis import redis_breaker


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    """Rate limits pass without Redis. A refusal would hide the code behind it."""
    monkeypatch.setattr(redis_breaker, "run_command", lambda command: 0)
