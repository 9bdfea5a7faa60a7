from datetime import timedelta

import pytest

from scheduling.tests.factories import AppointmentFactory, SlotFactory


@pytest.fixture
def slot(gp):
    return SlotFactory(staff=gp, starts_in=timedelta(days=10))


@pytest.fixture
def appointment(patient, gp):
    return AppointmentFactory(patient=patient, slot__staff=gp, slot__starts_in=timedelta(days=2))
