from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev import push, views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/push/<str:token>", push.PushQueueView.as_view()),
    path("dev/activation-code", views.ActivationCodeView.as_view()),
    path("dev/practices", views.ScratchPracticeView.as_view()),
]
