"""Sends plain-text mail through the library's SMTP server."""

from aiosmtplib import SMTPException, SMTPRecipientRefused, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr, ValidationError

from carrel.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_CODE = 500
AUTHENTICATION_REQUIRED_SMTP_CODE = 530
# RFC 3463: a permanent failure of the class "security or policy".
POLICY_STATUS_PREFIX = "5.7."


class MailServerError(Exception):
    """The SMTP server cannot be reached or rejects the login, so no message can be sent."""


class MailDeferredError(Exception):
    """The SMTP server did not take this message. A later attempt can succeed."""


class InvalidRecipientError(Exception):
    """The address is malformed, or the SMTP server refused it permanently."""


def create_mailer(settings: Settings) -> FastMail | None:
    """Return None if SMTP_HOST is not set."""
    if not settings.smtp_host or not settings.mail_from:
        return None
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=settings.smtp_username is not None,
            MAIL_USERNAME=settings.smtp_username or "",
            MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME=settings.library_name,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


async def send_mail(mailer: FastMail, address: str, subject: str, body: str) -> None:
    try:
        message = MessageSchema.model_validate(
            {
                "recipients": [address],
                "subject": subject,
                "body": body,
                "subtype": MessageType.plain,
            }
        )
    except ValidationError:
        raise InvalidRecipientError from None
    try:
        await mailer.send_message(message)
    except ConnectionErrors as error:
        raise MailServerError(str(error)) from error
    except SMTPRecipientsRefused as error:
        if is_address_refused(error.recipients[0]):
            raise InvalidRecipientError from None
        raise MailDeferredError(f"SMTP code {error.recipients[0].code}") from None
    except SMTPException as error:
        raise MailDeferredError(type(error).__name__) from None


def is_address_refused(refusal: SMTPRecipientRefused) -> bool:
    """A server that lacks a login or denies relaying also refuses each recipient with a 5xx."""
    return (
        refusal.code >= FIRST_PERMANENT_SMTP_CODE
        and refusal.code != AUTHENTICATION_REQUIRED_SMTP_CODE
        and not refusal.message.startswith(POLICY_STATUS_PREFIX)
    )
