from django.urls import path

from calls.views import WaitingPatientsView

urlpatterns = [path("calls/waiting", WaitingPatientsView.as_view())]
