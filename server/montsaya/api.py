"""flask-smorest, configured for the API's error shape and for readable OpenAPI names."""

from collections.abc import Callable
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError
from pydantic.alias_generators import to_camel
from webargs.flaskparser import FlaskParser

from montsaya.errors import ApiError
from montsaya.schemas import ErrorSchema

View = Callable[..., Any]

BINARY_SCHEMA = {"type": "string", "format": "binary"}
OPENAPI_CONFIG = {
    "API_TITLE": "Mont Saya API",
    "API_VERSION": "1.0.0",
    "OPENAPI_VERSION": "3.0.3",
    "API_SPEC_OPTIONS": {
        "components": {
            "securitySchemes": {
                "accessToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
            }
        }
    },
}


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # Python's JSON decoder raises these for deep nesting and for very long integers.
            raise ApiError(400, "validation_failed", "The body is not valid JSON.") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        details = error.messages_dict
        raise ApiError(422, "validation_failed", "The request has invalid fields.", details)


class Blueprint(flask_smorest.Blueprint):
    """Uses the name of each view function, in camelCase, as its operationId."""

    ARGUMENTS_PARSER = RequestParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        # Given a class, webargs would build the schema and all its nested ones on each request.
        return super().arguments(schema(), **options)

    def route(self, rule: str, **options: Any) -> Callable[[View], Any]:
        register_view = super().route(rule, **options)
        return lambda view: register_view(self.doc(operationId=to_camel(view.__name__))(view))
