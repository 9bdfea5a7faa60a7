import unicodedata
from typing import Any

from rest_framework import serializers

from core.serializers import InputSerializer

MAX_PASSWORD_LENGTH = 256


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)

    def to_internal_value(self, data: Any) -> str:
        # Keyboards differ in whether they compose an accented letter.
        return unicodedata.normalize("NFKC", super().to_internal_value(data))


class PasswordChangeSerializer(InputSerializer):
    current_password = PasswordField()
    new_password = PasswordField()
