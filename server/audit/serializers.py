from rest_framework import serializers

from accounts.models import Language, Role
from audit.models import Action, Subject
from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer


class AccessDaySerializer(serializers.Serializer):
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField()
    actor_role = serializers.ChoiceField(Role.choices)
    date = serializers.DateField()
    last_access_at = serializers.DateTimeField()
    opened = serializers.ListField(child=serializers.ChoiceField(Subject.choices))
    changed = serializers.ListField(child=serializers.ChoiceField(Subject.choices))


class AccessDayPageSerializer(PageSerializer):
    results = AccessDaySerializer(many=True)


class AccessLogFilterSerializer(InputSerializer):
    patient_id = serializers.UUIDField(required=False)
    actor_id = serializers.UUIDField(required=False)
    subject = serializers.ChoiceField(Subject.choices, required=False)
    from_date = serializers.DateField(required=False)
    to_date = serializers.DateField(required=False)


class AccessLogQuerySerializer(AccessLogFilterSerializer, PageQuerySerializer):
    pass


class AccessLogExportQuerySerializer(AccessLogFilterSerializer):
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)


class AccessLogEntrySerializer(serializers.Serializer):
    id = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField()
    actor_role = serializers.ChoiceField(Role.choices)
    subject = serializers.ChoiceField(Subject.choices)
    action = serializers.ChoiceField(Action.choices)
    object_id = serializers.UUIDField(allow_null=True)
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()


class AccessLogPageSerializer(PageSerializer):
    results = AccessLogEntrySerializer(many=True)
