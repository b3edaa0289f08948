"""Runs real processes, such as a Celery worker from the production entry point."""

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


def create_production_environment(settings, kannel_url):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "SECRET_KEY": "k" * 32,
        "KANNEL_URL": kannel_url,
        "KANNEL_USERNAME": "montsaya",
        "KANNEL_PASSWORD": "secret",
    }


def run_worker(app, drafter_url):
    environment = {
        # The worker sends no SMS.
        **create_production_environment(app.extensions["settings"], kannel_url=drafter_url),
        "DRAFTER_URL": drafter_url,
        "DRAFTER_MODEL": "test-model",
    }
    arguments = [sys.executable, *WORKER_ARGUMENTS]
    return run_until_killed(arguments, cwd=SERVER_DIRECTORY, env=environment)
