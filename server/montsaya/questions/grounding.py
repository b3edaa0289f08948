"""Ranks eBook sections for a question with BM25.

Burmese has no spaces between words, so its terms are syllables and pairs of adjacent syllables.
The book is Burmese: search_terms.csv adds the book's wording for English and colloquial words.
"""

import csv
import math
import re
import unicodedata
from collections import Counter
from functools import cache
from itertools import pairwise
from pathlib import Path

from montsaya.questions.sections import BookSection

MAX_SECTION_COUNT = 3
# A section is dropped if it scores less than this share of the best score.
MIN_RELATIVE_SCORE = 0.5
TITLE_WEIGHT = 5
BM25_K1 = 2.0
BM25_B = 0.75

SEARCH_TERMS_FILE = Path(__file__).with_name("search_terms.csv")

BURMESE_RUN = re.compile("[\u1000-\u103f]+")
# A syllable starts at a consonant that is neither stacked (U+1039) nor final (U+103A).
SYLLABLE_START = re.compile("(?<!\u1039)(?=[\u1000-\u102a](?!\u1037?[\u1039\u103a]))")
LATIN_WORD = re.compile("[a-z]{2,}")
ENGLISH_SUFFIX = re.compile("(?<=[a-z]{3})(ing|ed|es|s|e)$")

# Particles and function words. The spoken ones are rare in the book and would score highest.
STOP_TERMS = frozenset(
    """
    က ကို မှာ မှ တွင် နဲ့ နှင့် ရဲ့ တဲ့ သော သည် တယ် မယ် မည် ပါ လဲ လား သ တာ တွေ များ ရင် လျှင်
    ဘာ ဘယ် လို လို့ လောက် ကြောင့် ဖြစ် ရ နေ သွား ပြီး ပြီ ဘူး တော့ ပဲ လည်း ဖို့ သင့် ချင် ခင် ဗျာ
    an and are at be by can did do doe for from how if in is it my not of on or should so the
    that thi to too was what when which why with
    """.split()  # noqa: SIM905
)


def find_relevant_sections(question: str, sections: list[BookSection]) -> list[BookSection]:
    """Return up to MAX_SECTION_COUNT sections, best first; none if no term matches."""
    documents = [count_section_terms(section) for section in sections]
    scores = calculate_bm25_scores(extract_query_terms(question), documents)
    ranking = sorted(zip(scores, sections, strict=True), key=lambda pair: -pair[0])
    return [
        section
        for score, section in ranking[:MAX_SECTION_COUNT]
        if score > 0 and score >= MIN_RELATIVE_SCORE * ranking[0][0]
    ]


def calculate_bm25_scores(query_terms: set[str], documents: list[Counter[str]]) -> list[float]:
    lengths = [document.total() for document in documents]
    total_length = sum(lengths)
    scores = [0.0] * len(documents)
    for term in sorted(query_terms):
        indexes = [index for index, document in enumerate(documents) if term in document]
        idf = math.log(1 + (len(documents) - len(indexes) + 0.5) / (len(indexes) + 0.5))
        for index in indexes:
            frequency = documents[index][term]
            relative_length = lengths[index] * len(documents) / total_length
            saturation = BM25_K1 * (1 - BM25_B + BM25_B * relative_length)
            scores[index] += idf * frequency * (BM25_K1 + 1) / (frequency + saturation)
    return scores


def count_section_terms(section: BookSection) -> Counter[str]:
    # A section's id is English, such as "dough-not-rising".
    title_terms = extract_terms(f"{section.title} {section.id or ''}")
    return Counter(title_terms * TITLE_WEIGHT + extract_terms(section.text))


def extract_query_terms(question: str) -> set[str]:
    terms = set(extract_terms(question))
    added_terms = [book_terms for key, book_terms in load_search_terms() if key <= terms]
    return terms.union(*added_terms)


def extract_terms(text: str) -> list[str]:
    text = unicodedata.normalize("NFC", text).lower().replace("\u200b", "")
    terms = [ENGLISH_SUFFIX.sub("", word) for word in LATIN_WORD.findall(text)]
    for run in BURMESE_RUN.findall(text):
        syllables = [syllable for syllable in SYLLABLE_START.split(run) if syllable]
        terms += syllables
        terms += [a + b for a, b in pairwise(syllables) if STOP_TERMS.isdisjoint((a, b))]
    return [term for term in terms if term not in STOP_TERMS]


@cache
def load_search_terms() -> list[tuple[set[str], set[str]]]:
    """Return pairs of the terms that a question must have, and the terms to add for them."""
    with SEARCH_TERMS_FILE.open(encoding="utf-8", newline="") as file:
        return [
            (set(extract_terms(phrase)), set(extract_terms(row["book_wording"])))
            for row in csv.DictReader(file)
            for phrase in row["phrases"].split("|")
        ]
