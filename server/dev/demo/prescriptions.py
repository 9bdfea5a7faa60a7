"""Repeat requests in every status. Runs after `seed_records`."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.demo.practice import DemoPractice
from prescriptions.models import RepeatRequest, RepeatRequestItem, RepeatStatus
from prescriptions.rules import derive_request_status
from records.models import Medication

SUBMITTED, APPROVED = RepeatStatus.SUBMITTED, RepeatStatus.APPROVED
REJECTED, READY = RepeatStatus.REJECTED, RepeatStatus.READY
REJECTION_REASON = "Please book a check-up first, so that we can see if you still need this."
DECISION_DELAY = timedelta(hours=3)
PREPARATION_DELAY = timedelta(hours=22)


@dataclass(frozen=True)
class DemoRequest:
    persona: str
    age_hours: int
    # By the first word of the medication's name.
    statuses: dict[str, RepeatStatus]
    note: str = ""
    staff_note: str = ""


REQUESTS = [
    DemoRequest("patient", 24 * 92, {"Metformin": READY, "Omeprazole": REJECTED}),
    DemoRequest("patient", 24 * 5, {"Simvastatin": READY}),
    DemoRequest("patient", 48, {"Omeprazole": SUBMITTED}, "I have enough for one more week."),
    DemoRequest("senior", 24 * 85, {"Furosemide": READY, "Metoprolol": READY}),
    DemoRequest(
        "senior",
        26,
        {"Furosemide": SUBMITTED, "Metoprolol": SUBMITTED, "Lisinopril": SUBMITTED},
        "Could the pharmacy deliver them?",
        "Potassium was checked this month and is in range.",
    ),
    DemoRequest("parent", 20, {"Levothyroxine": APPROVED}),
    DemoRequest("child", 3, {"Salbutamol": SUBMITTED}, "One extra for school, please."),
]
# The dose that the senior's furosemide had before the GP changed it.
REQUESTED_DOSES = {"Furosemide": "1 tablet twice a day"}


def build_request(demo: DemoPractice, spec: DemoRequest) -> RepeatRequest:
    patient = demo.patients[spec.persona]
    created_at = timezone.now() - timedelta(hours=spec.age_hours)
    return RepeatRequest(
        practice=demo.practice,
        patient=patient,
        requested_by_id=patient.user_id or demo.patients["parent"].user_id,
        note=spec.note,
        staff_note=spec.staff_note,
        staff_note_by=demo.staff["assistant"] if spec.staff_note else None,
        status=derive_request_status(spec.statuses.values()),
        created_at=created_at,
        updated_at=created_at,
    )


def build_item(
    demo: DemoPractice, request: RepeatRequest, medication: Medication, status: RepeatStatus
) -> RepeatRequestItem:
    dose = REQUESTED_DOSES.get(medication.name.split()[0], medication.dose)
    return RepeatRequestItem(
        practice=demo.practice,
        patient=request.patient,
        request=request,
        medication=medication,
        name=medication.name,
        dose=dose,
        requested_name=medication.name,
        requested_dose=dose,
        status=status,
        reason=REJECTION_REASON if status == REJECTED else "",
        blocks_medication=status in (SUBMITTED, APPROVED),
        decided_by=None if status == SUBMITTED else demo.staff["gp"],
        decided_at=None if status == SUBMITTED else request.created_at + DECISION_DELAY,
        ready_by=demo.staff["assistant"] if status == READY else None,
        ready_at=request.created_at + PREPARATION_DELAY if status == READY else None,
    )


def seed_prescriptions(demo: DemoPractice) -> None:
    medications = {
        medication.name.split()[0]: medication
        for medication in Medication.objects.filter(patient__in=demo.patients.values())
    }
    requests = RepeatRequest.objects.bulk_create(build_request(demo, spec) for spec in REQUESTS)
    RepeatRequestItem.objects.bulk_create(
        build_item(demo, request, medications[name], status)
        for spec, request in zip(REQUESTS, requests, strict=True)
        for name, status in spec.statuses.items()
    )
