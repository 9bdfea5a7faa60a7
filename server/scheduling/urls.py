from django.urls import path

from scheduling.views import appointments, slots

urlpatterns = [
    path("patients/<uuid:patient_id>/appointments", appointments.PatientAppointmentsView.as_view()),
    path("appointments/<uuid:appointment_id>/reschedule", appointments.RescheduleView.as_view()),
    path("appointments/<uuid:appointment_id>/cancel", appointments.CancellationView.as_view()),
    path("appointments/<uuid:appointment_id>/outcome", appointments.OutcomeView.as_view()),
    path("slots", slots.SlotsView.as_view()),
    path("slots/free", slots.FreeSlotsView.as_view()),
    path("slots/pattern", slots.PatternView.as_view()),
    path("slots/pattern/preview", slots.PatternPreviewView.as_view()),
    path("slots/range", slots.RangeView.as_view()),
    path("slots/block", slots.BlockView.as_view()),
    path("slots/unblock", slots.UnblockView.as_view()),
    path("slots/remove", slots.RemovalView.as_view()),
]
