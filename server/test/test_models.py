from django.apps import apps
from django.conf import settings
from django.db import models


def test_only_call_state_is_deleted_by_a_cascade():
    cascading_models = {
        model._meta.label
        for app_label in settings.FEATURE_APPS
        for model in apps.get_app_config(app_label).get_models()
        for field in model._meta.fields
        if field.is_relation and field.remote_field.on_delete is models.CASCADE
    }

    assert cascading_models == {"calls.CallRoom", "calls.CallParticipant"}
