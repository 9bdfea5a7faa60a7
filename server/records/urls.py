from django.urls import path

from records import views

urlpatterns = [
    path("patients/<uuid:patient_id>/record", views.RecordView.as_view()),
    path("patients/<uuid:patient_id>/record/pdf", views.RecordPdfView.as_view()),
    path("patients/<uuid:patient_id>/record-entries", views.PatientEntriesView.as_view()),
    path("patients/<uuid:patient_id>/medications", views.PatientMedicationsView.as_view()),
    path("record-drafts", views.DraftListView.as_view()),
    path("record-entries/<uuid:entry_id>", views.DraftView.as_view()),
    path("record-entries/<uuid:entry_id>/discard", views.DiscardView.as_view()),
    path("record-entries/<uuid:entry_id>/publish", views.PublicationView.as_view()),
    path("record-entries/<uuid:entry_id>/correct", views.CorrectionView.as_view()),
    path("record-entries/<uuid:entry_id>/retract", views.RetractionView.as_view()),
    path("record-entries/<uuid:entry_id>/revisions", views.RevisionsView.as_view()),
    path("medications/<uuid:medication_id>", views.MedicationView.as_view()),
]
