from datetime import timedelta

import pytest
import time_machine
from django.core.files.storage import default_storage
from django.utils import timezone

from attachments import services
from attachments.errors import AttachmentUnavailableError
from attachments.models import Attachment
from attachments.tasks import delete_unused_attachments
from attachments.tests.factories import (
    PDF_CONTENT,
    build_upload,
    create_attachment,
    encode_test_image,
)
from core.limits import MAX_FILE_BYTES
from test.factories import PatientFactory
from test.responses import get_refusal


def post_upload(api, patient, content=PDF_CONTENT, name="letter.pdf", **fields):
    return api.post("/attachments", build_upload(patient, content, name) | fields, "multipart")


def test_upload_decides_the_type_by_content(patient, patient_api):
    response = post_upload(patient_api, patient, encode_test_image(None, "PNG"), "foto.jpg")

    assert response.status_code == 201
    expected = {"fileName": "foto.png", "mimeType": "image/png", "width": 40, "height": 20}
    assert response.json().items() >= expected.items()


def test_heic_named_jpg_gets_415(patient, patient_api):
    response = post_upload(patient_api, patient, b"\0\0\0\x18ftypheic" + bytes(64), "foto.jpg")

    assert get_refusal(response) == (415, "unsupported_media_type")
    assert not Attachment.objects.exists()


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_limit_is_inclusive(patient, patient_api, excess_bytes, expected_status):
    content = PDF_CONTENT.ljust(MAX_FILE_BYTES + excess_bytes, b"\0")

    assert post_upload(patient_api, patient, content).status_code == expected_status


def test_uploads_past_the_rate_limit_get_429(patient, patient_api):
    with time_machine.travel(timezone.now(), tick=False):
        statuses = [
            post_upload(patient_api, patient).status_code
            for _ in range(services.UPLOAD_RATE_LIMIT.max_count + 1)
        ]

    assert statuses[-2:] == [201, 429]


def test_download_cannot_be_rendered_or_cached(patient, patient_api, gp_api):
    upload = post_upload(patient_api, patient, fileName='Brief "Çelik"').json()

    response = gp_api.get(f"/attachments/{upload['id']}")

    assert response.getvalue() == PDF_CONTENT
    expected_headers = {
        "Content-Type": "application/pdf",
        "Content-Disposition": "attachment; filename*=utf-8''Brief%20%C3%87elik.pdf",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store",
    }
    assert dict(response.headers).items() >= expected_headers.items()


def test_pdf_has_no_thumbnail(patient, patient_api):
    attachment = create_attachment(patient, patient.user)

    assert patient_api.get(f"/attachments/{attachment.id}/thumbnail").status_code == 404


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_staff_upload_is_hidden_until_made_visible(patient, patient_api, gp_api, suffix):
    attachment_id = post_upload(gp_api, patient, encode_test_image()).json()["id"]
    url = f"/attachments/{attachment_id}{suffix}"
    assert patient_api.get(url).status_code == 404

    services.set_attachment_visibility(attachment_id, is_visible_to_patient=True)

    assert patient_api.get(url).status_code == 200


def test_released_attachment_is_hidden(patient, patient_api, gp):
    attachment = create_attachment(patient, gp, is_in_use=True, is_visible_to_patient=True)

    services.release_attachment(attachment.id)

    assert patient_api.get(f"/attachments/{attachment.id}").status_code == 404


@pytest.mark.parametrize("fault", ["other_patient", "other_uploader", "in_use"])
def test_claim_refuses_anything_but_an_own_unused_upload(patient, gp, assistant, gp_api, fault):
    attachment = create_attachment(
        PatientFactory(practice=patient.practice) if fault == "other_patient" else patient,
        assistant if fault == "other_uploader" else gp,
        is_in_use=fault == "in_use",
    )

    with pytest.raises(AttachmentUnavailableError):
        services.claim_attachments(
            gp_api.actor, patient.id, [attachment.id], is_visible_to_patient=True
        )


def test_only_old_unused_uploads_are_deleted_with_their_files(patient):
    expired_time = timezone.now() - services.UNUSED_RETENTION - timedelta(seconds=1)
    expired = create_attachment(patient, patient.user, encode_test_image(), created_at=expired_time)
    used = create_attachment(patient, patient.user, created_at=expired_time, is_in_use=True)
    recent = create_attachment(patient, patient.user)

    delete_unused_attachments()

    assert set(Attachment.objects.all()) == {used, recent}
    assert default_storage.exists(used.storage_path)
    assert not default_storage.exists(expired.storage_path)
    assert not default_storage.exists(expired.thumbnail_path)
