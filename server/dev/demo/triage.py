"""Publishes the default question set, and adds sessions for staff to review."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.demo.practice import DemoPractice
from triage.models import TriageSession
from triage.rules.definition import NONE_OPTION_ID, START_FLOW_ID
from triage.rules.files import load_latest_question_set
from triage.rules.paths import start_path
from triage.services import count_age_months, record_publication


@dataclass(frozen=True)
class DemoSession:
    patient: str
    minutes_ago: int
    # Option ids by question id. Every other question is answered with "None of these".
    answers: dict[str, str]
    proxy: str | None = None
    is_reviewed: bool = False


DEMO_SESSIONS = [
    DemoSession(
        "senior", 18, {"complaint": "breathlessness", "breathlessness_urgent": "lying_down"}
    ),
    DemoSession("child", 55, {"complaint": "ear", "ear_routine": "recurrent"}, proxy="parent"),
    DemoSession("patient", 140, {"complaint": "rash", "rash_course": "persistent"}),
    DemoSession("traveller", 7, {"complaint": "sting", "sting_danger": "airway"}),
    DemoSession("parent", 2900, {"complaint": "cough", "cough_duration": "long"}, is_reviewed=True),
]


def build_session(demo: DemoPractice, spec: DemoSession) -> TriageSession:
    patient = demo.patients[spec.patient]
    created_at = timezone.now() - timedelta(minutes=spec.minutes_ago)
    age_months = count_age_months(patient.birth_date, created_at.date())
    path = start_path(load_latest_question_set(), START_FLOW_ID, age_months)
    while question := path.find_next_question():
        option_id = spec.answers.get(question.id, NONE_OPTION_ID)
        path = path.add_step(question, next(o for o in question.options if o.id == option_id))
    return TriageSession(
        practice=demo.practice,
        patient=patient,
        question_set_id=path.question_set.id,
        answers=[{"question_id": s.question.id, "value": s.option.id} for s in path.steps],
        age_months=age_months,
        outcome=str(path.outcome),
        created_by_id=demo.patients[spec.proxy or spec.patient].user_id,
        created_at=created_at,
        reviewed_by=demo.staff["assistant"] if spec.is_reviewed else None,
        reviewed_at=created_at + timedelta(minutes=25) if spec.is_reviewed else None,
    )


def seed_triage(demo: DemoPractice) -> None:
    record_publication(demo.practice.id, demo.staff["gp"].id, load_latest_question_set())
    TriageSession.objects.bulk_create(build_session(demo, spec) for spec in DEMO_SESSIONS)
