from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models.functions import Concat, Upper
from django.utils import timezone

from accounts.models.practice import Practice
from accounts.models.user import User
from accounts.search.keys import build_search_keys, build_sort_name
from core.models import UuidModel

# Spreadsheets drop leading zeros, so 00123 and 123 are the same number.
CANONICAL_NUMBER = Upper(
    models.Func(
        "patient_number", models.Value("0"), function="LTRIM", output_field=models.CharField()
    )
)


def build_full_name(patient_path: str) -> Concat:
    """Returns `Patient.full_name` as a query expression."""
    return Concat(f"{patient_path}given_name", models.Value(" "), f"{patient_path}family_name")


# In a query on Patient, and in one on a model that refers to it.
FULL_NAME = build_full_name("")
PATIENT_NAME = build_full_name("patient__")
# save(update_fields=...) and upserts must name these when a name, birth date or number changes.
DERIVED_FIELDS = ["sort_name", "search_keys"]


def to_canonical_number(patient_number: str) -> str:
    """The value of CANONICAL_NUMBER."""
    return patient_number.lstrip("0").upper()


class SortNameField(models.TextField):
    """Derived in pre_save(), which bulk_create() also calls."""

    def pre_save(self, patient: Any, add: bool) -> str:
        return build_sort_name(patient.given_name, patient.family_name)


class SearchKeysField(ArrayField):
    """Derived in pre_save(), which bulk_create() also calls."""

    def pre_save(self, patient: Any, add: bool) -> list[str]:
        return build_search_keys(patient.full_name, patient.birth_date, patient.patient_number)

    def get_db_prep_save(self, value: Any, connection: Any) -> Any:
        """Adapting the keys one by one is slow in an import. No key holds a character to escape."""
        if isinstance(value, list) and value:
            return '{"' + '","'.join(value) + '"}'
        return super().get_db_prep_save(value, connection)


class Patient(UuidModel):
    practice = models.ForeignKey(Practice, models.PROTECT, related_name="patients", db_index=False)
    # A child has a record and no account.
    user = models.OneToOneField(User, models.PROTECT, null=True, related_name="patient")
    given_name = models.CharField(max_length=100)
    family_name = models.CharField(max_length=100)
    birth_date = models.DateField()
    patient_number = models.CharField(max_length=32, blank=True)
    phone = models.CharField(max_length=20, blank=True)
    email = models.EmailField(blank=True)
    pharmacy_name = models.CharField(max_length=100, blank=True)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)
    sort_name = SortNameField(db_collation="C", default="")
    search_keys = SearchKeysField(models.TextField(), default=list)

    class Meta:
        indexes = [
            models.Index(fields=["practice", "birth_date"], name="patient_birth_date"),
            models.Index(fields=["practice", "sort_name", "id"], name="patient_sort_name"),
            models.Index(
                fields=["practice"], condition=models.Q(user=None), name="patient_without_user"
            ),
            # Every search would scan the pending list that fastupdate keeps.
            GinIndex(fields=["practice", "search_keys"], name="patient_search", fastupdate=False),
        ]
        constraints = [
            models.UniqueConstraint(
                "practice",
                CANONICAL_NUMBER,
                condition=~models.Q(patient_number=""),
                name="patient_number_unique_in_practice",
            )
        ]

    @property
    def full_name(self) -> str:
        return f"{self.given_name} {self.family_name}"


class PatientOwnedModel(UuidModel):
    """The two columns on which `accounts.access` decides. Subclasses declare their own indexes."""

    practice = models.ForeignKey(Practice, models.PROTECT, related_name="+", db_index=False)
    patient = models.ForeignKey(Patient, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True
