import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from montsaya.content.markdown import IMAGE_PATH_PREFIX
from montsaya.database import Base, create_enum_type


class ProductType(StrEnum):
    BREAD_DOUGH = "bread_dough"
    SWEET_DOUGH = "sweet_dough"
    SPONGE_CAKE = "sponge_cake"
    BUTTER_CAKE = "butter_cake"
    COOKIE = "cookie"
    OTHER = "other"


class StorageType(StrEnum):
    AMBIENT = "ambient"
    AIR_CONDITIONED = "air_conditioned"
    CHILLED = "chilled"


class IngredientCategory(StrEnum):
    FLOUR = "flour"
    SUGAR = "sugar"
    FAT = "fat"
    EGG = "egg"
    DAIRY = "dairy"
    LEAVENING = "leavening"
    ADDITIVE = "additive"
    OTHER = "other"


class IngredientRole(StrEnum):
    LIQUID = "liquid"
    SALT = "salt"
    YEAST = "yeast"
    BAKING_POWDER = "baking_powder"
    SODA = "soda"
    ACID = "acid"
    HUMECTANT = "humectant"
    PRESERVATIVE = "preservative"
    PERISHABLE = "perishable"


class PreservativeGroup(StrEnum):
    SORBATE = "sorbate"
    PROPIONATE = "propionate"


class StandardStatus(StrEnum):
    LIMIT = "limit"
    GMP = "gmp"
    NOT_PERMITTED = "not_permitted"


class ChapterIcon(StrEnum):
    WHEAT = "wheat"
    SPROUT = "sprout"
    CANDY = "candy"
    EGG = "egg"
    BLEND = "blend"
    STETHOSCOPE = "stethoscope"
    CHEF_HAT = "chef-hat"
    PERCENT = "percent"
    HOURGLASS = "hourglass"
    BOOK_OPEN = "book-open"


class SupplierCategory(StrEnum):
    FLOUR = "flour"
    DAIRY = "dairy"
    PACKAGING = "packaging"
    EQUIPMENT = "equipment"
    ADDITIVES = "additives"


class ContentRecord(Base):
    """Records are archived and never deleted, because devices hold their ids."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: uuid.uuid4().hex)
    order: Mapped[int]
    # Counts changes to the content. Archiving and reordering leave it as it is.
    version: Mapped[int] = mapped_column(default=1)
    # Set by an editor's change; the seed skips such a record from then on.
    edited_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]


class Ingredient(ContentRecord):
    __tablename__ = "ingredients"

    name_my: Mapped[str]
    name_en: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    category: Mapped[IngredientCategory]
    role: Mapped[IngredientRole | None]
    water_pct: Mapped[float]
    grover_e: Mapped[float]
    ph: Mapped[float | None]
    source: Mapped[str]
    ph_source: Mapped[str | None]
    note: Mapped[str | None]


class Preservative(ContentRecord):
    __tablename__ = "preservatives"

    name_my: Mapped[str]
    name_en: Mapped[str]
    ins_number: Mapped[str]
    group: Mapped[PreservativeGroup]
    acid_factor: Mapped[float]


class StandardEntry(ContentRecord):
    __tablename__ = "standard_entries"

    standard: Mapped[str]
    source_version: Mapped[str]
    source: Mapped[str]
    additive: Mapped[str]
    ins_numbers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    functional_class: Mapped[str | None]
    food_category_code: Mapped[str]
    food_category: Mapped[str]
    food_category_my: Mapped[str]
    status: Mapped[StandardStatus]
    max_use_g_per_kg: Mapped[float | None]
    basis: Mapped[str | None]
    basis_my: Mapped[str | None]
    note: Mapped[str | None]
    note_my: Mapped[str | None]


class ShelfLifeRule(ContentRecord):
    __tablename__ = "shelf_life_rules"
    __table_args__ = (
        Index(
            None,
            "product_type",
            "storage_type",
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    product_type: Mapped[ProductType]
    storage_type: Mapped[StorageType]
    base_days: Mapped[int]
    aw_factor_table: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    ph_factor: Mapped[float]
    preservative_factor: Mapped[float]


class Chapter(ContentRecord):
    __tablename__ = "chapters"

    title_my: Mapped[str]
    title_en: Mapped[str]
    icon: Mapped[ChapterIcon]
    body_my: Mapped[str]


class GuidePage(ContentRecord):
    __tablename__ = "guide_pages"

    title_my: Mapped[str]
    body_my: Mapped[str]
    title_en: Mapped[str]
    body_en: Mapped[str]


class Supplier(ContentRecord):
    __tablename__ = "suppliers"

    name: Mapped[str]
    city: Mapped[str]
    address: Mapped[str | None]
    categories: Mapped[list[SupplierCategory]] = mapped_column(
        ARRAY(create_enum_type(SupplierCategory))
    )
    products: Mapped[str]
    # E.164; a mobile or a landline number.
    contact: Mapped[str]


class ChapterImage(Base):
    __tablename__ = "chapter_images"

    # A digest of `data`, so the bytes behind an id never change.
    id: Mapped[str] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    data: Mapped[bytes] = mapped_column(deferred=True)

    @property
    def path(self) -> str:
        return IMAGE_PATH_PREFIX + self.id
