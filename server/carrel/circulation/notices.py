"""Mails members about ready holds and about loans that are due soon or overdue.

Each run derives the unsent events from the current loans and holds. A failed mail is therefore
retried by the next run, unless a return or a renewal has made it pointless.
"""

import logging

from fastapi_mail import FastMail
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from carrel.circulation.notice_events import NoticeEvent, Recipient, find_unsent_events
from carrel.circulation.notice_text import TEMPLATES, build_notice_body
from carrel.core.context import AppContext
from carrel.mail.sender import InvalidRecipientError, MailDeferredError, create_mailer, send_mail
from carrel.models.notice import NoticeKind, SentNotice

logger = logging.getLogger(__name__)


async def send_notices(context: AppContext) -> None:
    """Send one mail per member and kind. Raise `MailServerError` if no mail can be sent."""
    mailer = create_mailer(context.settings)
    if mailer is None:
        return
    now = context.clock.now()
    today = now.astimezone(context.settings.library_time_zone).date()
    for kind in NoticeKind:
        async with context.session_factory() as session:
            events_by_recipient = await find_unsent_events(session, kind, today, now)
        for recipient, events in events_by_recipient.items():
            try:
                await send_notice(context, mailer, kind, recipient, events)
            except MailDeferredError as error:
                logger.warning("Mail to member_id=%s is deferred: %s", recipient.member_id, error)


async def send_notice(
    context: AppContext,
    mailer: FastMail,
    kind: NoticeKind,
    recipient: Recipient,
    events: list[NoticeEvent],
) -> None:
    """Record the events and send them in one transaction, so a parallel run sends none twice."""
    rows = [
        {"kind": kind, "source_id": event.source_id, "event_date": event.event_date}
        for event in events
    ]
    async with context.session_factory.begin() as session:
        inserted = await session.exec(
            insert(SentNotice)
            .values(rows)
            .on_conflict_do_nothing()
            .returning(col(SentNotice.source_id))
        )
        source_ids = set(inserted.scalars())
        new_events = [event for event in events if event.source_id in source_ids]
        if not new_events:
            return
        body = build_notice_body(kind, recipient.name, new_events, context.settings.library_name)
        try:
            await send_mail(mailer, recipient.address, TEMPLATES[kind].subject, body)
        except InvalidRecipientError:
            logger.warning("The mail address of member_id=%s is invalid", recipient.member_id)
