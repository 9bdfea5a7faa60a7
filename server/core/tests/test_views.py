import gc
import weakref

import pytest

from core.health import LivenessView
from test.responses import get_refusal


def test_responses_are_not_cacheable(patient_api):
    assert patient_api.get("/me")["Cache-Control"] == "no-store"


def test_request_and_response_are_freed_without_garbage_collection(rf, request):
    gc.disable()
    request.addfinalizer(gc.enable)
    http_request = rf.get("/health/live")
    references = [weakref.ref(http_request), weakref.ref(LivenessView.as_view()(http_request))]

    del http_request

    assert [reference() for reference in references] == [None, None]


def test_unknown_path_gives_a_json_error(anonymous_api):
    assert anonymous_api.get("/missing").json()["code"] == "not_found"


def test_unsupported_method_gives_a_json_error(patient_api):
    assert patient_api.delete("/me").json()["code"] == "method_not_allowed"


@pytest.mark.parametrize("body", ["{", "[]", '"text"', '{"language": "\\ud800"}'])
def test_malformed_body_is_invalid_input(patient_api, body):
    response = patient_api.patch("/me", body, content_type="application/json")

    assert get_refusal(response) == (400, "invalid_input")


def test_invalid_fields_are_named_in_camel_case(patient_api):
    response = patient_api.patch("/me", {"notificationsEnabled": "perhaps"})

    assert response.json()["fields"] == {"notificationsEnabled": ["invalid"]}


def test_readiness_succeeds_when_postgresql_and_redis_answer(anonymous_api):
    assert anonymous_api.get("/health/ready").status_code == 200
