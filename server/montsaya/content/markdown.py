"""Figures and references extracted from a chapter's Markdown."""

import math
import re

# A model-chosen planning value for Burmese technical prose, counted in code points.
CHARACTERS_PER_MINUTE = 900

IMAGE_PATH_PREFIX = "/images/"
IMAGE_PATTERN = re.compile(r"!\[[^\[\]]*\]\((?P<target>[^()\n]*)\)")


def find_image_targets(body: str) -> list[str]:
    """Return each distinct image target of `body`, in order of first use."""
    return list(dict.fromkeys(match["target"] for match in IMAGE_PATTERN.finditer(body)))


def get_image_ids(targets: list[str]) -> list[str]:
    return [target.removeprefix(IMAGE_PATH_PREFIX) for target in targets]


def estimate_reading_minutes(body: str) -> int:
    character_count = len("".join(IMAGE_PATTERN.sub("", body).split()))
    return max(1, math.ceil(character_count / CHARACTERS_PER_MINUTE))
