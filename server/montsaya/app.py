"""The app factory. Entry points pass in the adapters for external services."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from montsaya import health
from montsaya.account import routes as account_routes
from montsaya.api import OPENAPI_CONFIG, Api
from montsaya.auth import profile_routes
from montsaya.auth import routes as auth_routes
from montsaya.auth.code_sender import CodeSender
from montsaya.auth.commands import editor_commands
from montsaya.background import REDIS_TIMEOUTS, create_celery
from montsaya.caching import add_default_headers
from montsaya.content import editor_routes
from montsaya.content import routes as content_routes
from montsaya.content.converters import ContentIdConverter
from montsaya.content.seed import seed_command
from montsaya.errors import register_error_handlers
from montsaya.extensions import compress, db, limiter, mail, migrate
from montsaya.live_updates import register_live_updates
from montsaya.mail import create_mail_config
from montsaya.questions import review_routes
from montsaya.questions import routes as question_routes
from montsaya.questions.drafter import AnswerDrafter
from montsaya.request_logging import register_request_logging
from montsaya.settings import Settings
from montsaya.sync import routes as sync_routes
from montsaya.sync.commands import sync_commands

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BYTES = 2 * 1024 * 1024

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    profile_routes.blueprint,
    content_routes.blueprint,
    editor_routes.blueprint,
    question_routes.blueprint,
    review_routes.blueprint,
    account_routes.blueprint,
    sync_routes.blueprint,
]

COMMANDS = [
    editor_commands,
    seed_command,
    sync_commands,
]


class Utf8JsonProvider(DefaultJSONProvider):
    # An escaped Burmese character takes 6 bytes, against 3 in UTF-8.
    ensure_ascii = False
    sort_keys = False


def create_app(
    settings: Settings, code_sender: CodeSender, answer_drafter: AnswerDrafter | None
) -> Flask:
    app = Flask("montsaya", static_folder=None)
    app.json = Utf8JsonProvider(app)
    app.config.update(create_config(settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    app.extensions["settings"] = settings
    app.extensions["code_sender"] = code_sender
    app.extensions["answer_drafter"] = answer_drafter
    app.extensions["celery"] = create_celery(app, settings)

    register_request_logging(app)
    app.after_request(add_default_headers)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    compress.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    register_live_updates(app, settings)

    app.url_map.converters["content_id"] = ContentIdConverter
    api = Api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    # Comes after Api(), whose handler for HTTPException it replaces.
    register_error_handlers(app)
    return app


def create_config(settings: Settings) -> dict[str, Any]:
    return {
        **OPENAPI_CONFIG,
        **create_mail_config(settings),
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # An overflow connection is closed after each use, so a busy process would reconnect
            # for most of its requests.
            "pool_size": 15,
            "max_overflow": 0,
            # Keeps phone numbers and users' text out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        "COMPRESS_ALGORITHM": ["br", "gzip"],
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            **REDIS_TIMEOUTS,
            "key_prefix": f"{settings.redis_prefix}:limits",
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }
