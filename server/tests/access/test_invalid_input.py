"""Replaces each part of a valid request with each invalid value, and expects no server error."""

import json
from copy import deepcopy
from dataclasses import replace
from functools import partial, reduce
from operator import getitem
from urllib.parse import quote

import pytest
import requests
import websocket
from flask import current_app

from dev.factories.rides import HAMRA, create_ride
from dev.processes import SERVER_DIRECTORY
from tests.helpers.clients import create_client
from tests.helpers.routes import PATH_PARAMETER_PATTERN, list_routes
from tests.helpers.trips import build_location
from zammour.accounts.sessions import issue_token
from zammour.core.http.api import Blueprint

SPECIFICATION = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

UNUSUAL_TEXTS = ["", "a\0b", "\u200f../'\"<%_\\{0}²٣😀ß", "9" * 5000]
TEXTS = [
    *UNUSUAL_TEXTS,
    *("NaN", "-1", "90", "1e308"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31", f"00010101000000000000_{'0' * 32}"),
]
JSON_FRAGMENTS = [
    *map(json.dumps, [*TEXTS, "\ud800", None, True, [None], {}]),
    *("-1", "90", str(2**63), "1e308", "9" * 400, "NaN", "-Infinity", "[" * 500 + "]" * 500),
]
UNPARSABLE_BODIES = [
    *(b"", b"{", b"\0", b"\xff\xfe\xfd", b"null", b"[]", b'"text"', b'{"\\ud800": 1}'),
    *(b"9" * 5000, b"[" * 20_000 + b"]" * 20_000, b'{"a":' * 10_000, b" " * 2_000_000),
]
CONTENT_TYPES = [
    "application/json; charset=unknown",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
]
PARSED_HEADER_NAMES = [
    *("Accept", "Accept-Encoding", "Accept-Language", "Content-Length", "Content-Type", "Range"),
    *("If-Modified-Since", "If-None-Match", "Referer", "X-Forwarded-For", "X-Request-ID"),
]
HEADER_VALUES = ["\0\xff", "bytes=9-1;q=NaN,*", "9" * 5000]
UPGRADE_HEADERS = {"Connection": "Upgrade", "Upgrade": "websocket"}
INVALID_HANDSHAKE_HEADERS = [
    {},
    UPGRADE_HEADERS,
    UPGRADE_HEADERS | {"Sec-WebSocket-Protocol": "\xff"},
]
PAGE_PARAMETER_NAMES = [
    *("days", "lang", "metric", "order", "query", "sort"),
    *("state", "text", "ticket_id", "user_id", "version"),
]
PLACEHOLDER = "invalid-value-placeholder"

pytestmark = pytest.mark.usefixtures("demo_map")


def get_operation(route):
    """Return the route's OpenAPI operation, which is empty for a web page."""
    path = PATH_PARAMETER_PATTERN.sub(r"{\1}", route.rule)
    is_documented = isinstance(current_app.blueprints[route.endpoint.split(".")[0]], Blueprint)
    return SPECIFICATION["paths"][path][route.method.lower()] if is_documented else {}


def list_parameter_names(route, location):
    parameters = get_operation(route).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def list_field_paths(schema):
    """Return the keys that lead to each field of `schema`, at any depth."""
    if "$ref" in schema:
        schema = SPECIFICATION["components"]["schemas"][schema["$ref"].split("/")[-1]]
    variants = schema.get("anyOf", []) + schema.get("allOf", [])
    paths = [path for variant in variants for path in list_field_paths(variant)]
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        paths += [(key,), *((key, *path) for path in list_field_paths(child))]
    return paths


def list_body_field_paths(route, content_type):
    content = get_operation(route).get("requestBody", {}).get("content", {})
    return list_field_paths(content.get(content_type, {}).get("schema", {}))


def encode_with_fragment(values, field_path, fragment):
    document = deepcopy(values)
    reduce(getitem, field_path[:-1], document)[field_path[-1]] = PLACEHOLDER
    return json.dumps(document).replace(json.dumps(PLACEHOLDER), fragment)


def replace_json_field(field_path, fragment, sample):
    body = encode_with_fragment(sample.values, field_path, fragment)
    return replace_body("application/json", body, sample)


def replace_body(content_type, body, sample):
    return {"sample": sample, "data": body, "content_type": content_type}


def replace_values(names, text, sample):
    return {"sample": replace(sample, values=sample.values | dict.fromkeys(names, text))}


def replace_path_value(name, text, sample):
    return {"sample": replace(sample, path_values=sample.path_values | {name: text})}


def replace_headers(names, value, sample):
    keys = [name.upper().replace("-", "_") for name in names]
    keys = [key if key.startswith("CONTENT_") else f"HTTP_{key}" for key in keys]
    return {"sample": sample, "environ_overrides": dict.fromkeys(keys, value)}


def list_json_field_mutations(route):
    paths = list_body_field_paths(route, "application/json")
    return [partial(replace_json_field, path, text) for path in paths for text in JSON_FRAGMENTS]


def list_body_mutations(route):
    is_form = route.is_console and route.method == "POST"
    if not is_form and "requestBody" not in get_operation(route):
        return []
    return [
        *(partial(replace_body, "application/json", body) for body in UNPARSABLE_BODIES),
        *(partial(replace_body, name, b"--x\r\n\xff=%ff") for name in CONTENT_TYPES),
    ]


def list_query_mutations(route):
    groups = [[name] for name in list_parameter_names(route, "query")]
    if route.method == "GET" and not get_operation(route):
        groups = [["cursor"], ["from", "to"], PAGE_PARAMETER_NAMES]
    return [partial(replace_values, names, text) for names in groups for text in TEXTS]


def list_form_mutations(route):
    names = [path[0] for path in list_body_field_paths(route, "multipart/form-data")]
    if route.is_console and route.method == "POST":
        names = [*route.build_sample().values, "csrf_token"]
    return [partial(replace_values, [name], text) for name in names for text in UNUSUAL_TEXTS]


def list_path_mutations(route):
    names = route.parameter_names
    return [partial(replace_path_value, name, text) for name in names for text in TEXTS]


def list_header_mutations(route):
    groups = [list_parameter_names(route, "header"), PARSED_HEADER_NAMES]
    return [
        *(
            partial(replace_headers, names, text)
            for names in groups
            if names
            for text in HEADER_VALUES
        ),
        partial(replace_headers, ["Authorization", "Cookie"], "Bearer e30.\xff\0."),
        partial(replace_headers, ["Host"], "[\xff:port"),
    ]


def send_mutations(route, mutations):
    """Yield a description and the status code of each mutated request."""
    sample = None
    for mutate in mutations:
        if sample is None:
            sample = route.build_sample()
            client = route.create_client(sample.user)
        status_code = route.send_sample(client, **mutate(sample)).status_code
        yield f"{route} {mutate.args!a:.100}", status_code
        if route.method != "GET" and status_code < 400:
            sample = None  # The request has changed the resource.


@pytest.mark.parametrize(
    "list_mutations",
    [
        list_json_field_mutations,
        list_body_mutations,
        list_query_mutations,
        list_form_mutations,
        list_path_mutations,
        list_header_mutations,
    ],
)
def test_invalid_input_causes_no_server_error(list_mutations):
    results = [
        result for route in list_routes() for result in send_mutations(route, list_mutations(route))
    ]

    failures = [description for description, status_code in results if status_code >= 500]
    assert results
    assert not failures, "\n".join(failures)


def test_invalid_static_path_is_not_found():
    responses = [create_client().get(f"/static/{quote(text)}") for text in UNUSUAL_TEXTS]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("headers", INVALID_HANDSHAKE_HEADERS)
def test_invalid_socket_handshake_causes_no_server_error(method, headers, server_url):
    valid_query = {"EIO": "4", "transport": "websocket"}
    queries = [
        valid_query | {name: text}
        for name in [*valid_query, "sid", "j"]
        for text in ["", "a\0b", "-1"]
    ]

    responses = [
        requests.request(
            method, f"{server_url}/socket.io/", params=query, headers=headers, timeout=60
        )
        for query in [valid_query, *queries]
    ]

    assert {response.status_code for response in responses} == {400}


@pytest.mark.parametrize("packet", ["x", "4" + "[" * 20_000], ids=["unknown type", "deep nesting"])
def test_unparsable_socket_packet_causes_no_server_error(packet, server_url):
    url = f"ws{server_url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=60)
    connection.recv()

    connection.send(packet)

    # The request that carried the WebSocket ends, and its status line follows the last frame.
    with connection.sock as raw_socket:
        assert raw_socket.recv(12) == b"HTTP/1.1 400"


@pytest.mark.parametrize("name", ["lat", "lng", "accuracyMeters", "recordedAt", "locations"])
def test_invalid_location_event_is_acknowledged(name, connect_socket):
    client = connect_socket(issue_token(create_ride(state="in_progress").driver.user)).client
    location = build_location(HAMRA)
    # Socket.IO discards a packet that it cannot parse, such as one with a 400-digit integer.
    fragments = [fragment for fragment in JSON_FRAGMENTS if len(fragment) < 100]

    errors = [
        client.call("driver:location", location | {name: json.loads(fragment)})["error"]
        for fragment in fragments
    ]

    assert {error and error["code"] for error in errors} - {None} == {"invalid_input"}
