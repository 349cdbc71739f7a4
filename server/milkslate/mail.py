"""The mailer interface and its SMTP implementation."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from milkslate.config import SmtpConfig


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise MailDeliveryError."""


class SmtpMailer:
    """Submits mail over STARTTLS, and refuses a server that does not offer it."""

    def __init__(self, config: SmtpConfig) -> None:
        self._config = config
        _, sender_address = parseaddr(config.sender)
        self._sender_domain = sender_address.rpartition("@")[2]

    def send_mail(self, mail: Mail) -> None:
        config = self._config
        try:
            with smtplib.SMTP(
                config.host,
                config.port,
                local_hostname=self._sender_domain,
                timeout=config.timeout_seconds,
            ) as connection:
                # Without a context, smtplib verifies neither the certificate nor the host name.
                connection.starttls(context=ssl.create_default_context())
                connection.login(config.username, config.password)
                connection.send_message(self._build_message(mail))
        except OSError as error:
            # Only the type is reported, because a server's reply can quote the message.
            reason = f"{type(error).__name__} from {config.host}:{config.port}"
            raise MailDeliveryError(reason) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._config.sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(mail.body)
        return message
