"""Real Celery workers, started from the production entry point, and a private Redis."""

import json
from contextlib import contextmanager

import pytest
from redis import Redis, RedisError
from sqlalchemy import update

from montsaya.extensions import db
from montsaya.questions.drafting import MAX_ATTEMPT_DURATION
from montsaya.questions.models import Question
from montsaya.questions.tasks import retry_drafts
from tests.network import open_hanging_port, open_refusing_port, run_http_stub
from tests.questions.helpers import create_question, get_question
from tests.tasks import run_task
from tests.workers import run_until_killed, run_worker, wait_until

COMPLETION = json.dumps({"choices": [{"finish_reason": "stop", "message": {"content": "Draft"}}]})


def is_redis_ready(port):
    try:
        with Redis("127.0.0.1", port) as redis:
            return redis.ping()
    except RedisError:
        return False


@contextmanager
def run_redis(port, directory):
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_until_killed(arguments, cwd=directory):
        wait_until(lambda: is_redis_ready(port))
        yield


def is_in_status(user, question_id, expected_status):
    return get_question(user, question_id)["status"] == expected_status


def expire_attempt(app):
    """A worker runs on the real clock, so the stored deadline moves instead of the time."""
    with app.app_context():
        db.session.execute(
            update(Question).values(next_draft_at=Question.next_draft_at - MAX_ATTEMPT_DURATION)
        )
        db.session.commit()


@pytest.fixture
def model_server():
    with run_http_stub(200, COMPLETION) as server:
        yield server


def test_question_of_a_killed_worker_is_drafted_later(app, user, model_server):
    question_id = create_question(user)
    with open_hanging_port() as port, run_worker(app, f"http://127.0.0.1:{port}"):
        wait_until(lambda: is_in_status(user, question_id, "drafting"))
    expire_attempt(app)

    run_task(app, retry_drafts)

    with run_worker(app, model_server.url):
        wait_until(lambda: is_in_status(user, question_id, "in_review"))
    assert len(model_server.requests) == 1


def test_question_asked_while_redis_is_stopped_is_drafted_later(
    make_app, user, model_server, tmp_path
):
    with open_refusing_port() as port:
        app = make_app(redis_url=f"redis://127.0.0.1:{port}")
        question_id = create_question(user.connect_to(app))

    with run_redis(port, tmp_path), run_worker(app, model_server.url):
        run_task(app, retry_drafts)
        wait_until(lambda: is_in_status(user, question_id, "in_review"))
    assert len(model_server.requests) == 1
