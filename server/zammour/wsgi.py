"""Production entry of the API server and the `flask` command."""

from zammour.accounts.mail_code_sender import MailCodeSender, MailSettings
from zammour.app import create_app
from zammour.core.adapters import Adapters
from zammour.core.clock import SystemClock
from zammour.core.config import Settings
from zammour.push.null_push_sender import NullPushSender

code_sender = MailCodeSender(MailSettings())
app = create_app(Settings(), Adapters(SystemClock(), code_sender, NullPushSender()))
code_sender.init_app(app)
