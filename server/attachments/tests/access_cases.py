from attachments.tests.factories import build_upload, create_attachment, encode_test_image
from test.access import CARE_PARTIES, AccessCase, Call, Scope


def build_download_call(clinic):
    attachment = create_attachment(clinic.patient, clinic.patient.user, encode_test_image())
    return Call(path={"attachmentId": attachment.id})


ACCESS_CASES = {
    "uploadAttachment": AccessCase(
        Scope.PATIENT,
        CARE_PARTIES,
        lambda clinic: Call(body=build_upload(clinic.patient), format="multipart"),
    ),
    "downloadAttachment": AccessCase(Scope.PATIENT, CARE_PARTIES, build_download_call),
    "downloadThumbnail": AccessCase(Scope.PATIENT, CARE_PARTIES, build_download_call),
}
