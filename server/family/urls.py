from django.urls import path

from family import views

urlpatterns = [
    path("patients/<uuid:patient_id>/proxy-grants", views.FamilyAccessView.as_view()),
    path("proxy-grants/<uuid:grant_id>", views.ProxyGrantView.as_view()),
]
