"""The question set that a practice uses, in the form in which the app reads it."""

from functools import cache
from threading import Lock
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from orjson import Fragment

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import Practice
from core.json import encode_json
from core.prepared import prepare_query
from core.types import Row
from triage.models import TriagePublication, TriageQuestionSet
from triage.rules.definition import (
    START_FLOW_ID,
    UNPUBLISHED_FLOW_ID,
    AgeLimitedText,
    Flow,
    Option,
    Question,
    QuestionSet,
    parse_question_set,
)
from triage.rules.files import load_latest_question_set

# Threads that missed a cache together would each parse the set, at several megabytes each.
encoding_lock = Lock()


@cache
def load_stored_question_set(set_id: str) -> QuestionSet:
    """Stored sets never change, so each process parses one once."""
    return parse_question_set(TriageQuestionSet.objects.get(id=set_id).definition)


def describe_age_limited_text(item: AgeLimitedText) -> Row:
    return {
        "id": item.id,
        "text": item.get_translations(),
        "from_months": item.from_months,
        "under_months": item.under_months,
    }


def describe_option(option: Option) -> Row:
    return {
        **describe_age_limited_text(option),
        "outcome": option.outcome,
        "go_to": option.go_to,
        "group_id": option.group,
        "shows_crisis_line": option.shows_crisis_line,
        "note": option.note and option.note.get_translations(),
    }


def describe_question(question: Question) -> Row:
    return {
        **describe_age_limited_text(question),
        "help": question.help and question.help.get_translations(),
        "options": [describe_option(option) for option in question.options],
    }


def describe_flow(flow: Flow) -> Row:
    return {
        "id": flow.id,
        "title": flow.get_translations(),
        "minimum_outcome": flow.minimum_outcome,
        "question_ids": flow.questions,
        "advice": [text.get_translations() for text in flow.advice],
        "contact_if": [text.get_translations() for text in flow.contact_if],
    }


def describe_question_set(question_set: QuestionSet, start_flow_id: str, flows: list[Flow]) -> Row:
    question_ids = dict.fromkeys(question_id for flow in flows for question_id in flow.questions)
    return {
        "id": question_set.id,
        "start_flow_id": start_flow_id,
        "groups": [
            {"id": group.id, "title": group.get_translations(), "icon": group.icon}
            for group in question_set.groups
        ],
        "flows": [describe_flow(flow) for flow in flows],
        "questions": [
            describe_question(question_set.questions_by_id[question_id])
            for question_id in question_ids
        ],
    }


@cache
def encode_question_set(published_set_id: str) -> bytes:
    """Without a published set, the result holds only the red flags and the contact routes."""
    if published_set_id:
        question_set = load_stored_question_set(published_set_id)
        return encode_json(describe_question_set(question_set, START_FLOW_ID, question_set.flows))
    question_set = load_latest_question_set()
    flows = [question_set.flows_by_id[UNPUBLISHED_FLOW_ID]]
    return encode_json(describe_question_set(question_set, UNPUBLISHED_FLOW_ID, flows))


@prepare_query
def fetch_published_set_id(practice_id: UUID) -> QuerySet[Practice, Any]:
    return Practice.objects.filter(id=practice_id).values("triage_set_id")


def get_active_question_set_json(actor: Actor) -> bytes:
    """Returns encoded JSON, because the set is large and the same for every caller."""
    require_permission(actor, permissions.READ_TRIAGE)
    [practice] = fetch_published_set_id(actor.practice_id)
    with encoding_lock:
        return encode_question_set(practice["triage_set_id"])


@cache
def encode_latest_question_set() -> bytes:
    question_set = load_latest_question_set()
    return encode_json(describe_question_set(question_set, START_FLOW_ID, question_set.flows))


@prepare_query
def fetch_publications_in_force(practice_id: UUID) -> QuerySet[TriagePublication, Any]:
    publications = TriagePublication.objects.filter(
        practice_id=practice_id, question_set_id=F("practice__triage_set_id")
    )
    return publications.values(
        "question_set_id", "published_at", published_by_name=F("published_by__display_name")
    )


def get_publication_status(actor: Actor) -> Row:
    """Returns the latest set for a GP to read, and the publication that is in force."""
    require_permission(actor, permissions.PUBLISH_TRIAGE_SET)
    publication = next(iter(fetch_publications_in_force(actor.practice_id)), None)
    with encoding_lock:
        return {"latest_set": Fragment(encode_latest_question_set()), "publication": publication}
