from django.urls import path

from overview import views

urlpatterns = [
    path("patients/<uuid:patient_id>/home", views.HomeView.as_view()),
    path("patients/<uuid:patient_id>/summary", views.PatientSummaryView.as_view()),
    path("schedule", views.ScheduleView.as_view()),
    path("appointments/<uuid:appointment_id>", views.AppointmentView.as_view()),
]
