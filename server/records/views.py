from io import BytesIO
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.downloads import PDF_RESPONSES, build_download
from core.pagination import PageQuerySerializer
from core.serializers import validate_input
from records import selectors
from records.serializers import inputs, outputs
from records.services import entries, export, medications


class RecordView(ActorView):
    @extend_schema(
        operation_id="getRecord",
        parameters=[PageQuerySerializer],
        responses=outputs.RecordPageSerializer,
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.get_published_record(self.actor, patient_id, **query))


class RecordPdfView(ActorView):
    @extend_schema(
        operation_id="downloadRecordPdf",
        parameters=[inputs.RecordExportQuerySerializer],
        responses=PDF_RESPONSES,
    )
    def get(self, request: Request, patient_id: UUID) -> FileResponse:
        query = validate_input(inputs.RecordExportQuerySerializer, request.query_params)
        content = export.export_record_pdf(self.actor, patient_id, **query)
        return build_download(BytesIO(content), "record.pdf")


class PatientEntriesView(ActorView):
    @extend_schema(
        operation_id="getStaffRecord",
        parameters=[PageQuerySerializer],
        responses=outputs.StaffRecordPageSerializer,
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.get_staff_record(self.actor, patient_id, **query))

    @extend_schema(
        operation_id="createRecordEntry",
        request=inputs.NewEntrySerializer,
        responses={201: outputs.StaffRecordEntrySerializer},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        data = validate_input(inputs.NewEntrySerializer, request.data)
        return Response(entries.create_entry(self.actor, patient_id, **data), status=201)


class DraftListView(ActorView):
    @extend_schema(
        operation_id="listRecordDrafts",
        parameters=[PageQuerySerializer],
        responses=outputs.RecordDraftPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.list_drafts(self.actor, **query))


class DraftView(ActorView):
    @extend_schema(
        operation_id="updateRecordDraft",
        request=inputs.DraftUpdateSerializer,
        responses=outputs.StaffRecordEntrySerializer,
    )
    def put(self, request: Request, entry_id: UUID) -> Response:
        data = validate_input(inputs.DraftUpdateSerializer, request.data)
        return Response(entries.update_draft(self.actor, entry_id, **data))


class DiscardView(ActorView):
    @extend_schema(
        operation_id="discardRecordDraft",
        request=inputs.RecordVersionSerializer,
        responses={204: None},
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        data = validate_input(inputs.RecordVersionSerializer, request.data)
        entries.discard_draft(self.actor, entry_id, **data)
        return Response(status=204)


class PublicationView(ActorView):
    @extend_schema(
        operation_id="publishRecordEntry",
        request=inputs.RecordVersionSerializer,
        responses=outputs.StaffRecordEntrySerializer,
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        data = validate_input(inputs.RecordVersionSerializer, request.data)
        return Response(entries.publish_draft(self.actor, entry_id, **data))


class CorrectionView(ActorView):
    @extend_schema(
        operation_id="correctRecordEntry",
        request=inputs.EntryCorrectionSerializer,
        responses=outputs.StaffRecordEntrySerializer,
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        data = validate_input(inputs.EntryCorrectionSerializer, request.data)
        return Response(entries.correct_entry(self.actor, entry_id, **data))


class RetractionView(ActorView):
    @extend_schema(
        operation_id="retractRecordEntry",
        request=inputs.EntryRetractionSerializer,
        responses=outputs.StaffRecordEntrySerializer,
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        data = validate_input(inputs.EntryRetractionSerializer, request.data)
        return Response(entries.retract_entry(self.actor, entry_id, **data))


class RevisionsView(ActorView):
    @extend_schema(
        operation_id="listEntryRevisions",
        parameters=[PageQuerySerializer],
        responses=outputs.EntryRevisionPageSerializer,
    )
    def get(self, request: Request, entry_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.list_entry_revisions(self.actor, entry_id, **query))


class PatientMedicationsView(ActorView):
    @extend_schema(
        operation_id="createMedication",
        request=inputs.NewMedicationSerializer,
        responses={201: outputs.StaffMedicationSerializer},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        data = validate_input(inputs.NewMedicationSerializer, request.data)
        return Response(medications.create_medication(self.actor, patient_id, **data), status=201)


class MedicationView(ActorView):
    @extend_schema(
        operation_id="updateMedication",
        request=inputs.MedicationUpdateSerializer,
        responses=outputs.StaffMedicationSerializer,
    )
    def put(self, request: Request, medication_id: UUID) -> Response:
        data = validate_input(inputs.MedicationUpdateSerializer, request.data)
        return Response(medications.update_medication(self.actor, medication_id, **data))
