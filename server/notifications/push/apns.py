"""Apple Push Notification service, over HTTP/2 with a provider token."""

import time
from datetime import timedelta
from pathlib import Path

import httpx
import jwt
from django.conf import settings

from notifications.push.interface import (
    PUSH_TIMEOUT_SECONDS,
    DeadTokenError,
    PushMessage,
    RetryableSendError,
)

# APNs refuses a provider token that is older than 60 minutes or renewed within 20.
TOKEN_LIFETIME_SECONDS = 40 * 60
DEAD_TOKEN_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}
SERVER_ERROR_DELAY = timedelta(minutes=15)


class ApnsSender:
    def __init__(self) -> None:
        self.key = jwt.Key.load(Path(settings.APNS_KEY_FILE).read_bytes(), "ES256")
        self.client = httpx.Client(
            base_url=settings.APNS_URL, http1=False, http2=True, timeout=PUSH_TIMEOUT_SECONDS
        )
        self.provider_token = ""
        self.token_renewal_time = 0

    def get_provider_token(self) -> str:
        now = int(time.time())
        if now >= self.token_renewal_time:
            claims = {"iss": settings.APNS_TEAM_ID, "iat": now}
            self.provider_token = jwt.encode(
                claims, self.key, headers={"kid": settings.APNS_KEY_ID}
            )
            self.token_renewal_time = now + TOKEN_LIFETIME_SECONDS
        return self.provider_token

    def send_message(self, token: str, message: PushMessage) -> None:
        headers = {
            "authorization": f"bearer {self.get_provider_token()}",
            "apns-topic": settings.APNS_TOPIC,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-collapse-id": message.collapse_id,
            "apns-expiration": str(int(message.expires_at.timestamp())),
        }
        alert = {"title": message.title, "body": message.body}
        payload = {"aps": {"alert": alert, "sound": "default"}, **message.data}
        try:
            response = self.client.post(f"/3/device/{token}", headers=headers, json=payload)
        except httpx.HTTPError as error:
            raise RetryableSendError(f"APNs request failed: {error!r}") from error
        if response.is_success:
            return
        if response.is_server_error:
            raise RetryableSendError(f"APNs status={response.status_code}", SERVER_ERROR_DELAY)
        reason = response.json()["reason"]
        if reason in DEAD_TOKEN_REASONS:
            raise DeadTokenError
        if reason == "ExpiredProviderToken":
            self.token_renewal_time = 0
        raise RetryableSendError(f"APNs status={response.status_code} reason={reason}")
