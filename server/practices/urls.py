from django.urls import path

from practices import views

urlpatterns = [
    path("practice", views.PracticeView.as_view()),
    path("staff", views.StaffListView.as_view()),
    path("staff/accounts", views.StaffAccountListView.as_view()),
    path("staff/<uuid:user_id>", views.StaffView.as_view()),
    path("staff/<uuid:user_id>/activation-code", views.StaffCodeView.as_view()),
    path("staff/<uuid:user_id>/second-factor", views.StaffSecondFactorView.as_view()),
]
