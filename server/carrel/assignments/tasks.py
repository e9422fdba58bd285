"""Scheduled work. Requests apply deadlines themselves, so a stopped worker breaks no rule."""

import asyncio

from celery import shared_task

from carrel.assignments import deadlines
from carrel.core.context import open_job_context
from carrel.rooms import occupancy


async def run_deadline_job() -> None:
    async with open_job_context() as context, context.session_factory.begin() as session:
        await deadlines.end_assignments_past_deadline(
            session, context.clock.now(), context.settings.library_time_zone
        )


async def run_history_job() -> None:
    async with open_job_context() as context, context.session_factory.begin() as session:
        now, settings = context.clock.now(), context.settings
        await occupancy.summarize_occupancy(session, now, settings.library_time_zone)
        await deadlines.anonymize_assignments(session, now, settings.assignment_retention_days)


@shared_task(name="assignments.apply_deadlines")
def apply_deadlines() -> None:
    asyncio.run(run_deadline_job())


@shared_task(name="assignments.maintain_history")
def maintain_history() -> None:
    asyncio.run(run_history_job())
