from records.selectors import RECORD_PAGE_SIZE, get_record_brief
from records.services.export import EXPORT_RATE_LIMIT
from records.tests.factories import DraftFactory, MedicationFactory, PublishedEntryFactory
from records.tests.requests import get_record
from test.pdf import read_pdf_pages


def read_pdf_text(api, patient, language="en"):
    response = api.get(f"/patients/{patient.id}/record/pdf", {"language": language})
    assert response["Content-Type"] == "application/pdf"
    return "\n".join(read_pdf_pages(response.getvalue()))


def create_hidden_data(patient):
    DraftFactory(patient=patient, title="Hidden draft")
    PublishedEntryFactory(patient=patient, title="Hidden retraction", status="retracted")
    MedicationFactory(patient=patient, name="Hidden medication", is_active=False)


def test_pages_hold_every_entry_once(patient, patient_api, gp):
    entries = PublishedEntryFactory.create_batch(
        RECORD_PAGE_SIZE + 1, patient=patient, updated_by=gp, published_by=gp
    )

    first_page = get_record(patient_api, patient)
    last_page = get_record(patient_api, patient, cursor=first_page["next"])

    listed_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert listed_ids == [str(entry.id) for entry in entries]
    assert last_page["next"] is None


def test_record_query_count_is_constant(patient, patient_api, django_assert_num_queries):
    PublishedEntryFactory.create_batch(4, patient=patient)
    MedicationFactory.create_batch(4, patient=patient)

    with django_assert_num_queries(4):
        get_record(patient_api, patient)


def test_draft_list_holds_drafts_oldest_first(patient, gp_api):
    drafts = DraftFactory.create_batch(2, patient=patient)
    PublishedEntryFactory(patient=patient)

    page = gp_api.get("/record-drafts").json()

    assert [row["id"] for row in page["results"]] == [str(draft.id) for draft in drafts]
    assert page["totalCount"] == 2


def test_brief_holds_only_published_and_active_data(patient):
    create_hidden_data(patient)
    PublishedEntryFactory(patient=patient, kind="allergy", title="Penicillin")

    brief = get_record_brief(patient.id)

    assert [allergy["title"] for allergy in brief["allergies"]] == ["Penicillin"]
    assert brief["episodes"] == brief["medications"] == []


def test_pdf_holds_only_published_and_active_data(patient, patient_api):
    create_hidden_data(patient)
    entry = PublishedEntryFactory(patient=patient)
    medication = MedicationFactory(patient=patient)

    text = read_pdf_text(patient_api, patient)

    for expected in (patient.full_name, entry.title, medication.name, medication.dose):
        assert expected in text
    assert "Hidden" not in text
    assert "This does not mean that there are none." in text


def test_dutch_pdf_has_decimal_commas(patient, patient_api):
    numbers = {"lab_value": "8.4", "reference_low": "7.5", "reference_high": "10.0"}
    PublishedEntryFactory(patient=patient, kind="lab", lab_unit="mmol/L", **numbers)

    assert "8,4 mmol/L · normaal 7,5 tot 10,0" in read_pdf_text(patient_api, patient, "nl")


def test_pdf_downloads_are_rate_limited(patient, patient_api, time_machine):
    time_machine.move_to(patient.created_at, tick=False)
    for _ in range(EXPORT_RATE_LIMIT.max_count):
        read_pdf_text(patient_api, patient)

    assert patient_api.get(f"/patients/{patient.id}/record/pdf").status_code == 429
