from fastapi import APIRouter

from carrel.auth import service
from carrel.auth.dependencies import MemberDep
from carrel.auth.schemas import LoginRequest, MemberResponse, RefreshTokenRequest, SessionResponse
from carrel.auth.sessions import revoke_member_session
from carrel.auth.tokens import verify_refresh_token
from carrel.core.dependencies import ContextDep, SessionDep, SettingsDep
from carrel.library_system.dependencies import LibrarySystemDep

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in(
    body: LoginRequest, context: ContextDep, library_system: LibrarySystemDep
) -> SessionResponse:
    password = body.password.get_secret_value()
    return await service.sign_in(context, library_system, body.library_id, password)


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshTokenRequest, context: ContextDep, library_system: LibrarySystemDep
) -> SessionResponse:
    return await service.refresh_session(context, library_system, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep) -> None:
    """Revoke every refresh token of the session that `refreshToken` belongs to."""
    await revoke_member_session(session, verify_refresh_token(body.refresh_token, settings))


@router.get("/me")
async def get_current_member(member: MemberDep) -> MemberResponse:
    return MemberResponse.model_validate(member)
