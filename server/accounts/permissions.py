"""The role table. For a patient, each permission covers only the patients they may act for."""

from dataclasses import dataclass

from accounts.models import Role
from audit.models import Action, Subject

PATIENTS = frozenset({Role.PATIENT})
GPS = frozenset({Role.GP})
ADMINS = frozenset({Role.ADMIN})
CLINICAL_STAFF = frozenset({Role.ASSISTANT, Role.GP})
STAFF = CLINICAL_STAFF | ADMINS
CARE_PARTIES = PATIENTS | CLINICAL_STAFF
EVERYONE = PATIENTS | STAFF


@dataclass(frozen=True)
class Permission:
    roles: frozenset[Role]


@dataclass(frozen=True)
class PatientPermission(Permission):
    """A permission on patient data. `subject` and `action` are written to the access log."""

    subject: Subject
    action: Action


READ_THREADS = PatientPermission(CARE_PARTIES, Subject.THREAD, Action.OPENED)
WRITE_THREADS = PatientPermission(CARE_PARTIES, Subject.THREAD, Action.CHANGED)
MANAGE_THREADS = PatientPermission(CLINICAL_STAFF, Subject.THREAD, Action.CHANGED)
MARK_THREADS_READ = PatientPermission(PATIENTS, Subject.THREAD, Action.OPENED)
READ_ATTACHMENTS = PatientPermission(CARE_PARTIES, Subject.ATTACHMENT, Action.OPENED)
UPLOAD_ATTACHMENTS = PatientPermission(CARE_PARTIES, Subject.ATTACHMENT, Action.CHANGED)
USE_INBOX = Permission(CLINICAL_STAFF)

READ_FREE_SLOTS = Permission(CARE_PARTIES)
MANAGE_SLOTS = Permission(STAFF)
READ_APPOINTMENTS = PatientPermission(CARE_PARTIES, Subject.APPOINTMENT, Action.OPENED)
BOOK_APPOINTMENTS = PatientPermission(CARE_PARTIES, Subject.APPOINTMENT, Action.CHANGED)
CONCLUDE_APPOINTMENTS = PatientPermission(CLINICAL_STAFF, Subject.APPOINTMENT, Action.CHANGED)
JOIN_CALLS = PatientPermission(CARE_PARTIES, Subject.APPOINTMENT, Action.OPENED)
LIST_WAITING_PATIENTS = Permission(CLINICAL_STAFF)

READ_RECORD = PatientPermission(CARE_PARTIES, Subject.RECORD, Action.OPENED)
READ_RECORD_AS_STAFF = PatientPermission(CLINICAL_STAFF, Subject.RECORD, Action.OPENED)
DRAFT_RECORD = PatientPermission(CLINICAL_STAFF, Subject.RECORD, Action.CHANGED)
PUBLISH_RECORD = PatientPermission(GPS, Subject.RECORD, Action.CHANGED)
EDIT_MEDICATIONS = PatientPermission(GPS, Subject.RECORD, Action.CHANGED)

READ_REPEATS = PatientPermission(CARE_PARTIES, Subject.REPEAT_REQUEST, Action.OPENED)
REVIEW_REPEATS = PatientPermission(CLINICAL_STAFF, Subject.REPEAT_REQUEST, Action.OPENED)
REQUEST_REPEATS = PatientPermission(PATIENTS, Subject.REPEAT_REQUEST, Action.CHANGED)
PREPARE_REPEATS = PatientPermission(CLINICAL_STAFF, Subject.REPEAT_REQUEST, Action.CHANGED)
DECIDE_REPEATS = PatientPermission(GPS, Subject.REPEAT_REQUEST, Action.CHANGED)

READ_TRIAGE = PatientPermission(CARE_PARTIES, Subject.TRIAGE_SESSION, Action.OPENED)
SUBMIT_TRIAGE = PatientPermission(PATIENTS, Subject.TRIAGE_SESSION, Action.CHANGED)
REVIEW_TRIAGE = PatientPermission(CLINICAL_STAFF, Subject.TRIAGE_SESSION, Action.CHANGED)
PUBLISH_TRIAGE_SET = Permission(GPS)

READ_HOME = PatientPermission(PATIENTS, Subject.PROFILE, Action.OPENED)
READ_PATIENTS = PatientPermission(STAFF, Subject.PROFILE, Action.OPENED)
MANAGE_PATIENTS = PatientPermission(STAFF, Subject.PROFILE, Action.CHANGED)
READ_PROXY_GRANTS = PatientPermission(EVERYONE, Subject.PROFILE, Action.OPENED)
REVOKE_PROXY_GRANTS = PatientPermission(EVERYONE, Subject.PROFILE, Action.CHANGED)
READ_OWN_ACCESS_LOG = PatientPermission(PATIENTS, Subject.PROFILE, Action.OPENED)
READ_ACCESS_LOG = Permission(ADMINS)
LIST_COLLEAGUES = Permission(STAFF)
MANAGE_PRACTICE = Permission(ADMINS)
