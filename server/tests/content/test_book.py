"""Checks the chapters and guide pages of the seed directory, as the API serves them."""

import re

import pytest

from montsaya.content.markdown import find_image_targets

LINK_TARGET = re.compile(r"(?<!!)\[[^\[\]]*\]\(([^()]*)\)")
SECTION_SLUG = re.compile(r"^## .+ \{#([a-z0-9-]+)\}$", re.MULTILINE)


@pytest.fixture
def chapters(seeded_content, user):
    summaries = user.client.get("/chapters").json
    return [user.client.get(f"/chapters/{summary['id']}").json for summary in summaries]


def test_book_has_nine_chapters_in_reading_order(chapters):
    assert [chapter["id"] for chapter in chapters] == [
        "flour",
        "yeast",
        "sugar",
        "fats-eggs",
        "ingredient-functions",
        "common-problems",
        "techniques",
        "bakers-math",
        "shelf-life",
    ]


def test_every_image_resolves(chapters, client):
    targets = [target for chapter in chapters for target in find_image_targets(chapter["bodyMy"])]

    assert {client.get(target).mimetype for target in targets} == {"image/png"}


def test_every_link_into_the_book_resolves(chapters, user):
    pages = user.client.get("/guide").json
    bodies = [row[key] for row in chapters + pages for key in ("bodyMy", "bodyEn") if key in row]
    targets = {target for body in bodies for target in LINK_TARGET.findall(body)}

    valid_targets = {f"/learn/{chapter['id']}" for chapter in chapters} | {
        f"/learn/{chapter['id']}?section={slug}"
        for chapter in chapters
        for slug in SECTION_SLUG.findall(chapter["bodyMy"])
    }
    assert {target for target in targets if target.startswith("/learn/")} - valid_targets == set()


def test_every_link_between_guide_pages_resolves(seeded_content, user):
    pages = user.client.get("/guide").json
    bodies = [page[key] for page in pages for key in ("bodyMy", "bodyEn")]
    targets = {target for body in bodies for target in LINK_TARGET.findall(body)}

    valid_targets = {f"/guide/{page['id']}" for page in pages}
    assert {target for target in targets if target.startswith("/guide/")} - valid_targets == set()


def test_whole_book_downloads_in_under_3_mb(chapters, user):
    paths = [f"/chapters/{chapter['id']}" for chapter in chapters]
    paths += [image["path"] for chapter in chapters for image in chapter["images"]]

    assert sum(len(user.client.get(path).data) for path in paths) < 3_000_000
