"""Triage sessions as staff review them."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Count, F, Q, QuerySet, When

from accounts import permissions
from accounts.access import prepare_accessible, require_permission
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from chat.models import Thread
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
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


def select_summary_rows(sessions: QuerySet[TriageSession]) -> QuerySet[TriageSession, Any]:
    return sessions.values(
        "id",
        "patient_id",
        "question_set_id",
        "answers",
        "age_months",
        "outcome",
        "created_at",
        "reviewed_at",
        patient_name=PATIENT_NAME,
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
    flows = [question_set.flows_by_id[step.option.go_to] for step in steps if step.option.go_to]
    option = max((step.option for step in steps), key=lambda option: get_urgency(option.outcome))
    return {
        "complaint": flows[-1].get_translations() if flows else None,
        "deciding_answer": option.get_translations() if option.outcome else None,
    }


def summarize_session(row: Row) -> Row:
    question_set = load_stored_question_set(row["question_set_id"])
    fields = {name: value for name, value in row.items() if name not in INTERNAL_FIELDS}
    return {**fields, **summarize_steps(question_set, resolve_steps(question_set, row["answers"]))}


def filter_contact_sessions(practice_id: UUID, is_reviewed: bool) -> QuerySet[TriageSession]:
    sessions = TriageSession.objects.filter(
        practice_id=practice_id, reviewed_at__isnull=not is_reviewed
    )
    return sessions.exclude(outcome=Outcome.SELFCARE)


def select_review_rows(practice_id: UUID, is_reviewed: bool) -> QuerySet[TriageSession, Any]:
    sessions = filter_contact_sessions(practice_id, is_reviewed)
    return select_summary_rows(sessions).annotate(priority=PRIORITY)


fetch_reviewed_page = prepare_pages(REVIEWED_ORDERING)(select_review_rows)
fetch_unreviewed_page = prepare_pages(UNREVIEWED_ORDERING)(select_review_rows)


@prepare_query
def fetch_unreviewed_counts(practice_id: UUID) -> QuerySet[TriageSession, Any]:
    return select_totals(
        filter_contact_sessions(practice_id, is_reviewed=False),
        unreviewed_count=Count("id"),
        urgent_count=Count("id", filter=Q(outcome__in=URGENT_OUTCOMES)),
    )


def list_review_sessions(actor: Actor, status: str, cursor: str | None) -> Row:
    require_permission(actor, permissions.REVIEW_TRIAGE)
    is_reviewed = status == ReviewStatus.REVIEWED
    fetch_page = fetch_reviewed_page if is_reviewed else fetch_unreviewed_page
    page = fetch_page(cursor, actor.practice_id, is_reviewed)
    return {
        "results": [summarize_session(row) for row in page["results"]],
        "next": page["next"],
        **fetch_unreviewed_counts(actor.practice_id)[0],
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


@prepare_query
def fetch_linked_thread(session_id: UUID, patient_id: UUID) -> QuerySet[Thread, Any]:
    threads = Thread.objects.filter(patient_id=patient_id, triage_session_id=session_id)
    return threads.order_by("-last_message_at").values("id")[:1]


@prepare_query
def fetch_linked_appointment(session_id: UUID, patient_id: UUID) -> QuerySet[Appointment, Any]:
    appointments = Appointment.objects.filter(patient_id=patient_id, triage_session_id=session_id)
    return appointments.order_by("-created_at").values(
        "id", "start", is_cancelled=Q(state=AppointmentState.CANCELLED)
    )[:1]


def find_links(session_id: UUID, patient_id: UUID) -> Row:
    """A link can be stored before its session, so the patient must match too."""
    threads = fetch_linked_thread(session_id, patient_id)
    appointments = fetch_linked_appointment(session_id, patient_id)
    return {
        "thread_id": threads[0]["id"] if threads else None,
        "appointment": appointments[0] if appointments else None,
    }


get_accessible_session = prepare_accessible(
    select_summary_rows(TriageSession.objects.all()).annotate(
        patient_phone=F("patient__phone"),
        reviewed_by_name=F("reviewed_by__display_name"),
        proxy_name=Case(
            When(created_by=F("patient__user"), then=None), default="created_by__display_name"
        ),
    )
)


def get_session(actor: Actor, session_id: UUID) -> Row:
    row = get_accessible_session(actor, permissions.READ_TRIAGE, session_id)
    steps = resolve_steps(load_stored_question_set(row["question_set_id"]), row["answers"])
    return {
        **summarize_session(row),
        **find_links(session_id, row["patient_id"]),
        # A child's number is often one parent's, which another proxy must not learn.
        "patient_phone": row["patient_phone"] if actor.is_staff else "",
        "answers": [describe_step(step, row["age_months"]) for step in steps],
    }
