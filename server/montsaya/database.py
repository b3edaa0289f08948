"""The declarative base of every model."""

import enum
from datetime import datetime

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


def create_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Stored as VARCHAR, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=get_enum_values)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        enum.StrEnum: create_enum_type(enum.StrEnum),
    }
