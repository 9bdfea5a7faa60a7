"""Credentials in the format of coturn's `use-auth-secret` option."""

import base64
import hmac
from datetime import datetime
from uuid import UUID

from django.conf import settings

from core.types import Row


def build_rtc_configuration(appointment_id: UUID, expires_at: datetime) -> Row:
    """Returns an RTCConfiguration. Without TURN_URLS it allows direct connections only."""
    if not settings.TURN_URLS:
        return {"ice_servers": [], "ice_transport_policy": "all"}
    username = f"{int(expires_at.timestamp())}:{appointment_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    server = {
        "urls": settings.TURN_URLS,
        "username": username,
        "credential": base64.b64encode(digest).decode(),
    }
    policy = "relay" if settings.TURN_RELAY_ONLY else "all"
    return {"ice_servers": [server], "ice_transport_policy": policy}
