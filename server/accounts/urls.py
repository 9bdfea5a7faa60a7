from django.urls import path

from accounts.views import account, sessions

urlpatterns = [
    path("login", sessions.LoginView.as_view()),
    path("refresh", sessions.RefreshView.as_view()),
    path("logout", sessions.LogoutView.as_view()),
    path("me", account.AccountView.as_view()),
]
