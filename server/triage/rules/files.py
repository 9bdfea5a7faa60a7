"""Reads the question set files in triage/question_sets."""

from functools import cache
from pathlib import Path

import yaml

from triage.rules.definition import QuestionSet, parse_question_set
from triage.rules.validation import InvalidQuestionSetError, validate_question_set

QUESTION_SET_DIRECTORY = Path(__file__).parent.parent / "question_sets"


@cache
def load_question_set_file(path: Path) -> QuestionSet:
    definition = yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader)
    question_set = parse_question_set(definition)
    if question_set.id != path.stem:
        raise InvalidQuestionSetError(f"id={question_set.id} differs from file name {path.name}")
    validate_question_set(question_set)
    return question_set


def load_latest_question_set() -> QuestionSet:
    """Returns the set that GPs are offered: the file `<name>-<version>.yaml` of highest version."""
    paths = QUESTION_SET_DIRECTORY.glob("*.yaml")
    return load_question_set_file(max(paths, key=lambda path: int(path.stem.rpartition("-")[2])))
