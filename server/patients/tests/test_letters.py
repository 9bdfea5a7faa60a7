import re
from datetime import timedelta

from django.utils import timezone

from accounts.models import ActivationCode, Practice
from accounts.services.activation_codes import issue_patient_codes
from audit.models import AccessLogEntry
from patients.letters.selectors import MAX_LETTER_COUNT
from test.factories import PatientFactory
from test.pdf import read_pdf_pages


def issue_letters(api, patients):
    return api.post("/activation-letters", {"patientIds": [patient.id for patient in patients]})


def list_recipient_ids(api, **query):
    results = api.get("/activation-letters/recipients", query).json()["results"]
    return [row["id"] for row in results]


def test_letter_holds_what_activation_needs(admin_api, anonymous_api, practice):
    patient = PatientFactory(practice=practice, user=None, family_name="Çelik")

    [page] = read_pdf_pages(issue_letters(admin_api, [patient]).getvalue())

    code = re.search(r"\w{4}-\w{4}-\w{4}", page)[0]
    activation = {"practiceCode": practice.agb_code, "birthDate": patient.birth_date, "code": code}
    assert anonymous_api.post("/activate", activation).json()["username"] in page
    assert practice.agb_code in page.replace(" ", "")
    assert re.search(r"Valid until\s+\d\d-\d\d-\d{4}", page)


def test_letter_omits_the_birth_date(admin_api, practice):
    # The factory's sequence numbers could contain the year of birth.
    Practice.objects.update(name="De Linde", agb_code="01054321")
    patient = PatientFactory(practice=practice, user=None, family_name="Çelik")

    [page] = read_pdf_pages(issue_letters(admin_api, [patient]).getvalue())

    assert str(patient.birth_date.year) not in page


def test_selection_gets_one_logged_page_each_by_family_name(gp_api, practice):
    family_names = ["de Vries", "Шевченко", "van der Berg"]
    patients = [PatientFactory(practice=practice, user=None, family_name=n) for n in family_names]

    pages = read_pdf_pages(issue_letters(gp_api, patients).getvalue())

    names = [re.search("Anna (.*)", page)[1] for page in pages]
    assert names == ["van der Berg", "Шевченко", "de Vries"]
    assert AccessLogEntry.objects.count() == 3


def test_selection_with_a_patient_of_another_practice_issues_no_code(admin_api, patient):
    assert issue_letters(admin_api, [patient, PatientFactory()]).status_code == 404
    assert not ActivationCode.objects.exists()


def test_selection_past_the_limit_is_refused(admin_api, patient):
    response = issue_letters(admin_api, [patient] * (MAX_LETTER_COUNT + 1))

    assert response.json()["fields"] == {"patientIds": ["max_length"]}


def test_only_the_current_code_is_printed(assistant_api, patient):
    path = f"/patients/{patient.id}"
    old, new = (assistant_api.post(f"{path}/activation-code").json()["code"] for _ in range(2))

    refusal = assistant_api.post(f"{path}/activation-letter", {"code": old})
    [page] = read_pdf_pages(
        assistant_api.post(f"{path}/activation-letter", {"code": new}).getvalue()
    )

    assert refusal.json()["code"] == "code_replaced"
    assert new in page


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
