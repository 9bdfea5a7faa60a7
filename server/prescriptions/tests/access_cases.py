from uuid import uuid4

from django.utils import timezone

from prescriptions.tests.factories import RepeatItemFactory
from records.tests.factories import MedicationFactory
from test.access import CARE_PARTIES, CLINICAL_STAFF, AccessCase, Call, Scope, build_patient_case


def build_request_case(roles, build_body=lambda item: None, **item_fields):
    def build_call(clinic):
        item = RepeatItemFactory(patient=clinic.patient, **item_fields)
        return Call({"requestId": item.request_id}, body=build_body(item))

    return AccessCase(Scope.PATIENT, roles, build_call)


def build_submission_call(clinic):
    medication = MedicationFactory(patient=clinic.patient)
    body = {"clientId": uuid4(), "medicationIds": [medication.id]}
    return Call({"patientId": clinic.patient.id}, body=body)


def build_queue_call(clinic):
    RepeatItemFactory(patient=clinic.patient)
    return Call()


ACCESS_CASES = {
    "listPatientRepeats": build_patient_case(CARE_PARTIES),
    "submitRepeatRequest": AccessCase(Scope.PATIENT, "patient", build_submission_call),
    "withdrawRepeatRequest": build_request_case("patient"),
    "listRepeatQueue": AccessCase(Scope.CALLER, CLINICAL_STAFF, build_queue_call),
    "getRepeatReview": build_request_case(CLINICAL_STAFF),
    "decideRepeatItems": build_request_case(
        "gp", lambda item: {"decisions": [{"itemId": item.id, "status": "approved"}]}
    ),
    "markRepeatItemsReady": build_request_case(
        CLINICAL_STAFF,
        lambda item: {"itemIds": [item.id]},
        status="approved",
        decided_at=timezone.now(),
    ),
    "updateRepeatStaffNote": build_request_case(
        CLINICAL_STAFF, lambda item: {"note": "Check-up is due", "previousNote": ""}
    ),
}
