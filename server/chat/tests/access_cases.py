from audit.models import AccessLogEntry
from chat.models import ReplyTemplate
from chat.tests.factories import TEMPLATE_FIELDS, build_message, create_thread
from test.access import (
    CARE_PARTIES,
    CLINICAL_STAFF,
    STAFF,
    AccessCase,
    Call,
    Scope,
    build_patient_case,
)

SEEN_UNTIL = "2100-01-01T00:00:00Z"


def create_unlogged_thread(clinic):
    """Discards the set-up's own log entry, which would satisfy the assertion on the log."""
    thread = create_thread(clinic.patient)
    AccessLogEntry.objects.all().delete()
    return thread


def build_thread_case(roles, body=None):
    return AccessCase(
        Scope.PATIENT,
        roles,
        lambda clinic: Call(path={"threadId": create_unlogged_thread(clinic).id}, body=body),
    )


def build_inbox_case(body=None):
    def build_call(clinic):
        create_thread(clinic.patient)
        return Call(body=body)

    return AccessCase(Scope.CALLER, CLINICAL_STAFF, build_call)


def build_send_call(clinic):
    return Call(body=build_message(create_unlogged_thread(clinic).id, seenUntil=SEEN_UNTIL))


def build_template_call(clinic):
    template = ReplyTemplate.objects.create(practice=clinic.practice, **TEMPLATE_FIELDS)
    return Call(path={"templateId": template.id}, body=TEMPLATE_FIELDS)


ACCESS_CASES = {
    "listThreads": build_patient_case(CARE_PARTIES),
    "getThread": build_thread_case(CARE_PARTIES),
    "listMessages": build_thread_case(CARE_PARTIES),
    "markThreadRead": build_thread_case("patient", {"seenUntil": SEEN_UNTIL}),
    "message:send": AccessCase(Scope.PATIENT, CARE_PARTIES, build_send_call),
    "claimThread": build_thread_case(CLINICAL_STAFF, {"currentAssigneeId": None}),
    "unassignThread": build_thread_case(CLINICAL_STAFF),
    "forwardThread": build_thread_case(
        CLINICAL_STAFF, {"clientId": "forward", "recipientRole": "gp", "note": "Please advise"}
    ),
    "closeThread": build_thread_case(CLINICAL_STAFF, {"seenUntil": SEEN_UNTIL}),
    "getMessageRecipient": build_patient_case(STAFF),
    "listInbox": build_inbox_case(),
    "searchInbox": build_inbox_case({"search": "anna"}),
    "listReplyTemplates": AccessCase(Scope.CALLER, CLINICAL_STAFF),
    "createReplyTemplate": AccessCase(
        Scope.CALLER, CLINICAL_STAFF, lambda clinic: Call(body=TEMPLATE_FIELDS)
    ),
    "updateReplyTemplate": AccessCase(Scope.PRACTICE, CLINICAL_STAFF, build_template_call),
    "deleteReplyTemplate": AccessCase(Scope.PRACTICE, CLINICAL_STAFF, build_template_call),
}
