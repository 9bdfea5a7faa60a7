import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import AuthSession, Language
from notifications.delivery import get_backoff_delay
from notifications.models import NotificationKind, PendingNotification
from notifications.push.interface import DeadTokenError, RetryableSendError
from notifications.services import notify_patient
from notifications.tasks import deliver_due_notifications
from notifications.texts import BODIES
from test.client import ApiClient
from test.deployment import find_free_port
from test.factories import PatientFactory, ProxyGrantFactory

pytestmark = pytest.mark.usefixtures("push_sender")


def register_device(user, token):
    client = ApiClient(user)
    response = client.put("/me/push-token", {"token": token, "platform": "android"})
    assert response.status_code == 204
    return client


def notify_and_deliver(patient, kind=NotificationKind.MESSAGE, target_id=None):
    notify_patient(patient.id, kind, target_id)
    deliver_due_notifications()


@pytest.fixture
def patient(practice):
    return PatientFactory(practice=practice, email="anna@example.com")


def test_push_holds_only_generic_text_and_ids(patient, push_sender):
    register_device(patient.user, "phone")
    thread_id = uuid.uuid4()

    notify_and_deliver(patient, target_id=thread_id)

    [(_, message)] = push_sender.sent
    assert (message.title, message.body) == ("Nabij", "New message from your practice")
    assert message.data == {
        "kind": "message",
        "patientId": str(patient.id),
        "targetId": str(thread_id),
    }


def test_push_uses_the_recipients_language(patient, push_sender):
    register_device(patient.user, "phone").patch("/me", {"language": "nl"})

    notify_and_deliver(patient)

    assert push_sender.sent[0][1].body == "Nieuw bericht van uw praktijk"


@pytest.mark.parametrize("language", Language)
def test_every_kind_has_a_text(language):
    assert set(BODIES[language]) == set(NotificationKind)


def test_delivered_notification_is_not_sent_again(patient, push_sender):
    register_device(patient.user, "phone")

    notify_and_deliver(patient)
    deliver_due_notifications()

    assert push_sender.list_tokens() == ["phone"]
    assert not PendingNotification.objects.exists()


def test_nothing_is_sent_when_notifications_are_off(patient, push_sender, mailoutbox):
    register_device(patient.user, "phone").patch("/me", {"notificationsEnabled": False})

    notify_and_deliver(patient)

    assert (push_sender.sent, mailoutbox) == ([], [])


def test_signed_out_device_gets_no_push(patient, push_sender):
    register_device(patient.user, "phone").post("/logout")

    notify_and_deliver(patient)

    assert push_sender.sent == []


def test_device_gets_no_push_for_its_previous_user(patient, push_sender):
    register_device(patient.user, "phone")
    register_device(PatientFactory().user, "phone")

    notify_and_deliver(patient)

    assert push_sender.sent == []


def test_proxy_gets_push_only_while_the_grant_is_live(patient, push_sender):
    register_device(ProxyGrantFactory(patient=patient).user, "live")
    register_device(ProxyGrantFactory(patient=patient, revoked_at=timezone.now()).user, "revoked")

    notify_and_deliver(patient)

    assert push_sender.list_tokens() == ["live"]


def test_patient_without_device_gets_mail(patient, mailoutbox):
    notify_and_deliver(patient)

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == (["anna@example.com"], "New message from your practice")


def test_patient_who_removed_the_token_gets_mail(patient, mailoutbox):
    register_device(patient.user, "phone").delete("/me/push-token")

    notify_and_deliver(patient)

    assert len(mailoutbox) == 1


def test_patient_with_device_gets_no_mail(patient, mailoutbox):
    register_device(patient.user, "phone")

    notify_and_deliver(patient)

    assert mailoutbox == []


def test_unreachable_mail_server_keeps_the_notification(patient, settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_free_port()

    notify_and_deliver(patient)

    assert PendingNotification.objects.get().attempt_count == 1


def test_dead_token_is_removed_and_mail_is_sent_instead(patient, push_sender, mailoutbox):
    register_device(patient.user, "phone")
    push_sender.errors_by_token["phone"] = DeadTokenError()

    notify_and_deliver(patient)

    assert AuthSession.objects.get().push_token == ""
    assert len(mailoutbox) == 1


@pytest.mark.parametrize("error", [RetryableSendError("unavailable"), KeyError("reason")])
def test_retry_reaches_only_the_device_that_failed(patient, push_sender, time_machine, error):
    register_device(patient.user, "phone")
    register_device(patient.user, "tablet")
    push_sender.errors_by_token["tablet"] = error
    notify_and_deliver(patient)
    push_sender.errors_by_token.clear()

    time_machine.move_to(timezone.now() + timedelta(seconds=13))
    deliver_due_notifications()

    assert push_sender.list_tokens() == ["phone", "tablet"]


def test_retry_waits_for_the_channels_minimum_delay(patient, push_sender):
    register_device(patient.user, "phone")
    push_sender.errors_by_token["phone"] = RetryableSendError("quota", timedelta(minutes=5))

    notify_and_deliver(patient)

    assert PendingNotification.objects.get().next_attempt_at > timezone.now() + timedelta(minutes=4)


@pytest.mark.parametrize(("attempt_count", "seconds"), [(1, 10), (2, 20), (5, 160), (500, 3600)])
def test_backoff_doubles_up_to_an_hour(attempt_count, seconds):
    assert seconds <= get_backoff_delay(attempt_count).total_seconds() <= seconds * 1.2


def test_outdated_call_notification_is_discarded(patient, push_sender, time_machine):
    register_device(patient.user, "phone")
    notify_patient(patient.id, NotificationKind.CALL_READY)

    time_machine.move_to(timezone.now() + timedelta(hours=2))
    deliver_due_notifications()

    assert push_sender.sent == []
    assert not PendingNotification.objects.exists()


def test_token_with_path_characters_is_refused(patient_api):
    response = patient_api.put("/me/push-token", {"token": "../x", "platform": "ios"})

    assert response.json()["fields"] == {"token": ["invalid"]}


def test_patient_of_a_disconnected_practice_gets_no_mail(patient, mailoutbox):
    register_device(patient.user, "phone")
    patient.practice.connected = False
    patient.practice.save()

    notify_and_deliver(patient, NotificationKind.APPOINTMENT_REMINDER)

    assert mailoutbox == []
