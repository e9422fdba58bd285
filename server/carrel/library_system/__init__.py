"""Clients for the outside system that knows members and, with Koha, owns circulation."""
