from attachments.tests.factories import create_attachment, encode_test_image
from records.tests.factories import build_content
from records.tests.requests import post_entry, post_entry_action, put_draft
from test.factories import PatientFactory


def can_download(api, attachment):
    return api.get(f"/attachments/{attachment.id}").status_code == 200


def test_patient_can_open_the_file_only_while_the_letter_is_published(
    patient, patient_api, gp, gp_api
):
    file = create_attachment(patient, gp)
    letter = post_entry(gp_api, patient, "letter", attachmentId=file.id).json()
    assert not can_download(patient_api, file)

    post_entry_action(gp_api, letter["id"], "publish")
    assert can_download(patient_api, file)

    post_entry_action(gp_api, letter["id"], "retract", 2, reason="Wrong patient")
    assert not can_download(patient_api, file)


def test_correction_hides_and_keeps_the_replaced_file(patient, patient_api, gp, gp_api):
    old_file, new_file = create_attachment(patient, gp), create_attachment(patient, gp)
    letter = post_entry(gp_api, patient, "letter", should_publish=True, attachmentId=old_file.id)

    content = build_content(attachmentId=new_file.id)
    post_entry_action(gp_api, letter.json()["id"], "correct", content=content)

    assert not can_download(patient_api, old_file)
    assert can_download(patient_api, new_file)
    old_file.refresh_from_db()
    assert old_file.is_in_use


def test_colleague_keeps_the_file_when_editing_a_draft(patient, assistant, assistant_api, gp_api):
    file = create_attachment(patient, assistant)
    letter = post_entry(assistant_api, patient, "letter", attachmentId=file.id).json()

    response = put_draft(gp_api, letter["id"], title="Edited", attachmentId=file.id)

    assert response.json()["attachmentId"] == str(file.id)


def test_discarded_draft_releases_its_file(patient, gp, gp_api):
    file = create_attachment(patient, gp)
    letter = post_entry(gp_api, patient, "letter", attachmentId=file.id).json()

    post_entry_action(gp_api, letter["id"], "discard")

    file.refresh_from_db()
    assert not file.is_in_use


def test_image_is_refused(patient, gp, gp_api):
    image = create_attachment(patient, gp, encode_test_image())

    response = post_entry(gp_api, patient, "letter", attachmentId=image.id)

    assert response.json()["fields"] == {"attachmentId": ["not_pdf"]}


def test_file_of_another_patient_is_refused(patient, gp, gp_api):
    file = create_attachment(PatientFactory(practice=patient.practice), gp)

    response = post_entry(gp_api, patient, "letter", attachmentId=file.id)

    assert response.json()["code"] == "attachment_unavailable"
