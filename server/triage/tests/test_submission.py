from datetime import UTC, date, datetime

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from core.rooms import get_clinical_room
from test.client import ApiClient
from test.factories import PatientFactory, ProxyGrantFactory
from test.responses import get_refusal
from triage.models import TriageSession
from triage.rules.files import load_latest_question_set
from triage.rules.paths import InvalidPathError, follow_answers, start_path
from triage.services import count_age_months
from triage.tests.factories import (
    COUGH_ANSWERS,
    EMERGENCY_ANSWERS,
    NO_RED_FLAGS,
    build_submission,
    publish_latest_set,
)


@pytest.fixture
def publication(gp):
    publish_latest_set(gp)


def post_session(api, patient, submission):
    return api.post(f"/patients/{patient.id}/triage-sessions", submission)


@pytest.mark.parametrize(
    ("answers", "expected"),
    [
        (EMERGENCY_ANSWERS, "emergency"),
        ({**COUGH_ANSWERS, "infection_risk": "immunity"}, "callPractice"),
        ({**COUGH_ANSWERS, "cough_duration": "long"}, "book"),
        ({**COUGH_ANSWERS, "cough_duration": "days"}, "selfcare"),
    ],
)
def test_outcome_is_derived_from_the_answers(publication, patient, patient_api, answers, expected):
    response = post_session(patient_api, patient, build_submission(answers, outcome="chat"))

    session = TriageSession.objects.get()
    assert (response.status_code, response.json()["outcome"]) == (201, expected)
    assert (session.outcome, session.question_set_id) == (expected, "default-1")


@pytest.mark.parametrize(
    "answers",
    [
        pytest.param(COUGH_ANSWERS, id="incomplete"),
        pytest.param({"complaint": "cough"}, id="skips the red flags"),
        pytest.param({**EMERGENCY_ANSWERS, "red_flags_other": "none"}, id="continues past the end"),
        pytest.param({"red_flags_vital": "unknown"}, id="unknown option"),
        pytest.param({"red_flags_vital": "breathing_child"}, id="option for another age"),
    ],
)
def test_answers_that_are_not_a_path_are_refused(publication, patient, patient_api, answers):
    response = post_session(patient_api, patient, build_submission(answers))

    assert get_refusal(response) == (400, "invalid_triage_answers")
    assert not TriageSession.objects.exists()


def test_retry_saves_one_session_and_publishes_one_event(publication, patient, patient_api, events):
    submission = build_submission(EMERGENCY_ANSWERS)

    responses = [post_session(patient_api, patient, submission).json() for _ in range(2)]

    assert responses == [{"id": submission["id"], "outcome": "emergency"}] * 2
    assert TriageSession.objects.count() == 1
    assert events.list_payloads("resource:update", get_clinical_room(patient.practice_id)) == [
        {"resource": "triage", "patientId": str(patient.id)}
    ]


def test_id_of_another_patients_session_is_refused(publication, patient, patient_api):
    other_patient = PatientFactory(practice=patient.practice)
    submission = build_submission(EMERGENCY_ANSWERS)
    post_session(ApiClient(other_patient.user), other_patient, submission)

    response = post_session(patient_api, patient, submission)

    assert response.json()["fields"] == {"id": ["unique"]}
    assert TriageSession.objects.get().patient == other_patient


def test_full_set_is_refused_until_it_is_published(patient, patient_api):
    submission = build_submission({**COUGH_ANSWERS, "cough_duration": "days"})

    assert post_session(patient_api, patient, submission).json()["code"] == "invalid_triage_answers"


def test_contact_route_is_saved_before_publication(patient, patient_api):
    answers = {**NO_RED_FLAGS, "contact_route": "appointment"}

    response = post_session(
        patient_api, patient, build_submission(answers, startFlowId="unpublished")
    )

    assert response.json()["outcome"] == "book"


def test_red_flag_from_a_device_that_missed_the_publication_is_saved(
    publication, patient, patient_api
):
    submission = build_submission(EMERGENCY_ANSWERS, startFlowId="unpublished")

    assert post_session(patient_api, patient, submission).json()["outcome"] == "emergency"


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(22, 201), (23, 400)])
def test_age_of_the_child_is_taken_in_the_practice_timezone(
    publication, practice, utc_hour, expected_status
):
    baby = PatientFactory(practice=practice, user=None, birth_date=date(2027, 1, 10))
    parent = ProxyGrantFactory(patient=baby).user
    answers = {"red_flags_vital": "none", "red_flags_other": "newborn_fever"}

    with time_machine.travel(datetime(2027, 2, 9, utc_hour, 30, tzinfo=UTC)):
        response = post_session(ApiClient(parent), baby, build_submission(answers))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2027, 2, 28), 0), (date(2027, 3, 1), 1), (date(2028, 1, 31), 12)]
)
def test_count_age_months_counts_whole_months(today, expected):
    assert count_age_months(date(2027, 1, 31), today) == expected


@given(data=st.data(), age_months=st.integers(0, 1200))
def test_any_path_is_accepted_and_each_of_its_prefixes_is_refused(data, age_months):
    initial_path = path = start_path(load_latest_question_set(), "start", age_months)
    while question := path.find_next_question():
        options = path.list_options(question)[::-1]
        path = path.add_step(question, data.draw(st.sampled_from(options)))
    answers = [(step.question.id, step.option.id) for step in path.steps]

    assert follow_answers(initial_path, answers).outcome == path.outcome
    for length in range(len(answers)):
        with pytest.raises(InvalidPathError):
            follow_answers(initial_path, answers[:length])
