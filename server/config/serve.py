"""Runs the server: `python -m config.serve`.

uvicorn reads WEB_CONCURRENCY (worker count) and FORWARDED_ALLOW_IPS (trusted proxies) itself.
"""

import os

import uvicorn

from core.limits import MAX_JSON_BYTES

if __name__ == "__main__":
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("HOST", "127.0.0.1"),
        port=int(os.environ.get("PORT", "8000")),
        http="core.http_protocol:HeaderTimeoutProtocol",
        # The access log would contain query strings, such as searches for a patient's name.
        access_log=False,
        # uvicorn's records then reach the handler in settings.LOGGING.
        log_config=None,
        log_level="warning",
        server_header=False,
        timeout_graceful_shutdown=5,
        timeout_keep_alive=75,
        timeout_worker_healthcheck=30,
        ws_max_size=MAX_JSON_BYTES,
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
    )
