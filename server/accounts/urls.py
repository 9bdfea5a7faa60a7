from django.urls import path

from accounts.views import account, activation, sessions

urlpatterns = [
    path("activate", activation.ActivationView.as_view()),
    path("activate/password", activation.ActivationPasswordView.as_view()),
    path("login", sessions.LoginView.as_view()),
    path("login/enrolment", sessions.EnrolmentView.as_view()),
    path("refresh", sessions.RefreshView.as_view()),
    path("logout", sessions.LogoutView.as_view()),
    path("me", account.AccountView.as_view()),
    path("me/password", account.PasswordView.as_view()),
    path("me/devices", sessions.DeviceListView.as_view()),
    path("me/devices/<uuid:session_id>", sessions.DeviceView.as_view()),
]
