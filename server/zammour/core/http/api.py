"""flask-smorest set-up: routes declare their schemas, and openapi.json follows from them."""

from functools import wraps
from typing import Any

import flask_smorest
from flask import Request, abort
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from zammour.core.http.schemas import ErrorSchema
from zammour.core.storage.database import db
from zammour.core.storage.transactions import has_open_session
from zammour.core.text import convert_to_camel_case

SPEC_OPTIONS = {
    "title": "Zammour API",
    "version": "1",
    "openapi_version": "3.0.3",
    "components": {"securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}}},
}


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Respond with 400, not 500, to valid JSON that exceeds the limits of `json.loads`."""
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            abort(400, "The JSON body is nested too deeply, or has a number with too many digits")


class Blueprint(flask_smorest.Blueprint):
    """Names each operation after its view function: `get_ride` becomes `useGetRideQuery`."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None = None, view_func: Any = None, **options: Any
    ) -> None:
        documented_view = self.doc(
            operationId=convert_to_camel_case(view_func.__name__),
            security=[] if view_func.access_rule.allows_anonymous else [{"bearerToken": []}],
        )(view_func)
        if hasattr(view_func, "header_parameters"):
            documented_view = self.doc(parameters=view_func.header_parameters)(documented_view)
        super().add_url_rule(rule, endpoint, documented_view, **options)

    def arguments(self, schema: Any, **options: Any) -> Any:
        """Instantiate the schema class once. webargs would do so for each request."""
        return super().arguments(schema(), **options)

    def response(self, status_code: int, schema: Any = None, **options: Any) -> Any:
        """Flush before serialising, so that a response carries each row's new version."""
        serialize_response = super().response(status_code, schema, **options)

        def decorate(view: Any) -> Any:
            @wraps(view)
            def call_and_flush(*args: Any, **kwargs: Any) -> Any:
                result = view(*args, **kwargs)
                if has_open_session():
                    db.session.flush()
                return result

            return serialize_response(call_and_flush)

        return decorate
