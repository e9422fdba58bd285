"""A token per browser session, which every POST must repeat. SQLAdmin has no such check."""

import secrets

from starlette import status
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from starlette.requests import Request

TOKEN_FIELD = "csrf_token"


def get_csrf_token(request: Request) -> str:
    if TOKEN_FIELD not in request.session:
        request.session[TOKEN_FIELD] = secrets.token_urlsafe()
    token: str = request.session[TOKEN_FIELD]
    return token


def verify_csrf_token(request: Request, form_data: FormData) -> None:
    submitted_token = str(form_data.get(TOKEN_FIELD, ""))
    if not secrets.compare_digest(submitted_token.encode(), get_csrf_token(request).encode()):
        raise HTTPException(
            status.HTTP_403_FORBIDDEN, "This form has expired. Go back, reload it and try again."
        )
