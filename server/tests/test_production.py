import re
import subprocess
import sys

from montsaya.auth.kannel import KannelSettings
from montsaya.questions.chat_completions import ChatCompletionsSettings
from montsaya.settings import Settings
from tests.network import run_http_stub
from tests.workers import SERVER_DIRECTORY, create_production_environment

REQUEST_CODE = """
import sys
from montsaya.production import app
response = app.test_client().post("/auth/code", json={"phone": "09791234567", "language": "my"})
print(response.status_code, "dev" in sys.modules)
"""


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=90,
    )


def test_start_names_every_missing_setting():
    result = run_python(["-c", "import montsaya.production"], {"REDIS_URL": "redis://localhost"})

    assert result.returncode == 4
    assert {line.partition(":")[0] for line in result.stderr.splitlines()[1:]} == {
        "DATABASE_URL",
        "SECRET_KEY",
        "KANNEL_URL",
        "KANNEL_USERNAME",
        "KANNEL_PASSWORD",
    }


def test_start_refuses_a_short_key_without_printing_it():
    result = run_python(["-c", "import montsaya.production"], {"SECRET_KEY": "too-short"})

    assert "SECRET_KEY: Value should have at least 32" in result.stderr
    assert "too-short" not in result.stderr


def test_gunicorn_exits_when_a_setting_is_missing():
    options = ["--worker-class=gevent", "--no-control-socket", "--bind=127.0.0.1:0"]

    result = run_python(["-m", "gunicorn", *options, "montsaya.production:app"], {})

    assert result.returncode != 0
    assert "DATABASE_URL: Field required" in result.stderr


def test_deployment_guide_lists_every_setting_once():
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    section = guide.partition("## Settings")[2].partition("## The first editor")[0]
    groups = [Settings, KannelSettings, ChatCompletionsSettings]

    documented_names = re.findall(r"^\| `([A-Z_]+)`", section, re.MULTILINE)

    expected_names = [name.upper() for group in groups for name in group.model_fields]
    assert sorted(documented_names) == sorted(expected_names)


def test_codes_go_through_kannel_without_development_code(app, settings):
    with run_http_stub(202, "0: Accepted for delivery") as gateway:
        result = run_python(
            ["-c", REQUEST_CODE], create_production_environment(settings, gateway.url)
        )

    assert result.stdout == "200 False\n"
    assert gateway.requests[0].headers["X-Kannel-To"] == "+959791234567"
