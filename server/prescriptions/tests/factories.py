import factory
from factory.django import DjangoModelFactory

from prescriptions.models import RepeatRequest, RepeatRequestItem, RepeatStatus
from records.tests.factories import MedicationFactory
from test.factories import PatientFactory


class RepeatRequestFactory(DjangoModelFactory):
    class Meta:
        model = RepeatRequest

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    requested_by = factory.SelfAttribute("patient.user")


class RepeatItemFactory(DjangoModelFactory):
    """Creates a request with this one item, unless `request` is given."""

    class Meta:
        model = RepeatRequestItem

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    status = RepeatStatus.SUBMITTED
    request = factory.SubFactory(
        RepeatRequestFactory,
        patient=factory.SelfAttribute("..patient"),
        status=factory.SelfAttribute("..status"),
    )
    medication = factory.SubFactory(MedicationFactory, patient=factory.SelfAttribute("..patient"))
    name = requested_name = factory.SelfAttribute("medication.name")
    dose = requested_dose = factory.SelfAttribute("medication.dose")
    blocks_medication = factory.LazyAttribute(lambda item: item.status in ("submitted", "approved"))
