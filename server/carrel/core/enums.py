"""Member attributes that both the tables and the library-system clients use."""

from enum import StrEnum

DEFAULT_MAX_RENEWALS = 1


class MemberType(StrEnum):
    STUDENT = "student"
    FACULTY = "faculty"
    STAFF = "staff"


class MemberStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
