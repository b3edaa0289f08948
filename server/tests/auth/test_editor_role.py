import pytest

from montsaya.auth.guards import require_editor
from montsaya.auth.signals import role_changed
from tests.responses import get_error


@pytest.fixture
def app(app):
    app.add_url_rule("/editors-only", "editors_only", require_editor(lambda: {}))
    return app


def run_editor_command(app, *args):
    return app.test_cli_runner().invoke(args=["editor", *args])


def test_editor_route_requires_a_token(client):
    assert get_error(client.get("/editors-only")) == (401, "unauthorized")


def test_editor_route_refuses_a_baker(user):
    assert get_error(user.client.get("/editors-only")) == (403, "forbidden")


def test_grant_applies_to_the_next_request(app, user):
    run_editor_command(app, "grant", user.phone.replace("+95", "0"))

    assert user.client.get("/editors-only").status_code == 200


def test_revoke_applies_to_the_next_request(app, editor):
    run_editor_command(app, "revoke", editor.phone)

    assert get_error(editor.client.get("/editors-only")) == (403, "forbidden")


def test_revoke_sends_the_role_changed_signal(app, editor):
    user_ids = []

    with role_changed.connected_to(lambda _, user_id: user_ids.append(user_id)):
        run_editor_command(app, "revoke", editor.phone)

    assert user_ids == [editor.id]


def test_grant_refuses_a_number_without_an_account(app):
    result = run_editor_command(app, "grant", "09250123456")

    assert result.exit_code == 1
    assert "+959250123456 has no account" in result.output


@pytest.mark.usefixtures("user")
def test_list_prints_only_editors(app, editor):
    assert run_editor_command(app, "list").output == f"{editor.phone}\n"
