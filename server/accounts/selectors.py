from django.db.models import F, Q

from accounts.actors import Actor
from accounts.models import AuthSession, Patient, Practice, User
from core.pagination import paginate_rows
from core.types import Row

USER_FIELDS = ["id", "username", "role", "display_name", "language", "notifications_enabled"]
PRACTICE_FIELDS = [
    "id",
    "name",
    "agb_code",
    "phone",
    "out_of_hours_phone",
    "address",
    "timezone",
    "opening_hours",
    "reply_time_working_days",
    "requires_second_factor",
]


def get_practice(actor: Actor) -> Row:
    return dict(Practice.objects.values(*PRACTICE_FIELDS).get(id=actor.practice_id))


def list_represented_patients(actor: Actor) -> list[Row]:
    """Returns the user's own record first, then the patients for whom they are a proxy."""
    rows = (
        Patient.objects.filter(id__in=actor.patient_ids)
        .order_by("birth_date", "id")
        .values("id", "given_name", "family_name", "birth_date", "pharmacy_name")
    )
    patients: list[Row] = [{**row, "is_self": row["id"] == actor.own_patient_id} for row in rows]
    return sorted(patients, key=lambda patient: not patient["is_self"])


def get_account(actor: Actor) -> Row:
    return {
        "user": User.objects.values(*USER_FIELDS).get(id=actor.user_id),
        "practice": get_practice(actor),
        "patients": list_represented_patients(actor),
    }


def list_devices(actor: Actor, cursor: str | None = None) -> Row:
    """Returns the user's live sessions: the caller's first, then the newest."""
    rows = (
        AuthSession.objects.filter_live()
        .filter(user_id=actor.user_id)
        .values(
            "id",
            "device_name",
            "created_at",
            last_active_at=F("refreshed_at"),
            is_current=Q(id=actor.session_id),
        )
    )
    return paginate_rows(rows, ["-is_current", "-created_at", "id"], cursor)
