from django.db import models
from django.utils import timezone

from accounts.models.practice import Practice
from accounts.models.user import User
from core.models import UuidModel


class Patient(UuidModel):
    practice = models.ForeignKey(Practice, models.PROTECT, related_name="patients")
    # A child has a record and no account.
    user = models.OneToOneField(User, models.PROTECT, null=True, related_name="patient")
    given_name = models.CharField(max_length=100)
    family_name = models.CharField(max_length=100)
    birth_date = models.DateField()
    patient_number = models.CharField(max_length=32, blank=True)
    email = models.EmailField(blank=True)
    pharmacy_name = models.CharField(max_length=100, blank=True)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["practice", "patient_number"],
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
