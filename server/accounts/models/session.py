from datetime import datetime

from django.db import models
from django.utils import timezone

from accounts.models.user import User
from core.models import UuidModel


class PushPlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


class AuthSessionQuerySet(models.QuerySet["AuthSession"]):
    def filter_signed_in(self, now: datetime) -> "AuthSessionQuerySet":
        """Equals `filter_live`, without its join, for a practice that is known to be connected."""
        return self.filter(revoked_at=None, expires_at__gt=now, user__is_active=True)

    def filter_live(self, now: datetime | None = None) -> "AuthSessionQuerySet":
        return self.filter_signed_in(now or timezone.now()).filter(user__practice__connected=True)


class AuthSession(UuidModel):
    """One signed-in device. Its id is a claim in both tokens."""

    user = models.ForeignKey(User, models.PROTECT, related_name="sessions")
    device_name = models.CharField(max_length=100, blank=True)
    refresh_generation = models.PositiveIntegerField(default=0)
    push_token = models.CharField(max_length=1024, blank=True)
    push_platform = models.CharField(max_length=8, choices=PushPlatform, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True)

    objects = AuthSessionQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["push_token"],
                condition=~models.Q(push_token=""),
                name="push_token_on_one_session",
            )
        ]
