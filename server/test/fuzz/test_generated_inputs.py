"""Schemathesis over every operation and socket event. FUZZ_EXAMPLE_COUNT=150 runs it deeply."""

import os
from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from test.fuzz.target import (
    create_targets,
    find_operation,
    get_schema_with_events,
    list_operations_with_input,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))


@cache
def load_schemathesis_schema():
    return schemathesis.openapi.from_dict(get_schema_with_events())


def build_case_strategy(name):
    method, path, _ = find_operation(name)
    operation = load_schemathesis_schema()[path][method]
    return st.one_of([operation.as_strategy(mode) for mode in GenerationMode])


def mix_fields(valid, generated, random):
    """Keeps some valid fields, and nearly always the ids, so that the call gets past the 404s."""
    if not isinstance(generated, dict):
        return generated
    kept = {
        name: value
        for name, value in valid.items()
        if random.random() < (0.9 if name.endswith(("Id", "Ids")) else 0.5)
    }
    return generated | kept


@pytest.mark.django_db
@pytest.mark.parametrize("name", list_operations_with_input())
def test_generated_input_gets_an_answer_that_matches_the_schema(name):
    targets = create_targets(name)

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(build_case_strategy(name), st.randoms(use_true_random=True))
    def check_case(case, random):
        target = random.choice(targets)
        query = mix_fields(target.query, case.query or {}, random)
        body = mix_fields(target.body, case.body, random) if case.media_type else target.body
        target.assert_handled(query, body)

    check_case()
