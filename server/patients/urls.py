from django.urls import path

from patients import views

urlpatterns = [
    path("patients", views.PatientListView.as_view()),
    path("patients/duplicates", views.PatientDuplicatesView.as_view()),
    path("patients/<uuid:patient_id>", views.PatientView.as_view()),
    path("patients/<uuid:patient_id>/activation-code", views.PatientCodeView.as_view()),
    path("patients/<uuid:patient_id>/devices", views.PatientDevicesView.as_view()),
]
