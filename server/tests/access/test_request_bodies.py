from io import BytesIO

from dev.factories.accounts import create_user
from tests.helpers.routes import list_routes
from zammour.core.storage.database import db


class ObservedBody(BytesIO):
    """Records whether the server had a transaction open while it read the body."""

    was_read_in_transaction = False

    def readinto(self, buffer):
        self.was_read_in_transaction |= db.session().in_transaction()
        return super().readinto(buffer)


def is_body_read_in_transaction(route):
    sample = route.build_sample()
    body = ObservedBody(b"{}")
    is_form = route.is_console or "file" in sample.values
    content_type = "multipart/form-data; boundary=x" if is_form else "application/json"
    client = route.create_client(sample.user or create_user())
    route.send_sample(client, sample, data=None, input_stream=body, content_type=content_type)
    return body.was_read_in_transaction


def test_no_route_holds_database_connection_while_it_reads_body(demo_map):
    routes = [route for route in list_routes() if route.method != "GET"]

    assert [str(route) for route in routes if is_body_read_in_transaction(route)] == []
