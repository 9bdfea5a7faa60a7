from datetime import date

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import Role
from records.models import EntryKind, EntryStatus, Medication, RecordEntry
from test.factories import PatientFactory, UserFactory


class VersionedFactory(DjangoModelFactory):
    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    updated_by = factory.SubFactory(
        UserFactory, role=Role.GP, practice=factory.SelfAttribute("..practice")
    )


class MedicationFactory(VersionedFactory):
    class Meta:
        model = Medication

    name = "Metformin 500 mg"
    dose = "1 tablet twice a day"
    repeatable = True


class DraftFactory(VersionedFactory):
    class Meta:
        model = RecordEntry

    kind = EntryKind.EPISODE
    title = "Type 2 diabetes"
    date = date(2020, 3, 2)


class PublishedEntryFactory(DraftFactory):
    status = EntryStatus.PUBLISHED
    published_by = factory.SelfAttribute("updated_by")
    published_at = factory.LazyFunction(timezone.now)


def build_content(**fields):
    return {"title": "Asthma", "date": "2021-05-04"} | fields
