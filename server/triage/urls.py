from django.urls import path

from triage import views

urlpatterns = [
    path("triage/question-set", views.QuestionSetView.as_view()),
    path("triage/publication", views.PublicationView.as_view()),
    path("triage/sessions", views.ReviewListView.as_view()),
    path("triage/sessions/<uuid:session_id>", views.SessionView.as_view()),
    path("triage/sessions/<uuid:session_id>/review", views.SessionReviewView.as_view()),
    path("patients/<uuid:patient_id>/triage-sessions", views.PatientSessionsView.as_view()),
]
