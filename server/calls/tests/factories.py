import uuid
from datetime import timedelta

from scheduling.tests.factories import AppointmentFactory
from test.client import ApiClient
from test.responses import get_acknowledgement_code

SDP = "v=0\r\no=- 1 2 IN IP4 127.0.0.1\r\n"
CANDIDATE = {
    "candidate": "candidate:1 1 udp 2122260223 127.0.0.1 50000 typ host",
    "sdpMid": "0",
    "sdpMLineIndex": 0,
}


def create_video_appointment(patient, clinician, **fields):
    defaults = {"slot__type": "video", "slot__starts_in": timedelta(minutes=5)}
    return AppointmentFactory(patient=patient, slot__staff=clinician, **defaults | fields)


def build_signal(appointment, client_id, signal_type, **fields):
    identity = {"appointmentId": str(appointment.id), "clientId": client_id}
    return {**identity, "type": signal_type, **fields}


class CallDevice:
    """One signed-in device with the call screen of `appointment` open."""

    def __init__(self, user, appointment):
        self.api = ApiClient(user)
        self.appointment = appointment
        self.client_id = str(uuid.uuid4())

    def emit_signal(self, signal_type, **fields):
        signal = build_signal(self.appointment, self.client_id, signal_type, **fields)
        return self.api.emit("call:signal", signal)

    def send_signal(self, signal_type, **fields):
        """Returns the room."""
        acknowledgement = self.emit_signal(signal_type, **fields)
        assert acknowledgement["ok"], acknowledgement
        return acknowledgement["data"]

    def get_error_code(self, signal_type, **fields):
        return get_acknowledgement_code(self.emit_signal(signal_type, **fields))

    def build_offer(self):
        """Returns the fields of an offer that is addressed to this device."""
        return {"recipientId": self.client_id, "negotiationId": 3, "sdp": SDP}


def start_call(clinician_device, patient_device):
    patient_device.send_signal("join")
    clinician_device.send_signal("join")
    return clinician_device.send_signal("start")
