"""Import failures. Their messages are shown to library staff."""


class InvalidFileError(Exception):
    """The rest of the file cannot be read."""

    def __init__(self, message: str, position: int | None = None) -> None:
        super().__init__(message)
        self.position = position


class InvalidRecordError(Exception):
    """One MARC record cannot be imported."""
