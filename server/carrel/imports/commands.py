"""`carrel import KIND FILE`."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from carrel.core.context import run_job
from carrel.imports.marc.holdings import CopyField, parse_copy_field
from carrel.imports.options import DEFAULT_ENCODING, DateOrder, ImportKind, ImportOptions
from carrel.imports.result import ImportIssue, ImportResult
from carrel.imports.service import run_import

app = typer.Typer(help="Import records from a file.", no_args_is_help=True)


def parse_copy_field_option(text: str) -> CopyField:
    try:
        return parse_copy_field(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error


FileArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="It may be compressed with gzip.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Check the file and save nothing.")]
EncodingOption = Annotated[str, typer.Option(help="Of a CSV file: cp1252, cp949, utf-16, ...")]
DateOrderOption = Annotated[DateOrder | None, typer.Option(help="How to read 03/04/2027.")]
CopyFieldOption = Annotated[
    CopyField | None,
    typer.Option(
        parser=parse_copy_field_option,
        metavar="TAG:BARCODE:LOCATION:CALL_NUMBER",
        help="The MARC item field and its subfields, like 999:i:l:a. Default: 952 or 852.",
    ),
]


@app.command("catalog")
def import_catalog(
    file: FileArgument,
    dry_run: DryRunOption = False,
    encoding: EncodingOption = DEFAULT_ENCODING,
    copy_field: CopyFieldOption = None,
) -> None:
    """Import records and copies from MARC 21, MARCXML or CSV."""
    options = ImportOptions(dry_run=dry_run, encoding=encoding, copy_field=copy_field)
    import_file(ImportKind.CATALOG, file, options)


@app.command("rooms")
def import_rooms(
    file: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = DEFAULT_ENCODING
) -> None:
    """Import rooms from CSV: name, opens_at, closes_at."""
    import_file(ImportKind.ROOMS, file, ImportOptions(dry_run=dry_run, encoding=encoding))


@app.command("seats")
def import_seats(
    file: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = DEFAULT_ENCODING
) -> None:
    """Import seats from CSV: room, label, and optionally row, column, features, closed."""
    import_file(ImportKind.SEATS, file, ImportOptions(dry_run=dry_run, encoding=encoding))


@app.command("beacons")
def import_beacons(
    file: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = DEFAULT_ENCODING
) -> None:
    """Import beacons from CSV: uuid, major, minor, zone, and optionally room."""
    import_file(ImportKind.BEACONS, file, ImportOptions(dry_run=dry_run, encoding=encoding))


@app.command("loans")
def import_loans(
    file: FileArgument,
    dry_run: DryRunOption = False,
    encoding: EncodingOption = DEFAULT_ENCODING,
    date_order: DateOrderOption = None,
) -> None:
    """Import loans from CSV: library_id, barcode, loaned_at, due_date, and optionally
    renew_count, returned_at."""
    options = ImportOptions(dry_run=dry_run, encoding=encoding, date_order=date_order)
    import_file(ImportKind.LOANS, file, options)


def import_file(kind: ImportKind, path: Path, options: ImportOptions) -> None:
    result = import_with_progress(kind, path, options)
    print_issues("Warning", result.warnings, result.warning_count, result.position_label)
    print_issues("Error", result.errors, result.error_count, result.position_label)
    for name, counts in result.counts.items():
        typer.echo(
            f"{name.capitalize()}: {counts.created:,} created, {counts.updated:,} updated, "
            f"{counts.unchanged:,} unchanged"
        )
    if not result.is_saved:
        typer.echo("Dry run: nothing was saved." if options.dry_run else "Nothing was imported.")
    if result.error_count:
        raise typer.Exit(1)


def import_with_progress(kind: ImportKind, path: Path, options: ImportOptions) -> ImportResult:
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task(f"Importing {kind}", total=1)

        async def show_progress(fraction: float) -> None:
            progress.update(task_id, completed=fraction)

        return run_job(lambda context: run_import(context, kind, path, options, show_progress))


def print_issues(severity: str, issues: list[ImportIssue], count: int, position_label: str) -> None:
    for issue in issues:
        position = f" in {position_label} {issue.position}" if issue.position else ""
        column = f", {issue.column}" if issue.column else ""
        typer.echo(f"{severity}{position}{column}: {issue.message}", err=True)
    if count > len(issues):
        typer.echo(f"{severity}s not listed: {count - len(issues):,}", err=True)
