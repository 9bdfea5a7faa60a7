from uuid import uuid4

import pytest

from core.rooms import get_clinical_room, get_patient_room
from notifications.models import PendingNotification
from records.models import EntryRevision, RecordEntry
from records.tests.factories import DraftFactory, PublishedEntryFactory, build_content
from records.tests.requests import get_record, post_entry, post_entry_action, put_draft
from test.client import ApiClient
from test.concurrency import run_concurrently


def test_draft_reaches_the_patient_in_no_response_event_or_notification(
    patient, patient_api, assistant_api, events
):
    draft = post_entry(assistant_api, patient, "allergy").json()
    put_draft(assistant_api, draft["id"], title="Penicillin")

    assert get_record(patient_api, patient)["results"] == []
    assert events.list_payloads("resource:update", get_patient_room(patient.id)) == []
    assert events.list_payloads("resource:update", get_clinical_room(patient.practice_id))
    assert not PendingNotification.objects.exists()


def test_publishing_shows_the_entry_and_notifies(patient, patient_api, gp, gp_api, events):
    draft = DraftFactory(patient=patient)

    post_entry_action(gp_api, draft.id, "publish")

    [entry] = get_record(patient_api, patient)["results"]
    assert (entry["title"], entry["publishedByName"]) == (draft.title, gp.display_name)
    notification = PendingNotification.objects.get()
    assert (notification.kind, notification.target_id) == ("recordUpdated", draft.id)
    assert events.list_payloads("resource:update", get_patient_room(patient.id))


def test_assistant_cannot_publish_while_saving(patient, assistant_api):
    draft = DraftFactory(patient=patient)

    assert post_entry(assistant_api, patient, should_publish=True).status_code == 403
    assert put_draft(assistant_api, draft.id, should_publish=True).status_code == 403


def test_published_entry_cannot_be_edited_or_discarded_as_a_draft(patient, assistant_api):
    entry = PublishedEntryFactory(patient=patient)

    assert put_draft(assistant_api, entry.id).json()["code"] == "record_entry_status"
    assert post_entry_action(assistant_api, entry.id, "discard").status_code == 409


def test_retried_creation_returns_the_first_entry(patient, gp_api):
    client_id = uuid4()

    first, second = (
        post_entry(gp_api, patient, should_publish=True, client_id=client_id).json()
        for _ in range(2)
    )

    assert first == second
    assert PendingNotification.objects.count() == 1


def test_draft_that_changed_after_it_was_read_is_not_published(patient, assistant_api, gp_api):
    draft = DraftFactory(patient=patient)
    put_draft(assistant_api, draft.id, title="Not seen by the GP")

    assert post_entry_action(gp_api, draft.id, "publish").json()["code"] == "record_conflict"


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_edits_is_saved(patient, assistant, gp):
    draft = DraftFactory(patient=patient)
    first_api, second_api = ApiClient(assistant), ApiClient(gp)

    responses = run_concurrently(
        lambda: put_draft(first_api, draft.id, title="First"),
        lambda: put_draft(second_api, draft.id, title="Second"),
    )

    saved, refused = sorted(responses, key=lambda response: response.status_code)
    assert refused.json()["code"] == "record_conflict"
    assert RecordEntry.objects.get().title == saved.json()["title"]


def test_correction_keeps_the_earlier_publication(patient, patient_api, gp_api):
    entry = PublishedEntryFactory(patient=patient, title="Left knee")

    post_entry_action(gp_api, entry.id, "correct", content=build_content(title="Right knee"))

    [corrected] = get_record(patient_api, patient)["results"]
    assert (corrected["title"], corrected["isCorrected"]) == ("Right knee", True)
    [revision] = gp_api.get(f"/record-entries/{entry.id}/revisions").json()["results"]
    assert revision["title"] == "Left knee"
    assert revision["publishedByName"] == entry.published_by.display_name
    assert PendingNotification.objects.count() == 1


def test_correction_without_a_change_does_nothing(patient, gp_api):
    entry = PublishedEntryFactory(patient=patient)
    content = {"title": entry.title, "date": entry.date}

    response = post_entry_action(gp_api, entry.id, "correct", content=content)

    assert response.json()["isCorrected"] is False
    assert not EntryRevision.objects.exists()


def test_retracted_entry_remains_for_staff_only(patient, patient_api, gp_api, events):
    entry = PublishedEntryFactory(patient=patient)

    post_entry_action(gp_api, entry.id, "retract", reason="Wrong patient")

    assert get_record(patient_api, patient)["results"] == []
    assert events.list_payloads("resource:update", get_patient_room(patient.id))
    [retracted] = gp_api.get(f"/patients/{patient.id}/record-entries").json()["results"]
    assert (retracted["status"], retracted["retractionReason"]) == ("retracted", "Wrong patient")


def test_lab_numbers_are_stored_with_a_point(patient, gp_api):
    numbers = {"labValue": "10,40", "referenceLow": "7,5", "referenceHigh": "10"}

    entry = post_entry(gp_api, patient, "lab", **numbers).json()

    assert [entry[name] for name in numbers] == ["10.40", "7.5", "10"]
    assert entry["rangeStatus"] == "above"


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        ("lab", {"labValue": "1.200,5"}),
        ("lab", {"referenceLow": "<5"}),
        ("lab", {"referenceLow": "10", "referenceHigh": "9,5"}),
        ("episode", {"labValue": "5"}),
        ("episode", {"attachmentId": uuid4()}),
        ("episode", {"date": "2999-01-01"}),
        ("episode", {"title": " "}),
    ],
    ids=lambda value: value if isinstance(value, str) else "-".join(value),
)
def test_invalid_content_is_refused(kind, content, patient, gp_api):
    assert post_entry(gp_api, patient, kind, **content).json()["code"] == "invalid_input"
    assert not RecordEntry.objects.exists()
