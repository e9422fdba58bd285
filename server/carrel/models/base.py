"""The base class and column types of all tables."""

from enum import StrEnum

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


class Entity(SQLModel):
    """A table with an integer primary key, which PostgreSQL assigns at the first flush."""

    id: int = Field(default=None, primary_key=True)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new value needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
