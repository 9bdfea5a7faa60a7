from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers.activation import IssuedCodeSerializer
from accounts.views import ActorView
from core.serializers import validate_input
from patients import selectors, serializers
from patients.services import patients


class PatientListView(ActorView):
    @extend_schema(
        operation_id="searchPatients",
        parameters=[serializers.PatientSearchSerializer],
        responses=serializers.PatientPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.PatientSearchSerializer, request.query_params)
        return Response(selectors.search_patients(self.actor, **query))

    @extend_schema(
        operation_id="createPatient",
        request=serializers.NewPatientSerializer,
        responses={201: serializers.CreatedPatientSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.NewPatientSerializer, request.data)
        return Response(patients.create_patient(self.actor, **fields), status=201)


class PatientDuplicatesView(ActorView):
    @extend_schema(
        operation_id="findDuplicatePatients",
        request=serializers.PatientIdentitySerializer,
        responses=serializers.PatientDuplicatesSerializer,
    )
    def post(self, request: Request) -> Response:
        identity = validate_input(serializers.PatientIdentitySerializer, request.data)
        return Response({"results": selectors.list_likely_duplicates(self.actor, identity)})


class PatientView(ActorView):
    @extend_schema(operation_id="getPatient", responses=serializers.PatientProfileSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(selectors.get_patient_profile(self.actor, patient_id))

    @extend_schema(
        operation_id="updatePatient",
        request=serializers.PatientChangeSerializer,
        responses=serializers.PatientListItemSerializer,
    )
    def patch(self, request: Request, patient_id: UUID) -> Response:
        changes = validate_input(serializers.PatientChangeSerializer, request.data)
        patients.update_patient(self.actor, patient_id, changes)
        return Response(selectors.get_list_item(patient_id))


class PatientCodeView(ActorView):
    @extend_schema(
        operation_id="issuePatientCode", request=None, responses={201: IssuedCodeSerializer}
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        return Response(patients.issue_patient_code(self.actor, patient_id), status=201)


class PatientDevicesView(ActorView):
    @extend_schema(operation_id="signOutPatient", responses={204: None})
    def delete(self, request: Request, patient_id: UUID) -> Response:
        patients.sign_out_patient(self.actor, patient_id)
        return Response(status=204)
