from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from calls.selectors import list_waiting_patients
from calls.serializers import WaitingPatientPageSerializer


class WaitingPatientsView(ActorView):
    @extend_schema(operation_id="listWaitingPatients", responses=WaitingPatientPageSerializer)
    def get(self, request: Request) -> Response:
        return Response(list_waiting_patients(self.actor))
