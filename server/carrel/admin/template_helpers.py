"""The filters and globals that the templates use."""

import calendar
from datetime import datetime

from jinja2 import Environment

from carrel.admin import formatting
from carrel.admin.csrf import get_csrf_token
from carrel.admin.rendering import build_path, build_view_path
from carrel.core.context import AppContext
from carrel.core.settings import Settings
from carrel.holds.formatting import format_ordinal


def has_circulation_desk(settings: Settings) -> bool:
    """Koha has its own desk, and Carrel mirrors only the loans and holds of app users."""
    return settings.library_system_backend == "standalone"


def add_template_helpers(environment: Environment, context: AppContext) -> None:
    settings = context.settings

    def get_local_now() -> datetime:
        return context.clock.now().astimezone(settings.library_time_zone)

    environment.trim_blocks = environment.lstrip_blocks = True
    environment.globals |= {
        "build_path": build_path,
        "build_view_path": build_view_path,
        "get_csrf_token": get_csrf_token,
        "get_local_now": get_local_now,
        "library_name": settings.library_name,
        "retention_days": settings.assignment_retention_days,
        "has_desk": has_circulation_desk(settings),
        "feature_labels": formatting.FEATURE_LABELS,
        "weekday_names": list(calendar.day_name),
    }
    environment.filters |= {
        "count_of": formatting.format_count,
        "day": lambda day: formatting.format_day(day, get_local_now().date()),
        "hours": formatting.format_hours,
        "instant": lambda instant: formatting.format_instant(instant, get_local_now()),
        "number": lambda number: f"{number:,}",
        "ordinal": format_ordinal,
        "sentence": lambda text: text[:1].upper() + text[1:],
        "time": lambda instant: f"{instant.astimezone(settings.library_time_zone):%H:%M}",
    }
