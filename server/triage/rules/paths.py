"""Evaluates answers against a question set. src/services/triagePath.ts does the same offline."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from triage.rules.definition import Flow, Option, Question, QuestionSet
from triage.rules.outcomes import Outcome, find_most_urgent, get_urgency


class InvalidPathError(ValueError):
    pass


@dataclass(frozen=True)
class Step:
    question: Question
    option: Option


@dataclass(frozen=True)
class Path:
    """The answers so far, and the flow to which they have led."""

    question_set: QuestionSet
    age_months: int
    flow: Flow
    steps: tuple[Step, ...] = ()

    @property
    def outcome(self) -> Outcome | None:
        outcomes = [step.option.outcome for step in self.steps]
        return find_most_urgent([self.flow.minimum_outcome, *outcomes])

    def list_options(self, question: Question) -> list[Option]:
        return [option for option in question.options if option.includes_age(self.age_months)]

    def find_next_question(self) -> Question | None:
        """Returns the flow's first unanswered question that can still change the result."""
        if self.outcome == Outcome.EMERGENCY:
            return None
        urgency = get_urgency(self.outcome)
        answered_ids = {step.question.id for step in self.steps}
        for question_id in self.flow.questions:
            question = self.question_set.questions_by_id[question_id]
            if question_id in answered_ids or not question.includes_age(self.age_months):
                continue
            options = self.list_options(question)
            if any(option.go_to or get_urgency(option.outcome) > urgency for option in options):
                return question
        return None

    def add_step(self, question: Question, option: Option) -> "Path":
        flow = self.question_set.flows_by_id[option.go_to] if option.go_to else self.flow
        return replace(self, flow=flow, steps=(*self.steps, Step(question, option)))


def start_path(question_set: QuestionSet, flow_id: str, age_months: int) -> Path:
    return Path(question_set, age_months, question_set.flows_by_id[flow_id])


def follow_answers(path: Path, answers: Iterable[tuple[str, str]]) -> Path:
    """Returns the complete path for `(question id, option id)` pairs.

    Error messages name only an index, because the ids are medical data.
    """
    for index, (question_id, option_id) in enumerate(answers):
        question = path.find_next_question()
        if question is None or question.id != question_id:
            raise InvalidPathError(f"answers[{index}] does not answer the next question")
        option = next(
            (option for option in path.list_options(question) if option.id == option_id), None
        )
        if option is None:
            raise InvalidPathError(f"answers[{index}].value is not an option of its question")
        path = path.add_step(question, option)
    if path.find_next_question() is not None:
        raise InvalidPathError(f"answers end after answer_count={len(path.steps)} without outcome")
    return path


def enumerate_paths(path: Path) -> Iterator[Path]:
    """Yields every complete path that continues `path`."""
    question = path.find_next_question()
    if question is None:
        yield path
        return
    for option in path.list_options(question):
        yield from enumerate_paths(path.add_step(question, option))


def list_boundary_ages(question_set: QuestionSet) -> list[int]:
    """Returns the lowest age in months of each range in which the set behaves the same."""
    items = [item for question in question_set.questions for item in (question, *question.options)]
    limits = {limit for item in items for limit in (item.from_months, item.under_months)}
    return sorted({limit or 0 for limit in limits} | {0})


def enumerate_paths_at_every_age(question_set: QuestionSet, flow_id: str) -> Iterator[Path]:
    for age_months in list_boundary_ages(question_set):
        yield from enumerate_paths(start_path(question_set, flow_id, age_months))
