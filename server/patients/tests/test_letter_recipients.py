from datetime import timedelta

from django.utils import timezone

from accounts.models import ActivationCode, Patient
from accounts.services.activation_codes import issue_patient_codes
from patients.letters.selectors import MAX_LETTER_COUNT
from test.factories import PatientFactory
from test.responses import list_ids


def list_recipient_ids(api, **query):
    return list_ids(api.get("/activation-letters/recipients", query).json()["results"])


def test_recipients_are_grouped_by_the_state_of_their_code(admin_api, practice):
    uninvited, pending, expired = PatientFactory.create_batch(3, practice=practice, user=None)
    issue_patient_codes([pending.id, expired.id])
    ActivationCode.objects.filter(user__patient=expired).update(expires_at=timezone.now())

    assert list_recipient_ids(admin_api) == [str(uninvited.id)]
    assert list_recipient_ids(admin_api, group="pending") == [str(pending.id)]
    assert list_recipient_ids(admin_api, group="lapsed") == [str(expired.id)]


def test_recipients_omit_young_children_and_deactivated_patients(admin_api, practice):
    birth_date = timezone.now().date() - timedelta(days=11 * 365)
    PatientFactory(practice=practice, user=None, birth_date=birth_date)
    PatientFactory(practice=practice, user=None, is_active=False)

    assert list_recipient_ids(admin_api) == []


def test_total_count_includes_recipients_past_one_print_run(admin_api, practice):
    Patient.objects.bulk_create(
        PatientFactory.build_batch(MAX_LETTER_COUNT + 1, practice=practice, user=None)
    )

    recipients = admin_api.get("/activation-letters/recipients").json()

    assert len(recipients["results"]) == MAX_LETTER_COUNT
    assert recipients["totalCount"] == MAX_LETTER_COUNT + 1


def test_search_matches_recipients_of_the_own_practice_only(admin_api, practice):
    expected = PatientFactory(practice=practice, user=None, family_name="Zwart")
    PatientFactory(practice=practice, user=None, family_name="Wit")
    PatientFactory(user=None, family_name="Zwart")

    assert list_recipient_ids(admin_api, search="zwart") == [str(expected.id)]
