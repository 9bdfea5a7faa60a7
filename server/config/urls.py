from importlib import import_module

from django.conf import settings

# One flat list, because each `include` that does not match costs a request an exception.
urlpatterns = [
    pattern
    for app in [*settings.FEATURE_APPS, "core"]
    for pattern in import_module(f"{app}.urls").urlpatterns
]

handler400 = "core.views.respond_bad_request"
handler404 = "core.views.respond_not_found"
handler500 = "core.views.respond_server_error"
