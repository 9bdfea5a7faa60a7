from rest_framework import serializers

from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer
from triage.rules.definition import MAX_ID_LENGTH, START_FLOW_ID
from triage.rules.outcomes import Outcome
from triage.rules.validation import ENTRY_FLOW_IDS, MAX_PATH_LENGTH
from triage.selectors.sessions import ReviewStatus


class TriageTextSerializer(serializers.Serializer):
    en = serializers.CharField()
    nl = serializers.CharField()


class AgeLimitedTextSerializer(serializers.Serializer):
    id = serializers.CharField()
    text = TriageTextSerializer()
    from_months = serializers.IntegerField(allow_null=True)
    under_months = serializers.IntegerField(allow_null=True)


class TriageOptionSerializer(AgeLimitedTextSerializer):
    outcome = serializers.ChoiceField(Outcome.values, allow_null=True)
    go_to = serializers.CharField(allow_null=True)
    group_id = serializers.CharField(allow_null=True)
    shows_crisis_line = serializers.BooleanField()
    note = TriageTextSerializer(allow_null=True)


class TriageQuestionSerializer(AgeLimitedTextSerializer):
    help = TriageTextSerializer(allow_null=True)
    options = TriageOptionSerializer(many=True)


class TriageFlowSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = TriageTextSerializer()
    minimum_outcome = serializers.ChoiceField(Outcome.values, allow_null=True)
    question_ids = serializers.ListField(child=serializers.CharField())
    advice = TriageTextSerializer(many=True)
    contact_if = TriageTextSerializer(many=True)


class TriageGroupSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = TriageTextSerializer()
    icon = serializers.CharField()


class TriageQuestionSetSerializer(serializers.Serializer):
    id = serializers.CharField()
    start_flow_id = serializers.ChoiceField(ENTRY_FLOW_IDS)
    groups = TriageGroupSerializer(many=True)
    flows = TriageFlowSerializer(many=True)
    questions = TriageQuestionSerializer(many=True)


class TriagePublicationSerializer(serializers.Serializer):
    question_set_id = serializers.CharField()
    published_at = serializers.DateTimeField()
    published_by_name = serializers.CharField()


class TriagePublicationStatusSerializer(serializers.Serializer):
    latest_set = TriageQuestionSetSerializer()
    publication = TriagePublicationSerializer(allow_null=True)


class PublishTriageSetSerializer(InputSerializer):
    question_set_id = serializers.CharField(max_length=MAX_ID_LENGTH)


class TriageAnswerSerializer(InputSerializer):
    question_id = serializers.CharField(max_length=MAX_ID_LENGTH)
    value = serializers.CharField(max_length=MAX_ID_LENGTH)


class TriageSubmissionSerializer(InputSerializer):
    id = serializers.UUIDField()
    question_set_id = serializers.CharField(max_length=MAX_ID_LENGTH)
    start_flow_id = serializers.ChoiceField(ENTRY_FLOW_IDS, default=START_FLOW_ID)
    answers = serializers.ListField(
        child=TriageAnswerSerializer(), min_length=1, max_length=MAX_PATH_LENGTH
    )


class SavedTriageSessionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    outcome = serializers.ChoiceField(Outcome.values)


class TriageSessionSummarySerializer(SavedTriageSessionSerializer):
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()
    question_set_id = serializers.CharField()
    complaint = TriageTextSerializer(allow_null=True)
    deciding_answer = TriageTextSerializer(allow_null=True)
    created_at = serializers.DateTimeField()
    reviewed_at = serializers.DateTimeField(allow_null=True)


class TriageSessionAnswerSerializer(serializers.Serializer):
    question_id = serializers.CharField()
    value = serializers.CharField()
    question = TriageTextSerializer()
    answer = TriageTextSerializer()
    other_options = TriageTextSerializer(many=True)
    outcome = serializers.ChoiceField(Outcome.values, allow_null=True)


class TriageAppointmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    start = serializers.DateTimeField()
    is_cancelled = serializers.BooleanField()


class TriageSessionSerializer(TriageSessionSummarySerializer):
    answers = TriageSessionAnswerSerializer(many=True)
    thread_id = serializers.UUIDField(allow_null=True)
    appointment = TriageAppointmentSerializer(allow_null=True)
    patient_phone = serializers.CharField(help_text="Empty unless the caller is staff")
    proxy_name = serializers.CharField(allow_null=True)
    reviewed_by_name = serializers.CharField(allow_null=True)


class TriageReviewQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(ReviewStatus.values, default=ReviewStatus.UNREVIEWED.value)


class TriageReviewPageSerializer(PageSerializer):
    results = TriageSessionSummarySerializer(many=True)
    unreviewed_count = serializers.IntegerField()
    urgent_count = serializers.IntegerField()
