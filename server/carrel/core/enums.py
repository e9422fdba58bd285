"""Enums that both the tables and the library-system clients use."""

from enum import StrEnum


class MemberType(StrEnum):
    STUDENT = "student"
    FACULTY = "faculty"
    STAFF = "staff"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
