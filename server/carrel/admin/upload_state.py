"""What an upload's page says, derived from its row and from whether a worker holds its lock."""

from collections.abc import Collection
from datetime import datetime, timedelta
from enum import StrEnum, auto

from carrel.imports.result import ImportResult
from carrel.models.staff import Upload, UploadStatus

# After this long in the queue, the page says that the worker is busy or stopped.
QUEUE_WARNING_DELAY = timedelta(seconds=30)


class UploadState(StrEnum):
    QUEUED = auto()
    DELAYED = auto()
    RUNNING = auto()
    INTERRUPTED = auto()
    FAILED = auto()
    # A preview that found something to import.
    READY = auto()
    REJECTED = auto()
    IMPORTED = auto()


def get_result(upload: Upload) -> ImportResult | None:
    return ImportResult.model_validate(upload.result) if upload.result else None


def derive_upload_state(upload: Upload, locked_ids: Collection[int], now: datetime) -> UploadState:
    if upload.status == UploadStatus.QUEUED:
        is_delayed = now - upload.queued_at >= QUEUE_WARNING_DELAY
        return UploadState.DELAYED if is_delayed else UploadState.QUEUED
    if upload.status == UploadStatus.RUNNING:
        return UploadState.RUNNING if upload.id in locked_ids else UploadState.INTERRUPTED
    result = get_result(upload)
    if result is None:
        return UploadState.FAILED
    if result.is_saved:
        return UploadState.IMPORTED
    # A MARC file with unreadable records has counts for the rest. A CSV file with errors has none.
    has_rows = any(any(counts.model_dump().values()) for counts in result.counts.values())
    return UploadState.READY if has_rows else UploadState.REJECTED
