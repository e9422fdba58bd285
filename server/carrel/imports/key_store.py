"""The keys that a file has used so far. They are kept on disk, so memory use is constant."""

import sqlite3


class KeyStore:
    def __init__(self) -> None:
        # An empty name opens a temporary file, which SQLite deletes on close.
        self._connection = sqlite3.connect("")
        self._connection.execute(
            "CREATE TABLE entries (kind, key, value, PRIMARY KEY (kind, key)) WITHOUT ROWID"
        )

    def add(self, kind: str, key: str, value: str) -> str | None:
        """Store `value` and return None if `key` is new. Otherwise return its first value."""
        insertion = self._connection.execute(
            "INSERT OR IGNORE INTO entries VALUES (?, ?, ?)", (kind, key, value)
        )
        if insertion.rowcount:
            return None
        row = self._connection.execute(
            "SELECT value FROM entries WHERE kind = ? AND key = ?", (kind, key)
        ).fetchone()
        return str(row[0])

    def close(self) -> None:
        self._connection.close()
