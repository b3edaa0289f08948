"""The development entry point: `flask --app dev.app` and `celery --app dev.app:celery`."""

import gc

from flask_cors import CORS

from dev.answer_drafter import SampleAnswerDrafter
from dev.code_sender import LoggingCodeSender
from dev.commands import dev_commands
from dev.settings import DevelopmentSettings
from montsaya.app import create_app
from montsaya.request_logging import configure_logging

configure_logging()
app = create_app(DevelopmentSettings(), LoggingCodeSender(), SampleAnswerDrafter())
celery = app.extensions["celery"]
app.cli.add_command(dev_commands)

# The browser preview is served from another origin. Phones send no Origin header.
CORS(app, expose_headers=["ETag", "Retry-After"], max_age=3600)
# As in production, because the benchmarks run this entry point.
gc.freeze()
