import csv
from pathlib import Path

import pytest

from montsaya.content.models import Chapter
from montsaya.questions.grounding import extract_terms, find_relevant_sections, load_search_terms
from montsaya.questions.sections import BookSection, split_into_sections

CHAPTERS_DIRECTORY = Path(__file__).parents[2] / "seed" / "chapters"
CASES_TEXT = Path(__file__).with_name("grounding_cases.csv").read_text(encoding="utf-8")
CASES = list(csv.DictReader(CASES_TEXT.splitlines()))


@pytest.fixture(scope="module")
def book():
    chapters = [
        Chapter(id=path.stem, title_my="", body_my=path.read_text(encoding="utf-8"))
        for path in sorted(CHAPTERS_DIRECTORY.glob("*.md"))
    ]
    return [section for chapter in chapters for section in split_into_sections(chapter)]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["expected_sections"])
def test_finds_an_expected_section(book, case):
    section_ids = {section.id for section in find_relevant_sections(case["question"], book)}

    assert section_ids & set(case["expected_sections"].split())


def test_unrelated_question_finds_nothing(book):
    assert find_relevant_sections("Who won the football match?", book) == []


def test_empty_book_finds_nothing():
    assert find_relevant_sections("Why did my cake sink?", []) == []


def test_burmese_splits_into_syllables_and_pairs():
    assert extract_terms("ပေါင်မုန့်ပစ္စည်း") == [
        "ပေါင်",
        "မုန့်",
        "ပစ္စည်း",
        "ပေါင်မုန့်",
        "မုန့်ပစ္စည်း",
    ]


def test_order_of_asat_and_dot_does_not_matter():
    assert extract_terms("မုန\u103a\u1037") == extract_terms("မုန\u1037\u103a")


def test_no_search_phrase_matches_every_question():
    assert all(phrase_terms for phrase_terms, _ in load_search_terms())


def test_sections_hold_text_without_images_or_link_targets():
    body = "Intro\n## Salt {#salt}\nSee [yeast](/learn/yeast).![A](/images/1)\n## Ice\nCold."

    assert split_into_sections(Chapter(id="c", title_my="Title", body_my=body)) == [
        BookSection("c", None, "Title", "Intro"),
        BookSection("c", "salt", "Salt", "See yeast."),
        BookSection("c", None, "Ice", "Cold."),
    ]
