from chat.services import templates
from chat.tests.factories import TEMPLATE_FIELDS
from core.rooms import get_clinical_room
from test.client import ApiClient
from test.factories import UserFactory


def list_titles(api):
    return [template["title"] for template in api.get("/reply-templates").json()["results"]]


def test_templates_are_shared_within_the_practice_only(assistant_api, gp_api):
    assistant_api.post("/reply-templates", TEMPLATE_FIELDS)

    assert list_titles(gp_api) == ["Results"]
    assert list_titles(ApiClient(UserFactory())) == []


def test_each_change_is_stored_and_published(practice, gp_api, events):
    url = f"/reply-templates/{gp_api.post('/reply-templates', TEMPLATE_FIELDS).json()['id']}"

    gp_api.put(url, {**TEMPLATE_FIELDS, "title": "Lab results"})
    assert list_titles(gp_api) == ["Lab results"]
    gp_api.delete(url)

    assert list_titles(gp_api) == []
    assert len(events.list_payloads("resource:update", get_clinical_room(practice.id))) == 3


def test_retried_creation_stores_one_template(gp_api):
    for _ in range(2):
        gp_api.post("/reply-templates", TEMPLATE_FIELDS)

    assert list_titles(gp_api) == ["Results"]


def test_template_count_is_limited(gp_api, monkeypatch):
    monkeypatch.setattr(templates, "MAX_TEMPLATE_COUNT", 1)
    gp_api.post("/reply-templates", TEMPLATE_FIELDS)

    response = gp_api.post("/reply-templates", {**TEMPLATE_FIELDS, "title": "Other"})

    assert response.json()["code"] == "template_limit_reached"
