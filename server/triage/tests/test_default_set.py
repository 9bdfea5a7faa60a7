"""Enumerates every path of the shipped question set, at every age at which it differs."""

from collections import defaultdict
from statistics import median

import pytest

from triage.rules.definition import START_FLOW_ID, UNPUBLISHED_FLOW_ID, UNSURE_OPTION_ID
from triage.rules.files import load_latest_question_set
from triage.rules.outcomes import URGENT_OUTCOMES, Outcome, get_urgency
from triage.rules.paths import enumerate_paths_at_every_age, list_boundary_ages

RED_FLAG_QUESTION_IDS = ["red_flags_vital", "red_flags_other"]


@pytest.fixture(scope="module")
def question_set():
    return load_latest_question_set()


@pytest.fixture(scope="module")
def paths(question_set):
    return list(enumerate_paths_at_every_age(question_set, START_FLOW_ID))


def has_option(path, option_id):
    return any(step.option.id == option_id for step in path.steps)


def test_every_red_flag_answer_ends_the_path_in_emergency(paths):
    red_flag_steps = [
        (path, step)
        for path in paths
        for step in path.steps
        if step.option.outcome == Outcome.EMERGENCY
    ]

    assert len({(step.question.id, step.option.id) for _, step in red_flag_steps}) > 150
    for path, step in red_flag_steps:
        assert path.outcome == Outcome.EMERGENCY
        assert step is path.steps[-1]


def test_general_red_flags_come_first(paths):
    for path in paths:
        question_ids = [step.question.id for step in path.steps[:2]]
        assert question_ids == RED_FLAG_QUESTION_IDS[: len(path.steps)]


def test_no_other_outcome_skips_a_question_with_a_red_flag(question_set, paths):
    for path in paths:
        if path.outcome != Outcome.EMERGENCY:
            asked_ids = {step.question.id for step in path.steps}
            for question_id in set(path.flow.questions) - asked_ids:
                question = question_set.questions_by_id[question_id]
                outcomes = {option.outcome for option in path.list_options(question)}
                assert Outcome.EMERGENCY not in outcomes or not question.includes_age(
                    path.age_months
                )


@pytest.mark.parametrize("includes_unsure", [True, False])
def test_median_path_has_at_most_6_questions_at_every_age(paths, includes_unsure):
    lengths_by_age = defaultdict(list)
    for path in paths:
        if includes_unsure or not has_option(path, UNSURE_OPTION_ID):
            lengths_by_age[path.age_months].append(len(path.steps))

    assert max(median(lengths) for lengths in lengths_by_age.values()) <= 6


def test_longest_path_has_at_most_10_questions(paths):
    assert max(len(path.steps) for path in paths) <= 10


def test_question_has_at_most_8_authored_options_at_every_age(question_set):
    option_counts = {
        (question.id, age_months): sum(o.includes_age(age_months) for o in question.options)
        for question in question_set.questions
        if question.id != "complaint"
        for age_months in list_boundary_ages(question_set)
    }

    assert [key for key, option_count in option_counts.items() if option_count > 8] == []


def test_unsure_is_as_urgent_as_any_answer_below_emergency(question_set):
    for question in question_set.questions_by_id.values():
        if question.id != "complaint":
            *options, unsure_option = question.options
            assert unsure_option.id == UNSURE_OPTION_ID
            for option in options:
                expected = min(get_urgency(option.outcome), get_urgency(Outcome.CALL_PRACTICE))
                assert get_urgency(unsure_option.outcome) >= expected


def test_unsure_never_ends_in_selfcare(paths):
    outcomes = {path.outcome for path in paths if has_option(path, UNSURE_OPTION_ID)}

    assert Outcome.SELFCARE not in outcomes


@pytest.mark.parametrize("flow_id", ["other", "chest_pain", "breathlessness"])
def test_flow_never_ends_in_selfcare(paths, flow_id):
    outcomes = {path.outcome for path in paths if path.flow.id == flow_id}

    assert Outcome.EMERGENCY in outcomes
    assert Outcome.SELFCARE not in outcomes


def test_fever_under_3_months_is_urgent(paths):
    fever_paths = [path for path in paths if path.age_months < 3 and "fever" in path.flow.id]

    assert {path.outcome for path in fever_paths} == set(URGENT_OUTCOMES)


def test_every_answer_about_suicide_is_urgent_and_shows_the_crisis_line(question_set):
    options = [
        option
        for question in question_set.questions_by_id.values()
        for option in question.options
        if not option.go_to
        and ("suicide" in option.en or (question.id == "suicide_risk" and option.en != "No"))
    ]

    assert options
    assert all(o.shows_crisis_line and o.outcome in URGENT_OUTCOMES for o in options)


def test_unpublished_flow_has_only_red_flags_and_contact_routes(question_set):
    paths = list(enumerate_paths_at_every_age(question_set, UNPUBLISHED_FLOW_ID))

    question_ids = {step.question.id for path in paths for step in path.steps}
    assert question_ids == {*RED_FLAG_QUESTION_IDS, "contact_route"}
    assert {path.outcome for path in paths} == set(Outcome) - {Outcome.SELFCARE}
