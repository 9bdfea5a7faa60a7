from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import models
from django.utils import timezone

from accounts.models.practice import Practice
from core.models import UuidModel

HAS_NO_PASSWORD = models.Q(password__startswith=UNUSABLE_PASSWORD_PREFIX)


class Role(models.TextChoices):
    PATIENT = "patient"
    ASSISTANT = "assistant"
    GP = "gp"
    ADMIN = "admin"


class Language(models.TextChoices):
    ENGLISH = "en"
    DUTCH = "nl"


class User(UuidModel, AbstractBaseUser):
    practice = models.ForeignKey(Practice, models.PROTECT, related_name="users")
    # Lower case, and unique across practices because sign-in does not name the practice.
    username = models.CharField(max_length=64, unique=True)
    role = models.CharField(max_length=16, choices=Role)
    display_name = models.CharField(max_length=201)
    language = models.CharField(max_length=2, choices=Language, default=Language.DUTCH)
    notifications_enabled = models.BooleanField(default=True)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "username"

    class Meta:
        indexes = [
            models.Index(fields=["practice", "role"], name="user_practice_role"),
            models.Index(
                fields=["practice"], condition=HAS_NO_PASSWORD, name="user_without_password"
            ),
        ]
