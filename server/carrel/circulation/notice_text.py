"""The wording of the circulation mails. Subjects are fixed, so no catalog text enters a header."""

from collections.abc import Sequence
from dataclasses import dataclass

from carrel.circulation.notice_events import NO_DEADLINE, NoticeEvent
from carrel.holds.formatting import format_short_date
from carrel.models.notice import NoticeKind


@dataclass(frozen=True)
class NoticeTemplate:
    subject: str
    introduction: str
    date_label: str
    closing: str


TEMPLATES = {
    NoticeKind.HOLD_READY: NoticeTemplate(
        "Your hold is ready for pickup",
        "We've set this aside for you:",
        "pick up by",
        "Bring your library card to the desk.",
    ),
    NoticeKind.DUE_SOON: NoticeTemplate(
        "Library items due soon",
        "Your due date is coming up:",
        "due",
        "Need longer? Open My Library in the Carrel app to see if you can extend.",
    ),
    NoticeKind.OVERDUE: NoticeTemplate(
        "Library items overdue",
        "Your due date has passed:",
        "was due",
        "Please return overdue items as soon as you can.",
    ),
}


def build_notice_body(
    kind: NoticeKind, name: str, events: Sequence[NoticeEvent], library_name: str
) -> str:
    template = TEMPLATES[kind]
    title_list = "\n".join(format_event(event, template.date_label) for event in events)
    paragraphs = [f"Hello {name},", template.introduction, title_list, template.closing]
    return "\n\n".join([*paragraphs, library_name]) + "\n"


def format_event(event: NoticeEvent, date_label: str) -> str:
    if event.event_date == NO_DEADLINE:
        return f"- {event.title}"
    return f"- {event.title} ({date_label} {format_short_date(event.event_date)})"
