import uuid

import factory
from factory.django import DjangoModelFactory

from test.factories import PatientFactory
from triage.models import TriageSession
from triage.rules.files import load_latest_question_set
from triage.rules.outcomes import Outcome
from triage.services import record_publication, store_question_set

NO_RED_FLAGS = {"red_flags_vital": "none", "red_flags_other": "none"}
EMERGENCY_ANSWERS = {"red_flags_vital": "chest_pressure"}
COUGH_ANSWERS = {
    **NO_RED_FLAGS,
    "complaint": "cough",
    "cough_danger": "none",
    "cough_urgent": "none",
    "infection_risk": "none",
}


def list_answers(values_by_question_id):
    return [{"question_id": key, "value": value} for key, value in values_by_question_id.items()]


def build_submission(values_by_question_id, **overrides):
    return {
        "id": str(uuid.uuid4()),
        "questionSetId": load_latest_question_set().id,
        "answers": list_answers(values_by_question_id),
        **overrides,
    }


def publish_latest_set(gp):
    record_publication(gp.practice_id, gp.id, load_latest_question_set())


def store_latest_set():
    store_question_set(load_latest_question_set())
    return load_latest_question_set().id


class TriageSessionFactory(DjangoModelFactory):
    class Meta:
        model = TriageSession

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    created_by = factory.SelfAttribute("patient.user")
    question_set_id = factory.LazyFunction(store_latest_set)
    answers = list_answers({**COUGH_ANSWERS, "cough_duration": "long"})
    age_months = 58 * 12
    outcome = Outcome.BOOK
