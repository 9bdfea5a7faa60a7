from rest_framework import serializers

from accounts.search.terms import MAX_SEARCH_LENGTH
from chat.models import (
    MAX_BODY_LENGTH,
    MAX_CLIENT_ID_LENGTH,
    RecipientRole,
)
from chat.selectors.inbox import InboxFilter
from chat.serializers.threads import ThreadSerializer, ThreadStaffDetailsSerializer
from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer
from core.types import Row


class StaffThreadSerializer(ThreadSerializer):
    staff = ThreadStaffDetailsSerializer()


class StaffThreadPageSerializer(PageSerializer):
    results = StaffThreadSerializer(many=True)


class InboxCountsSerializer(serializers.Serializer):
    open = serializers.IntegerField()
    mine = serializers.IntegerField()
    gp = serializers.IntegerField()


class InboxPageSerializer(StaffThreadPageSerializer):
    counts = InboxCountsSerializer()


class InboxQuerySerializer(PageQuerySerializer):
    filter = serializers.ChoiceField(InboxFilter.choices, default=InboxFilter.OPEN.value)


class InboxSearchSerializer(PageQuerySerializer):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH)


class MessageRecipientSerializer(serializers.Serializer):
    given_name = serializers.CharField()
    family_name = serializers.CharField()
    birth_date = serializers.DateField()
    is_reachable = serializers.BooleanField()


class ClaimThreadSerializer(InputSerializer):
    current_assignee_id = serializers.UUIDField(allow_null=True)


class ForwardThreadSerializer(InputSerializer):
    client_id = serializers.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    assignee_id = serializers.UUIDField(required=False)
    recipient_role = serializers.ChoiceField(RecipientRole.choices, required=False)
    note = serializers.CharField(allow_blank=True, max_length=MAX_BODY_LENGTH)

    def validate(self, attrs: Row) -> Row:
        if ("assignee_id" in attrs) == ("recipient_role" in attrs):
            raise serializers.ValidationError(
                {"assignee_id": "exactly one of assignee_id and recipient_role is required"}
            )
        return attrs


class CloseThreadSerializer(InputSerializer):
    seen_until = serializers.DateTimeField(allow_null=True)
