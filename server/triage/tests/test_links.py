from uuid import uuid4

import pytest

from chat.tests.factories import build_message
from scheduling.tests.factories import SlotFactory
from scheduling.tests.requests import book_slot
from test.responses import get_acknowledgement_code
from triage.tests.factories import TriageSessionFactory


def link_thread(api, patient, session_id):
    new_thread = {"patientId": patient.id, "triageSessionId": session_id}
    acknowledgement = api.emit("message:send", build_message(uuid4(), newThread=new_thread))
    return get_acknowledgement_code(acknowledgement)


def link_appointment(api, patient, session_id):
    slot = SlotFactory(staff__practice=patient.practice)
    return book_slot(api, patient, slot, triageSessionId=session_id).json().get("code")


pytestmark = pytest.mark.parametrize("link_session", [link_thread, link_appointment])


def test_own_session_can_be_linked(link_session, patient, patient_api):
    assert link_session(patient_api, patient, TriageSessionFactory(patient=patient).id) is None


def test_session_that_is_not_saved_yet_can_be_linked(link_session, patient, patient_api):
    assert link_session(patient_api, patient, uuid4()) is None


def test_session_of_another_patient_cannot_be_linked(link_session, patient, patient_api):
    session = TriageSessionFactory(patient__practice=patient.practice)

    assert link_session(patient_api, patient, session.id) == "not_found"
