"""Socket.IO in front of Django, which runs as WSGI in a bounded thread pool."""

from typing import Any, cast

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

django_application = get_wsgi_application()

# These modules import models, so they load after Django's set-up.
from accounts.token_sessions import find_session_id  # noqa: E402
from core.http_limits import HttpLimitMiddleware  # noqa: E402
from realtime.frame_limits import FrameLimitMiddleware  # noqa: E402
from realtime.server import RealtimeServer  # noqa: E402

http_application = WSGIMiddleware(cast(Any, django_application), workers=settings.HTTP_THREAD_COUNT)
realtime_server = RealtimeServer()

application = FrameLimitMiddleware(
    socketio.ASGIApp(
        realtime_server.socket_server,
        HttpLimitMiddleware(http_application, find_session_id),
        on_startup=realtime_server.start,
        on_shutdown=realtime_server.stop,
    )
)
