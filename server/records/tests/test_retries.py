"""A write whose response was lost is sent again with the same `version`."""

import pytest

from notifications.models import PendingNotification
from records.tests.factories import (
    DraftFactory,
    MedicationFactory,
    PublishedEntryFactory,
    build_content,
)
from records.tests.requests import post_entry_action, put_draft, put_medication


def assert_retry_returns_first_response(send_request):
    first, retry = send_request(), send_request()

    assert (retry.status_code, retry.json()) == (200, first.json())


@pytest.mark.parametrize("should_publish", [False, True])
def test_retried_draft_update_returns_the_saved_version(patient, gp_api, should_publish):
    draft = DraftFactory(patient=patient)

    assert_retry_returns_first_response(
        lambda: put_draft(gp_api, draft.id, should_publish=should_publish, title="Edited")
    )


@pytest.mark.parametrize(
    ("entry_factory", "action", "body"),
    [
        (DraftFactory, "publish", {}),
        (PublishedEntryFactory, "correct", {"content": build_content(title="Corrected")}),
        (PublishedEntryFactory, "retract", {"reason": "Wrong patient"}),
    ],
)
def test_retried_action_returns_the_saved_version(patient, gp_api, entry_factory, action, body):
    entry = entry_factory(patient=patient)

    assert_retry_returns_first_response(lambda: post_entry_action(gp_api, entry.id, action, **body))


def test_retried_medication_update_returns_the_saved_version(patient, gp_api):
    medication = MedicationFactory(patient=patient)

    assert_retry_returns_first_response(lambda: put_medication(gp_api, medication, dose="Halved"))


def test_retried_publication_notifies_once(patient, gp_api):
    draft = DraftFactory(patient=patient)

    post_entry_action(gp_api, draft.id, "publish")
    post_entry_action(gp_api, draft.id, "publish")

    assert PendingNotification.objects.count() == 1


def test_identical_change_by_a_colleague_is_a_conflict(patient, assistant_api, gp_api):
    draft = DraftFactory(patient=patient)
    put_draft(assistant_api, draft.id, title="Edited")

    assert put_draft(gp_api, draft.id, title="Edited").json()["code"] == "record_conflict"
