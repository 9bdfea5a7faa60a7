from uuid import uuid4

from records.tests.factories import (
    DraftFactory,
    MedicationFactory,
    PublishedEntryFactory,
    build_content,
)
from test.access import CARE_PARTIES, CLINICAL_STAFF, AccessCase, Call, Scope, build_patient_case

MEDICATION = {"name": "Salbutamol", "dose": "As needed", "repeatable": True}


def build_entry_case(roles, entry_factory, **body):
    def build_call(clinic):
        entry = entry_factory(patient=clinic.patient, updated_by=clinic.gp)
        return Call({"entryId": entry.id}, body={"version": 1, **body})

    return AccessCase(Scope.PATIENT, roles, build_call)


def build_medication_call(clinic):
    medication = MedicationFactory(patient=clinic.patient, updated_by=clinic.gp)
    body = MEDICATION | {"version": 1, "isActive": True}
    return Call({"medicationId": medication.id}, body=body)


def build_drafts_call(clinic):
    DraftFactory(patient=clinic.patient, updated_by=clinic.gp)
    return Call()


ACCESS_CASES = {
    "getRecord": build_patient_case(CARE_PARTIES),
    "downloadRecordPdf": build_patient_case(CARE_PARTIES),
    "getStaffRecord": build_patient_case(CLINICAL_STAFF),
    "listRecordDrafts": AccessCase(Scope.CALLER, CLINICAL_STAFF, build_drafts_call),
    "createRecordEntry": build_patient_case(
        CLINICAL_STAFF, {"clientId": uuid4(), "kind": "episode", "content": build_content()}
    ),
    "updateRecordDraft": build_entry_case(CLINICAL_STAFF, DraftFactory, content=build_content()),
    "discardRecordDraft": build_entry_case(CLINICAL_STAFF, DraftFactory),
    "publishRecordEntry": build_entry_case("gp", DraftFactory),
    "correctRecordEntry": build_entry_case("gp", PublishedEntryFactory, content=build_content()),
    "retractRecordEntry": build_entry_case("gp", PublishedEntryFactory, reason="Wrong patient"),
    "listEntryRevisions": build_entry_case(CLINICAL_STAFF, PublishedEntryFactory),
    "createMedication": build_patient_case("gp", MEDICATION | {"clientId": uuid4()}),
    "updateMedication": AccessCase(Scope.PATIENT, "gp", build_medication_call),
}
