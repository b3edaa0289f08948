"""Checks that cover every route, including those added later."""

import json
import re
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.content.samples import BODIES, post_record, upload_image
from tests.images import create_image
from tests.questions.helpers import post_photo

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_bytes())
OPERATIONS = [
    (method, path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if method != "parameters"
]
PUBLIC_PATHS = {
    "/health",
    "/auth/code",
    "/auth/verify",
    "/auth/refresh",
    "/auth/sign-out",
    "/images/{image_id}",
}


def test_only_the_listed_paths_are_public():
    paths = {path for _, path, operation in OPERATIONS if "security" not in operation}

    assert paths == PUBLIC_PATHS


def test_operation_ids_are_unique():
    operation_ids = [operation["operationId"] for _, _, operation in OPERATIONS]

    assert len(set(operation_ids)) == len(operation_ids)


def test_document_has_every_route(app):
    routes = {
        (method.lower(), re.sub(r"<\w+:(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(method, path) for method, path, _ in OPERATIONS}


def create_path_record(editor, path):
    """Store the record that the parameter of `path` names, and return its id."""
    collection = path.removeprefix("/editor").split("/")[1]
    if collection in BODIES:
        return post_record(editor, collection).json["id"]
    image = create_image((2, 2))
    if collection == "images":
        return upload_image(editor, image).json["id"]
    return post_photo(editor, image).json["id"]


def check_generated_requests(app, editor, method, path, mode, path_parameters=None):
    """Send the same 10 requests on every run."""
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]
    headers = {"Authorization": f"Bearer {editor.access_token}", "Accept-Encoding": "identity"}
    fixed_values = {"path_parameters": path_parameters} if path_parameters else {}

    @hypothesis.given(operation.as_strategy(mode, **fixed_values))
    @hypothesis.settings(
        max_examples=10,
        derandomize=True,
        deadline=None,
        # Shrinking a failed request takes minutes.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_response(case):
        response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_response()


@pytest.mark.parametrize(("method", "path"), [(method, path) for method, path, _ in OPERATIONS])
def test_valid_requests_get_documented_responses(app, editor, method, path):
    # A generated id would end every request at its 404.
    ids = {name: create_path_record(editor, path) for name in re.findall(r"{(\w+)}", path)}

    check_generated_requests(app, editor, method, path, schemathesis.GenerationMode.POSITIVE, ids)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        (method, path)
        for method, path, operation in OPERATIONS
        if "requestBody" in operation or "parameters" in operation
    ],
)
def test_invalid_requests_get_documented_responses(app, editor, method, path):
    check_generated_requests(app, editor, method, path, schemathesis.GenerationMode.NEGATIVE)
