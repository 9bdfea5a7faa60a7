from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from attachments.content import prepare_file
from attachments.models import Attachment
from attachments.services import store_attachment

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def encode_test_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


def build_upload(patient, content=PDF_CONTENT, name="letter.pdf"):
    return {"patientId": str(patient.id), "file": SimpleUploadedFile(name, content)}


def create_attachment(patient, uploaded_by, content=PDF_CONTENT, **fields):
    """Creates an unused upload, as `POST /attachments` does."""
    fields.setdefault("is_visible_to_patient", uploaded_by.role == "patient")
    attachment = Attachment(
        practice=patient.practice, patient=patient, uploaded_by=uploaded_by, **fields
    )
    return store_attachment(attachment, prepare_file(content), "letter")
