from django.urls import path

from audit import views

urlpatterns = [
    path("patients/<uuid:patient_id>/access-log", views.PatientAccessLogView.as_view()),
    path("access-log", views.AccessLogView.as_view()),
    path("access-log/export", views.AccessLogExportView.as_view()),
]
