from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from chat.tests.factories import create_thread
from core.pagination import PAGE_SIZE
from scheduling.tests.factories import AppointmentFactory
from test.factories import PatientFactory, ProxyGrantFactory
from test.responses import list_ids
from triage.tests.factories import TriageSessionFactory


def create_session(patient, outcome, minutes_ago=0):
    created_at = timezone.now() - timedelta(minutes=minutes_ago)
    return TriageSessionFactory(patient=patient, outcome=outcome, created_at=created_at)


def test_list_has_urgent_sessions_first_and_omits_selfcare(patient, assistant_api):
    recent_chat = create_session(patient, "chat", minutes_ago=5)
    old_booking = create_session(patient, "book", minutes_ago=60)
    call = create_session(patient, "callPractice", minutes_ago=2)
    emergency = create_session(patient, "emergency")
    create_session(patient, "selfcare")

    page = assistant_api.get("/triage/sessions").json()

    assert list_ids(page["results"]) == [
        str(s.id) for s in (emergency, call, old_booking, recent_chat)
    ]
    assert (page["unreviewedCount"], page["urgentCount"]) == (4, 2)


def test_pages_hold_each_session_once(patient, assistant_api):
    sessions = TriageSessionFactory.create_batch(PAGE_SIZE, patient=patient)
    sessions.append(create_session(patient, "emergency"))

    first_page = assistant_api.get("/triage/sessions").json()
    second_page = assistant_api.get("/triage/sessions", {"cursor": first_page["next"]}).json()

    assert sorted(list_ids(first_page["results"]) + list_ids(second_page["results"])) == sorted(
        str(session.id) for session in sessions
    )


def test_list_runs_a_constant_number_of_queries(patient, assistant_api, django_assert_num_queries):
    TriageSessionFactory.create_batch(5, patient=patient)
    # The first request of a process also reads the question set.
    assistant_api.get("/triage/sessions")

    with django_assert_num_queries(3):
        assistant_api.get("/triage/sessions")


def test_reviewed_session_moves_to_the_reviewed_list(patient, assistant_api):
    session = create_session(patient, "emergency")

    assistant_api.post(f"/triage/sessions/{session.id}/review")

    page = assistant_api.get("/triage/sessions", {"status": "reviewed"}).json()
    assert list_ids(page["results"]) == [str(session.id)]
    assert page["unreviewedCount"] == 0
    assert assistant_api.get("/triage/sessions").json()["results"] == []


def test_first_reviewer_stays_on_record(patient, assistant, assistant_api, gp_api):
    session = TriageSessionFactory(patient=patient)

    assistant_api.post(f"/triage/sessions/{session.id}/review")
    gp_api.post(f"/triage/sessions/{session.id}/review")

    detail = gp_api.get(f"/triage/sessions/{session.id}").json()
    assert detail["reviewedByName"] == assistant.display_name


def test_detail_has_the_texts_of_questions_and_answers(patient, gp_api):
    session = TriageSessionFactory(patient=patient)

    detail = gp_api.get(f"/triage/sessions/{session.id}").json()

    assert detail["complaint"] == {"en": "Cough", "nl": "Hoesten"}
    assert detail["decidingAnswer"]["en"] == "More than three weeks"
    assert detail["answers"][-1]["question"]["en"] == "How long has the cough lasted?"
    assert (detail["patientName"], detail["proxyName"]) == (patient.full_name, None)


def test_detail_names_the_proxy_who_answered(patient, gp_api):
    proxy = ProxyGrantFactory(patient=patient).user
    session = TriageSessionFactory(patient=patient, created_by=proxy)

    assert gp_api.get(f"/triage/sessions/{session.id}").json()["proxyName"] == proxy.display_name


@pytest.mark.parametrize(
    ("api_fixture", "expected_phone"), [("assistant_api", "06 1234 5678"), ("patient_api", "")]
)
def test_detail_has_the_patient_phone_for_staff_only(request, patient, api_fixture, expected_phone):
    patient.phone = "06 1234 5678"
    patient.save()
    session = TriageSessionFactory(patient=patient)

    detail = request.getfixturevalue(api_fixture).get(f"/triage/sessions/{session.id}").json()

    assert detail["patientPhone"] == expected_phone


def test_detail_lists_the_other_options_that_the_patient_saw(patient, gp_api):
    session = TriageSessionFactory(patient=patient)

    first_answer = gp_api.get(f"/triage/sessions/{session.id}").json()["answers"][0]

    texts = " ".join(text["en"] for text in first_answer["otherOptions"])
    assert "chest pain" in texts
    assert "grunting" not in texts


def test_detail_links_the_thread_and_the_appointment(patient, gp_api):
    session = TriageSessionFactory(patient=patient)
    thread = create_thread(patient, triage_session_id=session.id)
    appointment = AppointmentFactory(patient=patient, triage_session_id=session.id)

    detail = gp_api.get(f"/triage/sessions/{session.id}").json()

    assert detail["threadId"] == str(thread.id)
    assert detail["appointment"]["id"] == str(appointment.id)
    assert not detail["appointment"]["isCancelled"]


def test_detail_ignores_links_from_another_patient(patient, gp_api):
    session_id = uuid4()
    other_patient = PatientFactory(practice=patient.practice)
    create_thread(other_patient, triage_session_id=session_id)
    AppointmentFactory(patient=other_patient, triage_session_id=session_id)
    session = TriageSessionFactory(id=session_id, patient=patient)

    detail = gp_api.get(f"/triage/sessions/{session.id}").json()

    assert (detail["threadId"], detail["appointment"]) == (None, None)
