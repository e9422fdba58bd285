"""An in-memory Koha 24.05, written from its source, with the pitfalls that docs/koha.md lists."""
