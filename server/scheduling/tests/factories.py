from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import Role
from scheduling.models import Appointment, ConsultType, Slot, SlotState
from test.factories import PatientFactory, UserFactory


class SlotFactory(DjangoModelFactory):
    class Meta:
        model = Slot

    class Params:
        starts_in = factory.Sequence(lambda index: timedelta(days=3, minutes=20 * (index % 100)))

    staff = factory.SubFactory(UserFactory, role=Role.GP)
    practice = factory.SelfAttribute("staff.practice")
    start = factory.LazyAttribute(lambda slot: timezone.now() + slot.starts_in)
    duration_min = 10
    end = factory.LazyAttribute(lambda slot: slot.start + timedelta(minutes=slot.duration_min))
    type = ConsultType.IN_PERSON


class AppointmentFactory(DjangoModelFactory):
    """Copies its slot: pass `slot__starts_in`, `slot__type` or `slot__staff`."""

    class Meta:
        model = Appointment

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    slot = factory.SubFactory(
        SlotFactory,
        state=SlotState.BOOKED,
        staff=factory.SubFactory(
            UserFactory, role=Role.GP, practice=factory.SelfAttribute("...practice")
        ),
    )
    staff = factory.SelfAttribute("slot.staff")
    start = factory.SelfAttribute("slot.start")
    end = factory.SelfAttribute("slot.end")
    duration_min = factory.SelfAttribute("slot.duration_min")
    type = factory.SelfAttribute("slot.type")
    booked_by = factory.SelfAttribute("slot.staff")
    reason = "Painful left knee"
