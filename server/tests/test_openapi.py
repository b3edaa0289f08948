"""Checks that cover every route, including those added later."""

import json
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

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


@pytest.mark.parametrize(("method", "path"), [(method, path) for method, path, _ in OPERATIONS])
def test_generated_requests_get_documented_responses(app, editor, method, path):
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]
    valid_cases = operation.as_strategy(schemathesis.GenerationMode.POSITIVE)
    headers = {"Authorization": f"Bearer {editor.access_token}", "Accept-Encoding": "identity"}

    @hypothesis.given(valid_cases)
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
