"""Outgoing mail through Flask-Mail."""

import smtplib
import ssl
from typing import Any

from flask import current_app
from flask_mail import Connection, Message

from montsaya.settings import Settings, get_settings


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(
            self.mail.server, self.mail.port, timeout=get_settings().mail_timeout_seconds
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def create_mail_config(settings: Settings) -> dict[str, Any]:
    return {
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        # In debug mode, smtplib would print the password.
        "MAIL_DEBUG": False,
    }


def send_mail(recipients: list[str], subject: str, body: str) -> None:
    """Raises OSError, which includes every SMTP and TLS error."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, list(recipients), body))
