"""Sends sign-in codes and on-call texts through the operator's email-to-SMS gateway."""

import logging
import re
import ssl
from smtplib import SMTP, SMTPException

from flask import Flask
from flask_babel import gettext
from flask_mail import Mail, Message
from gevent import Timeout
from pydantic import ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from zammour.core.runtime.adapters import CodeDeliveryError

# Below the app's 10 s request timeout, so that the app receives the `code_not_sent` error.
SMTP_TIMEOUT_SECONDS = 8
QUIT_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class MailSettings(BaseSettings):
    """The SMTP settings, and the gateway address, in which `{phone}` is replaced."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    sms_gateway_address: str
    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None

    @field_validator("sms_gateway_address")
    @classmethod
    def validate_gateway_address(cls, address: str) -> str:
        if not re.fullmatch(r"[^{}@\s]*\{phone\}[^{}@\s]*@[^{}@\s]+", address):
            raise ValueError("must be a mail address with {phone} before the @")
        return address

    @field_validator("mail_password")
    @classmethod
    def validate_password(cls, password: str | None, info: ValidationInfo) -> str | None:
        if password and info.data.get("mail_use_tls") is False:
            raise ValueError("would be sent unencrypted, because MAIL_USE_TLS is false")
        return password


class MailCodeSender:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings
        self.mail = Mail()

    def init_app(self, app: Flask) -> None:
        app.config.update(
            MAIL_SERVER=self.settings.mail_server,
            MAIL_PORT=self.settings.mail_port,
            MAIL_DEFAULT_SENDER=self.settings.mail_default_sender,
        )
        self.mail.init_app(app)

    def send(self, phone: str, code: str) -> None:
        self.send_text(phone, gettext("Your Zammour code is %(code)s", code=code))

    def send_text(self, phone: str, body: str) -> None:
        recipient = self.settings.sms_gateway_address.format(phone=phone.removeprefix("+"))
        is_accepted = False
        try:
            with Timeout(SMTP_TIMEOUT_SECONDS, TimeoutError), self.mail.connect() as connection:
                if connection.host and self.settings.mail_use_tls:
                    self._secure_connection(connection.host)
                connection.send(Message(subject="Zammour", recipients=[recipient], body=body))
                is_accepted = True
                if connection.host and connection.host.sock:
                    connection.host.sock.settimeout(QUIT_TIMEOUT_SECONDS)
        except (SMTPException, OSError) as error:
            # Leaving the block sends QUIT, whose failure does not affect an accepted mail.
            if not is_accepted:
                logger.error("The SMS gateway failed: %s", type(error).__name__)
                raise CodeDeliveryError from error

    def _secure_connection(self, smtp: SMTP) -> None:
        """Flask-Mail's own STARTTLS accepts any certificate, which would expose the password."""
        smtp.starttls(context=ssl.create_default_context())
        if self.settings.mail_username and self.settings.mail_password:
            smtp.login(self.settings.mail_username, self.settings.mail_password)
