from collections.abc import Iterable

from django.db import models


class Outcome(models.TextChoices):
    """In ascending order of urgency."""

    SELFCARE = "selfcare"
    CHAT = "chat"
    BOOK = "book"
    CALL_PRACTICE = "callPractice"
    EMERGENCY = "emergency"


URGENT_OUTCOMES = (Outcome.CALL_PRACTICE, Outcome.EMERGENCY)
URGENCY_BY_OUTCOME = {outcome: urgency for urgency, outcome in enumerate([None, *Outcome])}


def get_urgency(outcome: Outcome | None) -> int:
    return URGENCY_BY_OUTCOME[outcome]


def find_most_urgent(outcomes: Iterable[Outcome | None]) -> Outcome | None:
    return max(outcomes, key=get_urgency, default=None)
