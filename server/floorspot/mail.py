import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from floorspot.errors import DomainError
from floorspot.settings import SmtpSettings

logger = logging.getLogger(__name__)

# RFC 3463's class for "relay access denied" and the like, which no other address would avoid.
POLICY_STATUS_PREFIX = "5.7."


class MailUnavailableError(DomainError):
    status_code = 503
    code = "mail_unavailable"
    message = "The SMTP server did not accept the message."


class RecipientRefusedError(DomainError):
    status_code = 422
    code = "recipient_refused"
    message = "The recipient's address is permanently undeliverable."


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail` or raise `RecipientRefusedError` or `MailUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    cert_bundle=settings.smtp_ca_file,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # A server's reply can quote the message, so only network errors are logged in full.
            reason = repr(error) if isinstance(error, OSError) else type(error).__name__
            logger.warning("SMTP delivery via %s failed: %s", settings.smtp_host, reason)
            if _is_address_refusal(error):
                raise RecipientRefusedError from error
            raise MailUnavailableError from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = _encode_address(mail.to)
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text)
        return message


def _encode_address(address: str) -> str:
    """Return `address` with a Punycode domain, so only a non-ASCII local part needs SMTPUTF8."""
    return validate_email(address, test_environment=True).ascii_email or address


def _is_address_refusal(error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPNotSupported) and "SMTPUTF8" in error.message:
        return True
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        reply.code >= 500 and not reply.message.startswith(POLICY_STATUS_PREFIX)
        for reply in error.recipients
    )
