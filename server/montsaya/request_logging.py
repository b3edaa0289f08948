"""One log line per request, without headers, query strings or bodies, which hold secrets."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    """Send this package's log to stderr. Entry points call it once."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("montsaya").setLevel(logging.INFO)


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_timer)
    app.after_request(log_request)


def start_request_timer() -> None:
    g.request_started_at = time.perf_counter()


def log_request(response: Response) -> Response:
    logger.info(
        "%s %r %d %.0f ms user=%s",
        request.method,
        request.path,
        response.status_code,
        (time.perf_counter() - g.request_started_at) * 1000,
        g.identity.user_id if "identity" in g else "-",
    )
    return response
