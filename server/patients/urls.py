from django.urls import path

from patients import views
from patients.importing.views import ImportPreviewView, ImportView
from patients.letters.views import LetterRunView, PatientLetterView, RecipientListView

urlpatterns = [
    path("patients", views.PatientListView.as_view()),
    path("patients/duplicates", views.PatientDuplicatesView.as_view()),
    path("patients/<uuid:patient_id>", views.PatientView.as_view()),
    path("patients/<uuid:patient_id>/activation-code", views.PatientCodeView.as_view()),
    path("patients/<uuid:patient_id>/devices", views.PatientDevicesView.as_view()),
    path("patients/<uuid:patient_id>/activation-letter", PatientLetterView.as_view()),
    path("activation-letters", LetterRunView.as_view()),
    path("activation-letters/recipients", RecipientListView.as_view()),
    path("patient-imports", ImportView.as_view()),
    path("patient-imports/preview", ImportPreviewView.as_view()),
]
