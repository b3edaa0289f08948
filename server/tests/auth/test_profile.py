import json

import pytest

from tests.responses import get_error


def test_profile_describes_the_signed_in_user(clock, user):
    assert user.client.get("/profile").json == {
        "id": str(user.id),
        "phone": user.phone,
        "displayName": None,
        "role": "user",
        "language": "my",
        "disclaimerAcceptedAt": None,
        "createdAt": "2026-03-02T03:00:00+00:00",
    }


def test_profile_requires_a_token(client):
    response = client.get("/profile")

    assert get_error(response) == (401, "unauthorized")


def test_update_changes_only_the_given_fields(user):
    user.client.patch("/profile", json={"displayName": " မခင် "})

    user.client.patch("/profile", json={"language": "en"})

    profile = user.client.get("/profile").json
    assert (profile["displayName"], profile["language"]) == ("မခင်", "en")


def test_blank_display_name_clears_it(user):
    user.client.patch("/profile", json={"displayName": "မခင်"})

    assert user.client.patch("/profile", json={"displayName": " "}).json["displayName"] is None


def test_disclaimer_keeps_the_time_of_its_first_acceptance(clock, user):
    user.client.patch("/profile", json={"disclaimerAccepted": True})
    clock.shift(60)

    response = user.client.patch("/profile", json={"disclaimerAccepted": True})

    assert response.json["disclaimerAcceptedAt"] == "2026-03-02T03:00:00+00:00"


def test_update_cannot_change_the_role(user):
    assert user.client.patch("/profile", json={"role": "editor"}).json["role"] == "user"


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("displayName", "a" * 81),
        ("displayName", "a\x00b"),
        ("displayName", "\ud83d"),
        ("language", "th"),
        ("disclaimerAccepted", False),
    ],
    ids=["too long", "NUL", "surrogate", "language", "withdrawal"],
)
def test_update_names_the_invalid_field(user, key, value):
    body = json.dumps({key: value})

    response = user.client.patch("/profile", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["details"]["json"]) == [key]
