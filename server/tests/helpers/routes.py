"""Lists the application's routes, and sends a SampleRequest to one."""

import re
from fnmatch import fnmatch
from io import BytesIO
from typing import NamedTuple
from urllib.parse import quote

from flask import current_app

from tests.helpers.clients import create_client
from tests.helpers.console import create_console_client
from tests.helpers.sample_console_requests import CONSOLE_REQUEST_BUILDERS
from tests.helpers.sample_requests import API_REQUEST_BUILDERS

PATH_PARAMETER_PATTERN = re.compile(r"<(?:[^>]+:)?(\w+)>")
REQUEST_BUILDERS = CONSOLE_REQUEST_BUILDERS | API_REQUEST_BUILDERS


class Route(NamedTuple):
    method: str
    rule: str
    endpoint: str

    def __str__(self):
        return f"{self.method} {self.rule}"

    @property
    def access_rule(self):
        return getattr(current_app.view_functions[self.endpoint], "access_rule", None)

    @property
    def is_console(self):
        return self.endpoint.startswith("console.")

    @property
    def parameter_names(self):
        return PATH_PARAMETER_PATTERN.findall(self.rule)

    def match_endpoint(self, values_by_pattern):
        patterns = (pattern for pattern in values_by_pattern if fnmatch(self.endpoint, pattern))
        return values_by_pattern[next(patterns)]

    def build_sample(self):
        return self.match_endpoint(REQUEST_BUILDERS)()

    def create_client(self, user):
        return create_console_client(user) if self.is_console else create_client(user)

    def send_sample(self, client, sample, **options):
        """`options` are passed to the test client. Their `data` replaces the sample's body."""
        path = PATH_PARAMETER_PATTERN.sub(
            lambda match: quote(str(sample.path_values[match[1]]), safe=""), self.rule
        )
        if "data" not in options:
            options = self._encode_values(client, sample.values) | options
        return client.open(path, method=self.method, **options)

    def _encode_values(self, client, values):
        if self.method == "GET":
            return {"query_string": values}
        form = {
            name: (BytesIO(value), "photo.jpg") if isinstance(value, bytes) else value
            for name, value in values.items()
        }
        if self.is_console:
            return {"data": {"csrf_token": client.csrf_token, **form}}
        is_form = "file" in values or self.endpoint.startswith("site.")
        return {"data": form} if is_form else {"json": values}


def list_routes():
    return [
        Route(method, rule.rule, rule.endpoint)
        for rule in current_app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
        if rule.endpoint != "static"
    ]
