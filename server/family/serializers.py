from rest_framework import serializers

from accounts.models import ProxyGrant
from core.serializers import InputSerializer


class NewProxyGrantSerializer(InputSerializer):
    proxy_patient_id = serializers.UUIDField()
    relationship = serializers.ChoiceField(ProxyGrant.Relationship.choices)
    has_consent = serializers.BooleanField(default=False)


class ProxyGrantSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    proxy_patient_id = serializers.UUIDField()
    proxy_name = serializers.CharField()
    relationship = serializers.ChoiceField(ProxyGrant.Relationship.choices)
    has_consent = serializers.BooleanField()
    granted_by_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(allow_null=True)


class GrantTermsSerializer(serializers.Serializer):
    allows_parent = serializers.BooleanField()
    parent_needs_consent = serializers.BooleanField()
    ends_on = serializers.DateField(allow_null=True)


class FamilyAccessSerializer(serializers.Serializer):
    patient_name = serializers.CharField()
    terms = GrantTermsSerializer()
    proxies = ProxyGrantSerializer(many=True)
    dependants = ProxyGrantSerializer(many=True)
