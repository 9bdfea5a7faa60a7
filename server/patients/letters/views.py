from io import BytesIO
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.downloads import PDF_RESPONSES, build_download
from core.serializers import validate_input
from patients.letters import serializers
from patients.letters.selectors import list_recipients
from patients.letters.services import issue_letters, print_letter

FILE_NAME = "activation.pdf"


class RecipientListView(ActorView):
    @extend_schema(
        operation_id="listLetterRecipients",
        parameters=[serializers.RecipientQuerySerializer],
        responses=serializers.LetterRecipientsSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.RecipientQuerySerializer, request.query_params)
        return Response(list_recipients(self.actor, **query))


class LetterRunView(ActorView):
    @extend_schema(
        operation_id="issueActivationLetters",
        request=serializers.LetterSelectionSerializer,
        responses=PDF_RESPONSES,
    )
    def post(self, request: Request) -> FileResponse:
        selection = validate_input(serializers.LetterSelectionSerializer, request.data)
        return build_download(BytesIO(issue_letters(self.actor, **selection)), FILE_NAME)


class PatientLetterView(ActorView):
    @extend_schema(
        operation_id="printActivationLetter",
        request=serializers.LetterCodeSerializer,
        responses=PDF_RESPONSES,
    )
    def post(self, request: Request, patient_id: UUID) -> FileResponse:
        data = validate_input(serializers.LetterCodeSerializer, request.data)
        return build_download(BytesIO(print_letter(self.actor, patient_id, **data)), FILE_NAME)
