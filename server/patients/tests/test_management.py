from datetime import date
from uuid import uuid4

import pytest

from accounts.models import Patient
from audit.models import AccessLogEntry
from records.tests.factories import MedicationFactory
from test.client import ApiClient
from test.factories import PatientFactory

PATIENT_BODY = {"givenName": "Truus", "familyName": "van Loon", "birthDate": "1951-04-09"}


def test_created_patient_has_no_account_and_is_logged(assistant_api):
    created = assistant_api.post("/patients", PATIENT_BODY).json()

    assert (created["activationState"], created["issuedCode"]) == ("notInvited", None)
    assert AccessLogEntry.objects.get(patient=created["id"]).action == "changed"


def test_code_issued_with_a_new_patient_activates(admin_api, anonymous_api, practice):
    issued = admin_api.post("/patients", {**PATIENT_BODY, "shouldInvite": True}).json()[
        "issuedCode"
    ]

    activation = {"practiceCode": practice.agb_code, "birthDate": "1951-04-09"}
    response = anonymous_api.post("/activate", {**activation, "code": issued["code"]})

    assert response.json()["username"] == issued["username"] == "t.vanloon"


def test_retry_with_the_same_id_adds_no_patient(admin_api):
    body = {**PATIENT_BODY, "id": uuid4(), "patientNumber": "7"}
    admin_api.post("/patients", body)

    response = admin_api.post("/patients", {**body, "givenName": "Trudy"})

    assert response.status_code == 201
    assert Patient.objects.get().given_name == "Trudy"


def test_id_from_another_practice_changes_nothing(admin_api):
    other_practice_patient = PatientFactory()

    assert (
        admin_api.post("/patients", {**PATIENT_BODY, "id": other_practice_patient.id}).status_code
        == 404
    )
    assert Patient.objects.get().given_name == other_practice_patient.given_name


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("givenName", " "),
        ("givenName", "123"),
        ("familyName", "a" * 101),
        ("birthDate", "2999-01-01"),
        ("birthDate", "1899-12-31"),
        ("patientNumber", "=1+1"),
        ("phone", "ask her son"),
        ("email", "truus"),
    ],
)
def test_invalid_detail_is_refused(admin_api, name, value):
    assert list(admin_api.post("/patients", {**PATIENT_BODY, name: value}).json()["fields"]) == [
        name
    ]


def test_saved_phone_is_in_the_profile(admin_api, patient):
    admin_api.patch(f"/patients/{patient.id}", {"phone": "+31 6 1234 5678"})

    assert admin_api.get(f"/patients/{patient.id}").json()["phone"] == "+31 6 1234 5678"


def test_number_is_unique_whatever_its_leading_zeros(admin_api, patient):
    admin_api.post("/patients", {**PATIENT_BODY, "patientNumber": "00123"})

    creation = admin_api.post("/patients", {**PATIENT_BODY, "patientNumber": "123"})
    change = admin_api.patch(f"/patients/{patient.id}", {"patientNumber": "0123"})

    assert creation.json()["code"] == change.json()["code"] == "patient_number_taken"


@pytest.mark.parametrize(
    ("given_name", "family_name", "birth_date", "expected_count"),
    [
        ("truus", "Loon", date(1951, 4, 9), 1),
        ("Geertruida", "van Loon", date(1951, 4, 9), 1),
        ("Truus", "Bakker", date(1951, 4, 9), 1),
        ("Truus", "van Loon", date(1951, 9, 4), 1),
        ("Kees", "Bakker", date(1951, 4, 9), 0),
        ("Kees", "van Loon", date(1949, 1, 1), 0),
    ],
)
def test_duplicate_shares_two_details(
    gp_api, practice, given_name, family_name, birth_date, expected_count
):
    PatientFactory(
        practice=practice, given_name=given_name, family_name=family_name, birth_date=birth_date
    )

    assert (
        len(gp_api.post("/patients/duplicates", PATIENT_BODY).json()["results"]) == expected_count
    )


def test_rename_reaches_the_user_and_the_search(assistant_api, patient):
    assistant_api.patch(f"/patients/{patient.id}", {"familyName": "Çelik"})

    patient.user.refresh_from_db()
    assert patient.user.display_name == "Anna Çelik"
    assert len(assistant_api.get("/patients", {"search": "celik"}).json()["results"]) == 1


def test_profile_holds_the_clinical_brief_for_clinicians_only(gp_api, admin_api, patient):
    MedicationFactory(patient=patient)

    assert len(gp_api.get(f"/patients/{patient.id}").json()["clinical"]["medications"]) == 1
    assert admin_api.get(f"/patients/{patient.id}").json()["clinical"] is None


def test_profile_loads_in_constant_queries(gp_api, patient, django_assert_num_queries):
    MedicationFactory.create_batch(3, patient=patient)

    with django_assert_num_queries(7):
        gp_api.get(f"/patients/{patient.id}")


def test_sign_out_ends_every_session_of_the_patient(assistant_api, patient):
    devices = [ApiClient(patient.user), ApiClient(patient.user)]
    assert assistant_api.get(f"/patients/{patient.id}").json()["deviceCount"] == 2

    assistant_api.delete(f"/patients/{patient.id}/devices")

    assert [device.get("/me").status_code for device in devices] == [401, 401]
    assert assistant_api.get(f"/patients/{patient.id}").json()["deviceCount"] == 0
