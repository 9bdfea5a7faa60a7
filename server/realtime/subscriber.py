"""Receives the batches that `core.events` publishes, and delivers their messages in order."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

import orjson
from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis

from core.events import get_event_channel
from core.types import Row

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5


async def receive_messages(
    on_subscribed: Callable[[], Awaitable[None]], on_message: Callable[[Row], Awaitable[None]]
) -> None:
    client = Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=settings.REDIS_TIMEOUT_SECONDS,
        socket_timeout=PING_INTERVAL_SECONDS,
    )
    async with client, client.pubsub() as subscription:
        await subscription.subscribe(get_event_channel())
        is_awaiting_pong = False
        while True:
            reply = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if reply is None and is_awaiting_pong:
                raise TimeoutError(f"no reply in PING_INTERVAL_SECONDS={PING_INTERVAL_SECONDS}")
            is_awaiting_pong = reply is None
            if reply is None:
                await subscription.ping()
            elif reply["type"] == "subscribe":
                await on_subscribed()
            elif reply["type"] == "message":
                for message in orjson.loads(reply["data"]):
                    await on_message(message)


async def run_subscriber(
    on_subscribed: Callable[[], Awaitable[None]], on_message: Callable[[Row], Awaitable[None]]
) -> None:
    """Stays subscribed until cancelled. `on_subscribed` runs again after each interruption."""
    while True:
        try:
            await receive_messages(on_subscribed, on_message)
        except (RedisError, OSError) as error:
            logger.warning("Event subscription was interrupted: %s", error)
        except Exception:
            logger.exception("Event subscription failed")
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
