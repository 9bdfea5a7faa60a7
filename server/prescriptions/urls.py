from django.urls import path

from prescriptions import views

urlpatterns = [
    path("patients/<uuid:patient_id>/repeat-requests", views.PatientRepeatsView.as_view()),
    path("repeat-requests", views.QueueView.as_view()),
    path("repeat-requests/<uuid:request_id>", views.ReviewView.as_view()),
    path("repeat-requests/<uuid:request_id>/withdraw", views.WithdrawalView.as_view()),
    path("repeat-requests/<uuid:request_id>/decisions", views.DecisionsView.as_view()),
    path("repeat-requests/<uuid:request_id>/ready", views.ReadyView.as_view()),
    path("repeat-requests/<uuid:request_id>/staff-note", views.StaffNoteView.as_view()),
]
