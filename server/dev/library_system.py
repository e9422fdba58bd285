"""A stand-in for the `standalone` library system, which knows the test logins."""

from dataclasses import dataclass, field

from fastapi import FastAPI, HTTPException

from carrel.core.enums import MemberStatus
from carrel.core.schemas import ApiModel
from dev.demo.members import DEMO_LOGINS, DEMO_PASSWORD


@dataclass
class LibrarySystemState:
    is_down: bool = False
    status_overrides: dict[str, MemberStatus] = field(default_factory=dict)


class Credentials(ApiModel):
    library_id: str
    password: str


def create_library_system_app(state: LibrarySystemState) -> FastAPI:
    app = FastAPI(openapi_url=None)

    def find_member(library_id: str) -> dict[str, str] | None:
        if state.is_down:
            raise HTTPException(503)
        login = next((login for login in DEMO_LOGINS if login.library_id == library_id), None)
        if login is None:
            return None
        return {
            "libraryId": login.library_id,
            "name": login.name,
            "type": login.type,
            "status": state.status_overrides.get(library_id, login.status),
            "email": f"{login.library_id}@example.edu",
        }

    @app.post("/credentials/verify")
    async def verify_credentials(credentials: Credentials) -> dict[str, str]:
        member = find_member(credentials.library_id)
        if member is None or credentials.password != DEMO_PASSWORD:
            raise HTTPException(401)
        return member

    @app.get("/members/{library_id}")
    async def get_member(library_id: str) -> dict[str, str]:
        member = find_member(library_id)
        if member is None:
            raise HTTPException(404)
        return member

    return app
