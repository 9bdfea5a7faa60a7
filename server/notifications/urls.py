from django.urls import path

from notifications.views import PushTokenView

urlpatterns = [path("me/push-token", PushTokenView.as_view())]
