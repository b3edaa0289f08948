"""Runs a real Celery worker from the production entry point."""

import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
WORKER_ARGUMENTS = ["-m", "celery", "--app", "montsaya.production:celery", "worker", "--pool=solo"]


def wait_until(predicate, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"Timed out after {timeout_seconds} s."
        time.sleep(0.1)


@contextmanager
def run_until_killed(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield
        finally:
            process.kill()


def run_worker(app, drafter_url):
    settings = app.extensions["settings"]
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "SECRET_KEY": "k" * 32,
        # The worker sends no SMS.
        "KANNEL_URL": drafter_url,
        "KANNEL_USERNAME": "unused",
        "KANNEL_PASSWORD": "unused",
        "DRAFTER_URL": drafter_url,
        "DRAFTER_MODEL": "test-model",
    }
    arguments = [sys.executable, *WORKER_ARGUMENTS]
    return run_until_killed(arguments, cwd=SERVER_DIRECTORY, env=environment)
