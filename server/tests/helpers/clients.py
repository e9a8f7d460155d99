from flask import current_app, has_app_context
from flask.testing import FlaskClient
from sqlalchemy import event

from zammour.accounts.sessions import issue_token
from zammour.core.storage.database import db


class IsolatedClient(FlaskClient):
    """Gives each request a database session of its own, as a real server does."""

    def open(self, *args, **kwargs):
        is_test_thread = has_app_context()
        if is_test_thread:
            db.session.commit()
        with self.application.app_context():
            # An unread stream keeps its contexts, and pops them whenever it is garbage-collected.
            response = super().open(*args, **kwargs | {"buffered": True})
        if is_test_thread:
            db.session.expire_all()
        return response


def create_client(user=None, *, token=None):
    """Return an HTTP client signed in as `user` or with `token`, or else an anonymous one."""
    app = current_app._get_current_object()
    client = IsolatedClient(app, app.response_class)
    if user or token:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token or issue_token(user)}"
    db.session.commit()
    return client


def create_app_client(user):
    """Return a client that sends the app's version, which app 1.1.0 does not."""
    client = create_client(user)
    client.environ_base["HTTP_X_APP_VERSION"] = "1.2.0"
    return client


def get_error(response):
    """Return the HTTP status and the `error.code` of an error response."""
    return response.status_code, response.json["error"]["code"]


def count_queries(client, path, **request_options):
    statements = []

    def record_statement(connection, cursor, statement, *other_arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    response = client.open(path, **request_options)
    event.remove(db.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)
