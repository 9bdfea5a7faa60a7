from django.conf import settings

from config.celery import app


def test_beat_schedule_names_exactly_the_tasks_of_the_feature_apps():
    app.loader.import_default_modules()
    task_names = {name for name in app.tasks if name.partition(".")[0] in settings.FEATURE_APPS}

    assert {entry["task"] for entry in app.conf.beat_schedule.values()} == task_names
