from rest_framework import serializers

from accounts.search.terms import MAX_SEARCH_LENGTH
from core.serializers import InputSerializer
from patients.letters.selectors import MAX_LETTER_COUNT, RecipientGroup
from patients.serializers import PatientListItemSerializer


class RecipientQuerySerializer(InputSerializer):
    group = serializers.ChoiceField(RecipientGroup.choices, default=RecipientGroup.NOT_INVITED)
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, default="")


class LetterRecipientsSerializer(serializers.Serializer):
    results = PatientListItemSerializer(many=True, help_text="At most one print run")
    total_count = serializers.IntegerField()


class LetterSelectionSerializer(InputSerializer):
    patient_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_LETTER_COUNT
    )


class LetterCodeSerializer(InputSerializer):
    code = serializers.RegexField(r"^[A-Z0-9]{4}(-[A-Z0-9]{4}){2}$")
