"""Opens an import file and recognizes its format by content, since uploads have arbitrary names."""

import codecs
import gzip
import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from io import BufferedReader
from pathlib import Path

from carrel.imports.errors import InvalidFileError

GZIP_SIGNATURE = b"\x1f\x8b"
# .xlsx and .ods, then .xls.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# The last entry of a directory and the field terminator after it.
MARC21_PATTERN = re.compile(rb"\d{12}\x1e")
SAMPLE_BYTES = 100_000


class FileFormat(Enum):
    CSV = auto()
    MARC21 = auto()
    MARCXML = auto()


@dataclass(frozen=True)
class Source:
    stream: BufferedReader | gzip.GzipFile
    format: FileFormat
    # `stream` before decompression.
    file: BufferedReader
    size: int

    def get_progress(self) -> float:
        """Return the fraction of the file that has been read."""
        return self.file.tell() / self.size


@contextmanager
def open_source(path: Path) -> Iterator[Source]:
    with path.open("rb") as file:
        stream = gzip.GzipFile(fileobj=file) if file.peek().startswith(GZIP_SIGNATURE) else file
        try:
            file_format = detect_format(stream.read(SAMPLE_BYTES))
            stream.seek(0)
            yield Source(stream, file_format, file, path.stat().st_size)
        except (gzip.BadGzipFile, EOFError, zlib.error) as error:
            raise InvalidFileError("The gzip file is damaged or incomplete") from error


def detect_format(sample: bytes) -> FileFormat:
    content = sample.removeprefix(codecs.BOM_UTF8).lstrip()
    if not content:
        raise InvalidFileError("The file is empty")
    if content.startswith(WORKBOOK_SIGNATURES):
        raise InvalidFileError("This is a workbook or ZIP file. Save the sheet as CSV UTF-8")
    if content.startswith(b"<"):
        return FileFormat.MARCXML
    return FileFormat.MARC21 if MARC21_PATTERN.search(content) else FileFormat.CSV
