"""Generated from the route table, so that a new editor route is covered without a new test."""

import re

import pytest

EDITOR_PREFIXES = ("/editor", "/review")
# Matches the string, uuid and content_id converters.
PLACEHOLDER_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def editor_routes(app):
    return [
        (method, re.sub(r"<[^>]+>", PLACEHOLDER_ID, rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith(EDITOR_PREFIXES)
        for method in rule.methods - {"OPTIONS"}
    ]


def find_unexpected_statuses(client, routes, expected_status):
    statuses = {
        (method, path): client.open(path, method=method).status_code for method, path in routes
    }
    return {route: status for route, status in statuses.items() if status != expected_status}


def test_route_table_yields_editor_routes(editor_routes):
    assert ("PUT", f"/editor/standards/{PLACEHOLDER_ID}") in editor_routes


def test_every_editor_route_returns_401_without_token(client, editor_routes):
    assert find_unexpected_statuses(client, editor_routes, 401) == {}


def test_every_editor_route_returns_403_for_user(user, editor_routes):
    assert find_unexpected_statuses(user.client, editor_routes, 403) == {}
