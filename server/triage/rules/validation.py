"""Checks the structure of a question set. The models in `definition` check fields and languages."""

from collections import Counter
from collections.abc import Iterable, Iterator
from graphlib import CycleError, TopologicalSorter

from triage.rules.definition import (
    START_FLOW_ID,
    UNPUBLISHED_FLOW_ID,
    UNSURE_OPTION_ID,
    QuestionSet,
)
from triage.rules.outcomes import Outcome, get_urgency
from triage.rules.paths import Path, enumerate_paths_at_every_age

MAX_PATH_LENGTH = 10
ENTRY_FLOW_IDS = (START_FLOW_ID, UNPUBLISHED_FLOW_ID)


class InvalidQuestionSetError(ValueError):
    pass


def find_duplicates(kind: str, ids: Iterable[str]) -> list[str]:
    return [f"{kind} {name} is defined twice" for name, count in Counter(ids).items() if count > 1]


def check_references(question_set: QuestionSet) -> Iterator[str]:
    yield from find_duplicates("flow", (flow.id for flow in question_set.flows))
    yield from find_duplicates("question", (question.id for question in question_set.questions))
    for flow_id in ENTRY_FLOW_IDS:
        if flow_id not in question_set.flows_by_id:
            yield f"flow {flow_id} is missing"
    for flow in question_set.flows:
        for question_id in set(flow.questions) - set(question_set.questions_by_id):
            yield f"flow {flow.id} names unknown question {question_id}"
    group_ids = {group.id for group in question_set.groups}
    for question in question_set.questions_by_id.values():
        yield from find_duplicates(
            "option", (f"{question.id}.{option.id}" for option in question.options)
        )
        for option in question.options:
            if option.go_to and option.go_to not in question_set.flows_by_id:
                yield f"option {question.id}.{option.id} names unknown flow {option.go_to}"
            if option.group and option.group not in group_ids:
                yield f"option {question.id}.{option.id} names unknown group {option.group}"


def check_cycles(question_set: QuestionSet) -> Iterator[str]:
    targets_by_flow_id = {
        flow.id: {
            option.go_to
            for question_id in flow.questions
            for option in question_set.questions_by_id[question_id].options
            if option.go_to
        }
        for flow in question_set.flows
    }
    try:
        TopologicalSorter(targets_by_flow_id).prepare()
    except CycleError as error:
        yield f"flows form a cycle: {', '.join(error.args[1])}"


def check_option_order(question_set: QuestionSet) -> Iterator[str]:
    """Patients are asked to choose the first option that fits."""
    for question in question_set.questions_by_id.values():
        urgencies = [
            get_urgency(option.outcome)
            for option in question.options
            if not option.go_to and option.id != UNSURE_OPTION_ID
        ]
        if urgencies != sorted(urgencies, reverse=True):
            yield f"options of {question.id} are not ordered from most to least urgent"


def check_path(path: Path) -> Iterator[str]:
    flow = path.flow
    if path.outcome is None:
        yield f"flow {flow.id} can end without an outcome"
    if path.outcome == Outcome.SELFCARE and not (flow.advice and flow.contact_if):
        yield f"flow {flow.id} can end in selfcare without advice and contact_if"
    if len(path.steps) > MAX_PATH_LENGTH:
        yield f"flow {flow.id} has a path longer than MAX_PATH_LENGTH={MAX_PATH_LENGTH}"


def check_paths(question_set: QuestionSet) -> Iterator[str]:
    unreached_flow_ids = set(question_set.flows_by_id) - set(ENTRY_FLOW_IDS)
    unreached_options = {
        (question.id, option.id)
        for question in question_set.questions
        for option in question.options
    }
    for flow_id in ENTRY_FLOW_IDS:
        for path in enumerate_paths_at_every_age(question_set, flow_id):
            yield from check_path(path)
            for step in path.steps:
                unreached_options.discard((step.question.id, step.option.id))
                unreached_flow_ids.discard(step.option.go_to or "")
    yield from (f"flow {flow_id} is unreachable" for flow_id in unreached_flow_ids)
    yield from (f"option {'.'.join(ids)} is unreachable" for ids in unreached_options)


def validate_question_set(question_set: QuestionSet) -> None:
    # Each check relies on the ones before it.
    for check in (check_references, check_cycles, check_option_order, check_paths):
        if problems := sorted(set(check(question_set))):
            raise InvalidQuestionSetError(f"question set {question_set.id}: {'; '.join(problems)}")
