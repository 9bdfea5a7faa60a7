from uuid import uuid4

from records.models import Medication
from records.services import medications
from records.tests.factories import MedicationFactory
from records.tests.requests import get_record, put_medication


def post_medication(api, patient, client_id):
    body = {"clientId": client_id, "name": "Salbutamol", "dose": "1 puff", "repeatable": True}
    return api.post(f"/patients/{patient.id}/medications", body)


def test_retried_creation_adds_one_medication(patient, patient_api, gp_api):
    client_id = uuid4()

    post_medication(gp_api, patient, client_id)
    post_medication(gp_api, patient, client_id)

    assert [row["name"] for row in get_record(patient_api, patient)["medications"]] == [
        "Salbutamol"
    ]


def test_stopped_medication_remains_for_staff_only(patient, patient_api, gp_api):
    put_medication(gp_api, MedicationFactory(patient=patient), isActive=False)

    assert get_record(patient_api, patient)["medications"] == []
    [stopped] = gp_api.get(f"/patients/{patient.id}/record-entries").json()["medications"]
    assert stopped["isActive"] is False


def test_edit_of_an_outdated_version_is_refused(patient, gp_api):
    medication = MedicationFactory(patient=patient)
    put_medication(gp_api, medication, dose="First")

    response = put_medication(gp_api, medication, dose="Second")

    assert response.json()["code"] == "record_conflict"
    assert Medication.objects.get().dose == "First"


def test_creation_past_the_limit_is_refused(patient, gp_api, monkeypatch):
    monkeypatch.setattr(medications, "MAX_MEDICATION_COUNT", 1)
    MedicationFactory(patient=patient)

    assert post_medication(gp_api, patient, uuid4()).json()["code"] == "medication_limit_reached"
