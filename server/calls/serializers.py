from rest_framework import serializers

from calls.services import SignalType
from core.serializers import InputSerializer
from core.types import Row

MAX_SDP_LENGTH = 32_000
MAX_CANDIDATE_LENGTH = 1_000
MAX_NEGOTIATION_ID = 1_000_000
REQUIRED_FIELDS_BY_RELAYED_TYPE = {
    SignalType.OFFER.value: ("recipient_id", "negotiation_id", "sdp"),
    SignalType.ANSWER.value: ("recipient_id", "negotiation_id", "sdp"),
    SignalType.ICE.value: ("recipient_id", "negotiation_id", "candidate"),
}


class IceCandidateSerializer(InputSerializer):
    candidate = serializers.CharField(max_length=MAX_CANDIDATE_LENGTH)
    sdp_mid = serializers.CharField(max_length=64, allow_null=True)
    sdp_m_line_index = serializers.IntegerField(min_value=0, max_value=255, allow_null=True)


class CallSignalSerializer(InputSerializer):
    appointment_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    type = serializers.ChoiceField(SignalType.choices)
    is_microphone_on = serializers.BooleanField(required=False)
    is_camera_on = serializers.BooleanField(required=False)
    recipient_id = serializers.UUIDField(required=False)
    negotiation_id = serializers.IntegerField(
        min_value=0, max_value=MAX_NEGOTIATION_ID, required=False
    )
    # An SDP parser rejects a description without its final line break.
    sdp = serializers.CharField(max_length=MAX_SDP_LENGTH, trim_whitespace=False, required=False)
    candidate = IceCandidateSerializer(required=False)

    def validate(self, attrs: Row) -> Row:
        for name in REQUIRED_FIELDS_BY_RELAYED_TYPE.get(attrs["type"], ()):
            if name not in attrs:
                message = f"{name} is required for type={attrs['type']}"
                raise serializers.ValidationError({name: message}, "required")
        return attrs


class CallRecipientSerializer(serializers.Serializer):
    recipient_id = serializers.UUIDField()


class RelayedSignalSerializer(CallRecipientSerializer):
    sender_id = serializers.UUIDField()
    type = serializers.ChoiceField(list(REQUIRED_FIELDS_BY_RELAYED_TYPE))
    negotiation_id = serializers.IntegerField()
    sdp = serializers.CharField(allow_null=True)
    candidate = IceCandidateSerializer(allow_null=True)


class CallPeerSerializer(serializers.Serializer):
    client_id = serializers.UUIDField()
    name = serializers.CharField()
    is_proxy = serializers.BooleanField()
    is_present = serializers.BooleanField()
    is_microphone_on = serializers.BooleanField()
    is_camera_on = serializers.BooleanField()
    joined_at = serializers.DateTimeField()


class IceServerSerializer(serializers.Serializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class RtcConfigurationSerializer(serializers.Serializer):
    ice_servers = IceServerSerializer(many=True)
    ice_transport_policy = serializers.ChoiceField(["all", "relay"])


class CallRoomSerializer(CallRecipientSerializer):
    version = serializers.IntegerField()
    started_at = serializers.DateTimeField(allow_null=True)
    closes_at = serializers.DateTimeField()
    peer = CallPeerSerializer(allow_null=True)
    rtc_configuration = RtcConfigurationSerializer()


class WaitingPatientSerializer(serializers.Serializer):
    appointment_id = serializers.UUIDField()
    start = serializers.DateTimeField()
    patient_name = serializers.CharField()
    staff_name = serializers.CharField()
    participant_name = serializers.CharField()
    is_proxy = serializers.BooleanField()
    joined_at = serializers.DateTimeField()
