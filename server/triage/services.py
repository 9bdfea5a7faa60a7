from datetime import date
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, get_accessible, require_permission
from accounts.actors import Actor
from accounts.models import Patient, Practice
from core.errors import InvalidInputError
from core.events import Resource, publish_resource_update
from core.rate_limits import RateLimit, enforce_rate_limit
from core.rooms import get_clinical_room
from core.types import Row
from triage.errors import InvalidTriageAnswersError, TriageSetOutdatedError
from triage.models import TriagePublication, TriageQuestionSet, TriageSession
from triage.rules.definition import START_FLOW_ID, QuestionSet, dump_question_set
from triage.rules.files import load_latest_question_set
from triage.rules.paths import InvalidPathError, Path, follow_answers, start_path
from triage.selectors.question_sets import load_stored_question_set

SUBMISSION_RATE_LIMIT = RateLimit("triage_sessions", max_count=60, window_seconds=60 * 60)


def count_age_months(birth_date: date, today: date) -> int:
    month_count = (today.year - birth_date.year) * 12 + today.month - birth_date.month
    return max(0, month_count - (today.day < birth_date.day))


def store_question_set(question_set: QuestionSet) -> None:
    if not TriageQuestionSet.objects.filter(id=question_set.id).exists():
        definition = dump_question_set(question_set)
        TriageQuestionSet.objects.get_or_create(
            id=question_set.id, defaults={"definition": definition}
        )


def start_submitted_path(actor: Actor, patient_id: UUID, set_id: str, start_flow_id: str) -> Path:
    """Accepts each set that the practice ever published, since a device may hold an older one."""
    if start_flow_id == START_FLOW_ID:
        is_available = TriagePublication.objects.filter(
            practice_id=actor.practice_id, question_set_id=set_id
        ).exists()
    else:
        store_question_set(load_latest_question_set())
        is_available = TriageQuestionSet.objects.filter(id=set_id).exists()
    if not is_available:
        raise InvalidTriageAnswersError("question_set_id is not available to this practice")
    birth_date = Patient.objects.values_list("birth_date", flat=True).get(id=patient_id)
    age_months = count_age_months(birth_date, actor.get_local_date())
    return start_path(load_stored_question_set(set_id), start_flow_id, age_months)


@transaction.atomic
def submit_session(actor: Actor, patient_id: UUID, submission: Row) -> TriageSession:
    """Saves a complete path with the outcome that follows from it. Repeating an `id` is safe."""
    authorize_patient(actor, permissions.SUBMIT_TRIAGE, patient_id)
    enforce_rate_limit(SUBMISSION_RATE_LIMIT, actor.user_id)
    set_id, answers = submission["question_set_id"], submission["answers"]
    path = start_submitted_path(actor, patient_id, set_id, submission["start_flow_id"])
    try:
        path = follow_answers(
            path, [(answer["question_id"], answer["value"]) for answer in answers]
        )
    except InvalidPathError as error:
        raise InvalidTriageAnswersError(str(error)) from error
    session, is_created = TriageSession.objects.get_or_create(
        id=submission["id"],
        defaults={
            "practice_id": actor.practice_id,
            "patient_id": patient_id,
            "question_set_id": set_id,
            "answers": answers,
            "age_months": path.age_months,
            "outcome": str(path.outcome),
            "created_by_id": actor.user_id,
        },
    )
    if session.patient_id != patient_id or session.answers != answers:
        raise InvalidInputError(f"id={session.id} belongs to another session", {"id": ["unique"]})
    if is_created:
        publish_resource_update(Resource.TRIAGE, [get_clinical_room(actor.practice_id)], patient_id)
    return session


@transaction.atomic
def mark_session_reviewed(actor: Actor, session_id: UUID) -> None:
    """The first reviewer stays on record when two colleagues mark the same session."""
    rows = TriageSession.objects.values("patient_id")
    patient_id = get_accessible(rows, actor, permissions.REVIEW_TRIAGE, session_id)["patient_id"]
    TriageSession.objects.filter(id=session_id, reviewed_at=None).update(
        reviewed_at=timezone.now(), reviewed_by_id=actor.user_id
    )
    publish_resource_update(Resource.TRIAGE, [get_clinical_room(actor.practice_id)], patient_id)


def record_publication(practice_id: UUID, user_id: UUID, question_set: QuestionSet) -> None:
    store_question_set(question_set)
    TriagePublication.objects.get_or_create(
        practice_id=practice_id,
        question_set_id=question_set.id,
        defaults={"published_by_id": user_id},
    )
    Practice.objects.filter(id=practice_id).update(triage_set_id=question_set.id)


@transaction.atomic
def publish_question_set(actor: Actor, set_id: str) -> None:
    """`set_id` names the set that the GP read, which must still be the latest."""
    require_permission(actor, permissions.PUBLISH_TRIAGE_SET)
    question_set = load_latest_question_set()
    if set_id != question_set.id:
        raise TriageSetOutdatedError(f"question_set_id is not the latest id={question_set.id}")
    record_publication(actor.practice_id, actor.user_id, question_set)
    publish_resource_update(Resource.TRIAGE, [get_clinical_room(actor.practice_id)])
