"""The question set file format. docs/triage-sets.md describes it for authors."""

from functools import cached_property
from typing import Annotated

import msgspec
from msgspec import Meta, Struct
from msgspec.structs import force_setattr, replace

from triage.rules.outcomes import Outcome, find_most_urgent, get_urgency

START_FLOW_ID = "start"
UNPUBLISHED_FLOW_ID = "unpublished"
NONE_OPTION_ID = "none"
UNSURE_OPTION_ID = "unsure"
MAX_ID_LENGTH = 64

Identifier = Annotated[str, Meta(pattern=r"^[a-z0-9_-]+\Z", max_length=MAX_ID_LENGTH)]
Sentence = Annotated[str, Meta(pattern=r"\S", max_length=200)]
# A number of months ("3m") or years ("12y").
Age = Annotated[str, Meta(pattern=r"^\d{1,3}[my]\Z")]


def parse_age_months(age: str | None) -> int | None:
    if age is None:
        return None
    return int(age[:-1]) * (12 if age.endswith("y") else 1)


class StrictStruct(Struct, forbid_unknown_fields=True, omit_defaults=True, frozen=True, dict=True):
    """`dict=True` gives instances the `__dict__` that `cached_property` needs."""


class Text(StrictStruct, frozen=True):
    en: Sentence
    nl: Sentence

    def __post_init__(self) -> None:
        # A YAML block scalar ends with a newline.
        force_setattr(self, "en", self.en.strip())
        force_setattr(self, "nl", self.nl.strip())

    def get_translations(self) -> dict[str, str]:
        return {"en": self.en, "nl": self.nl}


class Group(Text, frozen=True):
    id: Identifier
    icon: Identifier


class AgeLimitedText(Text, frozen=True):
    id: Identifier
    from_age: Age | None = None
    under_age: Age | None = None

    @cached_property
    def from_months(self) -> int | None:
        return parse_age_months(self.from_age)

    @cached_property
    def under_months(self) -> int | None:
        return parse_age_months(self.under_age)

    def includes_age(self, age_months: int) -> bool:
        is_young_enough = self.under_months is None or age_months < self.under_months
        return age_months >= (self.from_months or 0) and is_young_enough


class Option(AgeLimitedText, frozen=True):
    outcome: Outcome | None = None
    go_to: Identifier | None = None
    group: Identifier | None = None
    shows_crisis_line: bool = False
    note: Text | None = None


class Question(AgeLimitedText, frozen=True, kw_only=True):
    help: Text | None = None
    checklist_outcome: Outcome | None = None
    unsure_shows_crisis_line: bool = False
    options: Annotated[list[Option], Meta(min_length=2)]


class Flow(Text, frozen=True, kw_only=True):
    id: Identifier
    minimum_outcome: Outcome | None = None
    questions: Annotated[list[Identifier], Meta(min_length=1)]
    advice: list[Text] = []
    contact_if: list[Text] = []


class QuestionSet(StrictStruct, frozen=True, kw_only=True):
    id: Identifier
    none_label: Text
    unsure_label: Text
    groups: list[Group] = []
    flows: list[Flow]
    questions: list[Question]

    @cached_property
    def flows_by_id(self) -> dict[str, Flow]:
        return {flow.id: flow for flow in self.flows}

    @cached_property
    def questions_by_id(self) -> dict[str, Question]:
        """The questions as they are asked, with the result of `expand_options`."""
        return {
            question.id: replace(question, options=self.expand_options(question))
            for question in self.questions
        }

    def expand_options(self, question: Question) -> list[Option]:
        """Applies `checklist_outcome`, and appends the "none" and "not sure" options."""
        options = [
            replace(option, outcome=option.outcome or question.checklist_outcome)
            for option in question.options
        ]
        if all(option.go_to for option in options):
            return options
        most_urgent = find_most_urgent(option.outcome for option in options)
        if question.checklist_outcome:
            options.append(Option(id=NONE_OPTION_ID, en=self.none_label.en, nl=self.none_label.nl))
        unsure_option = Option(
            id=UNSURE_OPTION_ID,
            # Doubt counts as the most urgent answer, but is resolved by the practice, not by 112.
            outcome=min(most_urgent, Outcome.CALL_PRACTICE, key=get_urgency),
            shows_crisis_line=question.unsure_shows_crisis_line,
            en=self.unsure_label.en,
            nl=self.unsure_label.nl,
        )
        return [*options, unsure_option]


def parse_question_set(definition: object) -> QuestionSet:
    """Raises `msgspec.ValidationError`, whose message names the path of the invalid value."""
    return msgspec.convert(definition, QuestionSet)


def dump_question_set(question_set: QuestionSet) -> object:
    """The inverse of `parse_question_set`."""
    return msgspec.to_builtins(question_set)
