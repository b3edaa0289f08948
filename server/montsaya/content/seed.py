"""`flask seed`: loads the seed directory into the database, any number of times."""

from pathlib import Path

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError
from sqlalchemy import select

from montsaya.content import models, schemas, seed_files
from montsaya.content.records import apply_values
from montsaya.extensions import db
from montsaya.schemas import CamelCaseSchema

SEED_DIRECTORY = Path(__file__).parents[2] / "seed"


@click.command("seed")
@with_appcontext
def seed_command() -> None:
    """Add new seed records, and update those that no editor has changed."""
    click.echo(f"Seeded the content: {seed_content(SEED_DIRECTORY)} records added or updated.")


def seed_content(directory: Path) -> int:
    """Load every collection in one transaction, and return the number of changed records."""
    ingredients = seed_files.read_csv(directory / "ingredients.csv")
    preservatives = seed_files.read_csv(directory / "preservatives.csv")
    standards = seed_files.read_csv(directory / "standards.csv")
    rules = seed_files.read_json(directory / "shelf_life_rules.json")
    chapters = seed_files.import_chapters(directory / "chapters")
    guide_pages = seed_files.read_guide_pages(directory / "guide")

    changed_count = (
        seed_records(models.Ingredient, schemas.IngredientInputSchema(), ingredients)
        + seed_records(models.Preservative, schemas.PreservativeInputSchema(), preservatives)
        + seed_records(models.StandardEntry, schemas.StandardEntryInputSchema(), standards)
        + seed_records(models.ShelfLifeRule, schemas.ShelfLifeRuleInputSchema(), rules)
        + seed_records(models.Chapter, schemas.ChapterInputSchema(), chapters)
        + seed_records(models.GuidePage, schemas.GuidePageInputSchema(), guide_pages)
    )
    db.session.commit()
    return changed_count


def seed_records(
    model: type[models.ContentRecord], schema: CamelCaseSchema, rows: list[seed_files.Row]
) -> int:
    """Return the number of changed records. An existing record keeps its order and archiving."""
    # The lock keeps an editor's concurrent save from being overwritten.
    records = {record.id: record for record in db.session.scalars(select(model).with_for_update())}
    changed_count = 0
    for row_number, row in enumerate(rows, start=1):
        try:
            values = schema.load(row)
        except ValidationError as error:
            raise ValueError(f"Invalid {model.__name__} {row['id']!r}: {error}") from error

        record = records.get(row["id"])
        if record is None:
            db.session.add(model(id=row["id"], order=row.get("order", row_number), **values))
            changed_count += 1
        elif record.edited_at is None and apply_values(record, values):
            changed_count += 1
    return changed_count
