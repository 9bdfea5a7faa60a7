from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from scheduling.selectors.appointments import list_appointments
from scheduling.serializers.appointments import (
    AppointmentOutcomeSerializer,
    AppointmentPageSerializer,
    AppointmentQuerySerializer,
    AppointmentSerializer,
    BookingSerializer,
    RescheduleSerializer,
)
from scheduling.services.appointments import (
    book_appointment,
    cancel_appointment,
    conclude_appointment,
    reschedule_appointment,
)


class PatientAppointmentsView(ActorView):
    @extend_schema(
        operation_id="listAppointments",
        parameters=[AppointmentQuerySerializer],
        responses=AppointmentPageSerializer,
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(AppointmentQuerySerializer, request.query_params)
        return Response(list_appointments(self.actor, patient_id, **query))

    @extend_schema(
        operation_id="bookAppointment",
        request=BookingSerializer,
        responses={201: AppointmentSerializer},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        booking = validate_input(BookingSerializer, request.data)
        return Response(book_appointment(self.actor, patient_id, **booking), status=201)


class RescheduleView(ActorView):
    @extend_schema(
        operation_id="rescheduleAppointment",
        request=RescheduleSerializer,
        responses=AppointmentSerializer,
    )
    def post(self, request: Request, appointment_id: UUID) -> Response:
        slot_id = validate_input(RescheduleSerializer, request.data)["slot_id"]
        return Response(reschedule_appointment(self.actor, appointment_id, slot_id))


class CancellationView(ActorView):
    @extend_schema(operation_id="cancelAppointment", request=None, responses=AppointmentSerializer)
    def post(self, request: Request, appointment_id: UUID) -> Response:
        return Response(cancel_appointment(self.actor, appointment_id))


class OutcomeView(ActorView):
    @extend_schema(
        operation_id="concludeAppointment",
        request=AppointmentOutcomeSerializer,
        responses=AppointmentSerializer,
    )
    def post(self, request: Request, appointment_id: UUID) -> Response:
        state = validate_input(AppointmentOutcomeSerializer, request.data)["state"]
        return Response(conclude_appointment(self.actor, appointment_id, state))
