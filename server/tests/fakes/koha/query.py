"""Koha's filtering, ordering and paging."""

import json
import operator
from datetime import datetime

DEFAULT_PAGE_SIZE = 20
OPERATORS = {">": operator.gt, ">=": operator.ge, "-in": lambda value, values: value in values}


class SqlError(Exception):
    """Koha answers 500."""


def search_rows(rows, params, *, has_joins=False):
    """Apply a request's `params`. With `has_joins`, an unprefixed timestamp is ambiguous."""
    query = json.loads(params.get("q", "{}"))
    if has_joins and "timestamp" in query:
        raise SqlError
    matches = [row for row in rows if all(match_key(row, *entry) for entry in query.items())]
    for name, text in params.items():
        if not name.startswith("_") and name not in ("q", "checked_in"):
            matches = [row for row in matches if text in str(row[name])]

    if order := params.get("_order_by"):
        column = order.removeprefix("-").removeprefix("me.")
        matches.sort(key=operator.itemgetter(column), reverse=order.startswith("-"))
    else:
        # SQL promises no order without ORDER BY.
        matches.reverse()
    page_size = int(params.get("_per_page", DEFAULT_PAGE_SIZE))
    return matches if page_size == -1 else matches[:page_size]


def match_key(row, key, condition):
    column = key.removeprefix("me.")
    if column not in row:
        raise SqlError
    value = row[column]
    if isinstance(value, datetime):
        # The database compares the text as local time, whatever offset it names.
        value = f"{value:%Y-%m-%d %H:%M:%S}"
    if not isinstance(condition, dict):
        return value == condition
    return all(OPERATORS[name](value, operand) for name, operand in condition.items())
