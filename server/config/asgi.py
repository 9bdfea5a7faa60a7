"""Socket.IO in front of Django, whose views run in a bounded thread pool."""

import gc
import os

import django
import socketio
from django.conf import settings
from django.urls import resolve

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# These modules import models, so they load after Django's set-up.
from accounts.actors import find_session_id  # noqa: E402
from core.http_handler import ThreadedHandler  # noqa: E402
from core.http_limits import LIVENESS_PATH, HttpLimitMiddleware  # noqa: E402
from core.memory import configure_allocator  # noqa: E402
from realtime.frame_limits import FrameLimitMiddleware  # noqa: E402
from realtime.server import RealtimeServer  # noqa: E402

configure_allocator()

http_application = ThreadedHandler(settings.HTTP_THREAD_COUNT)
realtime_server = RealtimeServer()

application = FrameLimitMiddleware(
    socketio.ASGIApp(
        realtime_server.socket_server,
        HttpLimitMiddleware(http_application, find_session_id),
        on_startup=realtime_server.start,
        on_shutdown=realtime_server.stop,
    )
)

# Imports every view. Freezing then keeps all modules out of the garbage collector's full scans,
# each of which would pause the worker.
resolve(LIVENESS_PATH)
gc.collect()
gc.freeze()
# Open sockets keep replacing their tasks and timers, so the young generation is large and a scan
# of it takes tens of milliseconds. At the default threshold of 700, any short burst starts one.
gc.set_threshold(10_000)
