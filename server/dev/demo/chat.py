from datetime import timedelta
from uuid import UUID, uuid4

from accounts.models import Patient, Role, User
from attachments.selectors import describe_attachment
from chat.models import Message, ReplyTemplate, Thread, ThreadStatus
from chat.services.messages import build_preview_changes
from chat.services.threads import get_current_time
from core.types import Row
from dev.demo.attachments import create_visible_attachment
from dev.demo.chat_scripts import CHAT_PATIENTS, TEMPLATES, THREADS, MessageScript, ThreadScript
from dev.demo.practice import DemoPractice, hash_demo_password
from triage.models import TriageSession


def create_chat_patients(demo: DemoPractice) -> dict[str, Patient]:
    return {
        persona: Patient.objects.create(
            practice=demo.practice,
            user=User.objects.create(
                practice=demo.practice,
                username=f"{profile.username}.{demo.practice.agb_code}",
                password=hash_demo_password(),
                role=Role.PATIENT,
                display_name=f"{profile.given_name} {profile.family_name}",
            ),
            given_name=profile.given_name,
            family_name=profile.family_name,
            birth_date=profile.birth_date,
            patient_number=f"{number:05}",
        )
        for number, (persona, profile) in enumerate(CHAT_PATIENTS.items(), start=151)
    }


def create_attachments(script: MessageScript, patient: Patient, sender: User) -> list[Row]:
    if script.file is None:
        return []
    file_name, draw_file = script.file
    return [describe_attachment(create_visible_attachment(patient, sender, draw_file(), file_name))]


def build_message(script: MessageScript, patient: Patient, sender: User) -> Row:
    return {
        "client_id": uuid4().hex,
        "sender_id": sender.id,
        "sender_name": sender.display_name,
        "sender_role": sender.role,
        "is_from_proxy": sender.role == Role.PATIENT and sender.id != patient.user_id,
        "is_internal": script.is_internal,
        "body": script.body,
        "attachments": create_attachments(script, patient, sender),
        "created_at": get_current_time() - timedelta(minutes=script.minutes_ago),
    }


def find_triage_session_id(patient: Patient) -> UUID | None:
    sessions = TriageSession.objects.filter(patient=patient).order_by("-created_at")
    return sessions.values_list("id", flat=True).first()


def build_thread(
    script: ThreadScript, patient: Patient, staff: dict[str, User], messages: list[Row]
) -> Thread:
    visible_messages = [message for message in messages if not message["is_internal"]]
    sent_at = visible_messages[-1]["created_at"]
    is_waiting = visible_messages[-1]["sender_role"] == Role.PATIENT
    status = ThreadStatus.OPEN if is_waiting else ThreadStatus.ANSWERED
    return Thread(
        practice_id=patient.practice_id,
        patient=patient,
        subject=script.subject,
        recipient_role=script.recipient_role,
        status=ThreadStatus.CLOSED if script.is_closed else status,
        assignee=staff[script.assignee] if script.assignee else None,
        forwarded_by=staff[script.forwarded_by] if script.forwarded_by else None,
        waiting_since=sent_at if is_waiting else None,
        unread_for_patient=script.unread_count,
        patient_read_until=visible_messages[-1 - script.unread_count]["created_at"],
        triage_session_id=find_triage_session_id(patient) if script.is_from_triage else None,
        updated_at=sent_at,
        staff_updated_at=messages[-1]["created_at"],
        **build_preview_changes(visible_messages[-1]),
    )


def seed_chat(demo: DemoPractice) -> None:
    """Runs after the triage seeder, because one thread refers to a triage session."""
    patients = demo.patients | create_chat_patients(demo)
    users = demo.staff | {persona: p.user for persona, p in patients.items() if p.user}
    threads, messages = [], []
    for script in THREADS:
        patient = patients[script.patient]
        rows = [build_message(line, patient, users[line.sender]) for line in script.messages]
        threads.append(build_thread(script, patient, demo.staff, rows))
        messages += [Message(thread=threads[-1], **row) for row in rows]
    Thread.objects.bulk_create(threads)
    Message.objects.bulk_create(messages)
    ReplyTemplate.objects.bulk_create(
        ReplyTemplate(practice=demo.practice, title=title, body=body)
        for title, body in TEMPLATES.items()
    )
