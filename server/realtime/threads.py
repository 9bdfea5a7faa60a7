import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

from django.conf import settings
from django.db import close_old_connections

ResultT = TypeVar("ResultT")

executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")


async def run_in_thread(function: Callable[..., ResultT], *args: Any) -> ResultT:
    """Runs ORM code off the event loop, and returns its connection to the pool afterwards."""

    def call_function() -> ResultT:
        try:
            return function(*args)
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(executor, call_function)
