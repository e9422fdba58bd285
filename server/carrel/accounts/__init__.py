"""Serializes changes to a member's account and keeps its copy from the library system fresh."""
