from sqlalchemy import Column, Text
from sqlmodel import Field, SQLModel


class SearchWord(SQLModel, table=True):
    """A word that some record has contained. Spelling suggestions are drawn from these."""

    __tablename__ = "search_words"

    word: str = Field(sa_column=Column(Text(collation="C"), primary_key=True))
