from carrel.core.errors import ApiError


class WrongCredentialsError(ApiError):
    status_code = 401
    code = "wrong_credentials"
    message = "Wrong library ID or password"


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"
    message = "Sign in to continue"

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class MemberSuspendedError(ApiError):
    status_code = 403
    code = "member_suspended"
    message = "Your account is suspended. Ask at the library desk"
