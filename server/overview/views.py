from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from overview.selectors import get_home, get_patient_summary
from overview.serializers import HomeSerializer, PatientSummarySerializer


class HomeView(ActorView):
    @extend_schema(operation_id="getHome", responses=HomeSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_home(self.actor, patient_id))


class PatientSummaryView(ActorView):
    @extend_schema(operation_id="getPatientSummary", responses=PatientSummarySerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_patient_summary(self.actor, patient_id))
