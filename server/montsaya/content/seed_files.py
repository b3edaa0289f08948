"""Readers for the seed directory. Each returns rows with the API's field names and an `id`."""

import csv
import json
import re
from pathlib import Path
from typing import Any

from PIL import Image

from montsaya.content.chapters import store_image
from montsaya.content.markdown import find_image_targets
from montsaya.images import EncodedImage

Row = dict[str, Any]

LIST_COLUMNS = ("aliases", "insNumbers")
PAGE_FILE_NAME = re.compile(r"(?P<order>\d\d)-(?P<id>[a-z0-9-]+)\.md")


def read_csv(path: Path) -> list[Row]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            {column: parse_cell(column, text) for column, text in row.items()}
            for row in csv.DictReader(file)
        ]


def parse_cell(column: str, text: str) -> str | list[str] | None:
    if column in LIST_COLUMNS:
        return text.split(";") if text else []
    return text or None


def read_json(path: Path) -> list[Row]:
    rows: list[Row] = json.loads(path.read_text(encoding="utf-8"))
    return rows


def read_page(path: Path) -> Row:
    """Read `NN-<id>.md`, whose first line is `# title`."""
    name_match = PAGE_FILE_NAME.fullmatch(path.name)
    title_line, _, body = path.read_text(encoding="utf-8").partition("\n")
    if name_match is None or not title_line.startswith("# "):
        raise ValueError(f"{path} must be named NN-<id>.md and start with '# title'.")
    order = int(name_match["order"])
    return {"id": name_match["id"], "order": order, "title": title_line[2:], "body": body}


def import_chapters(directory: Path) -> list[Row]:
    """Store the chapters' images, and return the chapters with `/images/<id>` targets."""
    manifest = {row["id"]: row for row in read_csv(directory / "manifest.csv")}
    rows = []
    for page in map(read_page, sorted(directory.glob("[0-9]*.md"))):
        body = page["body"]
        for target in find_image_targets(body):
            image = store_image(read_image(directory / target))
            body = body.replace(f"]({target})", f"]({image.path})")
        rows.append({**page, **manifest[page["id"]], "titleMy": page["title"], "bodyMy": body})
    return rows


def read_image(path: Path) -> EncodedImage:
    # The file is stored as it is: JPEG would blur a diagram's text and take more bytes.
    with Image.open(path) as image:
        media_type = Image.MIME[str(image.format)]
        return EncodedImage(path.read_bytes(), media_type, image.width, image.height)


def read_guide_pages(directory: Path) -> list[Row]:
    rows = []
    for burmese_path in sorted(directory.glob("my/*.md")):
        burmese, english = read_page(burmese_path), read_page(directory / "en" / burmese_path.name)
        rows.append(
            {
                **burmese,
                "titleMy": burmese["title"],
                "bodyMy": burmese["body"],
                "titleEn": english["title"],
                "bodyEn": english["body"],
            }
        )
    return rows
