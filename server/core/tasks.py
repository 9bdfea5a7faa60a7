from typing import Any

from celery.signals import task_postrun

from core.events import disconnect_rooms_with_lost_events


@task_postrun.connect
def handle_task_end(**kwargs: Any) -> None:
    disconnect_rooms_with_lost_events()
