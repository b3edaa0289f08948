"""The Celery app. Tasks are declared with `celery.shared_task` in a feature's tasks.py."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError

from montsaya.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUTS = {"socket_timeout": 2, "socket_connect_timeout": 2}

TASK_MODULES = [
    "montsaya.account.tasks",
    "montsaya.auth.tasks",
    "montsaya.questions.tasks",
]

PERIODIC_TASKS = {
    "montsaya.account.tasks.purge_deleted_accounts": timedelta(hours=1),
    "montsaya.auth.tasks.delete_expired_sign_in_data": timedelta(hours=1),
    "montsaya.questions.tasks.retry_drafts": timedelta(minutes=1),
    "montsaya.questions.tasks.send_review_digest": timedelta(minutes=30),
}


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "global_keyprefix": f"{settings.redis_prefix}:",
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in PERIODIC_TASKS.items()
        },
    )
    celery.set_default()
    return celery


def enqueue(task: "Task[Any, Any]", *args: str | int) -> None:
    """Queue `task` if Redis answers in time.

    Commit the work to PostgreSQL first, and let a periodic task replay what was never queued.
    """
    try:
        current_app.extensions["celery"].send_task(task.name, args)
    except (OperationalError, RedisError) as error:
        logger.warning("Could not enqueue %s: %s", task.name, error)
