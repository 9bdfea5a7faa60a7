from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from overview.selectors import (
    get_appointment_overview,
    get_home,
    get_patient_summary,
    get_schedule_overview,
)
from overview.serializers import (
    AppointmentOverviewSerializer,
    HomeSerializer,
    PatientSummarySerializer,
    ScheduleOverviewSerializer,
)
from scheduling.serializers.slot_inputs import ScheduleQuerySerializer


class HomeView(ActorView):
    @extend_schema(operation_id="getHome", responses=HomeSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_home(self.actor, patient_id))


class PatientSummaryView(ActorView):
    @extend_schema(operation_id="getPatientSummary", responses=PatientSummarySerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_patient_summary(self.actor, patient_id))


class ScheduleView(ActorView):
    @extend_schema(
        operation_id="getSchedule",
        parameters=[ScheduleQuerySerializer],
        responses=ScheduleOverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ScheduleQuerySerializer, request.query_params)
        return Response(get_schedule_overview(self.actor, query.get("staff_id"), query.get("date")))


class AppointmentView(ActorView):
    @extend_schema(operation_id="getAppointment", responses=AppointmentOverviewSerializer)
    def get(self, request: Request, appointment_id: UUID) -> Response:
        return Response(get_appointment_overview(self.actor, appointment_id))
