from datetime import datetime

from django.db import models
from django.utils import timezone

from accounts.models.patient import PatientOwnedModel
from accounts.models.user import User


class ProxyGrantQuerySet(models.QuerySet["ProxyGrant"]):
    def filter_live(self, now: datetime | None = None) -> "ProxyGrantQuerySet":
        is_unexpired = models.Q(expires_at=None) | models.Q(expires_at__gt=now or timezone.now())
        return self.filter(is_unexpired, revoked_at=None, patient__is_active=True)


class ProxyGrant(PatientOwnedModel):
    """Lets `user` act for `patient`."""

    class Relationship(models.TextChoices):
        PARENT = "parent"
        CARER = "carer"

    user = models.ForeignKey(User, models.PROTECT, related_name="proxy_grants")
    relationship = models.CharField(max_length=16, choices=Relationship)
    has_consent = models.BooleanField(default=False)
    granted_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(null=True)
    revoked_at = models.DateTimeField(null=True)

    objects = ProxyGrantQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["patient"], name="proxy_grant_patient")]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "patient"],
                condition=models.Q(revoked_at=None),
                name="proxy_grant_one_unrevoked",
            )
        ]
