from accounts.models import Patient
from patients.letters.selectors import MAX_LETTER_COUNT
from test.factories import PatientFactory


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

    recipients = admin_api.get("/activation-letters/recipients", {"search": "zwart"}).json()

    assert [row["id"] for row in recipients["results"]] == [str(expected.id)]
