from django.conf import settings
from django.urls import include, path

urlpatterns = [path("", include(f"{app}.urls")) for app in [*settings.FEATURE_APPS, "core"]]

handler400 = "core.views.respond_bad_request"
handler404 = "core.views.respond_not_found"
handler500 = "core.views.respond_server_error"
