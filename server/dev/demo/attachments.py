from accounts.models import Patient, User
from attachments.content import PreparedFile
from attachments.models import Attachment
from attachments.services import store_attachment


def create_visible_attachment(
    patient: Patient, uploaded_by: User, file: PreparedFile, file_name: str
) -> Attachment:
    attachment = Attachment(
        practice_id=patient.practice_id,
        patient=patient,
        uploaded_by=uploaded_by,
        is_in_use=True,
        is_visible_to_patient=True,
    )
    return store_attachment(attachment, file, file_name)
