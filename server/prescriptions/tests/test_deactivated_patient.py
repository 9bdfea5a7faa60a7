import pytest

from core.rooms import get_clinical_room
from prescriptions.tests.factories import RepeatItemFactory
from prescriptions.tests.requests import post_decision


@pytest.fixture
def item(patient):
    return RepeatItemFactory(patient=patient)


def set_patient_active(api, patient, is_active):
    api.patch(f"/patients/{patient.id}", {"isActive": is_active})


@pytest.mark.parametrize("is_active", [True, False])
def test_queue_and_review_say_whether_the_patient_is_active(is_active, item, patient, gp_api):
    set_patient_active(gp_api, patient, is_active)

    [row] = gp_api.get("/repeat-requests").json()["results"]
    review = gp_api.get(f"/repeat-requests/{item.request_id}").json()

    assert (row["isPatientActive"], review["isPatientActive"]) == (is_active, is_active)


def test_deactivation_refreshes_the_queue(patient, admin_api, events):
    set_patient_active(admin_api, patient, False)

    payloads = events.list_payloads("resource:update", get_clinical_room(patient.practice_id))
    assert "repeats" in [payload["resource"] for payload in payloads]


def test_approval_for_a_deactivated_patient_is_refused(item, patient, gp_api):
    set_patient_active(gp_api, patient, False)

    assert post_decision(gp_api, [item]).json()["code"] == "repeat_patient_deactivated"


def test_rejection_closes_the_request_of_a_deactivated_patient(item, patient, gp_api):
    set_patient_active(gp_api, patient, False)

    response = post_decision(gp_api, [item], "rejected", reason="No longer registered")

    assert response.json()["status"] == "rejected"
