"""The production entry point: the real adapters, configured from the environment.

docs/deployment.md has the commands that run it.
"""

import gc
import sys

from pydantic import ValidationError

from montsaya.app import create_app
from montsaya.auth.kannel import KannelCodeSender, KannelSettings
from montsaya.questions.chat_completions import ChatCompletionsDrafter, ChatCompletionsSettings
from montsaya.request_logging import configure_logging
from montsaya.settings import Settings

# gunicorn stops when a worker exits with this code. After code 1 it would respawn workers forever.
APP_LOAD_ERROR_EXIT_CODE = 4


class ProductionSettings(Settings, KannelSettings, ChatCompletionsSettings):
    """The core settings and those of every adapter, so that one run reports every problem."""


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        print("Missing or invalid environment variables:", *problems, sep="\n", file=sys.stderr)
        sys.exit(APP_LOAD_ERROR_EXIT_CODE)


configure_logging()
settings = load_settings()
answer_drafter = ChatCompletionsDrafter(settings) if settings.drafter_url else None
app = create_app(settings, KannelCodeSender(settings), answer_drafter)
celery = app.extensions["celery"]
# A full collection stalls every request of the process, so it skips the objects built so far.
gc.freeze()
