"""One practice whose patients and staff keep writing, and what the server acknowledged."""

import random
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from threading import Event, Thread
from uuid import uuid4

from django.utils import timezone

from accounts.models import Patient, Role, User
from accounts.services.sessions import issue_tokens, start_session
from faults.device import Attempt, Device, RefusedError
from notifications.models import NotificationKind
from records.models import Medication
from scheduling.models import ConsultType, Slot
from test.factories import PatientFactory, PracticeFactory, UserFactory

PATIENT_COUNT = 8
ASSISTANT_COUNT = 2
SLOT_COUNT = 2000
# Below the hourly limit on repeat requests, with room for retries.
MEDICATION_COUNT = 24
MEDICAL_TEXT = "Persistent haemoptysis"
BOOKING_REFUSALS = {"slot_taken", "appointment_limit_reached"}

Action = Callable[[], None]


def create_slots(gp: User) -> list[str]:
    first_start = timezone.now() + timedelta(days=3)
    duration = timedelta(minutes=10)
    slots = Slot.objects.bulk_create(
        Slot(
            practice_id=gp.practice_id,
            staff=gp,
            start=first_start + index * duration,
            end=first_start + (index + 1) * duration,
            duration_min=10,
            type=ConsultType.IN_PERSON,
        )
        for index in range(SLOT_COUNT)
    )
    return [str(slot.id) for slot in slots]


def create_medications(patient: Patient, gp: User) -> list[str]:
    medications = Medication.objects.bulk_create(
        Medication(
            practice_id=gp.practice_id,
            patient=patient,
            name=f"Medication {index}",
            repeatable=True,
            updated_by=gp,
        )
        for index in range(MEDICATION_COUNT)
    )
    return [str(medication.id) for medication in medications]


class Workload:
    def __init__(self, urls: list[str]) -> None:
        self.urls = urls
        self.attempts: list[Attempt] = []
        self.errors: list[str] = []
        self.message_ids: list[str] = []
        self.appointment_ids: list[str] = []
        self.repeat_ids: list[str] = []
        self.decided_repeat_ids: list[str] = []
        self.undecided_repeats: deque[dict] = deque()
        # Each is (kind, patient id, target id).
        self.notifications: list[tuple[str, str, str]] = []

        practice = PracticeFactory()
        gp = UserFactory(practice=practice, role=Role.GP)
        self.slot_ids = create_slots(gp)
        self.gp = self.create_device(gp)
        patients = PatientFactory.create_batch(PATIENT_COUNT, practice=practice)
        self.patients = {str(patient.id): self.create_device(patient.user) for patient in patients}
        assistants = UserFactory.create_batch(ASSISTANT_COUNT, practice=practice)
        self.assistants = [self.create_device(user) for user in assistants]
        self.devices = [self.gp, *self.assistants, *self.patients.values()]
        self.thread_ids = {patient_id: str(uuid4()) for patient_id in self.patients}
        self.medication_ids = {
            str(patient.id): create_medications(patient, gp) for patient in patients
        }

    def create_device(self, user: User) -> Device:
        return Device(self.urls, issue_tokens(start_session(user)), [], self.attempts)

    def send_message(self, device: Device, patient_id: str, **fields: object) -> None:
        payload = {
            "threadId": self.thread_ids[patient_id],
            "clientId": str(uuid4()),
            "body": MEDICAL_TEXT,
            **fields,
        }
        self.message_ids.append(device.emit_event("message:send", payload)["message"]["id"])

    def send_reply(self, device: Device) -> None:
        patient_id = random.choice(list(self.patients))
        seen_until = timezone.now() + timedelta(hours=1)
        self.send_message(device, patient_id, seenUntil=seen_until.isoformat())
        self.notifications.append(
            (NotificationKind.MESSAGE, patient_id, self.thread_ids[patient_id])
        )

    def book_slot(self, device: Device, patient_id: str) -> None:
        """Everyone asks for the same slot until someone has it."""
        body = {"slotId": self.slot_ids[len(self.appointment_ids)], "reason": MEDICAL_TEXT}
        try:
            booked = device.send_request("POST", f"/patients/{patient_id}/appointments", json=body)
        except RefusedError as error:
            if error.code in BOOKING_REFUSALS:
                return
            raise
        self.appointment_ids.append(booked["id"])
        if device in self.assistants:
            self.notifications.append(
                (NotificationKind.APPOINTMENT_CHANGED, patient_id, booked["id"])
            )

    def request_repeat(self, device: Device, patient_id: str) -> None:
        if medication_ids := self.medication_ids[patient_id]:
            body = {"clientId": str(uuid4()), "medicationIds": [medication_ids.pop()]}
            path = f"/patients/{patient_id}/repeat-requests"
            request = device.send_request("POST", path, json=body)
            self.repeat_ids.append(request["id"])
            self.undecided_repeats.append({**request, "patientId": patient_id})

    def approve_repeat(self) -> None:
        if self.undecided_repeats:
            request = self.undecided_repeats.popleft()
            body = {"decisions": [{"itemId": request["items"][0]["id"], "status": "approved"}]}
            self.gp.send_request("POST", f"/repeat-requests/{request['id']}/decisions", json=body)
            self.decided_repeat_ids.append(request["id"])
            self.notifications.append(
                (NotificationKind.REPEAT_UPDATED, request["patientId"], request["id"])
            )

    def open_threads(self) -> None:
        for patient_id, device in self.patients.items():
            device.send_request(
                "PUT", "/me/push-token", json={"token": patient_id, "platform": "android"}
            )
            device.ensure_connection()
            self.send_message(device, patient_id, newThread={"patientId": patient_id})
            device.thread_ids = [self.thread_ids[patient_id]]
        for device in self.assistants:
            device.thread_ids = list(self.thread_ids.values())

    def list_writes(self) -> Iterator[tuple[float, Action]]:
        """Yields each repeated write with its mean interval in seconds."""
        yield 0.5, self.approve_repeat
        for device in self.devices:
            yield 5, device.refresh_tokens
        # Each assistant books for a patient of their own, so a booking has one possible origin.
        booking_patient_ids = list(self.patients)
        for device in self.assistants:
            yield 1, partial(self.send_reply, device)
            yield 2, partial(self.book_slot, device, booking_patient_ids.pop())
        for patient_id in booking_patient_ids:
            yield 4, partial(self.book_slot, self.patients[patient_id], patient_id)
        for patient_id, device in self.patients.items():
            yield 2, partial(self.send_message, device, patient_id)
            yield 20, partial(self.request_repeat, device, patient_id)

    def repeat_action(self, is_stopping: Event, interval_seconds: float, action: Action) -> None:
        while not is_stopping.wait(interval_seconds * random.uniform(0.5, 1.5)):
            try:
                action()
            except Exception as error:
                self.errors.append(f"{action} raised {error!r}")

    def list_reconnections(self) -> list[tuple[float, Action]]:
        return [(0.5, device.ensure_connection) for device in self.devices]

    @contextmanager
    def repeat_actions(self, actions: Iterable[tuple[float, Action]]) -> Iterator[None]:
        is_stopping = Event()
        threads = [
            Thread(target=self.repeat_action, args=(is_stopping, *action), daemon=True)
            for action in actions
        ]
        for thread in threads:
            thread.start()
        try:
            yield
        finally:
            is_stopping.set()
            for thread in threads:
                thread.join()
