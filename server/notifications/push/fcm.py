"""Firebase Cloud Messaging, HTTP v1, authorised with a service account."""

import json
import time
from datetime import timedelta
from pathlib import Path

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from core.types import Row
from notifications.push.interface import (
    PUSH_TIMEOUT_SECONDS,
    DeadTokenError,
    PushMessage,
    RetryableSendError,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_RENEWAL_MARGIN_SECONDS = 60
FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
DEAD_TOKEN_CODES = {"UNREGISTERED", "INVALID_ARGUMENT"}
MIN_QUOTA_DELAY_SECONDS = 60
ANDROID_CHANNEL_ID = "messages"


def build_payload(token: str, message: PushMessage) -> Row:
    ttl_seconds = max(0, int((message.expires_at - timezone.now()).total_seconds()))
    return {
        "message": {
            "token": token,
            "notification": {"title": message.title, "body": message.body},
            "data": message.data,
            "android": {
                "priority": "HIGH",
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
            },
        }
    }


def is_dead_token_response(response: httpx.Response) -> bool:
    """A malformed request also gives INVALID_ARGUMENT, but with a detail of another type."""
    if response.status_code not in (400, 404):
        return False
    details = response.json()["error"].get("details", [])
    return bool(details) and all(
        detail["@type"] == FCM_ERROR_TYPE and detail["errorCode"] in DEAD_TOKEN_CODES
        for detail in details
    )


def get_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("Retry-After", "")
    if retry_after.isdecimal():
        return timedelta(seconds=int(retry_after))
    return timedelta(seconds=MIN_QUOTA_DELAY_SECONDS if response.status_code == 429 else 0)


class FcmSender:
    def __init__(self) -> None:
        self.account = json.loads(Path(settings.FCM_CREDENTIALS_FILE).read_bytes())
        self.client = httpx.Client(base_url=settings.FCM_URL, timeout=PUSH_TIMEOUT_SECONDS)
        self.access_token = ""
        self.token_renewal_time = 0.0

    def get_access_token(self) -> str:
        now = int(time.time())
        if now < self.token_renewal_time:
            return self.access_token
        claims = {
            "iss": self.account["client_email"],
            "aud": self.account["token_uri"],
            "scope": OAUTH_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        key = jwt.Key.load(self.account["private_key"], "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, key, headers={"kid": self.account["private_key_id"]}),
        }
        grant = self.client.post(self.account["token_uri"], data=form).raise_for_status().json()
        self.access_token = str(grant["access_token"])
        self.token_renewal_time = now + grant["expires_in"] - TOKEN_RENEWAL_MARGIN_SECONDS
        return self.access_token

    def send_message(self, token: str, message: PushMessage) -> None:
        try:
            response = self.client.post(
                f"/v1/projects/{self.account['project_id']}/messages:send",
                headers={"Authorization": f"Bearer {self.get_access_token()}"},
                json=build_payload(token, message),
            )
        except httpx.HTTPError as error:
            raise RetryableSendError(f"FCM request failed: {error!r}") from error
        if response.is_success:
            return
        if is_dead_token_response(response):
            raise DeadTokenError
        if response.status_code == 401:
            self.token_renewal_time = 0
        raise RetryableSendError(f"FCM status={response.status_code}", get_retry_delay(response))
