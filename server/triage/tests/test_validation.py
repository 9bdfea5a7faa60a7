from io import StringIO

import pytest
import yaml
from django.core.management import CommandError, call_command
from msgspec import ValidationError

from triage.rules.definition import parse_question_set
from triage.rules.validation import InvalidQuestionSetError, validate_question_set

TEXT = {"en": "Text", "nl": "Tekst"}


def build_question(question_id):
    options = [{"id": "first", **TEXT}, {"id": "second", **TEXT}]
    return {"id": question_id, **TEXT, "checklist_outcome": "book", "options": options}


def build_flow(flow_id, question_ids=("signs",)):
    return {"id": flow_id, **TEXT, "minimum_outcome": "chat", "questions": list(question_ids)}


@pytest.fixture
def definition():
    return {
        "id": "example-1",
        "none_label": TEXT,
        "unsure_label": TEXT,
        "flows": [build_flow("start"), build_flow("unpublished")],
        "questions": [build_question("signs")],
    }


def assert_refused(definition, message):
    with pytest.raises(InvalidQuestionSetError, match=message):
        validate_question_set(parse_question_set(definition))


def test_command_reports_path_lengths_of_a_valid_file(definition, tmp_path):
    path = tmp_path / "example-1.yaml"
    path.write_text(yaml.safe_dump(definition))
    output = StringIO()

    call_command("check_triage_set", path, stdout=output)

    assert output.getvalue() == "example-1 is valid: path_count=4 median_length=1 max_length=1\n"


def test_command_refuses_a_file_whose_name_differs_from_its_id(definition, tmp_path):
    path = tmp_path / "example-2.yaml"
    path.write_text(yaml.safe_dump(definition))

    with pytest.raises(CommandError, match="differs from file name"):
        call_command("check_triage_set", path)


@pytest.mark.parametrize("change", [{"nl": " "}, {"nl": None}, {"outcom": "emergency"}])
def test_missing_translation_or_unknown_key_is_refused(definition, change):
    definition["questions"][0]["options"][0].update(change)

    with pytest.raises(ValidationError):
        parse_question_set(definition)


def test_path_without_outcome_is_refused(definition):
    del definition["flows"][0]["minimum_outcome"]

    assert_refused(definition, "flow start can end without an outcome")


def test_selfcare_without_advice_is_refused(definition):
    definition["flows"][0]["minimum_outcome"] = "selfcare"

    assert_refused(definition, "selfcare without advice")


@pytest.mark.parametrize(
    ("change", "message"),
    [
        ({"go_to": "start"}, "flows form a cycle"),
        ({"go_to": "missing"}, "unknown flow missing"),
        ({"group": "missing"}, "unknown group missing"),
        ({"outcome": "chat"}, "not ordered from most to least urgent"),
        ({"id": "second"}, "option signs.second is defined twice"),
        ({"from_age": "2y", "under_age": "6m"}, "option signs.first is unreachable"),
    ],
)
def test_invalid_option_is_refused(definition, change, message):
    definition["questions"][0]["options"][0].update(change)

    assert_refused(definition, message)


def test_unknown_question_is_refused(definition):
    definition["flows"][0]["questions"].append("missing")

    assert_refused(definition, "unknown question missing")


def test_unreachable_question_is_refused(definition):
    definition["questions"].append(build_question("unused"))

    assert_refused(definition, "option unused.first is unreachable")


def test_unreachable_flow_is_refused(definition):
    definition["flows"].append(build_flow("unused"))

    assert_refused(definition, "flow unused is unreachable")


def test_missing_entry_flow_is_refused(definition):
    definition["flows"].pop()

    assert_refused(definition, "flow unpublished is missing")


def test_path_of_11_questions_is_refused(definition):
    question_ids = [f"question_{index}" for index in range(11)]
    definition["questions"] += [build_question(question_id) for question_id in question_ids]
    definition["flows"][0]["questions"] = question_ids

    assert_refused(definition, "MAX_PATH_LENGTH=10")


def test_whitespace_around_a_text_is_removed(definition):
    definition["questions"][0]["nl"] = " Hebt u koorts?\n"

    assert parse_question_set(definition).questions[0].nl == "Hebt u koorts?"
