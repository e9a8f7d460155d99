import csv
import io
import re
from html import unescape
from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from tests.helpers.clients import IsolatedClient
from zammour.accounts.sessions import create_session
from zammour.audit.models import AuditEntry
from zammour.core.auth.access import Role
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.database import db
from zammour.web.console.access import SESSION_ID_KEY


class ConsoleClient(IsolatedClient):
    def load_csrf_token(self, path="/console/sign-in"):
        response = self.get(path, follow_redirects=True)
        self.csrf_token = get_hidden_value(response, "csrf_token")

    def submit_form(self, path, fields=None):
        """Post `fields` from a newly loaded form, and follow the redirect."""
        data = {"csrf_token": self.csrf_token, "form_id": uuid4(), **(fields or {})}
        return self.post(path, data=data, follow_redirects=True)

    def sign_in(self, phone):
        self.submit_form("/console/sign-in", {"phone": phone})
        code = get_adapters().code_sender.get_last_code(phone)
        return self.submit_form("/console/sign-in/code", {"code": code})


def create_console_client(user=None):
    """Return a client with the console's cookie session of `user`, or else an anonymous one."""
    app = current_app._get_current_object()
    client = ConsoleClient(app, app.response_class)
    if user:
        session_id = create_session(user).id
        db.session.commit()
        with client.session_transaction("/console") as session:
            session[SESSION_ID_KEY] = session_id
    # For a reviewer, the sign-in page would redirect to the slower overview.
    client.load_csrf_token(
        "/console/audit" if user and Role.REVIEWER in user.roles else "/console/sign-in"
    )
    return client


def get_alerts(response):
    """Return the text of each field error and error notice on a page."""
    alerts = re.findall(r'role="alert">(.*?)</p>', response.text)
    return [unescape(re.sub("<[^>]+>", "", alert)) for alert in alerts]


def get_listed_ids(client, path):
    """Return the ID of each item in a section's list, following Next page to the end."""
    response = client.get(path)
    ids = re.findall(r'class="(?:list-item|row-link)" href="/console/\w+/([\w-]+)', response.text)
    next_page_url = find_next_page_url(response)
    return ids + (get_listed_ids(client, next_page_url) if next_page_url else [])


def find_next_page_url(response):
    link = re.search(r'rel="next" href="([^"]+)"', response.text)
    return link and unescape(link[1])


def get_ids(rows):
    return [str(row.id) for row in rows]


def get_hidden_value(response, name):
    return re.search(rf'name="{name}"[^>]* value="([^"]+)"', response.text)[1]


def get_form_action(response, path):
    """Return the URL, with its query string, of the page's form that posts to `path`."""
    return unescape(re.search(rf'action="({path}(\?[^"]*)?)"', response.text)[1])


def list_audit_entries():
    return db.session.scalars(select(AuditEntry).order_by(AuditEntry.created_at)).all()


def download_rows(console, path="/console/rides/export.csv"):
    text = console.get(path).data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))
