"""A call uses only the socket. The schedule in `overview` lists who is waiting."""

from django.urls import URLPattern

urlpatterns: list[URLPattern] = []
