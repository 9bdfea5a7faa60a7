import pytest

from calls.tests.factories import CallDevice, create_video_appointment


@pytest.fixture
def appointment(patient, gp):
    return create_video_appointment(patient, gp)


@pytest.fixture
def patient_device(patient, appointment):
    return CallDevice(patient.user, appointment)


@pytest.fixture
def gp_device(gp, appointment):
    return CallDevice(gp, appointment)
