"""What delivery needs from a push channel. `settings.PUSH_SENDERS` names the implementations."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

PUSH_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class PushMessage:
    """Generic text and opaque ids: no medical content and no names."""

    title: str
    body: str
    data: dict[str, str]
    # A repeated delivery with the same id replaces the first one on the device.
    collapse_id: str
    expires_at: datetime


class DeadTokenError(Exception):
    """The token will never work again."""


class RetryableSendError(Exception):
    def __init__(self, message: str, min_delay: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.min_delay = min_delay


class PushSender(Protocol):
    def send_message(self, token: str, message: PushMessage) -> None:
        """Raises DeadTokenError or RetryableSendError."""


@cache
def load_sender(class_path: str) -> PushSender:
    """One instance for each process, because it keeps a connection and a credential."""
    sender: PushSender = import_string(class_path)()
    return sender


def get_push_sender(platform: str) -> PushSender:
    return load_sender(settings.PUSH_SENDERS[platform])
