from rest_framework import serializers

from core.json import to_camel_case
from core.serializers import InputSerializer
from patients.importing.birth_dates import DateOrder
from patients.importing.matching import Outcome
from patients.importing.problems import FileProblemKind, RowProblemKind
from patients.importing.table import HEADER_NAMES

FIELD_NAMES = [to_camel_case(field) for field in HEADER_NAMES]


class ImportUploadSerializer(InputSerializer):
    file = serializers.FileField(allow_empty_file=True)
    date_order = serializers.ChoiceField(DateOrder.choices, required=False)


class ImportCountsSerializer(serializers.Serializer):
    added = serializers.IntegerField()
    changed = serializers.IntegerField()
    unchanged = serializers.IntegerField()
    problem = serializers.IntegerField()


class ImportFileProblemSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(FileProblemKind.choices)
    line = serializers.IntegerField(allow_null=True)
    columns = serializers.ListField(child=serializers.ChoiceField(FIELD_NAMES))
    max_row_count = serializers.IntegerField()


class ImportRowProblemSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(RowProblemKind.choices)
    field = serializers.ChoiceField(FIELD_NAMES, allow_null=True)
    value = serializers.CharField(help_text="The cell's text, or what the row conflicts with")


class ImportChangeSerializer(serializers.Serializer):
    field = serializers.ChoiceField(FIELD_NAMES)
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class ImportRowSerializer(serializers.Serializer):
    line = serializers.IntegerField()
    outcome = serializers.ChoiceField(Outcome.choices)
    name = serializers.CharField()
    birth_date = serializers.DateField(allow_null=True)
    patient_number = serializers.CharField()
    problems = ImportRowProblemSerializer(many=True)
    changes = ImportChangeSerializer(many=True)


class ImportPreviewSerializer(serializers.Serializer):
    file_problem = ImportFileProblemSerializer(allow_null=True)
    counts = ImportCountsSerializer()
    rows = ImportRowSerializer(many=True, help_text="The first 500: problems, then changes")
    ignored_columns = serializers.ListField(child=serializers.CharField())
    needs_date_order = serializers.BooleanField()
