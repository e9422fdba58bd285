"""Runs one import, for the command line and the back office alike."""

from pathlib import Path

from carrel.core.context import AppContext
from carrel.imports.csv.kinds import CSV_KINDS
from carrel.imports.errors import InvalidFileError
from carrel.imports.job import ImportJob, ProgressCallback
from carrel.imports.marc.importer import import_marc
from carrel.imports.options import ImportKind, ImportOptions
from carrel.imports.result import ImportResult
from carrel.imports.source import FileFormat, open_source


async def run_import(
    context: AppContext,
    kind: ImportKind,
    path: Path,
    options: ImportOptions,
    on_progress: ProgressCallback | None = None,
) -> ImportResult:
    """Import `path` and commit. Whatever is wrong with the file is in the result, not raised."""
    result = ImportResult()
    now, time_zone = context.clock.now(), context.settings.library_time_zone
    async with context.session_factory() as session:
        try:
            with open_source(path) as source:
                job = ImportJob(session, source, options, result, now, time_zone, on_progress)
                await import_source(job, kind)
                await job.report_progress()
        except InvalidFileError as error:
            result.add_error(str(error), error.position)
    if result.error_count and result.position_label == "row":
        # A CSV file with errors is not processed to its end, so its counts mean nothing.
        result.counts.clear()
    result.errors.sort(key=lambda issue: issue.position or 0)
    return result


async def import_source(job: ImportJob, kind: ImportKind) -> None:
    if job.source.format is FileFormat.CSV:
        await import_csv(job, kind)
    elif kind is ImportKind.CATALOG:
        await import_marc(job)
    else:
        raise InvalidFileError(f"This is a MARC or XML file, but {kind} are imported from CSV")


async def import_csv(job: ImportJob, kind: ImportKind) -> None:
    """A CSV file is one transaction: with any error, nothing is imported."""
    await CSV_KINDS[kind].import_rows(job)
    if job.result.error_count:
        return
    if not any(counts.total for counts in job.result.counts.values()):
        raise InvalidFileError("The file has a header but no rows")
    await job.end_transaction()
