"""Splits a chapter at its second-level headings."""

import re
from dataclasses import dataclass

from montsaya.content.markdown import IMAGE_PATTERN
from montsaya.content.models import Chapter

HEADING_MARKER = re.compile(r"^## +", re.MULTILINE)
SECTION_ID = re.compile(r"\{#(?P<id>[\w-]+)\}$")
LINK = re.compile(r"\[(?P<label>[^\[\]]*)\]\([^()\n]*\)")


@dataclass(frozen=True)
class BookSection:
    chapter_id: str
    # None for the chapter's introduction and for a heading without `{#id}`.
    id: str | None
    title: str
    text: str


def split_into_sections(chapter: Chapter) -> list[BookSection]:
    body = LINK.sub(r"\g<label>", IMAGE_PATTERN.sub("", chapter.body_my))
    introduction, *parts = HEADING_MARKER.split(body)
    sections = [BookSection(chapter.id, None, chapter.title_my, introduction.strip())]
    for part in parts:
        heading, _, text = part.partition("\n")
        id_match = SECTION_ID.search(heading.strip())
        title = SECTION_ID.sub("", heading.strip()).strip()
        sections.append(
            BookSection(chapter.id, id_match["id"] if id_match else None, title, text.strip())
        )
    return [section for section in sections if section.text]
