from django.db import models
from django.utils import timezone

from accounts.models import PatientOwnedModel, User

MAX_FILE_NAME_LENGTH = 120


class MimeType(models.TextChoices):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


class Attachment(PatientOwnedModel):
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH)
    mime_type = models.CharField(max_length=32, choices=MimeType)
    size_bytes = models.PositiveIntegerField()
    storage_path = models.CharField(max_length=200)
    # These three are empty for a PDF.
    thumbnail_path = models.CharField(max_length=200, blank=True)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    # Whether a message or record entry refers to the file. Other files are deleted periodically.
    is_in_use = models.BooleanField(default=False)
    is_visible_to_patient = models.BooleanField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"], condition=models.Q(is_in_use=False), name="attachment_unused"
            )
        ]
