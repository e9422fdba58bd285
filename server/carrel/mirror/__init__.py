"""Mirrors the records and copies of Koha into the catalog tables."""
