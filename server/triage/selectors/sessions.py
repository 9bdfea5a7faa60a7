"""Triage sessions as staff review them."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Count, F, Q, QuerySet, Value, When
from django.db.models.functions import Concat

from accounts import permissions
from accounts.access import filter_accessible, get_accessible
from accounts.actors import Actor
from chat.models import Thread
from core.pagination import paginate_rows
from core.types import Row
from scheduling.models import Appointment, AppointmentState
from triage.models import TriageSession
from triage.rules.definition import NONE_OPTION_ID, UNSURE_OPTION_ID, QuestionSet
from triage.rules.outcomes import URGENT_OUTCOMES, Outcome, get_urgency
from triage.rules.paths import Step
from triage.selectors.question_sets import load_stored_question_set


class ReviewStatus(models.TextChoices):
    UNREVIEWED = "unreviewed"
    REVIEWED = "reviewed"


# Emergencies, then call-now sessions, then the rest. Within each, the longest wait comes first.
UNREVIEWED_ORDERING = ("priority", "created_at", "id")
REVIEWED_ORDERING = ("-reviewed_at", "-id")
INTERNAL_FIELDS = ("answers", "age_months", "priority")
PRIORITY = Case(
    When(outcome=Outcome.EMERGENCY, then=0), When(outcome=Outcome.CALL_PRACTICE, then=1), default=2
)


def select_summary_values(sessions: QuerySet[TriageSession]) -> QuerySet[TriageSession, Any]:
    return sessions.values(
        "id",
        "patient_id",
        "question_set_id",
        "answers",
        "age_months",
        "outcome",
        "created_at",
        "reviewed_at",
        patient_name=Concat("patient__given_name", Value(" "), "patient__family_name"),
        patient_birth_date=F("patient__birth_date"),
    )


def resolve_steps(question_set: QuestionSet, answers: list[Row]) -> list[Step]:
    steps = []
    for answer in answers:
        question = question_set.questions_by_id[answer["question_id"]]
        option = next(option for option in question.options if option.id == answer["value"])
        steps.append(Step(question, option))
    return steps


def summarize_steps(question_set: QuestionSet, steps: list[Step]) -> Row:
    """Returns the complaint, and the answer that decided the outcome if one did."""
    flows = [question_set.flows_by_id[s.option.go_to] for s in steps if s.option.go_to]
    option = max((step.option for step in steps), key=lambda option: get_urgency(option.outcome))
    return {
        "complaint": flows[-1].get_translations() if flows else None,
        "deciding_answer": option.get_translations() if option.outcome else None,
    }


def summarize_session(row: Row) -> Row:
    question_set = load_stored_question_set(row["question_set_id"])
    fields = {name: value for name, value in row.items() if name not in INTERNAL_FIELDS}
    return {**fields, **summarize_steps(question_set, resolve_steps(question_set, row["answers"]))}


def filter_contact_sessions(actor: Actor) -> QuerySet[TriageSession]:
    sessions = filter_accessible(TriageSession.objects.all(), actor, permissions.REVIEW_TRIAGE)
    return sessions.exclude(outcome=Outcome.SELFCARE)


def count_unreviewed_sessions(actor: Actor) -> Row:
    return (
        filter_contact_sessions(actor)
        .filter(reviewed_at=None)
        .aggregate(
            unreviewed_count=Count("id"),
            urgent_count=Count("id", filter=Q(outcome__in=URGENT_OUTCOMES)),
        )
    )


def list_review_sessions(actor: Actor, status: str, cursor: str | None) -> Row:
    is_unreviewed = status == ReviewStatus.UNREVIEWED
    sessions = filter_contact_sessions(actor).filter(reviewed_at__isnull=is_unreviewed)
    rows = select_summary_values(sessions).annotate(priority=PRIORITY)
    page = paginate_rows(rows, UNREVIEWED_ORDERING if is_unreviewed else REVIEWED_ORDERING, cursor)
    return {
        "results": [summarize_session(row) for row in page["results"]],
        "next": page["next"],
        **count_unreviewed_sessions(actor),
    }


def describe_step(step: Step, age_months: int) -> Row:
    # The other complaints and the appended options tell a reviewer nothing.
    other_options = [
        option.get_translations()
        for option in step.question.options
        if option is not step.option
        and option.includes_age(age_months)
        and option.id not in (NONE_OPTION_ID, UNSURE_OPTION_ID)
        and not option.group
    ]
    return {
        "question_id": step.question.id,
        "value": step.option.id,
        "question": step.question.get_translations(),
        "answer": step.option.get_translations(),
        "other_options": other_options,
        "outcome": step.option.outcome,
    }


def find_links(session_id: UUID, patient_id: UUID) -> Row:
    """Clients supply `triage_session_id` unverified, so the patient must match too."""
    link = Q(patient_id=patient_id, triage_session_id=session_id)
    threads = Thread.objects.filter(link).order_by("-last_message_at")
    appointments = Appointment.objects.filter(link).order_by("-created_at")
    return {
        "thread_id": threads.values_list("id", flat=True).first(),
        "appointment": appointments.values(
            "id", "start", is_cancelled=Q(state=AppointmentState.CANCELLED)
        ).first(),
    }


def get_session(actor: Actor, session_id: UUID) -> Row:
    rows = select_summary_values(TriageSession.objects.all()).annotate(
        reviewed_by_name=F("reviewed_by__display_name"),
        proxy_name=Case(
            When(created_by=F("patient__user"), then=None), default="created_by__display_name"
        ),
    )
    row = get_accessible(rows, actor, permissions.READ_TRIAGE, session_id)
    steps = resolve_steps(load_stored_question_set(row["question_set_id"]), row["answers"])
    return {
        **summarize_session(row),
        **find_links(session_id, row["patient_id"]),
        "answers": [describe_step(step, row["age_months"]) for step in steps],
    }
