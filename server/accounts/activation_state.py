"""Query annotations that tell staff how far a person is with activating their account."""

from datetime import datetime
from typing import Any

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import models
from django.db.models import Case, F, Q, Value, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import CodeStatus


class ActivationState(models.TextChoices):
    NOT_INVITED = "notInvited"
    PENDING = CodeStatus.PENDING.value
    LOCKED = CodeStatus.LOCKED.value
    EXPIRED = CodeStatus.EXPIRED.value
    ACTIVATED = "activated"


def build_activation_annotations(
    user_path: str = "", now: datetime | None = None
) -> dict[str, Any]:
    """Returns ActivationStatusSerializer's fields. `user_path` is "user__" on Patient.

    `code_status` describes an unused code, which for an activated user is a password reset.
    """
    code_path = f"{user_path}activation_code__"
    is_overdue = Q(
        **{
            f"{code_path}status": CodeStatus.PENDING,
            f"{code_path}expires_at__lte": now or timezone.now(),
        }
    )
    code_status = Case(
        When(is_overdue, then=Value(CodeStatus.EXPIRED)), default=F(f"{code_path}status")
    )
    has_no_password = Q(**{f"{user_path}password__isnull": True}) | Q(
        **{f"{user_path}password__startswith": UNUSABLE_PASSWORD_PREFIX}
    )
    return {
        "activation_state": Case(
            When(has_no_password, then=Coalesce(code_status, Value(ActivationState.NOT_INVITED))),
            default=Value(ActivationState.ACTIVATED),
        ),
        "code_status": code_status,
        "code_expires_at": F(f"{code_path}expires_at"),
    }
