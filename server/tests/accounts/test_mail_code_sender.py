import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from aiosmtpd.smtp import AuthResult

from dev.processes import find_free_port, wait_until
from zammour.accounts.mail_code_sender import MailCodeSender, MailSettings
from zammour.core.runtime.adapters import CodeDeliveryError

authority = trustme.CA()


@pytest.fixture
def received_passwords():
    return []


@pytest.fixture
def sender(app, received_passwords):
    """A sender for a local SMTP server that requires STARTTLS and a login."""

    def record_password(server, session, envelope, mechanism, credentials):
        received_passwords.append(credentials.password)
        return AuthResult(success=True)

    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    controller = Controller(
        Sink(),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=tls_context,
        auth_required=True,
        authenticator=record_password,
    )
    controller.start()
    settings = MailSettings(
        sms_gateway_address="{phone}@sms.example",
        mail_server="127.0.0.1",
        mail_port=controller.port,
        mail_default_sender="codes@zammour.example",
        mail_username="zammour",
        mail_password="secret",
    )
    sender = MailCodeSender(settings)
    sender.init_app(app)
    yield sender
    controller.stop()


@pytest.fixture
def trusted_certificate(monkeypatch):
    with authority.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        yield


def test_send_succeeds_when_quit_hangs(sender, trusted_certificate, monkeypatch):
    received_commands = []

    async def hang_on_quit(*_arguments):
        received_commands.append("QUIT")
        await asyncio.Event().wait()

    monkeypatch.setattr(Sink, "handle_QUIT", hang_on_quit, raising=False)

    sender.send("+96171654321", "123456")

    assert wait_until(lambda: received_commands) == ["QUIT"]


def test_send_logs_in_to_server_with_trusted_certificate(
    sender, received_passwords, trusted_certificate
):
    sender.send("+96171654321", "123456")

    assert received_passwords == [b"secret"]


def test_send_withholds_password_from_server_with_untrusted_certificate(sender, received_passwords):
    with pytest.raises(CodeDeliveryError):
        sender.send("+96171654321", "123456")

    assert received_passwords == []
