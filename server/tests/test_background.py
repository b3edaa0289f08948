from redis import Redis

from montsaya.auth.tasks import delete_expired_sign_in_data
from montsaya.background import PERIODIC_TASKS, enqueue


def test_every_periodic_task_is_registered(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert set(PERIODIC_TASKS) <= set(celery.tasks)


def test_enqueue_uses_the_queue_under_the_redis_prefix(app, settings):
    with app.app_context():
        enqueue(delete_expired_sign_in_data)

    with Redis.from_url(settings.redis_url) as redis:
        assert redis.llen(f"{settings.redis_prefix}:celery") == 1
