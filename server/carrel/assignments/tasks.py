"""Scheduled work. Requests apply deadlines themselves, so a stopped worker breaks no rule."""

from celery import shared_task

from carrel.assignments import deadlines, retention
from carrel.core.context import AppContext, run_job
from carrel.rooms import occupancy


async def end_due_assignments(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await deadlines.end_assignments_past_deadline(
            session, context.clock.now(), context.settings.library_time_zone
        )


async def summarize_and_anonymize(context: AppContext) -> None:
    now, settings = context.clock.now(), context.settings
    async with context.session_factory.begin() as session:
        await occupancy.summarize_occupancy(session, now, settings.library_time_zone)
        await retention.anonymize_assignments(session, now, settings.assignment_retention_days)


@shared_task(name="assignments.apply_deadlines")
def apply_deadlines() -> None:
    run_job(end_due_assignments)


@shared_task(name="assignments.maintain_history")
def maintain_history() -> None:
    run_job(summarize_and_anonymize)
