import json
from pathlib import Path

import pytest
from hypothesis import given, strategies

from montsaya.auth.phone_numbers import normalize_phone_number

# The app's parser is tested against the same file, so the two accept the same numbers.
CASES_FILE = Path(__file__).parents[3] / "test" / "cases" / "phone_numbers.json"


@pytest.mark.parametrize(
    "case", json.loads(CASES_FILE.read_bytes()), ids=lambda case: case["input"]
)
def test_normalizes_the_shared_cases(case):
    assert normalize_phone_number(case["input"]) == case["expected"]


def test_refuses_a_foreign_mobile_number():
    assert normalize_phone_number("+66812345678") is None


@given(strategies.text() | strategies.from_regex(r"(\+95|0)?9\d{6,10}", fullmatch=True))
def test_result_is_none_or_already_normalized(text):
    phone = normalize_phone_number(text)

    assert phone is None or normalize_phone_number(phone) == phone
